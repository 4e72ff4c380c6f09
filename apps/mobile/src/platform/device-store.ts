import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './key-value-store';

export function openDeviceStore(userId: string): KeyValueStore {
  const prefix = `${userId}/`;
  const ownKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    async readAll() {
      const entries = await AsyncStorage.multiGet(await ownKeys());
      return entries.flatMap(([key, value]) => (value ? [[key.slice(prefix.length), value]] : []));
    },
    write: (entries) => AsyncStorage.multiSet(entries.map(([key, value]) => [prefix + key, value])),
    remove: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
    clear: async () => AsyncStorage.multiRemove(await ownKeys()),
  };
}
