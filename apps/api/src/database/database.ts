import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Settings } from '../settings';

export const drizzleOn = <Client extends pg.Pool | pg.PoolClient>(client: Client) =>
  drizzle({ client, casing: 'snake_case' });

export function openDatabase({ databaseUrl, databasePoolSize }: Settings) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: 20_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    // Frees a lifter's lock that a vanished machine still holds.
    idle_in_transaction_session_timeout: 300_000,
  });
  // A lost connection fails its own queries and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzleOn(pool);
}

/**
 * Sees every account's rows, so it is only for signing in and for housekeeping.
 * Whatever acts for a lifter goes through `UserDatabase`.
 */
export type SystemDatabase = ReturnType<typeof openDatabase>;
export const SYSTEM_DATABASE = Symbol('SystemDatabase');
