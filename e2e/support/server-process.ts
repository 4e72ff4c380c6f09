import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');

const ENTRIES = {
  'api-and-worker': 'dev/api.ts',
  api: 'e2e/support/api-alone.ts',
  worker: 'dev/server/worker.ts',
};

/** Runs a command in a process group of its own, and resolves once it has logged that it is ready. */
export async function spawnCommand(
  [command = '', ...args]: string[],
  env: Record<string, string | undefined>,
  ready: RegExp,
) {
  const child = spawn(command, args, {
    cwd: ROOT,
    // Tests use the stand-in and their own media folder, whatever the shell has set.
    env: {
      ...process.env,
      AI_PROVIDER: '',
      S3_BUCKET: '',
      S3_ENDPOINT: '',
      ...env,
      LOG_LEVEL: 'info',
    },
    // The channel closes if the test runner dies, which stops the server.
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    detached: true,
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);

  let output = '';
  await new Promise<void>((resolve, reject) => {
    let isReady = false;
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        isReady ||= ready.test(output);
        if (isReady) resolve();
      });
    }
    child.on('close', (code) => reject(new Error(`Exited with ${code}: ${output}`)));
  });

  const pid = Number(child.pid);
  return {
    pid,
    url: `http://127.0.0.1:${/"port":(\d+)/.exec(output)?.[1]}`,
    output: () => output,
    /** Sends SIGTERM, and answers with the exit code. */
    stop() {
      child.kill();
      return exitCode;
    },
    /** Ends it and all of its children at once, as a power cut would. */
    async kill() {
      if (child.exitCode === null && !child.signalCode) process.kill(-pid, 'SIGKILL');
      await exitCode;
    },
  };
}

/** A server with the stand-in AI, in a process of its own. Give it `createTestStorage().env`. */
export const spawnServer = (role: keyof typeof ENTRIES, env: Record<string, string | undefined>) =>
  spawnCommand(
    [process.execPath, '--import', 'tsx', ENTRIES[role]],
    env,
    role === 'api' ? /is listening/ : /is taking jobs/,
  );

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
