import { startApi } from '../api';
import { productionParts } from './production-parts';
import { runProcess } from './run-process';

await runProcess(async () => startApi(await productionParts()));
