import {
  bestsUpTo,
  findRow,
  isBackdated,
  noteTick,
  recordSets,
  oneRepMax,
  type SetAddress,
  type WorkoutDraft,
} from '@midfoot/shared';
import { toast } from '@/components';
import { getPersonalRecords } from '@/features/rewards/use-rewards';
import { haptic } from '@/platform/haptics';
import { derivedValue, getUnits } from '@/sync';
import { editOpenWorkout, openWorkout } from './open-workout';
import { startRest } from './rest';

/** What each lift has to beat in the open workout. */
export const getBestsToBeat = derivedValue(
  () => ({ records: getPersonalRecords(), day: openWorkout.get()?.date ?? '' }),
  ({ records, day }) => bestsUpTo(records, day),
);

function announceRecord(draft: WorkoutDraft, at: SetAddress) {
  const record = recordSets(draft, getBestsToBeat()).find(
    ({ exerciseKey, setKey }) => exerciseKey === at.exerciseKey && setKey === at.setKey,
  );
  // Every first attempt at a lift is a PR too: its row's mark says enough.
  if (!record?.formerKg) return;
  const units = getUnits();
  const gain = oneRepMax.change(record.est1RM - record.formerKg, units).value;
  haptic('success');
  toast(`New PR: est. 1RM ${oneRepMax.format(record.est1RM, units)} (${gain})`, {
    icon: 'trophy',
    tone: 'gold',
  });
}

export function afterTick(at: SetAddress): void {
  editOpenWorkout((draft) => noteTick(draft, Date.now()));
  const draft = openWorkout.get();
  if (!draft) return;
  if (!isBackdated(draft)) startRest(findRow(draft, at)?.row.set.warmup ?? false);
  announceRecord(draft, at);
}
