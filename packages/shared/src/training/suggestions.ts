import { MUSCLE_GROUPS, type MuscleGroup, type Workout } from '../contracts';
import { shiftDay, weekdayOf } from '../dates';
import type { Scheduled } from '../planning';
import { capitalize, listOf } from '../units';
import { liftOf, type CustomExercises } from './lifts';
import { BALANCED_SETS, muscleStatus, muscleVolume } from './muscles';
import { datedWithin } from './series';
import { setsPerGroup } from './suggested-workout';
import { digestWorkout, hasCountedSet } from './workouts';

const HOUR_MS = 3_600_000;
const RECOVERY_HOURS = 48;
const DAYS_BEFORE_REST = [1, 2, 3];

export interface DaySuggestion {
  date: string;
  /** The three days before were all training days. */
  rest: boolean;
  /** Neglected and rested for 48 hours, the fewest sets first. None on a rest day. */
  groups: MuscleGroup[];
  /** What the weekly schedule has for the day. */
  scheduled?: Scheduled;
  /** The day already has a workout with a counted set. */
  trained: boolean;
}

export interface SuggestionInput {
  workouts: readonly Workout[];
  today: string;
  nowMs: number;
  custom?: CustomExercises;
  /** Monday to Sunday. */
  schedule?: readonly (Scheduled | undefined)[];
}

/** By the rule, or by the lifter's own schedule. */
export const isRestDay = ({ rest, scheduled }: DaySuggestion) => rest || scheduled?.rest === true;

/** A workout, logged or expected. */
interface Session {
  date: string;
  atMs: number;
  volume: readonly { group: MuscleGroup; sets: number }[];
}

function dueGroups(sessions: readonly Session[], date: string, atMs: number): MuscleGroup[] {
  const work = datedWithin(sessions, shiftDay(date, -6), date).flatMap((session) =>
    session.volume.map(({ group, sets }) => ({ group, sets, atMs: session.atMs })),
  );
  return MUSCLE_GROUPS.map((group) => {
    const own = work.filter((item) => item.group === group && item.sets > 0);
    return {
      group,
      sets: own.reduce((total, item) => total + item.sets, 0),
      rested: own.every((item) => atMs - item.atMs >= RECOVERY_HOURS * HOUR_MS),
    };
  })
    .filter(({ sets, rested }) => rested && muscleStatus(sets) === 'neglected')
    .sort((a, b) => a.sets - b.sets)
    .map(({ group }) => group);
}

/** What a lifter who follows the day's suggestion would train, or `null` for nothing. */
function expectedVolume(day: DaySuggestion, custom?: CustomExercises): Session['volume'] | null {
  if (day.trained || isRestDay(day)) return null;
  if (day.scheduled?.day) {
    return day.scheduled.day.exercises.flatMap(({ name, sets }) =>
      (liftOf(name, custom).muscleGroups ?? []).map((group) => ({ group, sets })),
    );
  }
  if (!day.groups.length) return null;
  return day.groups.map((group) => ({ group, sets: setsPerGroup(day.groups) }));
}

/** Suggestions for today and the days after it. Each later day assumes the earlier are followed. */
export function suggestDays(
  { workouts, today, nowMs, custom, schedule }: SuggestionInput,
  daysAhead = 7,
): [today: DaySuggestion, ...ahead: DaySuggestion[]] {
  const sessions: Session[] = datedWithin(workouts, shiftDay(today, -6), shiftDay(today, daysAhead))
    .filter(hasCountedSet)
    .map((workout) => ({
      date: workout.date,
      atMs: Date.parse(digestWorkout(workout).at),
      volume: muscleVolume([workout], custom),
    }));
  const isTrainingDay = (date: string) => sessions.some((session) => session.date === date);

  const suggest = (offset: number): DaySuggestion => {
    const date = shiftDay(today, offset);
    const atMs = nowMs + offset * 24 * HOUR_MS;
    const rest = DAYS_BEFORE_REST.every((days) => isTrainingDay(shiftDay(date, -days)));
    const day = {
      date,
      rest,
      groups: rest ? [] : dueGroups(sessions, date, atMs),
      scheduled: schedule?.[weekdayOf(date) - 1],
      trained: isTrainingDay(date),
    };
    const volume = expectedVolume(day, custom);
    if (volume) sessions.push({ date, atMs, volume });
    return day;
  };
  return [suggest(0), ...Array.from({ length: daysAhead }, (_, index) => suggest(index + 1))];
}

interface Words {
  title: string;
  reason: string;
}

/** A suggestion in words. Where the rules and the schedule both speak, `also` has the other. */
export function describeSuggestion({
  rest,
  groups,
  scheduled,
}: DaySuggestion): Words & { also?: Words } {
  if (rest) {
    const also = scheduled?.day && {
      title: `Scheduled: ${scheduled.day.label}`,
      reason: 'It can wait a day.',
    };
    return { title: 'Rest day', reason: 'After three training days in a row.', also };
  }
  const whyDue = `Under ${BALANCED_SETS.least} sets in 7 days, and none in the last ${RECOVERY_HOURS} hours.`;
  if (scheduled) {
    const also = groups[0] && { title: `Due: ${listOf(groups)}`, reason: whyDue };
    return {
      title: scheduled.day?.label ?? 'Rest day',
      reason: 'From your weekly schedule.',
      also,
    };
  }
  return groups.length
    ? { title: capitalize(listOf(groups)), reason: whyDue }
    : { title: 'Your choice', reason: 'Every muscle group is on track or still recovering.' };
}
