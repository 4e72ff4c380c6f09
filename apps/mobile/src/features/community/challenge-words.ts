import {
  countOf,
  daysBetween,
  formatNumber,
  type Challenge,
  type ChallengeMetric,
} from '@midfoot/shared';
import type { IconName } from '@/components';

export const METRICS: Record<
  ChallengeMetric,
  { icon: IconName; one: string; many: string; rule: string }
> = {
  workouts: {
    icon: 'barbell',
    one: 'workout',
    many: 'workouts',
    rule: 'Every workout with a completed work set counts.',
  },
  cardioKm: {
    icon: 'walk',
    one: 'km',
    many: 'km',
    rule: 'All cardio counts: running, cycling, rowing, walking and any other. The board is in km for everyone.',
  },
  formChecks: {
    icon: 'videocam',
    one: 'check',
    many: 'checks',
    rule: 'Every completed form check counts, whatever its score.',
  },
};

export const unitOf = ({ metric }: Challenge, value: number) =>
  METRICS[metric][value === 1 ? 'one' : 'many'];

export const describeValue = (challenge: Challenge, value: number) =>
  `${formatNumber(value, 2)} ${unitOf(challenge, value)}`;

export function timeLeft({ endDate }: Challenge, today: string): string {
  const days = daysBetween(today, endDate) + 1;
  if (days < 1) return 'Ended';
  return days === 1 ? 'Last day' : `${countOf(days, 'day')} left`;
}
