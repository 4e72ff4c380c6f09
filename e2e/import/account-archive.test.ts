import { MediaLibrary } from '../../apps/api/src/media/media-library';
import { RECORD_TYPES } from '@midfoot/shared';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support';

const server = await startTestServer({ worker: false });
afterAll(() => server.close());

const byId = (records: { id: string }[]) =>
  Object.fromEntries(records.map((record) => [record.id, record]));

test("the archive holds each of the lifter's records and files, and nothing of anyone else", async () => {
  const [lifter, other] = [await server.signUp(), await server.signUp()];
  const library = server.api.app.get(MediaLibrary);
  const goals = Array.from({ length: 401 }, (_, at) => ({
    id: `goal-${at}`,
    text: `Goal ${at} 💪`,
    done: false,
  }));
  await lifter.push('goal', ...goals);
  await lifter.push('goal', { id: 'goal-7', deleted: true });
  await lifter.push('cardioEntry', { date: '2024-03-14', type: 'run', durationMin: 25 });
  await other.push('goal', { text: 'Private', done: false });
  const path = await library.storeBytes(lifter.userId, 'pdf', '%PDF mine');
  await library.storeBytes(other.userId, 'pdf', '%PDF theirs');

  const response = await lifter.fetch('GET', '/account/export');
  expect(response.headers.get('content-type')).toBe('application/zip');
  const zip = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const textOf = (name: string) => strFromU8(zip[name]!);

  expect(Object.keys(zip)).toEqual([
    ...RECORD_TYPES.map((type) => `records/${type}.json`),
    `media/${path}`,
    'account.json',
  ]);
  expect(JSON.parse(textOf('records/goal.json'))).toHaveLength(400);
  for (const type of RECORD_TYPES) {
    expect(byId(JSON.parse(textOf(`records/${type}.json`)))).toEqual(byId(await lifter.list(type)));
  }
  expect(textOf(`media/${path}`)).toBe('%PDF mine');
  expect(JSON.parse(textOf('account.json'))).toEqual({
    email: lifter.email,
    createdAt: expect.any(String),
    exportedAt: expect.any(String),
  });

  const byAddress = await server.anonymous.call('GET', `/account/export?token=${lifter.token}`);
  expect(byAddress.status).toBe(401);
});
