import { access, constants, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { notFound } from '../../http/api-error';
import { SetupError } from '../../settings';
import type { ByteRange, FileKey, MediaStore } from './media-store';

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
}

export class DiskStore implements MediaStore {
  constructor(private readonly root: string) {}

  async check(): Promise<void> {
    await access(this.root, constants.W_OK).catch(() => {
      throw new SetupError(`MEDIA_DIR cannot be written to: ${this.root}`);
    });
  }

  async put(key: FileKey, scratchFile: string): Promise<void> {
    const file = this.fileOf(key);
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    await rename(scratchFile, file);
    await flush(file);
  }

  async read(key: FileKey, range?: ByteRange) {
    const handle = await open(this.fileOf(key)).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? notFound('file') : error;
    });
    return handle.createReadStream({ ...range, highWaterMark: 256 * 1024 });
  }

  lend<Result>(key: FileKey, work: (file: string) => Promise<Result>): Promise<Result> {
    return work(this.fileOf(key));
  }

  remove(key: FileKey): Promise<void> {
    return rm(this.fileOf(key), { force: true });
  }

  removeFolder(userId: string): Promise<void> {
    return rm(join(this.root, userId), { recursive: true, force: true });
  }

  private fileOf({ userId, path }: FileKey): string {
    return join(this.root, userId, path);
  }
}
