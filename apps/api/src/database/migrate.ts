import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../paths';
import { SetupError } from '../settings';
import type { SystemDatabase } from './database';
import { LIFTER_ROLE } from './row-security';

export function unreachableDatabase(error: Error & { code?: string }): never {
  throw new SetupError(`PostgreSQL at DATABASE_URL cannot be used: ${error.message || error.code}`);
}

/** Processes that start together take turns at changing the schema. */
export async function withSchemaLock(db: SystemDatabase, work: () => Promise<void>) {
  const holder = await db.$client.connect().catch(unreachableDatabase);
  try {
    await holder.query(`select pg_advisory_lock(hashtext('midfoot.schema'))`);
    await work();
  } finally {
    // Closing the connection is what lets go of the lock.
    holder.release(true);
  }
}

export function migrateDatabase(db: SystemDatabase): Promise<void> {
  return withSchemaLock(db, async () => {
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
    // Only tables under row-level security are granted, so one that forgets it fails closed.
    const { rows } = await db.$client.query<{ name: string }>(
      `select quote_ident(tablename) as name from pg_tables
       where schemaname = 'public' and rowsecurity`,
    );
    const tables = rows.map(({ name }) => name).join(', ');
    await db.$client.query(`grant select, insert, update, delete on ${tables} to ${LIFTER_ROLE}`);
  });
}
