// What pg-boss has no call for, done in its documented job table.
import { sql } from 'drizzle-orm';

const LEASE = '30 seconds';

/**
 * Has a running job expire soon unless this is repeated, so that a dead worker's job comes back.
 * It moves the start, which each try sets afresh, because the time allowed carries over to the next.
 */
export const renewLease = (job: { name: string; id: string; retryCount: number }) => sql`
  update pgboss.job set started_on = now() + ${LEASE}::interval - expire_in
  where name = ${job.name} and id = ${job.id} and retry_count = ${job.retryCount}
    and state = 'active'`;

/** Deletes a lifter's waiting, running and past jobs. */
export const forgetJobsOf = (userId: string) => sql`
  with archived as (delete from pgboss.archive where data ->> 'userId' = ${userId})
  delete from pgboss.job where data ->> 'userId' = ${userId}`;
