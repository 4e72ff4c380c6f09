import { accountData, announceChange, useAccountData } from './account-data';

/** A JSON value that stays on this device, for the signed-in account. `undefined` clears it. */
export interface DeviceValue<Value> {
  get(): Value | undefined;
  set(value: Value | undefined): void;
}

function deviceValue<Value>(key: string): DeviceValue<Value> {
  return {
    get: () => useAccountData.getState().data?.values.get(key) as Value | undefined,
    set(value) {
      const { data } = useAccountData.getState();
      if (!data) return;
      if (value === undefined) data.values.delete(key);
      else data.values.set(key, value);
      data.writes.put(key, value);
      announceChange();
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
