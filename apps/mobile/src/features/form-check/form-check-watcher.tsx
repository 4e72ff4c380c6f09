import { isPending, type FormAnalysis } from '@midfoot/shared';
import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { api, ApiError } from '@/api';
import { accountData, getRecord, receiveRecord, syncNow, useRecords } from '@/sync';
import { announceOutcomes } from './outcome-news';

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

/** Follows unfinished analyses and tells how they end, whichever screen is open. */
export function FormCheckWatcher() {
  const openPath = usePathname();
  useEffect(() => announceOutcomes(openPath), [openPath]);
  return useRecords('formAnalysis')
    .filter((analysis) => isPending(analysis) || analysis.mediaPending)
    .map(({ id }) => <Poll key={id} id={id} />);
}
