import { createLog } from '../log';
import { SetupError } from '../settings';

export interface Running {
  close(): Promise<void>;
}

/** Starts a process's work and closes it on SIGINT or SIGTERM. A set-up fault is one line. */
export async function runProcess(start: () => Promise<Running>): Promise<void> {
  // pg-boss does not await its own bookkeeping, which fails whenever the database is away.
  const log = createLog('error');
  process.on('unhandledRejection', (err) => log.error({ err }, 'Unhandled rejection'));

  const stopped = new Promise<void>((resolve) => {
    // A forked worker also stops when its parent has gone.
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => resolve());
    if (process.connected === false) resolve();
  });

  try {
    const running = await Promise.race([start(), stopped]);
    await stopped;
    await running?.close();
    process.exit();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
