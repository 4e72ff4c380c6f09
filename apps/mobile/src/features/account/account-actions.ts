import { listOf, type Credentials, type SessionGrant } from '@midfoot/shared';
import { api, beginSession, endSession } from '@/api';
import { confirm } from '@/components';
import { accountData, eraseAccountData, loadAccountData, syncNow, useAccountData } from '@/sync';
import { unsentWork } from './close-account';

export async function enterAccount(way: 'signin' | 'signup', credentials: Credentials) {
  const grant = await api<SessionGrant>('POST', `/auth/${way}`, { body: credentials });
  const data = await loadAccountData(grant.userId);
  // A new account has nothing to download.
  if (way === 'signup') data.replica.receive([], { cursor: 0, caughtUp: true });
  await beginSession({ ...grant, email: credentials.email });
  useAccountData.setState({ data });
}

export async function signOut() {
  if (accountData().replica.outstanding().length) await syncNow();
  const unsent = unsentWork();
  const goAhead =
    unsent.length === 0 ||
    (await confirm({
      title: 'Sign out with unsent work?',
      message: `This device has ${listOf(unsent)}. Your work stays here, and reaches your other devices only after you sign in here again.`,
      action: 'Sign out',
      destructive: true,
    }));
  if (!goAhead) return;
  // Signing out works offline too: the token is forgotten here, and lapses on the server.
  await api('POST', '/auth/signout', { timeoutMs: 4000 }).catch(() => {});
  await endSession('signed-out');
}

export async function deleteAccount() {
  const data = accountData();
  await api('DELETE', '/account');
  // Unsent work goes too.
  await eraseAccountData(data).finally(() => endSession('deleted'));
}
