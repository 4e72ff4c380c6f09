import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { DeletionService, ERASE_ACCOUNT } from '../../apps/api/src/deletion/deletion.service';
import { JobQueue } from '../../apps/api/src/jobs/job-queue';
import { Scratch } from '../../apps/api/src/media/scratch';
import { MEDIA_STORE } from '../../apps/api/src/media/stores/media-store';
import { startTestServer } from '../support';
import { rowsMentioning } from '../support/rows-mentioning';
import { fullAccount } from './full-account';
import { PATIENCE } from './samples';

let server, erase;
beforeAll(async () => {
  // Only the erasing job is worked, so that each account still has an analysis in the queue.
  server = await startTestServer({ worker: false, env: { LOG_LEVEL: 'silent' } });
  const deletion = server.api.app.get(DeletionService);
  erase = vi.fn(({ userId }) => deletion.erase(userId));
  await server.api.app.get(JobQueue).work(ERASE_ACCOUNT, 1, erase);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const filesOf = async ({ userId }) =>
  (await server.filesOnDisk()).filter((file) => file.includes(userId));
const tracesOf = async (lifter) => [
  ...(await rowsMentioning(server, lifter)),
  ...(await filesOf(lifter)),
];

async function expectLockedOut(lifter) {
  const { email, password } = lifter;
  expect((await lifter.call('POST', '/auth/signin', { email, password })).status).toBe(401);
  expect((await lifter.call('GET', `/media/${lifter.videoPath}`)).status).toBe(401);
  expect((await lifter.call('PUT', '/records', { records: [] })).status).toBe(401);
}

/** Skips the wait before the job's next try, and resolves when that try has ended. */
async function nextTry() {
  erase.mockClear();
  await vi.waitUntil(async () => {
    await server.query(`update pgboss.job set start_after = now()`);
    await server.query(`select pg_notify('midfoot_jobs', $1)`, [ERASE_ACCOUNT.name]);
    return erase.mock.calls.length > 0;
  }, PATIENCE);
  await Promise.allSettled(erase.mock.results.map(({ value }) => value));
}

test('deleting an account leaves no row, job or file of it, and all of everyone else’s', async () => {
  const [lifter, neighbour] = [await fullAccount(server), await fullAccount(server)];
  const kept = await tracesOf(neighbour);
  expect(kept).toContainEqual(expect.objectContaining({ table: 'pgboss.job' }));

  expect(await lifter.call('DELETE', '/account')).toEqual({ status: 200, body: { erased: true } });
  expect(await tracesOf(lifter)).toEqual([]);
  expect(await tracesOf(neighbour)).toEqual(kept);
  await expectLockedOut(lifter);

  const again = await server.signUp(lifter.email);
  expect((await again.pull()).records).toEqual([]);
  expect((await again.call('GET', `/media/${lifter.videoPath}`)).status).toBe(404);
});

function breakMethod(service, method) {
  const spy = vi.spyOn(server.api.app.get(service), method).mockRejectedValue(new Error('Down'));
  return () => spy.mockRestore();
}

async function breakTable(table) {
  await server.query(
    `create function refuse() returns trigger language plpgsql as 'begin raise ''Down''; end'`,
  );
  await server.query(`create trigger refuse before delete on ${table} execute function refuse()`);
  return () => server.query('drop function refuse cascade');
}

test.each([
  ['the count of AI requests', () => breakTable('ai_usage')],
  ['the list of media', () => breakTable('media')],
  ['the records', () => breakTable('records')],
  ['the stored files', () => breakMethod(MEDIA_STORE, 'removeFolder')],
  ['the scratch files', () => breakMethod(Scratch, 'removeAllOf')],
  ['the account row', () => breakTable('users')],
])(
  'if removing %s fails, the account stays closed until the job has finished',
  async (_, breakStep) => {
    const lifter = await fullAccount(server);
    const repair = await breakStep();

    expect(await lifter.call('DELETE', '/account')).toEqual({
      status: 202,
      body: { erased: false },
    });
    await nextTry();
    await expectLockedOut(lifter);
    const tables = (await rowsMentioning(server, lifter)).map(({ table }) => table);
    expect(tables).toContain('public.users');
    expect(tables).not.toContain('public.challenge_entries');

    await repair();
    await nextTry();
    expect(await tracesOf(lifter)).toEqual([]);
  },
);
