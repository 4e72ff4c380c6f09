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

  try {
    const running = await start();
    await new Promise((resolve) => {
      process.on('SIGINT', resolve).on('SIGTERM', resolve);
      // A forked worker also stops when its parent has gone.
      process.on('disconnect', resolve);
      if (process.connected === false) resolve(undefined);
    });
    await running.close();
    process.exit();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
