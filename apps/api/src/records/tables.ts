import type { RecordOf, RecordType } from '@midfoot/shared';
import { isNotNull } from 'drizzle-orm';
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
    index('records_by_cursor').on(table.userId, table.cursor),
    index('records_by_day').on(table.userId, table.type, table.day).where(isNotNull(table.day)),
    index('records_with_media').on(table.userId).where(isNotNull(table.mediaPaths)),
    ownRowsOnly(table.userId),
  ],
);
