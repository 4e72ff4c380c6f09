import type { RecordOf } from '../contracts';
import { isWithin } from '../dates';
import { derivePointEvents } from '../training';
import { roundTo } from '../units';
import type { Challenge, ChallengeMetric } from './calendar';

/** A challenge as one lifter sees it. */
export interface ListedChallenge extends Challenge {
  members: number;
  joined: boolean;
  myRank: number | null;
}

export interface Leaderboard {
  /** The leaders, from the top. A name and a value are all that members share. */
  entries: { displayName: string; value: number }[];
  /** Equal values share a rank. `null` for someone who has not joined. */
  myRank: number | null;
  members: number;
}

export const METRIC_RECORD_TYPES = {
  workouts: 'workout',
  cardioKm: 'cardioEntry',
  formChecks: 'formAnalysis',
} as const;

export type ChallengeLogs = {
  [Type in (typeof METRIC_RECORD_TYPES)[ChallengeMetric]]?: readonly RecordOf[Type][];
};

/** The total of the records dated inside a challenge. What earns no points counts for nothing. */
export function challengeValue(
  { metric, startDate, endDate }: Challenge,
  logs: ChallengeLogs,
): number {
  const inside = <Log extends { date: string }>(records: readonly Log[] = []) =>
    records.filter(({ date }) => isWithin(date, startDate, endDate));

  switch (metric) {
    case 'workouts':
      return derivePointEvents({ workouts: inside(logs.workout) }, []).length;
    case 'formChecks':
      return derivePointEvents({ analyses: inside(logs.formAnalysis) }, []).length;
    case 'cardioKm': {
      const logged = inside(logs.cardioEntry).filter(({ importId }) => !importId);
      // To the metre, so that 0.1 + 0.2 ties with 0.3.
      return roundTo(
        logged.reduce((total, { distanceKm = 0 }) => total + distanceKm, 0),
        3,
      );
    }
  }
}
