/** One account's text values on this device. */
export interface KeyValueStore {
  readAll(): Promise<[key: string, value: string][]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}
