import { clear, createStore, delMany, entries, setMany } from 'idb-keyval';
import type { KeyValueStore } from './key-value-store';

// In a browser AsyncStorage is localStorage, whose 5 MB would not hold ten years of training.
export function openDeviceStore(userId: string): KeyValueStore {
  const store = createStore(`midfoot-${userId}`, 'values');
  return {
    readAll: () => entries<string, string>(store),
    write: (changed) => setMany(changed, store),
    remove: (keys) => delMany(keys, store),
    clear: () => clear(store),
  };
}
