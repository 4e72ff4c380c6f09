import { useEffect, useState } from 'react';
import { restoreSession, useSession } from '@/api';
import { getProfile, keepSynced, loadAccountData, useAccountData, type AccountData } from '@/sync';
import { closeAccount } from './close-account';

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
