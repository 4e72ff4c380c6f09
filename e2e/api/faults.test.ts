import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { drawnClip } from '../../dev/drawn-lifter';
import { createTestStorage, signUp, spawnServer } from '../support';
import { startDatabaseProxy } from './database-proxy';
import { rowsMentioning } from '../support/rows-mentioning';
import { PRIVATE_TEXT } from './full-account';
import { PATIENCE } from './samples';

let storage, proxy, api, worker, lifter, clip;
const start = (role) => spawnServer(role, { ...storage.env, DATABASE_URL: proxy.url });

beforeAll(async () => {
  storage = await createTestStorage();
  proxy = await startDatabaseProxy(storage.databaseUrl);
  [api, worker, clip] = await Promise.all([
    start('api'),
    start('worker'),
    drawnClip({ lift: 'squat', reps: 1 }),
  ]);
});
beforeEach(async () => {
  lifter = await signUp(api.url);
});
afterAll(async () => {
  await Promise.all([api.kill(), worker.kill()]);
  proxy.close();
  await storage.drop();
});

const analysis = () => lifter.ok('GET', '/analyses/squat');

async function reachMidAnalysis() {
  const { path } = await lifter.upload(clip);
  await lifter.ok('POST', '/analyses', { id: 'squat', videoPath: path, liftType: 'squat' });
  await expect.poll(analysis, { ...PATIENCE, interval: 10 }).toMatchObject({ status: 'analyzing' });
}

async function expectDoneAndPaidOnce() {
  await vi.waitUntil(async () => {
    const { status, mediaPending } = await analysis();
    return status === 'failed' || (status === 'done' && !mediaPending);
  }, PATIENCE);
  expect(await analysis()).toMatchObject({ status: 'done', playbackPath: expect.any(String) });
  expect(await lifter.list('pointEvent')).toMatchObject([{ points: 15 }]);
}

/** Four phones that keep saving, whatever the server answers. */
async function startLoad() {
  const acknowledged = [];
  const statuses = new Set();
  let isRunning = true;
  const phones = Array.from({ length: 4 }, async () => {
    while (isRunning) {
      const goal = { id: randomUUID(), updatedAt: new Date(), text: PRIVATE_TEXT, done: false };
      const answer = await lifter.call('PUT', '/records/goal', { records: [goal] }).catch(() => {});
      if (answer) statuses.add(answer.status);
      if (answer?.status === 200) acknowledged.push(...answer.body.accepted);
      else await sleep(50);
    }
  });
  await vi.waitUntil(() => acknowledged.length > 8, PATIENCE);

  return {
    statuses,
    async stop() {
      isRunning = false;
      await Promise.all(phones);
    },
    async expectNothingLost() {
      const stored = new Set((await lifter.list('goal')).map(({ id }) => id));
      expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
    },
  };
}

async function startBothAgain() {
  [api, worker] = await Promise.all([start('api'), start('worker')]);
  lifter.url = api.url;
}

test('the API and the worker are killed in mid-analysis', async () => {
  const load = await startLoad();
  await reachMidAnalysis();
  await Promise.all([api.kill(), worker.kill(), load.stop()]);
  // In place of waiting out the dead worker's lease.
  await storage.query(`update pgboss.job set started_on = started_on - interval '30 seconds'`);

  await startBothAgain();
  await expectDoneAndPaidOnce();
  await load.expectNothingLost();
});

test('the API and the worker get SIGTERM under load', async () => {
  const load = await startLoad();
  await reachMidAnalysis();
  expect(await Promise.all([api.stop(), worker.stop()])).toEqual([0, 0]);
  await load.stop();
  expect([...load.statuses]).toEqual([200]);
  expect(await storage.query(`select from pgboss.job where state = 'active'`)).toEqual([]);

  await startBothAgain();
  await expectDoneAndPaidOnce();
  await load.expectNothingLost();
});

test('PostgreSQL restarts under load and in mid-analysis', async () => {
  const health = async () => (await lifter.call('GET', '/health')).status;
  const load = await startLoad();
  await reachMidAnalysis();

  await storage.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
  proxy.goDown();
  expect(await health()).toBe(503);
  const { email, password } = lifter;
  for (const route of ['/auth/signin', '/auth/signup']) {
    expect((await lifter.call('POST', route, { email, password })).status).toBe(500);
  }
  await expect.poll(worker.output, PATIENCE).toContain('Job failed');
  await load.stop();
  // A 401 here would have signed the phone out.
  expect([...load.statuses].sort()).toEqual([200, 500]);

  proxy.comeBack();
  expect(await health()).toBe(200);
  await expectDoneAndPaidOnce();
  await load.expectNothingLost();
});

test('an account is deleted in mid-analysis', async () => {
  await reachMidAnalysis();
  const leaver = lifter;
  await leaver.ok('DELETE', '/account');

  // By the time that a later analysis has finished, so has the one that was running.
  lifter = await signUp(api.url);
  await reachMidAnalysis();
  await expectDoneAndPaidOnce();
  expect(await rowsMentioning(storage, leaver)).toEqual([]);
  expect((await storage.filesOnDisk()).join()).not.toContain(leaver.userId);
});

test('a failed query is logged without its token, email or content', async () => {
  const [{ token }] = await storage.query('select token from sessions where user_id = $1', [
    lifter.userId,
  ]);
  await storage.query('alter table records add constraint broken check (false) not valid');
  await expect(lifter.push('goal', { text: PRIVATE_TEXT, done: false })).rejects.toThrow('500');
  await storage.query('alter table users add constraint broken check (false) not valid');
  await expect(signUp(api.url)).rejects.toThrow('500');
  await storage.query('alter table sessions rename to missing');
  await expect(lifter.pull()).rejects.toThrow('500');

  await api.stop();
  const logs = api.output() + worker.output();
  expect(logs).toContain('"code":"23514"');
  for (const secret of [token, '@example.com', lifter.password, lifter.userId, PRIVATE_TEXT]) {
    expect(logs).not.toContain(secret);
  }
});
