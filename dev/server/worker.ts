import { runProcess, startWorker } from '@midfoot/api';
import { devParts } from './dev-parts';

await runProcess(async () => startWorker(await devParts()));
