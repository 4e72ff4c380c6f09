import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { OnApplicationShutdown } from '@nestjs/common';
import { LONGEST_REQUEST_MS } from '../http/listener';
import type { Log } from '../log';
import { SetupError, type Settings } from '../settings';

const SWEEP_EVERY_MS = 10 * 60_000;
const ABANDONED_AFTER_MS = LONGEST_REQUEST_MS + SWEEP_EVERY_MS;

const removeFolder = (folder: string) =>
  rm(folder, { recursive: true, force: true, maxRetries: 2 });

/** Working folders on this machine. They are inside `MEDIA_DIR`, so that storing a file is a rename. */
export class Scratch implements OnApplicationShutdown {
  private readonly sweeping: NodeJS.Timeout;

  static async open({ mediaDir }: Settings, log: Log): Promise<Scratch> {
    const root = join(mediaDir, '.midfoot-scratch');
    await mkdir(root, { recursive: true, mode: 0o700 }).catch(() => {
      throw new SetupError(`MEDIA_DIR cannot be created: ${mediaDir}`);
    });
    const scratch = new Scratch(root, log);
    await scratch.sweep();
    return scratch;
  }

  private constructor(
    private readonly root: string,
    log: Log,
  ) {
    // A timer and not a job, since every machine has its own folder to sweep.
    this.sweeping = setInterval(() => {
      this.sweep().catch((err: unknown) => log.error({ err }, 'Sweeping scratch folders failed'));
    }, SWEEP_EVERY_MS).unref();
  }

  onApplicationShutdown(): void {
    clearInterval(this.sweeping);
  }

  /** Gives `work` an empty folder, and removes it afterwards. */
  async use<Result>(userId: string, work: (folder: string) => Promise<Result>): Promise<Result> {
    const folder = await mkdtemp(join(this.root, `${userId}.`));
    try {
      return await work(folder);
    } finally {
      await removeFolder(folder);
    }
  }

  async removeAllOf(userId: string): Promise<void> {
    for (const name of await readdir(this.root)) {
      if (name.startsWith(userId)) await removeFolder(join(this.root, name));
    }
  }

  /** Removes what a killed process left behind. */
  async sweep(): Promise<void> {
    for (const name of await readdir(this.root)) {
      const folder = join(this.root, name);
      const found = await stat(folder).catch(() => undefined);
      if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER_MS) await removeFolder(folder);
    }
  }
}
