import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

export const WAKE_CHANNEL = 'midfoot_jobs';

export const RECONNECT_MS = 1000;

/** Reports each queue that gets a job, until the signal aborts. Polling covers any gap. */
export async function listenForJobs(
  databaseUrl: string,
  wake: (queue: string) => void,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', ({ payload = '' }) => wake(payload));
    client.on('error', () => {});
    try {
      await client.connect();
      await client.query(`listen ${WAKE_CHANNEL}`);
      await once(client, 'end', { signal });
    } catch {
      await sleep(RECONNECT_MS, undefined, { signal }).catch(() => {});
    } finally {
      await client.end();
    }
  }
}
