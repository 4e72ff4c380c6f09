import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type Logger } from 'pino';

export type Log = Logger;
export const LOG = Symbol('Log');

/** Database errors quote the values of their query, so only their code and stack are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const quotesValues = error instanceof DrizzleQueryError || error instanceof pg.DatabaseError;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: quotesValues ? undefined : error.message,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log failures as `log.error({ err }, 'What failed')`, and never a token, an email or content. */
export const createLog = (level: string): Log =>
  pino({ level, serializers: { err: describeError } });
