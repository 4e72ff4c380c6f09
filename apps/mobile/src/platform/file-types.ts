/** One account's files on this device, by name. A phone's own paths change with app updates. */
export interface FileShelf {
  /** A URI that players, images and uploads can read, if the file is here. */
  find(name: string): Promise<string | undefined>;
  copyIn(name: string, sourceUri: string): Promise<string>;
  writeText(name: string, text: string): Promise<string>;
  download(name: string, url: string, headers: Record<string, string>): Promise<string>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

/** Drafts last until they are removed. The system may empty the cache. */
export type ShelfKind = 'drafts' | 'cache';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Called with the share sent, 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

export interface SharedFile {
  uri: string;
  /** The name it is saved under. */
  name: string;
  mimeType: string;
}

export interface PickedFile {
  name: string;
  bytes: number;
  readText(): Promise<string>;
  /** Lets go of the picker's copy. */
  release(): void;
}
