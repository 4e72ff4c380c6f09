import { useEffect, useState } from 'react';
import { queryClient, restoreSession, useSession } from '@/api';
import { clearToasts, useDialogQueue } from '@/components';
import { getProfile, keepSynced, loadAccountData, useAccountData, type AccountData } from '@/sync';

type AccountStage = 'starting' | 'signed-out' | 'onboarding' | 'signed-in';

function stageOf({ data }: { data?: AccountData }): AccountStage {
  if (!data) return 'signed-out';
  // Until the first download ends, a profile may still be on its way.
  return data.replica.position.caughtUp && !getProfile() ? 'onboarding' : 'signed-in';
}

async function resumeStoredSession() {
  const session = await restoreSession();
  if (session) useAccountData.setState({ data: await loadAccountData(session.userId) });
}

/** Leaves nothing of an account in memory or on screen. What the device stores is untouched. */
function closeAccount() {
  useAccountData.setState({ data: undefined });
  queryClient.clear();
  clearToasts();
  for (const question of useDialogQueue.getState().questions) question.answer();
}

/** Opens the stored session's account, keeps it synced, and says which screens it may see. */
export function useAccountStage(): AccountStage {
  const [start, setStart] = useState<{ error?: unknown }>();
  const data = useAccountData((state) => state.data);
  const stage = useAccountData(stageOf);

  useEffect(() => {
    resumeStoredSession().then(
      () => setStart({}),
      (error: unknown) => setStart({ error }),
    );
    return useSession.subscribe(({ session }) => session ?? closeAccount());
  }, []);

  useEffect(() => data && keepSynced(), [data]);

  if (start?.error) throw start.error;
  return start ? stage : 'starting';
}
