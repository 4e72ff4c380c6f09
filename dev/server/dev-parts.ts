import { join } from 'node:path';
import { readSettings, requireFfmpeg, unreachableDatabase, type ServerParts } from '@midfoot/api';
import { ensureModel } from '../../packages/motion/tools/ensure-model';
import { standInAi } from '../stand-in';
import { createDatabaseIfMissing, devDatabaseUrl } from './database';

const DEV_SETTINGS = {
  AUTH_SECRET: 'a-secret-for-development-and-tests-only',
  MEDIA_DIR: join(import.meta.dirname, '../../.data/media'),
  LOG_LEVEL: 'warn',
};

async function chooseAi() {
  if (!process.env.AI_PROVIDER) return standInAi;
  const { createProviderAi, readAiSettings } = await import('@midfoot/api/ai-provider');
  return createProviderAi(readAiSettings(process.env));
}

/** Local defaults under the environment's settings, and the stand-in unless a provider is set. */
export async function devParts(defaults: Record<string, string> = {}): Promise<ServerParts> {
  const environment = { ...DEV_SETTINGS, ...defaults, ...process.env };
  const settings = readSettings({ ...environment, DATABASE_URL: devDatabaseUrl() });
  await requireFfmpeg();
  await createDatabaseIfMissing(settings.databaseUrl).catch(unreachableDatabase);
  ensureModel();
  return { settings, ai: await chooseAi() };
}
