import { describeScore, isPending, LIFT_LABELS, type LiftType } from '@midfoot/shared';
import { router } from 'expo-router';
import { toast } from '@/components';
import { haptic } from '@/platform/haptics';
import { useOnline } from '@/platform/network';
import { getRecord, getRecords, useAccountData } from '@/sync';
import { clipUploads } from './clip-uploads';

const GOOD_NEWS = { icon: 'checkmark-circle', tone: 'good' } as const;
const BAD_NEWS = { icon: 'alert-circle', tone: 'bad' } as const;

/** Calls back with the earlier value each time `read` gives another. Returns the way to stop. */
function onChange<Value>(read: () => Value, listener: (before: Value) => void) {
  let known = read();
  return useAccountData.subscribe(() => {
    const before = known;
    known = read();
    if (known !== before) listener(before);
  });
}

/** Tells how each form check ends, unless its own screen is open. Returns the way to stop. */
export function announceOutcomes(openPath: string): () => void {
  function tell(
    id: string,
    lift: LiftType,
    news: string,
    look: typeof GOOD_NEWS | typeof BAD_NEWS,
  ) {
    const path = `/analysis/${id}`;
    const action = { label: 'View', onPress: () => router.push(path) };
    if (path !== openPath) toast(`${LIFT_LABELS[lift]} ${news}`, { ...look, action });
  }

  const stopAnalyses = onChange(
    () => getRecords('formAnalysis'),
    (before) => {
      for (const { id, liftType } of before.filter(isPending)) {
        const analysis = getRecord('formAnalysis', id);
        if (analysis?.status === 'failed') tell(id, liftType, 'could not be scored', BAD_NEWS);
        if (analysis?.status !== 'done') continue;
        haptic('success');
        tell(id, liftType, `scored ${describeScore(analysis)}`, GOOD_NEWS);
      }
    },
  );

  // Offline, the lifter has already been told that the clip will wait.
  const stopUploads = onChange(clipUploads.drafts.get, (before) => {
    for (const { id, details, problem } of clipUploads.drafts.get() ?? []) {
      const isNews = problem && before?.some((draft) => draft.id === id && !draft.problem);
      if (isNews && useOnline.getState()) tell(id, details.liftType, 'did not upload', BAD_NEWS);
    }
  });

  return () => {
    stopAnalyses();
    stopUploads();
  };
}
