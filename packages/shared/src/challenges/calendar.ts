import { daySchema } from '../contracts';
import { firstOfMonth, lastOfMonth, mondayOf, shiftDay } from '../dates';

// Challenges follow from the calendar, so they renew themselves and none is stored.

const METRIC_NAMES = {
  workouts: 'workouts',
  cardioKm: 'cardio',
  formChecks: 'form checks',
};
export type ChallengeMetric = keyof typeof METRIC_NAMES;

const PERIODS = [
  {
    period: 'week',
    name: 'Weekly',
    start: mondayOf,
    end: (day: string) => shiftDay(mondayOf(day), 6),
  },
  { period: 'month', name: 'Monthly', start: firstOfMonth, end: lastOfMonth },
] as const;

export interface Challenge {
  id: string;
  title: string;
  metric: ChallengeMetric;
  period: (typeof PERIODS)[number]['period'];
  startDate: string;
  endDate: string;
}

/** A weekly and a monthly challenge for each metric. */
export function challengesOn(day: string): Challenge[] {
  return PERIODS.flatMap(({ period, name, start, end }) =>
    (Object.keys(METRIC_NAMES) as ChallengeMetric[]).map((metric) => ({
      id: `${metric}-${period}-${start(day)}`,
      title: `${name} ${METRIC_NAMES[metric]}`,
      metric,
      period,
      startDate: start(day),
      endDate: end(day),
    })),
  );
}

export function findChallenge(id: string): Challenge | undefined {
  const { data: startDate } = daySchema.safeParse(id.slice(-10));
  return startDate ? challengesOn(startDate).find((challenge) => challenge.id === id) : undefined;
}
