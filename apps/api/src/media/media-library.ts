import { randomUUID } from 'node:crypto';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { formatNumber } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, or, sum } from 'drizzle-orm';
import pLimit, { type LimitFunction } from 'p-limit';
import { UserDatabase, type ReadScope, type WriteScope } from '../database/user-database';
import { ApiError, notFound } from '../http/api-error';
import { defineJob } from '../jobs/job-kind';
import { JobQueue } from '../jobs/job-queue';
import { SETTINGS, type Settings } from '../settings';
import type { MediaFormat } from './formats';
import { Scratch } from './scratch';
import { MEDIA_STORE, type ByteRange, type MediaStore } from './stores/media-store';
import { media, type MediaFile } from './tables';

export const PURGE_MEDIA = defineJob({
  name: 'purge-media',
  expireInSeconds: 120,
  retryLimit: 5,
  retryDelay: 10,
});

type FileFacts = Pick<typeof media.$inferInsert, 'partOf' | 'durationSec'>;

const STORED_PATH = /^[\da-f-]{36}\.\w+$/;

/**
 * A lifter's stored files. The methods that take a user id open transactions of their own.
 * A file that no record names, and that is not `partOf` another, is swept after a day.
 */
@Injectable()
export class MediaLibrary {
  // A put holds a connection for as long as the store takes.
  private readonly putting: LimitFunction;

  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(MEDIA_STORE) private readonly store: MediaStore,
    @Inject(Scratch) private readonly scratch: Scratch,
    @Inject(JobQueue) private readonly jobs: JobQueue,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {
    this.putting = pLimit(Math.floor(settings.databasePoolSize / 2));
  }

  list({ userId, tx }: ReadScope): Promise<MediaFile[]> {
    return tx
      .select()
      .from(media)
      .where(and(eq(media.userId, userId), eq(media.state, 'ready')));
  }

  async findAll({ userId, tx }: ReadScope, paths: readonly string[]): Promise<MediaFile[]> {
    const wanted = paths.filter((path) => STORED_PATH.test(path));
    if (!wanted.length) return [];
    return tx
      .select()
      .from(media)
      .where(and(eq(media.userId, userId), eq(media.state, 'ready'), inArray(media.path, wanted)));
  }

  /** Throws a 404 unless the scope's lifter has such a file. */
  async get(scope: ReadScope, path: string): Promise<MediaFile> {
    const [file] = await this.findAll(scope, [path]);
    if (!file) throw notFound('file');
    return file;
  }

  fileOf(userId: string, path: string): Promise<MediaFile> {
    return this.database.read(userId, (scope) => this.get(scope, path));
  }

  open(file: MediaFile, range?: ByteRange): Promise<Readable> {
    return this.store.read(file, range);
  }

  async readBytes(userId: string, path: string): Promise<Buffer> {
    return buffer(await this.open(await this.fileOf(userId, path)));
  }

  /** Gives `work` the stored file on this machine's disk, to read. */
  async lend<Result>(userId: string, path: string, work: (file: string) => Promise<Result>) {
    return this.store.lend(await this.fileOf(userId, path), work);
  }

  /** Like the next two, it answers with the new file's path. */
  storeBytes(userId: string, format: MediaFormat, bytes: Uint8Array | string, facts?: FileFacts) {
    return this.storeOutput(userId, format, (file) => writeFile(file, bytes), facts);
  }

  /** Stores what `write` puts at the file name that it is given. */
  storeOutput(
    userId: string,
    format: MediaFormat,
    write: (file: string) => Promise<unknown>,
    facts?: FileFacts,
  ): Promise<string> {
    return this.scratch.use(userId, async (folder) => {
      const file = join(folder, `output.${format}`);
      await write(file);
      return this.storeScratchFile(userId, format, file, facts);
    });
  }

  async storeScratchFile(userId: string, format: MediaFormat, file: string, facts: FileFacts = {}) {
    const path = `${randomUUID()}.${format}`;
    const { size: bytes } = await stat(file);
    await this.database.write(userId, async (scope) => {
      if (facts.partOf) await this.get(scope, facts.partOf);
      else await this.checkRoom(scope, bytes);
      await scope.tx.insert(media).values({ userId, path, format, bytes, ...facts });
    });
    try {
      await this.putting(() =>
        this.database.update(userId, (scope) => this.put(scope, path, file)),
      );
    } catch (error) {
      await this.database.write(userId, (scope) => this.discard(scope, [path]));
      throw error;
    }
    return path;
  }

  /** The files and their parts are gone to readers once the scope commits. A job removes the bytes. */
  async discard(scope: WriteScope, paths: readonly string[]): Promise<void> {
    if (!paths.length) return;
    const named = or(inArray(media.path, paths), inArray(media.partOf, paths));
    await scope.tx
      .update(media)
      .set({ state: 'discarded' })
      .where(and(eq(media.userId, scope.userId), named));
    await this.jobs.send(scope, PURGE_MEDIA, {});
  }

  /** For files that no record names any more. Those that are part of another stay with it. */
  async release(scope: WriteScope, paths: readonly string[]): Promise<void> {
    const files = await this.findAll(scope, paths);
    await this.discard(
      scope,
      files.flatMap(({ path, partOf }) => (partOf ? [] : path)),
    );
  }

  // The row stays locked while the bytes move, so a deletion either comes first or waits for them.
  private async put({ userId, tx }: ReadScope, path: string, file: string): Promise<void> {
    const { rowCount } = await tx
      .update(media)
      .set({ state: 'ready' })
      .where(and(eq(media.path, path), eq(media.state, 'pending')));
    if (!rowCount) throw notFound('file');
    await this.store.put({ userId, path }, file);
  }

  private async checkRoom({ userId, tx }: WriteScope, bytes: number): Promise<void> {
    const limit = this.settings.storageBytesPerUser;
    const [used] = await tx
      .select({ bytes: sum(media.bytes) })
      .from(media)
      .where(and(eq(media.userId, userId), ne(media.state, 'discarded')));
    if (Number(used?.bytes) + bytes <= limit) return;
    throw new ApiError(
      413,
      'storage-full',
      `Your ${formatNumber(limit / 1024 ** 3, 3)} GB of storage is full. Delete some form checks or photos to make room.`,
    );
  }
}
