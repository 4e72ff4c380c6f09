import { betterAuth } from 'better-auth/minimal';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { bearer } from 'better-auth/plugins/bearer';
import type { SystemDatabase } from '../database/database';
import type { Settings } from '../settings';
import { credentials, sessions, users, verifications } from './tables';

const DAY_SEC = 24 * 60 * 60;
const SESSION_SEC = 60 * DAY_SEC;

/** A session with less than this left is renewed by its next use. */
export const RENEW_BELOW_MS = (SESSION_SEC - DAY_SEC) * 1000;

export const createAuth = (db: SystemDatabase, settings: Settings) =>
  betterAuth({
    secret: settings.authSecret,
    // Its own routes are never mounted, so this address is never used.
    baseURL: 'http://localhost',
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: { user: users, session: sessions, account: credentials, verification: verifications },
      transaction: true,
    }),
    emailAndPassword: { enabled: true },
    user: { additionalFields: { deletingSince: { type: 'date', required: false, input: false } } },
    session: { expiresIn: SESSION_SEC, updateAge: DAY_SEC },
    plugins: [bearer({ requireSignature: true })],
    advanced: { database: { generateId: 'uuid' }, ipAddress: { disableIpTracking: true } },
    // Its messages quote emails and query values.
    logger: { disabled: true },
    telemetry: { enabled: false },
  });

export type Auth = ReturnType<typeof createAuth>;
export const AUTH = Symbol('Auth');
