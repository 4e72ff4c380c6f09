import type { SessionGrant } from '@midfoot/shared';
import { create } from 'zustand';
import { sessionVault } from '@/platform/session-vault';

interface Session extends SessionGrant {
  email: string;
}

type SessionEnd = 'signed-out' | 'refused' | 'deleted';

interface SessionState {
  session?: Session;
  /** How the last session ended, which Sign-in explains. */
  ended?: SessionEnd;
  /** The address that Sign-in and Sign-up start with. */
  typedEmail?: string;
}

export const useSession = create<SessionState>(() => ({}));

export async function restoreSession(): Promise<Session | undefined> {
  const stored = await sessionVault.read();
  const session = stored ? (JSON.parse(stored) as Session) : undefined;
  useSession.setState({ session }, true);
  return session;
}

export async function beginSession(session: Session): Promise<void> {
  await sessionVault.write(JSON.stringify(session));
  useSession.setState({ session }, true);
}

export async function endSession(how: SessionEnd): Promise<void> {
  const typedEmail = how === 'refused' ? useSession.getState().session?.email : undefined;
  useSession.setState({ ended: how, typedEmail }, true);
  await sessionVault.clear();
}
