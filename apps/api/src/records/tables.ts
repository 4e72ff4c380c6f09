import type { RecordOf, RecordType } from '@midfoot/shared';
import { isNotNull, sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { ownRowsOnly } from '../database/row-security';

export const records = pgTable(
  'records',
  {
    userId: ownerColumn(),
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    cursor: bigint({ mode: 'number' }).notNull(),
    updatedAt: text().notNull(),
    /** The whole record, or null for a tombstone. */
    data: jsonb().$type<RecordOf[RecordType]>(),
    /** The record's `date`, if it has one. */
    day: text(),
    /** The stored files that the record names, if any. */
    mediaPaths: text().array(),
    bytes: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    // Every row passes the condition. It keeps PostgreSQL from using this index to look up ids,
    // which it does for an account newer than its statistics, and which makes an import quadratic.
    index('records_by_cursor')
      .on(table.userId, table.cursor)
      .where(sql`${table.cursor} > 0`),
    index('records_by_day').on(table.userId, table.type, table.day).where(isNotNull(table.day)),
    index('records_with_media').on(table.userId).where(isNotNull(table.mediaPaths)),
    ownRowsOnly(table.userId),
  ],
);
