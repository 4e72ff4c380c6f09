import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { ownRowsOnly } from '../database/row-security';

/** Others see an entry only through the SQL functions `challenge_leaders` and `challenge_rank`. */
export const challengeEntries = pgTable(
  'challenge_entries',
  {
    userId: ownerColumn(),
    challengeId: text().notNull(),
    displayName: text().notNull(),
    value: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.challengeId] }),
    index('challenge_entries_by_value').on(
      table.challengeId,
      table.value.desc().nullsFirst(),
      table.displayName,
    ),
    ownRowsOnly(table.userId),
  ],
);

/**
 * How many members have each whole value, kept by triggers on the entries.
 * A rank adds up these few rows instead of counting everyone ahead.
 */
export const challengeTallies = pgTable(
  'challenge_tallies',
  {
    challengeId: text().notNull(),
    wholeValue: doublePrecision().notNull(),
    members: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.challengeId, table.wholeValue] }),
    pgPolicy('anyone_may_count', { for: 'select', using: sql`true` }),
  ],
);
