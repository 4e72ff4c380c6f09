import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileKey {
  userId: string;
  path: string;
}

/** Where the bytes live. Each lifter's files are in a folder of their own. */
export interface MediaStore {
  /** Throws a `SetupError` if the store cannot be used. */
  check(): Promise<void>;
  /** Takes over a scratch file. It resolves once the bytes are on durable storage. */
  put(key: FileKey, scratchFile: string): Promise<void>;
  /** Throws a 404 for a file that is not there. */
  read(key: FileKey, range?: ByteRange): Promise<Readable>;
  /** Gives `work` the file on this machine's disk, to read. */
  lend<Result>(key: FileKey, work: (file: string) => Promise<Result>): Promise<Result>;
  /** Removing what is not there is no error, here and in `removeFolder`. */
  remove(key: FileKey): Promise<void>;
  removeFolder(userId: string): Promise<void>;
}

export const MEDIA_STORE = Symbol('MediaStore');
