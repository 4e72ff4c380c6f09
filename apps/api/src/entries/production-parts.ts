import { existsSync } from 'node:fs';
import { createProviderAi, readAiSettings } from '../ai/provider';
import type { ServerParts } from '../core.module';
import { BUILT_WEB_DIR } from '../paths';
import { readSettings } from '../settings';
import { requireFfmpeg } from './prerequisites';

export async function productionParts(): Promise<ServerParts> {
  const WEB_DIR = existsSync(BUILT_WEB_DIR) ? BUILT_WEB_DIR : undefined;
  const settings = readSettings({ WEB_DIR, ...process.env });
  const ai = createProviderAi(readAiSettings(process.env));
  await requireFfmpeg();
  return { settings, ai };
}
