import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './key-value-store';

// `multiGet` compares each key with all those before it, so one call for years of records is slow.
const KEYS_PER_READ = 250;

async function readInBatches(keys: readonly string[]) {
  const entries = [];
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    entries.push(...(await AsyncStorage.multiGet(keys.slice(start, start + KEYS_PER_READ))));
  }
  return entries;
}

export function openDeviceStore(userId: string): KeyValueStore {
  const prefix = `${userId}/`;
  const ownKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    async readAll() {
      const entries = await readInBatches(await ownKeys());
      return entries.flatMap(([key, value]) => (value ? [[key.slice(prefix.length), value]] : []));
    },
    write: (entries) => AsyncStorage.multiSet(entries.map(([key, value]) => [prefix + key, value])),
    remove: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
    clear: async () => AsyncStorage.multiRemove(await ownKeys()),
  };
}
