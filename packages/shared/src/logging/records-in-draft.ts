import { liftKey } from '../catalogue';
import type { PersonalRecord } from '../contracts';
import { beatsBest, estimateOneRepMax, isCountedSet } from '../training';
import { loggedSet, type SetAddress, type WorkoutDraft } from './draft';

/** Each lift's best estimate up to a day, by lift key. `records` run from the earliest. */
export const bestsUpTo = (records: readonly PersonalRecord[], day: string) =>
  new Map(
    records.filter(({ date }) => date <= day).map(({ lift, est1RM }) => [liftKey(lift), est1RM]),
  );

export interface RecordSet extends SetAddress {
  est1RM: number;
  /** The best before this workout. A first lift has none. */
  formerKg?: number;
}

/** The sets that would be PRs if the draft were saved now: one at most for each lift. */
export function recordSets(draft: WorkoutDraft, bests: ReadonlyMap<string, number>): RecordSet[] {
  const found = new Map<string, RecordSet>();
  for (const { key: exerciseKey, name, loadKind, sets } of draft.exercises) {
    if (loadKind !== 'weighted') continue;
    const lift = liftKey(name);
    const formerKg = bests.get(lift);
    for (const draftSet of sets) {
      const set = loggedSet(draftSet);
      const est1RM = isCountedSet(set) && estimateOneRepMax(set.weightKg, set.reps);
      if (est1RM && beatsBest(est1RM, found.get(lift)?.est1RM ?? formerKg ?? 0)) {
        found.set(lift, { exerciseKey, setKey: draftSet.key, est1RM, formerKg });
      }
    }
  }
  return [...found.values()];
}
