// `npm run dev:api`: the API and a worker, without the app.
import './server/require-node';
import { runProcess } from '@midfoot/api';
import { startDevServer } from './server/dev-server';

await runProcess(startDevServer);
