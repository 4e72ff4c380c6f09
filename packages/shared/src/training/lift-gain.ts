import type { LiftHistory } from './lift-history';

/** How far the PR has risen since `from`, in kg. A lift first logged later counts from then. */
export function gainSince({ sessions, best }: LiftHistory, from: string): number {
  const records = sessions.filter((session) => session.isRecord);
  const before = records.filter((record) => record.date < from).at(-1) ?? records[0] ?? best;
  return best.est1RM - before.est1RM;
}
