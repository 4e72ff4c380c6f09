import { Inject, Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { challengeEntries } from '../challenges/tables';
import { SYSTEM_DATABASE, type SystemDatabase } from '../database/database';
import { UserDatabase } from '../database/user-database';
import { defineJob } from '../jobs/job-kind';
import { forgetJobsOf } from '../jobs/job-table';
import { JobQueue } from '../jobs/job-queue';
import { LOG, type Log } from '../log';
import { Scratch } from '../media/scratch';
import { MEDIA_STORE, type MediaStore } from '../media/stores/media-store';

// In effect it is tried until it works.
export const ERASE_ACCOUNT = defineJob({
  name: 'erase-account',
  expireInSeconds: 120,
  retryLimit: 10_000_000,
  retryDelay: 10,
});

/** The job's first try waits this long for the request to finish the work itself. */
const JOB_DELAY_SEC = 5;

/** Asked of PostgreSQL, so that a new table is erased without anyone listing it here. */
async function ownedTables(db: SystemDatabase) {
  const { rows } = await db.execute<{ table: string; column: string }>(sql`
    select relname as table, attname as column from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on (attrelid, attnum) = (conrelid, conkey[1])
    where confrelid = 'users'::regclass order by relname`);
  return rows;
}

@Injectable()
export class DeletionService {
  constructor(
    @Inject(SYSTEM_DATABASE) private readonly db: SystemDatabase,
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(JobQueue) private readonly jobs: JobQueue,
    @Inject(MEDIA_STORE) private readonly store: MediaStore,
    @Inject(Scratch) private readonly scratch: Scratch,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** Closes the account for good. Answers whether all is erased, or the job has yet to finish. */
  async deleteAccount(userId: string): Promise<boolean> {
    await this.database.write(userId, async (scope) => {
      await scope.tx.update(users).set({ deletingSince: new Date() }).where(eq(users.id, userId));
      // Others can see these, so they go now, however long the rest takes.
      await scope.tx.delete(challengeEntries).where(eq(challengeEntries.userId, userId));
      await this.jobs.send(scope, ERASE_ACCOUNT, {}, { startAfter: JOB_DELAY_SEC });
    });
    try {
      await this.erase(userId);
      return true;
    } catch (err) {
      this.log.warn({ err }, 'Erasing an account failed, and will be tried again');
      return false;
    }
  }

  /** Every step is safe to repeat, and the account's row goes last. */
  async erase(userId: string): Promise<void> {
    // Deleting a media row waits for a file that is being stored, and stops one that is about to be.
    for (const { table, column } of await ownedTables(this.db)) {
      await this.db.execute(
        sql`delete from ${sql.identifier(table)} where ${sql.identifier(column)} = ${userId}`,
      );
    }
    await this.store.removeFolder(userId);
    await this.scratch.removeAllOf(userId);
    await this.db.transaction(async (tx) => {
      await tx.execute(forgetJobsOf(userId));
      await tx.delete(users).where(eq(users.id, userId));
    });
  }
}
