import { RECORD_TYPES, type PullAnswer } from '@midfoot/shared';
import { create } from 'zustand';
import { api, messageOf } from '@/api';
import { onChanceToSend } from '@/platform/foreground';
import { useOnline } from '@/platform/network';
import { accountData, useAccountData } from './account-data';
import { exchangeRecords, type SyncServer } from './exchange';
import { forgetMediaOf } from './media';

interface SyncStatus {
  running: boolean;
  /** Why the last sync failed. */
  problem?: string;
  lastSyncedAt?: number;
  /** The share of the account's records fetched so far. */
  downloaded: number;
}

const IDLE: SyncStatus = { running: false, downloaded: 0 };
export const useSyncStatus = create<SyncStatus>(() => IDLE);

const AFTER_EDIT_MS = 300;
const RETRY_MS = { first: 2000, longest: 60_000 };

// The app derives these two itself, so it need not download them.
const PULLED_TYPES = RECORD_TYPES.filter(
  (type) => type !== 'personalRecord' && type !== 'pointEvent',
).join(',');

const server: SyncServer = {
  push: (records) => api('PUT', '/records', { body: { records }, timeoutMs: 90_000 }),
  async pull(cursor) {
    const page = await api<PullAnswer>('GET', `/records?cursor=${cursor}&types=${PULLED_TYPES}`, {
      timeoutMs: 90_000,
    });
    for (const { recordType, id, deleted } of page.records) {
      if (deleted) forgetMediaOf(accountData().replica.get(recordType, id));
    }
    useSyncStatus.setState({ downloaded: page.more ? page.cursor / page.head : 1 });
    return page;
  },
};

let timer: ReturnType<typeof setTimeout> | undefined;
let retryMs = RETRY_MS.first;
let current = Promise.resolve();
let next: Promise<void> | undefined;

function syncIn(delayMs: number) {
  clearTimeout(timer);
  timer = setTimeout(syncNow, delayMs);
}

async function run() {
  const { data } = useAccountData.getState();
  if (!data) return;
  clearTimeout(timer);
  useSyncStatus.setState({ running: true });
  const problem = await exchangeRecords(data.replica, server).then(() => undefined, messageOf);
  if (data !== useAccountData.getState().data) return;
  useSyncStatus.setState({
    running: false,
    problem,
    ...(!problem && { lastSyncedAt: Date.now() }),
  });
  if (problem && useOnline.getState()) syncIn(retryMs);
  retryMs = problem ? Math.min(retryMs * 2, RETRY_MS.longest) : RETRY_MS.first;
}

/** Resolves after a sync that began no earlier than this call. It never throws: see the status. */
export function syncNow(): Promise<void> {
  return (next ??= current.then(() => {
    next = undefined;
    return (current = run());
  }));
}

/** Syncs after a short pause, so that a burst of edits travels together. */
export const syncSoon = () => syncIn(AFTER_EDIT_MS);

/** Returns the way to stop. */
export function keepSynced(): () => void {
  const stop = onChanceToSend(syncNow);
  return () => {
    stop();
    clearTimeout(timer);
    useSyncStatus.setState(IDLE, true);
  };
}
