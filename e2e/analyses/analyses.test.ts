import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { startWorker } from '@midfoot/api';
import { AiError } from '@midfoot/api/ai';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { MOTION_ENGINE } from '../../apps/api/src/analyses/worker/analyzer';
import { drawnClip, emptyRoomClip } from '../../dev/drawn-lifter';
import { standInAi } from '../../dev/stand-in';
import { storeAsServer } from '../api/store-as-server';
import { startTestServer } from '../support';
import { MP3 } from '../support/loopback-provider';

const ai = {
  ...standInAi,
  analyzeLift: vi.fn(standInAi.analyzeLift),
  voiceover: vi.fn(async () => MP3),
};
let server, worker, lifter, squat, measure;

const measured = new Map();

/** The real engine, which is spared measuring the same clip as the same lift twice. */
async function startRememberingWorker() {
  worker = await startWorker(server.parts);
  const engine = worker.app.get(MOTION_ENGINE);
  const real = engine.measure.bind(engine);
  measure = engine.measure = vi.fn(async (file, lift, signal) => {
    const key = `${statSync(file).size} ${lift}`;
    if (!measured.has(key)) measured.set(key, await real(file, lift, signal));
    return measured.get(key);
  });
}

beforeAll(async () => {
  squat = await drawnClip({ lift: 'squat', reps: 1, faults: { shortRange: 0.8 } });
  server = await startTestServer({ ai, worker: false, env: { LOG_LEVEL: 'silent' } });
  await startRememberingWorker();
});
afterAll(async () => {
  await worker.close();
  await server.close();
});
beforeEach(async () => {
  lifter = await server.signUp();
});
afterEach(() => {
  vi.resetAllMocks();
  vi.restoreAllMocks();
});

const soon = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 });
const read = ({ id }, as = lifter) => as.ok('GET', `/analyses/${id}`);
const retry = ({ id }, body) => lifter.ok('POST', `/analyses/${id}/retry`, body);
const points = async () => (await lifter.list('pointEvent')).map((event) => event.points);
const ownFiles = async () =>
  (await server.filesOnDisk()).filter((file) => file.includes(lifter.userId));

async function submit({ clip = squat, as = lifter, ...fields } = {}) {
  const videoPath = fields.videoPath ?? (await as.upload(clip)).path;
  return as.ok('POST', '/analyses', { id: randomUUID(), liftType: 'squat', videoPath, ...fields });
}

const jobsEnded = () =>
  soon(async () => {
    const open = `select name from pgboss.job where state < 'completed' and data ? 'userId'`;
    expect(await server.query(open)).toEqual([]);
  });

async function outcomeOf(analysis) {
  await jobsEnded();
  return read(analysis);
}

/** Stops a mock's next call at its start. Resolves, once there, with the way to let it go on. */
const holdNext = (mock) =>
  new Promise((held) => {
    mock.mockImplementationOnce((...args) =>
      new Promise((release) => held(release)).then(() => mock(...args)),
    );
  });

describe('a finished analysis', () => {
  test('has a measured score, every section, its media and its points', async () => {
    ai.voiceover.mockImplementationOnce(
      async (...args) => (await standInAi.voiceover(...args)) ?? MP3,
    );
    const reviewing = holdNext(ai.analyzeLift);
    const queued = await submit({ loadKg: 100, date: '2027-01-08' });
    expect(queued).toMatchObject({ status: 'queued', uid: lifter.userId, date: '2027-01-08' });
    const release = await reviewing;
    expect((await read(queued)).status).toBe('analyzing');
    release();

    const done = await outcomeOf(queued);
    expect(done).toMatchObject({
      status: 'done',
      scoreSource: 'measured',
      score: done.measurement.score,
      mediaPending: false,
    });
    expect(done.summary).toContain(`scored ${done.score}`);
    for (const section of [
      'suggestions',
      'correctives',
      'improvements',
      'safetyConcerns',
      'cues',
      'gear',
    ]) {
      expect(done[section], section).not.toEqual([]);
    }
    const files = {
      thumbPath: 'image/jpeg',
      replayPath: 'application/json',
      playbackPath: 'video/mp4',
      voiceoverPath: 'audio/mpeg',
    };
    for (const [field, type] of Object.entries(files)) {
      const file = await lifter.fetch('HEAD', `/media/${done[field]}`);
      expect([file.status, file.headers.get('content-type')]).toEqual([
        200,
        expect.stringContaining(type),
      ]);
    }

    expect(await submit(queued)).toEqual(done);
    expect(await retry(done)).toEqual(done);
    expect(await points()).toEqual([15]);

    await lifter.ok('POST', `/analyses/${done.id}/messages`, { text: 'Why?' });
    await lifter.ok('DELETE', `/analyses/${done.id}`);
    await jobsEnded();
    expect([await ownFiles(), await lifter.list('chatMessage'), await points()]).toEqual([
      [],
      [],
      [],
    ]);
    await expect(submit({ id: done.id })).rejects.toThrow('404');
  });

  test('can be run again as another lift, which is estimated, and still earns once', async () => {
    const first = await outcomeOf(await submit());
    const comparison = { id: 'as-squats', kind: 'video', leftId: 'earlier', rightId: first.id };
    await storeAsServer(server, lifter, 'comparison', comparison);
    expect(await retry(first, { liftType: 'other' })).toMatchObject({ status: 'queued', cues: [] });
    expect(await lifter.list('comparison')).toEqual([]);
    expect(await outcomeOf(first)).toMatchObject({
      status: 'done',
      liftType: 'other',
      score: 68,
      scoreSource: 'estimated',
      playbackPath: first.playbackPath,
    });
    expect(await points()).toEqual([15]);
    expect(await ownFiles()).toHaveLength(5);
  });

  test('stands without its voiceover and its playback copy', async () => {
    ai.voiceover.mockRejectedValue(new AiError('unavailable'));
    const [release, analysis] = await Promise.all([holdNext(ai.analyzeLift), submit()]);
    await lifter.ok('DELETE', `/media/${analysis.videoPath}`);
    release();
    const { status, mediaPending, voiceoverPath, playbackPath } = await outcomeOf(analysis);
    expect({ status, mediaPending, voiceoverPath, playbackPath }).toEqual({
      status: 'done',
      mediaPending: false,
    });
  });

  test('gets its voiceover from the next worker, if the first stops', async () => {
    const speaking = holdNext(ai.voiceover);
    const analysis = await submit();
    await speaking;
    expect(await read(analysis)).toMatchObject({ status: 'done', mediaPending: true });
    await worker.close();
    await startRememberingWorker();
    expect(await outcomeOf(analysis)).toMatchObject({
      mediaPending: false,
      voiceoverPath: expect.any(String),
      playbackPath: expect.any(String),
    });
  });
});

describe('a failed analysis', () => {
  test('of an empty room says so, and keeps its measurement', async () => {
    expect(await outcomeOf(await submit({ clip: await emptyRoomClip() }))).toMatchObject({
      status: 'failed',
      error: 'No lift detected',
      measurement: { reps: [] },
    });
    expect(await points()).toEqual([]);
  });

  test('can be retried after a refusal, an empty answer, the time limit and a broken worker', async () => {
    const expectFailure = async (error) =>
      expect(await outcomeOf(analysis)).toMatchObject({
        status: 'failed',
        error: expect.stringContaining(error),
      });

    ai.analyzeLift.mockRejectedValueOnce(new AiError('refused'));
    const analysis = await submit();
    await expectFailure('declined');

    ai.analyzeLift.mockResolvedValueOnce({ liftSeen: true, summary: '', suggestions: [] });
    await retry(analysis);
    await expectFailure('could not be used');

    const timers = vi.spyOn(globalThis, 'setTimeout');
    const [answerLate] = await Promise.all([holdNext(ai.analyzeLift), retry(analysis)]);
    const [expire] = timers.mock.calls.findLast(([, ms]) => ms === 120_000);
    expire();
    await expectFailure('longer than 120 seconds');
    expect(ai.analyzeLift.mock.lastCall[1].aborted).toBe(true);

    measure.mockRejectedValue(new Error('The pose process died.'));
    await retry(analysis);
    answerLate();
    await expectFailure('could not finish');

    measure.mockReset();
    await Promise.all([retry(analysis), retry(analysis)]);
    expect(await outcomeOf(analysis)).toMatchObject({ status: 'done', retries: 4 });
    expect(await points()).toEqual([15]);
  });
});

test.each([
  ['measured', () => measure, 0],
  ['reviewed', () => ai.analyzeLift, 2],
  ['spoken', () => ai.voiceover, 1],
])(
  'an analysis deleted while it is being %s stays deleted, with its files',
  async (_, step, reviews) => {
    const [release, { id }] = await Promise.all([holdNext(step()), submit()]);
    await lifter.push('formAnalysis', { id, deleted: true });
    release();
    await jobsEnded();
    expect([await lifter.list('formAnalysis'), await ownFiles(), await points()]).toEqual([
      [],
      [],
      [],
    ]);
    expect(ai.analyzeLift).toHaveBeenCalledTimes(reviews);
  },
);

test("one lifter's long queue is limited, and does not hold up another's clip", async () => {
  ai.analyzeLift.mockRejectedValue(new AiError('busy'));
  const [release, { videoPath }] = await Promise.all([holdNext(measure), submit()]);
  for (let more = 1; more < 20; more++) await submit({ videoPath });
  await expect(submit({ videoPath })).rejects.toThrow(/429.*20 form checks waiting/);

  const other = await server.signUp();
  await expect(submit({ as: other, videoPath })).rejects.toThrow('404');
  await submit({ as: other, loadKg: 60 });
  release();
  await jobsEnded();
  const loads = ai.analyzeLift.mock.calls.map(([{ lift }]) => lift.loadKg);
  expect(loads).toHaveLength(21);
  expect(loads.slice(0, 3)).toContain(60);
});

test('reviews that hang do not hold up the clips behind them', async () => {
  const releases = [];
  for (let hung = 0; hung < 4; hung++) {
    const [release] = await Promise.all([holdNext(ai.analyzeLift), submit()]);
    releases.push(release);
  }
  ai.analyzeLift.mockRejectedValue(new AiError('busy'));
  for (const release of releases) release();
  await jobsEnded();
  expect(measure).toHaveBeenCalledTimes(4);
});
