import { bigint, doublePrecision, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { ownRowsOnly } from '../database/row-security';
import type { MediaFormat } from './formats';

/** A row is written before its file and deleted after it, so no crash leaves a file unlisted. */
export const media = pgTable(
  'media',
  {
    path: text().primaryKey(),
    userId: ownerColumn(),
    state: text({ enum: ['pending', 'ready', 'discarded'] })
      .notNull()
      .default('pending'),
    format: text().$type<MediaFormat>().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    /** Set for an uploaded video. */
    durationSec: doublePrecision(),
    /** The file that this one stays and goes with, such as a thumbnail's photo. */
    partOf: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('media_by_user').on(table.userId), ownRowsOnly(table.userId)],
);

export type MediaFile = typeof media.$inferSelect;
