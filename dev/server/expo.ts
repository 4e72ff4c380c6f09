import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError, type Running } from '@midfoot/api';

const APP_DIR = join(import.meta.dirname, '../../apps/mobile');

interface ExpoOptions {
  port: number;
  apiPort: number;
  /** Without it, Expo serves this machine only. */
  lanAddress?: string;
}

const answers = (url: string) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

/** Resolves once Expo's bundler answers. */
export async function startExpo({ port, apiPort, lanAddress }: ExpoOptions): Promise<Running> {
  const expo = spawn(
    'expo',
    ['start', '--go', '--port', `${port}`, lanAddress ? '--lan' : '--localhost'],
    {
      cwd: APP_DIR,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        // With these three, Expo asks nothing of the internet.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_API_PORT: `${apiPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? '127.0.0.1',
      },
    },
  );
  expo.stdout.pipe(process.stdout);
  await once(expo, 'spawn').catch(() => {
    throw new SetupError('Expo is not installed. Run npm ci, then npm run dev.');
  });
  const exited = once(expo, 'exit');
  process.once('exit', () => expo.kill());

  while (!(await answers(`http://127.0.0.1:${port}/status`))) {
    if (expo.exitCode !== null || expo.signalCode) throw new SetupError('Expo did not start.');
    await sleep(200);
  }
  // Half a dev server is no use, so Expo's end stops the rest.
  void exited.then(() => process.kill(process.pid));
  return {
    async close() {
      expo.kill();
      await exited;
    },
  };
}
