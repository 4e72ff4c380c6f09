// The real API and worker, with the stand-in AI, serving the exported web app.
import { join } from 'node:path';
import { startTestServer } from '../../support';

const WEB_DIR = join(import.meta.dirname, '../../../apps/mobile/dist/web');
const server = await startTestServer({ env: { WEB_DIR } });
process.once('SIGTERM', () => server.close().then(() => process.exit()));
console.log(`Serving ${server.url} from ${server.env.DATABASE_URL} and ${server.env.MEDIA_DIR}`);
