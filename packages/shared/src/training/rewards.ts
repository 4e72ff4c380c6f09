import type { Badge, PersonalRecord, PointEvent } from '../contracts';
import { deriveBadges } from './badges';
import { derivePersonalRecords } from './personal-records';
import { derivePointEvents, totalPoints, type RewardSources } from './points';

export interface Rewards {
  personalRecords: PersonalRecord[];
  pointEvents: PointEvent[];
  points: number;
  badges: Badge[];
}

/** Everything that the logs earn. The same logs always give the same records, ids and times too. */
export function deriveRewards(sources: RewardSources, earnedBadges?: readonly Badge[]): Rewards {
  const personalRecords = derivePersonalRecords(sources.workouts ?? [], sources.customExercises);
  const pointEvents = derivePointEvents(sources, personalRecords);
  const badges = deriveBadges({ pointEvents, analyses: sources.analyses }, earnedBadges);
  return { personalRecords, pointEvents, points: totalPoints(pointEvents), badges };
}
