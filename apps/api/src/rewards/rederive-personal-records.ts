import {
  beatsBest,
  derivePersonalRecords,
  liftKey,
  type PersonalRecord,
  type Workout,
  type WorkoutDigest,
} from '@midfoot/shared';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { ReadScope } from '../database/user-database';
import { changesOf, type RecordChange } from '../records/record-change';
import type { RecordStore } from '../records/record-store';
import { records } from '../records/tables';

/** Stands in for every workout before `day`: one set for each lift, at the best that stood then. */
async function bestsBefore({ userId, tx }: ReadScope, day: string): Promise<WorkoutDigest> {
  const lift = sql`${records.data} ->> 'lift' collate "C"`;
  const rows = await tx
    .selectDistinctOn([lift], { best: sql<PersonalRecord>`${records.data}` })
    .from(records)
    .where(
      and(eq(records.userId, userId), eq(records.type, 'personalRecord'), lt(records.day, day)),
    )
    .orderBy(lift, desc(sql`(${records.data} -> 'est1RM')::float`));
  const bestSets = rows.map(({ best }) => ({ ...best, name: best.lift, singleKg: 0 }));
  return { id: '', date: '', startedAt: '', at: '', imported: true, countedSets: 0, bestSets };
}

/** Whether a PR gave way to a slightly lower tie, which a later workout might now beat. */
function lostToLowerTie(stored: readonly PersonalRecord[], derived: readonly PersonalRecord[]) {
  const kept = new Set(derived.map(({ id }) => id));
  return stored.some(
    (lost) =>
      !kept.has(lost.id) &&
      derived.some(
        ({ lift, est1RM }) =>
          est1RM < lost.est1RM &&
          !beatsBest(lost.est1RM, est1RM) &&
          liftKey(lift) === liftKey(lost.lift),
      ),
  );
}

/**
 * The stored PRs that these changes could affect, and what they should now be.
 * It reads as few workouts as give the same answer as reading them all.
 */
export async function rederivePersonalRecords(
  store: RecordStore,
  scope: ReadScope,
  changes: readonly RecordChange[],
): Promise<{ stored: PersonalRecord[]; derived: PersonalRecord[] }> {
  const workouts = changesOf(changes, 'workout');
  // A lifter's own exercise can change what a name means anywhere in the log.
  const liftsChanged = changesOf(changes, 'customExercise').length > 0;
  const days = workouts.flatMap(({ before, after }) =>
    [before?.date ?? [], after?.date ?? []].flat(),
  );
  const from = liftsChanged ? '' : days.sort()[0];
  if (from === undefined) return { stored: [], derived: [] };

  const stored = await store.list(scope, 'personalRecord', { from });
  const custom = await store.list(scope, 'customExercise');
  const baseline = await bestsBefore(scope, from);
  const deriveFrom = (candidates: Workout[]) =>
    derivePersonalRecords([baseline, ...candidates], custom).filter(
      ({ workoutId }) => workoutId !== baseline.id,
    );

  // While no best is lowered, only a changed workout can gain a PR.
  const holders = new Set(stored.map(({ workoutId }) => workoutId));
  const changedIds = workouts.map(({ id }) => id);
  if (!liftsChanged && !changedIds.some((id) => holders.has(id))) {
    const changed = workouts.flatMap(({ after }) => after ?? []);
    const derived = deriveFrom([...changed, ...(await store.findAll(scope, 'workout', holders))]);
    if (!lostToLowerTie(stored, derived)) return { stored, derived };
  }
  return { stored, derived: deriveFrom(await store.list(scope, 'workout', { from })) };
}
