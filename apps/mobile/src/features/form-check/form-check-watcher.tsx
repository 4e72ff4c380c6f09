import { isPending, LIFT_LABELS, type FormAnalysis } from '@midfoot/shared';
import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { api, ApiError } from '@/api';
import { toast } from '@/components';
import { photoUploads } from '@/features/photos/photo-uploads';
import { haptic } from '@/platform/haptics';
import {
  accountData,
  getRecord,
  getRecords,
  receiveRecord,
  syncNow,
  useAccountData,
  useRecords,
} from '@/sync';
import { clipUploads } from './clip-uploads';
import { describeScore } from './describe-analysis';

const POLL_MS = { quick: 500, slow: 3000 };
const QUICK_POLLS = 60;

async function refresh(id: string): Promise<string> {
  const held = getRecord('formAnalysis', id);
  const latest = await api<FormAnalysis>('GET', `/analyses/${id}`).catch(async (error: unknown) => {
    // It was deleted on another device.
    if (error instanceof ApiError && error.status === 404) await syncNow();
    throw error;
  });
  // A cue ticked here, or a deletion, has to reach the server before its version is taken.
  const editedHere =
    getRecord('formAnalysis', id) !== held ||
    accountData()
      .replica.outstanding()
      .some(({ record }) => record.id === id);
  if (!editedHere && latest.updatedAt !== held?.updatedAt) receiveRecord('formAnalysis', latest);
  return latest.updatedAt;
}

function Poll({ id }: { id: string }) {
  useQuery({
    queryKey: ['pending-analysis', id],
    queryFn: () => refresh(id),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.error || state.dataUpdateCount > QUICK_POLLS ? POLL_MS.slow : POLL_MS.quick,
  });
  return null;
}

function announce(analysis: FormAnalysis, openPath: string) {
  const { id, liftType, status } = analysis;
  const path = `/analysis/${id}`;
  if (status === 'done') haptic('success');
  if (openPath === path) return;
  const action = { label: 'View', onPress: () => router.push(path) };
  const lift = LIFT_LABELS[liftType];
  if (status === 'done') {
    toast(`${lift} scored ${describeScore(analysis)}`, {
      icon: 'checkmark-circle',
      tone: 'good',
      action,
    });
  } else {
    toast(`${lift} could not be scored`, { icon: 'alert-circle', tone: 'bad', action });
  }
}

/** Tells of each analysis that ends, whether a poll or a sync brought the news. */
function announceResults(openPath: string) {
  let known = getRecords('formAnalysis');
  return useAccountData.subscribe(() => {
    const before = known;
    known = getRecords('formAnalysis');
    if (known === before) return;
    for (const { id } of before.filter(isPending)) {
      const analysis = getRecord('formAnalysis', id);
      if (analysis && !isPending(analysis)) announce(analysis, openPath);
    }
  });
}

/** Sends waiting clips and photos, and follows unfinished analyses, whichever screen is open. */
export function FormCheckWatcher() {
  const openPath = usePathname();
  useEffect(() => clipUploads.keepSending(), []);
  useEffect(() => photoUploads.keepSending(), []);
  useEffect(() => announceResults(openPath), [openPath]);
  return useRecords('formAnalysis')
    .filter((analysis) => isPending(analysis) || analysis.mediaPending)
    .map(({ id }) => <Poll key={id} id={id} />);
}
