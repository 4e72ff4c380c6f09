import { startWorker } from '../worker';
import { productionParts } from './production-parts';
import { runProcess } from './run-process';

await runProcess(async () => startWorker(await productionParts()));
