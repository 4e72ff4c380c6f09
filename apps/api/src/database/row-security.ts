import { sql } from 'drizzle-orm';
import { pgPolicy, type AnyPgColumn } from 'drizzle-orm/pg-core';

/**
 * The role of every transaction that acts for a lifter. PostgreSQL provides it, a database's owner
 * may always assume it, and it owns no table, so policies bind it even under a superuser's login.
 */
export const LIFTER_ROLE = 'pg_database_owner';

export const USER_ID_SETTING = 'midfoot.user_id';

const currentUserId = sql.raw(
  `(select nullif(current_setting('${USER_ID_SETTING}', true), '')::uuid)`,
);

/** The policy of a table whose rows each belong to one lifter. */
export const ownRowsOnly = (userId: AnyPgColumn) =>
  pgPolicy('own_rows_only', { using: sql`${userId} = ${currentUserId}` });
