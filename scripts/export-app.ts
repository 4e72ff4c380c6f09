// Exports the app: `web` into apps/mobile/dist/web, or `native` (iOS and Android) beside it.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const target = process.argv[2] === 'native' ? 'native' : 'web';
const app = join(import.meta.dirname, '../apps/mobile');
const output = join(app, 'dist', target);
const platforms = target === 'web' ? ['web'] : ['ios', 'android'];

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--output-dir',
    output,
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...process.argv.slice(3),
  ],
  {
    cwd: app,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

if (target === 'web') {
  // Keeps the app's own files in the browser, so that it starts with no connection.
  await generateSW({
    globDirectory: output,
    globPatterns: ['**/*.{html,js,mjs,css,ttf,png,ico}'],
    // The default would leave out the fonts, which are exported under a node_modules folder.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 ** 2,
    navigateFallback: '/index.html',
    swDest: join(output, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
}
