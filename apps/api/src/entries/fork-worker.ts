import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Running } from './run-process';

const RESTART_MS = 2000;

/** Runs a worker beside the API, in its own process so that jobs never hold up a request. */
export function withForkedWorker(api: Running, workerEntry: URL): Running {
  let child: ChildProcess | undefined;
  let closing = false;

  const keptRunning = (async () => {
    while (!closing) {
      child = fork(workerEntry, { stdio: ['ignore', 'inherit', 'inherit', 'ipc'] });
      await once(child, 'exit');
      if (!closing) await sleep(RESTART_MS);
    }
  })();

  return {
    async close() {
      closing = true;
      child?.kill();
      await Promise.all([api.close(), keptRunning]);
    },
  };
}
