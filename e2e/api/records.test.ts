import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../support';
import { at, benchWorkout, doneAnalysis, PDF, PROFILE, tombstone } from './samples';
import { storeAsServer } from './store-as-server';

let server, lifter;
beforeAll(async () => {
  server = await startTestServer({ worker: false });
});
beforeEach(async () => {
  lifter = await server.signUp();
});
afterAll(() => server.close());

const goal = (text, minute, id = 'g') => ({ id, updatedAt: at(minute), text, done: false });
const store = (type, record) => storeAsServer(server, lifter, type, record);

/** What a device that was up to date would pull after `work`. */
async function pulledAfter(work) {
  const { cursor } = await lifter.pull();
  await work();
  return (await lifter.pull('/records', cursor)).records;
}

describe('conflicts', () => {
  test('the later edit wins, and a loser or a tie is sent the winner', async () => {
    await lifter.push('goal', goal('first', 1), goal('third', 3), goal('second', 2));
    for (const loser of [goal('late', 2), goal('tie', 3), tombstone('g', at(3))]) {
      const pulled = await pulledAfter(async () => {
        expect(await lifter.push('goal', loser)).toEqual({ accepted: ['g'], rejected: [] });
      });
      expect(pulled).toEqual([{ recordType: 'goal', ...goal('third', 3) }]);
    }
  });

  test('a replay is accepted and changes nothing', async () => {
    const record = { ...goal('once', 1), doneAt: null };
    await lifter.push('goal', record);
    expect(await pulledAfter(() => lifter.push('goal', record))).toEqual([]);
  });

  test('instants compare across time zones', async () => {
    await lifter.push('goal', goal('in London', 0));
    await lifter.push('goal', { ...goal('in Delhi', 0), updatedAt: '2026-03-02T14:00:00+05:30' });
    expect(await lifter.list('goal')).toEqual([goal('in London', 0)]);
  });

  test('a tombstone keeps no content, beats an older edit, and yields to a later one', async () => {
    await lifter.push('goal', { ...goal('secret', 2), deleted: true });
    await lifter.push('goal', goal('secret', 1));
    expect((await lifter.pull('/records/goal')).records).toEqual([tombstone('g', at(2))]);
    await lifter.push('goal', { ...goal('back', 3), deleted: false });
    expect(await lifter.list('goal')).toEqual([goal('back', 3)]);
  });
});

describe('pulling', () => {
  test('pages end at 2 MB, and together hold every record once', async () => {
    const exercises = Array(50).fill({ name: 'Squat', sets: [], notes: 'n'.repeat(4000) });
    const workouts = Array(25).fill({ ...benchWorkout('2026-03-02', 60), exercises });
    const { accepted } = await lifter.push('workout', ...workouts);

    const first = await lifter.ok('GET', '/records?cursor=');
    expect(first).toMatchObject({ cursor: 11, more: true, head: 25 });
    expect((await lifter.pull()).records.map(({ id }) => id)).toEqual(accepted);
  });

  test('a device that pulls during racing writes misses none', async () => {
    const writes = Array.from({ length: 40 }, (_, n) => lifter.push('goal', goal('x', 0, `g${n}`)));
    const seen = [];
    let cursor = 0;
    for (const write of writes) {
      await write;
      const page = await lifter.pull('/records', cursor);
      seen.push(...page.records);
      cursor = page.cursor;
    }
    expect(seen).toHaveLength(40);
  });

  test('`types` narrows it, and a cursor from before a restore starts over', async () => {
    await lifter.push('workout', benchWorkout('2026-03-02', 60));
    const { records, cursor } = await lifter.ok('GET', '/records?types=goal,workout&cursor=900');
    expect(records.map(({ recordType }) => recordType)).toEqual(['workout']);
    expect(await lifter.ok('GET', `/records?cursor=${cursor}`)).toMatchObject({ records: [] });
  });
});

describe('refusals', () => {
  test('a bad record is named, and does not block the rest', async () => {
    const exercises = Array(70).fill({ name: 'Squat', sets: [], notes: 'n'.repeat(4000) });
    const bad = {
      'Unrecognized key: "colour"': { recordType: 'goal', ...goal('x', 0), colour: 'red' },
      'text: Write the goal.': { recordType: 'goal', ...goal('  ', 0) },
      'updatedAt: Use an ISO time': { recordType: 'goal', ...goal('x', 0), updatedAt: 'today' },
      'Unknown record type': { recordType: 'constructor', ...goal('x', 0) },
      'Name the type': goal('x', 0),
      'expected object': null,
      'the limit is 256 KB': {
        ...benchWorkout('2026-03-02', 60),
        recordType: 'workout',
        id: 'w',
        updatedAt: at(0),
        exercises,
      },
    };
    const records = [...Object.values(bad), { recordType: 'goal', ...goal('fine', 0, 'good') }];
    expect(await lifter.ok('PUT', '/records', { records })).toMatchObject({
      accepted: ['good'],
      rejected: Object.keys(bad).map((part) => ({ message: expect.stringContaining(part) })),
    });
  });

  test('a bad request gets a status, a code and a message', async () => {
    const put = (body) =>
      fetch(`${server.url}/records`, {
        method: 'PUT',
        headers: { authorization: `Bearer ${lifter.token}`, 'content-type': 'application/json' },
        body,
      });
    for (const [request, status, code] of [
      [put('{"records": ['), 400, 'invalid'],
      [put(JSON.stringify({ records: Array(1001).fill({}) })), 400, 'invalid'],
      [put(JSON.stringify({ records: ['x'.repeat(9e6)] })), 413, 'too-large'],
      [lifter.fetch('GET', '/records?cursor=soon'), 400, 'invalid'],
      [lifter.fetch('GET', '/records/%E0%A4%A'), 400, 'invalid'],
      [lifter.fetch('GET', '/records/meal'), 404, 'not-found'],
      [lifter.fetch('GET', '/admin'), 404, 'not-found'],
    ]) {
      const response = await request;
      expect([response.status, await response.json()]).toEqual([
        status,
        { code, message: expect.any(String) },
      ]);
    }
  });

  test('past the limit on logs, deleting still works and makes room', async () => {
    await lifter.push('goal', goal('a long goal '.repeat(9), 0));
    await server.query('update users set record_bytes = 250 << 20 where id = $1', [lifter.userId]);
    const another = () => lifter.push('goal', goal('x', 0, 'other'));
    expect((await another()).rejected[0].message).toContain('limit of 250 MB');
    await lifter.push('goal', tombstone('g'));
    expect((await another()).accepted).toEqual(['other']);
  });

  test('text stays text', async () => {
    const text = `'); drop table records; -- $1 \\u0000 "{}" <b>🏋️</b>`;
    await lifter.push('goal', goal(`${text}\0\ud83c`, 0));
    expect(await lifter.list('goal')).toEqual([goal(text, 0)]);
  });
});

describe("the server's own records", () => {
  test('a client cannot write points, badges, PRs, chat or scores', async () => {
    await lifter.push('profile', { ...PROFILE, points: 9000, uid: 'someone-else' });
    const forged = [
      'pointEvent',
      'badge',
      'personalRecord',
      'chatMessage',
      'comparison',
      'formAnalysis',
    ];
    for (const type of forged) {
      expect((await lifter.push(type, doneAnalysis('forged'))).accepted).toEqual([]);
    }
    expect((await lifter.push('badge', tombstone('first-pr'))).accepted).toEqual([]);
    expect((await lifter.pull()).records).toMatchObject([{ points: 0, uid: lifter.userId }]);
  });

  test("of an analysis only cue ticks are taken, even from before the server's last edit", async () => {
    const analysis = await store('formAnalysis', doneAnalysis('a'));
    const tick = (checked, minute) =>
      lifter.push('formAnalysis', {
        ...analysis,
        updatedAt: at(minute),
        score: 100,
        cues: [
          { text: 'Knees out', checked },
          { text: 'Made up', checked },
        ],
      });
    await tick(true, 2);
    await tick(false, 1);

    const [stored] = await lifter.list('formAnalysis');
    expect(stored).toMatchObject({ score: 68, cues: [{ checked: false }, { checked: true }] });
    expect(stored.updatedAt > analysis.updatedAt).toBe(true);
  });

  test('deleting an analysis takes its chat, comparisons and own media, for good', async () => {
    const [shared, own] = await Promise.all([lifter.upload(PDF), lifter.upload(PDF)]);
    await store(
      'formAnalysis',
      doneAnalysis('a', { videoPath: shared.path, replayPath: own.path }),
    );
    await store('formAnalysis', doneAnalysis('b', { videoPath: shared.path }));
    await store('comparison', { id: 'ab', kind: 'video', leftId: 'b', rightId: 'a' });
    for (const analysisId of 'ab') await store('chatMessage', { id: analysisId, analysisId });

    await lifter.push('formAnalysis', tombstone('a', at(0)));
    await lifter.push('formAnalysis', doneAnalysis('a', { updatedAt: '2100-01-01T00:00:00Z' }));

    expect(await lifter.list('formAnalysis')).toMatchObject([{ id: 'b' }]);
    expect(await lifter.list('chatMessage')).toMatchObject([{ analysisId: 'b' }]);
    expect(await lifter.list('comparison')).toEqual([]);
    expect((await lifter.call('GET', `/media/${own.path}`)).status).toBe(404);
    expect((await lifter.call('GET', `/media/${shared.path}`)).status).toBe(200);
  });
});
