import { sql } from 'drizzle-orm';

/** Deletes a lifter's waiting, running and past jobs. pg-boss has no call that finds them by data. */
export const forgetJobsOf = (userId: string) => sql`
  with archived as (delete from pgboss.archive where data ->> 'userId' = ${userId})
  delete from pgboss.job where data ->> 'userId' = ${userId}`;
