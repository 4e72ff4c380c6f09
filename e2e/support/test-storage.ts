import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { QueryResultRow } from 'pg';
import {
  createDatabase,
  devDatabaseUrl,
  dropDatabase,
  queryOnce,
  siblingDatabase,
} from '../../dev/server/database';

/** A fresh database on the server at `DATABASE_URL`, a fresh media folder, and settings for both. */
export async function createTestStorage() {
  const name = `midfoot_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = siblingDatabase(devDatabaseUrl(), name);
  await createDatabase(databaseUrl);
  const mediaDir = await mkdtemp(join(tmpdir(), 'midfoot-media-'));

  return {
    databaseUrl,
    mediaDir,
    env: {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      MEDIA_DIR: mediaDir,
      AUTH_SECRET: randomBytes(32).toString('base64'),
      HOST: '127.0.0.1',
      PORT: '0',
      POSE_PROCESSES: '1',
      LOG_LEVEL: 'error',
    },

    /** Runs SQL as the database's owner, who sees every row. */
    query: <Row extends QueryResultRow>(text: string, values?: unknown[]) =>
      queryOnce<Row>(databaseUrl, text, values),

    async filesOnDisk(): Promise<string[]> {
      const entries = await readdir(mediaDir, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((file) => join(file.parentPath, file.name));
    },

    async drop(): Promise<void> {
      await dropDatabase(databaseUrl);
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;
