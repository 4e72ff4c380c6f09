import { startApi } from '../api';
import { withForkedWorker } from './fork-worker';
import { productionParts } from './production-parts';
import { runProcess } from './run-process';

await runProcess(async () => {
  const api = await startApi(await productionParts());
  return withForkedWorker(api, new URL('worker.js', import.meta.url));
});
