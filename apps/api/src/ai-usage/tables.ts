import { integer, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { ownRowsOnly } from '../database/row-security';

export const aiUsage = pgTable(
  'ai_usage',
  {
    userId: ownerColumn().primaryKey(),
    requests: integer().notNull(),
    resetsAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [ownRowsOnly(table.userId)],
);
