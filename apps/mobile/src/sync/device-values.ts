import { linkOtherTabs } from '@/platform/other-tabs';
import { accountData, announceChange, useAccountData } from './account-data';

/** A JSON value that stays on this device, for the signed-in account. `undefined` clears it. */
export interface DeviceValue<Value> {
  get(): Value | undefined;
  set(value: Value | undefined): void;
}

interface Change {
  userId: string;
  key: string;
  value: unknown;
}

function apply({ userId, key, value }: Change) {
  const { data } = useAccountData.getState();
  if (data?.userId !== userId) return;
  if (value === undefined) data.values.delete(key);
  else data.values.set(key, value);
  announceChange();
}

// Tabs share one store, so one with an old copy of a draft would write it over the newer one.
const tellOtherTabs = linkOtherTabs(apply);

function deviceValue<Value>(key: string): DeviceValue<Value> {
  return {
    get: () => useAccountData.getState().data?.values.get(key) as Value | undefined,
    set(value) {
      const { data } = useAccountData.getState();
      if (!data) return;
      const change = { userId: data.userId, key, value };
      data.writes.put(key, value);
      tellOtherTabs(change);
      apply(change);
    },
  };
}

/** Unfinished work, such as the open workout. Signing out asks first while any exists. */
export const draftValue = <Value>(name: string) => deviceValue<Value>(`draft/${name}`);

/** Something that is no loss, such as a server's last answer or a timer. */
export const cachedValue = <Value>(name: string) => deviceValue<Value>(`cache/${name}`);

export const useDeviceValue = <Value>(value: DeviceValue<Value>) => useAccountData(value.get);

export const hasDrafts = () =>
  [...accountData().values.keys()].some((key) => key.startsWith('draft/'));
