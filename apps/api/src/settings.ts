import { resolve } from 'node:path';
import { z } from 'zod';

/** Something that the operator has to put right. Its message is all that they need to read. */
export class SetupError extends Error {}

const required = (hint: string) => z.string(`is not set. ${hint}`);
const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}.`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const environmentSchema = z.object({
  DATABASE_URL: required('Give the address of PostgreSQL.').pipe(
    z.url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://user:pass@host/name.' }),
  ),
  DATABASE_POOL_SIZE: whole(4, 200).default(10),
  AUTH_SECRET: required('Make one with: openssl rand -base64 32').min(
    32,
    'must be at least 32 characters.',
  ),
  MEDIA_DIR: required('Name the folder that uploads are written to.'),
  STORAGE_MB_PER_USER: whole(1, 10_000_000).default(50 * 1024),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url('must be a URL.').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  CHROMIUM_PATH: z.string().optional(),
  POSE_MODEL_FILE: z.string().optional(),
  POSE_PROCESSES: whole(1, 64).optional(),
  AI_REQUESTS_PER_DAY: whole(1, 1_000_000).default(300),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535).default(3000),
  WEB_DIR: z.string().optional(),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(z.url('must be a list of origins, such as https://app.example.com.')))
    .default([]),
  TRUSTED_PROXIES: whole(0, 10).default(0),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent.',
    )
    .default('info'),
});

export interface S3Settings {
  bucket: string;
  region: string;
  endpoint?: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

function s3Settings(env: z.infer<typeof environmentSchema>): S3Settings | undefined {
  if (!env.S3_BUCKET) {
    if (env.S3_ENDPOINT) throw new SetupError('S3_BUCKET is not set, though S3_ENDPOINT is.');
    return undefined;
  }
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!accessKeyId || !secretAccessKey) {
    throw new SetupError('S3_BUCKET needs both S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  return {
    bucket: env.S3_BUCKET,
    region: env.S3_REGION,
    endpoint: env.S3_ENDPOINT,
    credentials: { accessKeyId, secretAccessKey },
  };
}

/** Throws a `SetupError` with a line for each setting at fault. An empty value counts as unset. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new SetupError(lines.join('\n'));
  }
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    authSecret: env.AUTH_SECRET,
    mediaDir: resolve(env.MEDIA_DIR),
    storageBytesPerUser: env.STORAGE_MB_PER_USER * 1024 ** 2,
    s3: s3Settings(env),
    chromiumPath: env.CHROMIUM_PATH,
    motion: { modelFile: env.POSE_MODEL_FILE, processes: env.POSE_PROCESSES },
    aiRequestsPerDay: env.AI_REQUESTS_PER_DAY,
    host: env.HOST,
    port: env.PORT,
    webDir: env.WEB_DIR && resolve(env.WEB_DIR),
    corsOrigins: env.CORS_ORIGINS.map((url) => new URL(url).origin),
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
export const SETTINGS = Symbol('Settings');
