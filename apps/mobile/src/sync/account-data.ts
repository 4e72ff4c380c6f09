import { create } from 'zustand';
import { openDeviceStore } from '@/platform/device-store';
import { openFileShelf } from '@/platform/file-shelf';
import type { FileShelf, ShelfKind } from '@/platform/file-types';
import { Replica } from './replica';
import { WriteQueue } from './write-queue';

/** Everything that this device holds for the signed-in account. */
export interface AccountData {
  userId: string;
  replica: Replica;
  /** Drafts and cached answers, by storage key. */
  values: Map<string, unknown>;
  writes: WriteQueue;
  files: Record<ShelfKind, FileShelf>;
}

export const useAccountData = create<{ data?: AccountData }>(() => ({}));

/** The data changes in place, so a change is announced for selectors to look again. */
export const announceChange = () => useAccountData.setState({});

export function accountData(): AccountData {
  const { data } = useAccountData.getState();
  if (!data) throw new Error('You were signed out.');
  return data;
}

export async function loadAccountData(userId: string): Promise<AccountData> {
  const store = openDeviceStore(userId);
  const stored = await store.readAll();
  const writes = new WriteQueue(store, announceChange);
  const values = stored.filter(([key]) => /^(draft|cache)\//.test(key));
  return {
    userId,
    replica: new Replica(stored, (key, value) => writes.put(key, value), announceChange),
    values: new Map(values.map(([key, value]) => [key, JSON.parse(value)])),
    writes,
    files: { drafts: openFileShelf(userId, 'drafts'), cache: openFileShelf(userId, 'cache') },
  };
}

/** Removes an account's records, drafts and cached media from this device. */
export async function eraseAccountData({ userId, writes, files }: AccountData): Promise<void> {
  await writes.close();
  await Promise.all([openDeviceStore(userId).clear(), files.drafts.clear(), files.cache.clear()]);
}

/** Resolves once every edit so far is on the device, and throws if it could not be written. */
export async function savedOnDevice(): Promise<void> {
  const { writes } = accountData();
  await writes.flush();
  if (writes.failure) throw writes.failure;
}
