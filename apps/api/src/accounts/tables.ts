import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownRowsOnly } from '../database/row-security';

const instant = () => timestamp({ withTimezone: true });

// better-auth fixes the columns of users, sessions, credentials and verifications.
const authColumns = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: instant().notNull().defaultNow(),
  updatedAt: instant().notNull().defaultNow(),
};

export const users = pgTable(
  'users',
  {
    ...authColumns,
    email: text().notNull().unique(),
    emailVerified: boolean().notNull().default(false),
    name: text().notNull(),
    image: text(),
    /** The cursor of the account's latest change. */
    syncHead: bigint({ mode: 'number' }).notNull().default(0),
    recordBytes: bigint({ mode: 'number' }).notNull().default(0),
    points: integer().notNull().default(0),
    deletingSince: instant(),
  },
  (table) => [ownRowsOnly(table.id)],
);

/** The `userId` column of a table whose rows go when their account does. */
export const ownerColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

// The tables below have row-level security and no policy: a lifter's transaction sees none of them.

export const sessions = pgTable(
  'sessions',
  {
    ...authColumns,
    userId: ownerColumn(),
    /** Of no use without its signature, which takes `AUTH_SECRET` to make and is never stored. */
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
).enableRLS();

export const credentials = pgTable(
  'credentials',
  {
    ...authColumns,
    userId: ownerColumn(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    accessTokenExpiresAt: instant(),
    refreshToken: text(),
    refreshTokenExpiresAt: instant(),
    idToken: text(),
    scope: text(),
  },
  (table) => [index('credentials_by_user').on(table.userId)],
).enableRLS();

export const verifications = pgTable('verifications', {
  ...authColumns,
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();

/** rate-limiter-flexible's counters. It fills the columns by position. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
}).enableRLS();
