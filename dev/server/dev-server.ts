import { startApi, withForkedWorker } from '@midfoot/api';
import { devParts } from './dev-parts';

export async function startDevServer(defaults?: Record<string, string>) {
  const api = await startApi(await devParts(defaults));
  const url = `http://127.0.0.1:${api.port}`;
  console.log(`The Midfoot API is at ${url}`);
  return { ...withForkedWorker(api, new URL('worker.ts', import.meta.url)), port: api.port, url };
}
