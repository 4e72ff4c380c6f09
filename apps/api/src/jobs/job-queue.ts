import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import PgBoss from 'pg-boss';
import { SYSTEM_DATABASE, type SystemDatabase } from '../database/database';
import { withSchemaLock } from '../database/migrate';
import { LIFTER_ROLE } from '../database/row-security';
import type { WriteScope } from '../database/user-database';
import { isSessionRefused } from '../http/api-error';
import { LOG, type Log } from '../log';
import { SETTINGS, type Settings } from '../settings';
import { definedJobs, type JobHandler, type JobKind } from './job-kind';
import { renewLease } from './job-table';
import { listenForJobs, RECONNECT_MS, WAKE_CHANNEL } from './wake-ups';

const MAINTENANCE_SEC = 5;
const HEARTBEAT_MS = 5000;
const SHUTDOWN_MS = 10_000;

const policyOf = ({ expireInSeconds, retryLimit, retryDelay = 0 }: JobKind<object>) => ({
  expireInSeconds,
  retryLimit,
  retryDelay,
});

/** Jobs run at least once, on any worker, so a handler has to be safe to repeat. */
@Injectable()
export class JobQueue implements OnModuleInit, BeforeApplicationShutdown {
  private readonly boss: PgBoss;
  private readonly shutdown = new AbortController();
  /** The queue of each pg-boss worker that is still taking jobs, by its id. */
  private readonly takers = new Map<string, string>();
  private listening?: Promise<void>;

  constructor(
    @Inject(SYSTEM_DATABASE) private readonly db: SystemDatabase,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => db.$client.query(text, values) },
      maintenanceIntervalSeconds: MAINTENANCE_SEC,
      archiveCompletedAfterSeconds: 3600,
      deleteAfterDays: 1,
    });
    this.boss.on('error', (err) => log.warn({ err }, 'The job queue could not reach the database'));
    setMaxListeners(0, this.shutdown.signal);
  }

  onModuleInit(): Promise<void> {
    return withSchemaLock(this.db, async () => {
      await this.boss.start();
      for (const { name } of definedJobs()) await this.boss.createQueue(name);
      // Enough to add a job, and too little to read anyone's.
      await this.db.$client.query(
        `grant usage on schema pgboss to ${LIFTER_ROLE};
         grant select on pgboss.queue to ${LIFTER_ROLE};
         grant insert, select (id) on pgboss.job to ${LIFTER_ROLE}`,
      );
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    const stopped = this.boss.stop({ timeout: SHUTDOWN_MS });
    this.shutdown.abort();
    await Promise.all([stopped, this.listening]);
  }

  /** Queues a job for the scope's lifter, if and when the scope commits. Higher priority goes first. */
  async send<Data extends object>(
    { userId, tx }: WriteScope,
    kind: JobKind<Data>,
    data: Data,
    options: Pick<PgBoss.SendOptions, 'priority' | 'startAfter'> = {},
  ): Promise<void> {
    const db: PgBoss.Db = { executeSql: (text, values) => tx.$client.query(text, values) };
    await this.boss.send(kind.name, { ...data, userId }, { ...policyOf(kind), ...options, db });
    await tx.$client.query('select pg_notify($1, $2)', [WAKE_CHANNEL, kind.name]);
  }

  /** Takes jobs of this kind, `concurrency` at a time, until the process shuts down. */
  async work<Data extends object>(
    kind: JobKind<Data>,
    concurrency: number,
    handle: JobHandler<Data & { userId: string }>,
  ): Promise<void> {
    for (let count = 0; count < concurrency; count++) await this.addTaker(kind.name, handle);
    this.listening ??= listenForJobs(
      this.settings.databaseUrl,
      (queue) => this.wake(queue),
      this.shutdown.signal,
    );
  }

  /** Has one of the workers run `handle` at each time of the cron expression. */
  async repeat(kind: JobKind<object>, cron: string, handle: () => Promise<void>): Promise<void> {
    await this.boss.schedule(kind.name, cron, {}, policyOf(kind));
    await this.work(kind, 1, handle);
  }

  private async addTaker<Data>(queue: string, handle: JobHandler<Data>): Promise<void> {
    // A stopped pg-boss worker still sees its job to the end.
    const makeWay = async () => {
      if (!this.takers.delete(id)) return;
      await this.boss.offWork({ id });
      if (!this.shutdown.signal.aborted) await this.addTaker(queue, handle);
    };
    const id: string = await this.boss.work<Data>(
      queue,
      { includeMetadata: true },
      async (jobs) => {
        for (const job of jobs) await this.run(job, handle, makeWay);
      },
    );
    this.takers.set(id, queue);
  }

  private async run<Data>(
    job: PgBoss.JobWithMetadata<Data>,
    handle: JobHandler<Data>,
    makeWay: () => Promise<void>,
  ) {
    const { signal } = this.shutdown;
    const renew = () =>
      this.db.execute(renewLease(job)).then(
        () => true,
        () => false,
      );
    const heartbeat = setInterval(renew, HEARTBEAT_MS);
    try {
      await renew();
      await handle(job.data, { signal, tries: job.retryCount + 1, makeWay });
    } catch (err) {
      if (isSessionRefused(err)) return;
      if (!signal.aborted) this.log.error({ err, queue: job.name }, 'Job failed');
      // pg-boss stores what is thrown, and the original may quote a lifter's data.
      throw new Error('The job failed. The worker has logged why.');
    } finally {
      clearInterval(heartbeat);
      // pg-boss has one try at noting how the job ended, so it waits here for the database.
      while (!signal.aborted && !(await renew())) await sleep(RECONNECT_MS);
      // Left alone, pg-boss waits out its polling interval before it looks for the next job.
      this.wake(job.name);
    }
  }

  private wake(queue: string): void {
    for (const [id, taken] of this.takers) if (taken === queue) this.boss.notifyWorker(id);
  }
}
