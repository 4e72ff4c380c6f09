// An API with no worker beside it, for tests that start and kill the two separately.
import { runProcess, startApi } from '@midfoot/api';
import { devParts } from '../../dev/server/dev-parts';

await runProcess(async () => startApi(await devParts()));
