import { randomUUID } from 'node:crypto';
import { REFERRAL } from '@midfoot/api/ai';
import { createProviderAi, readAiSettings } from '@midfoot/api/ai-provider';
import { adviseLifter, scoreTracks } from '@midfoot/motion';
import { SINGLETON_ID } from '@midfoot/shared';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { drawnTracks } from '../../dev/drawn-lifter';
import { storeAsServer } from '../api/store-as-server';
import { startTestServer } from '../support';
import {
  completion,
  goodReply,
  json,
  PLAN,
  PROSE,
  startProvider,
} from '../support/loopback-provider';
import { promptOf } from './adapter';

let server, provider, lifter, stranger, replies;

beforeAll(async () => {
  provider = await startProvider((response, request) =>
    (replies.shift() ?? goodReply)(response, request),
  );
  server = await startTestServer({
    ai: createProviderAi(readAiSettings(provider.env)),
    worker: false,
  });
  stranger = await server.signUp();
});
afterAll(async () => {
  provider.close();
  await server.close();
});

beforeEach(async () => {
  replies = [];
  provider.requests.length = 0;
  lifter = await server.signUp();
  await lifter.push('profile', {
    id: SINGLETON_ID,
    displayName: 'Ada Quillfeather',
    level: 'advanced',
    disciplines: [],
    goals: [],
    units: 'kg',
  });
  // Whatever a test had sent, none of it says who the lifter is.
  return () => {
    for (const { raw } of provider.requests) {
      expect(raw).not.toMatch(/Quillfeather|@example|[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d/);
    }
  };
});

const lastPrompt = () => promptOf(provider.requests.at(-1));

/** Answers only after `action`, which so happens while the AI is writing. */
const meanwhile = (action) => (response, request) =>
  action().then(() => goodReply(response, request));

function seedAnalysis(date, set = {}, fields = {}) {
  const { lift = 'squat' } = set;
  const measurement = scoreTracks(drawnTracks({ lift, reps: 2, ...set }), lift);
  const analysis = {
    id: randomUUID(),
    uid: lifter.userId,
    date,
    createdAt: `${date}T12:00:00.000Z`,
    liftType: lift,
    status: 'done',
    score: measurement.score,
    scoreSource: 'measured',
    measurement,
    summary: 'Fine.',
    observations: [],
    ...adviseLifter(measurement, { liftType: lift, level: 'advanced' }),
    ...fields,
  };
  return storeAsServer(server, lifter, 'formAnalysis', analysis);
}

const SHALLOW = { faults: { shortRange: 0.8 } };

async function seedPhoto(takenAt) {
  const tagged = await sharp({
    create: { width: 900, height: 1200, channels: 3, background: 'grey' },
  })
    .withExif({ IFD0: { Artist: 'Ada' } })
    .jpeg()
    .toBuffer();
  const photo = { id: randomUUID(), pose: 'front', takenAt, ...(await lifter.upload(tagged)) };
  await lifter.push('progressPhoto', photo);
  return photo;
}

describe('chat', () => {
  const send = (analysis, body, as = lifter) =>
    as.call('POST', `/analyses/${analysis.id}/messages`, body);
  const thread = async () =>
    (await lifter.list('chatMessage')).map(({ role, text }) => `${role}: ${text}`);

  test("the coach is given the deductions, the thread and this lift's earlier checks", async () => {
    await seedAnalysis('2027-01-01');
    await seedAnalysis('2027-01-02', { lift: 'deadlift' });
    await seedAnalysis('2027-01-09');
    const analysis = await seedAnalysis('2027-01-08', SHALLOW);

    const { body } = await send(analysis, { text: ' Why 68? ' });
    await send(analysis, { text: 'And my knee hurts' });

    expect(body).toMatchObject({ analysisId: analysis.id, role: 'coach', text: PROSE });
    const { facts } = lastPrompt();
    expect(facts).toMatchObject({
      lifter: { level: 'advanced' },
      formCheck: { score: analysis.score },
      earlierChecks: [{ daysBefore: 7 }],
      conversation: [{ text: 'Why 68?' }, { text: PROSE }],
    });
    expect(facts.earlierChecks[0].changeSince.checks[0]).toMatchObject({
      check: 'Depth',
      trend: 'slipped',
    });
    expect(await thread()).toEqual([
      'user: Why 68?',
      `coach: ${PROSE}`,
      'user: And my knee hurts',
      `coach: ${PROSE}\n\n${REFERRAL}`,
    ]);
  });

  test('a failed send stores nothing, and repeats never double a message', async () => {
    const analysis = await seedAnalysis('2027-01-08');
    const message = { id: randomUUID(), text: 'Why?' };
    replies = [json({ error: { message: 'provider-detail' } }, 401)];
    expect(await send(analysis, message)).toEqual({
      status: 502,
      body: { code: 'ai-rejected', message: expect.not.stringContaining('provider-detail') },
    });
    expect(await thread()).toEqual([]);

    const [first, racing] = await Promise.all([send(analysis, message), send(analysis, message)]);
    const asked = provider.requests.length;
    expect([racing, await send(analysis, message)]).toEqual([first, first]);
    expect(provider.requests).toHaveLength(asked);
    expect(await thread()).toEqual(['user: Why?', `coach: ${PROSE}`]);
    expect((await send(await seedAnalysis('2027-01-09'), message)).status).toBe(409);
  });

  test('bad questions are refused before the provider is asked', async () => {
    const analysis = await seedAnalysis('2027-01-08');
    const queued = await seedAnalysis('2027-01-08', {}, { status: 'queued' });
    expect((await send(analysis, { text: ' \n' })).status).toBe(400);
    expect((await send(analysis, { text: 'x'.repeat(1001) })).status).toBe(400);
    expect((await send({ id: '%00' }, { text: 'Why?' })).status).toBe(400);
    expect((await send(analysis, { text: 'Why?' }, stranger)).status).toBe(404);
    expect((await send(queued, { text: 'Why?' })).status).toBe(409);
    expect(provider.requests).toEqual([]);
    expect((await send(analysis, { text: 'x'.repeat(1000) })).status).toBe(201);
  });

  test('a reply to an analysis deleted meanwhile is not stored', async () => {
    const analysis = await seedAnalysis('2027-01-08');
    replies = [meanwhile(() => lifter.ok('DELETE', `/analyses/${analysis.id}`))];
    expect((await send(analysis, { text: 'Why?' })).status).toBe(404);
    expect(await thread()).toEqual([]);
  });
});

describe('pairs', () => {
  const pairOf = (kind, left, right) => ({
    id: randomUUID(),
    kind,
    leftId: left.id,
    rightId: right.id,
  });

  test('two videos are compared in time order, and saved once', async () => {
    const request = pairOf(
      'video',
      await seedAnalysis('2027-01-08'),
      await seedAnalysis('2027-01-01', SHALLOW),
    );
    const comparison = await lifter.ok('POST', '/comparisons', request);
    expect(comparison).toMatchObject({ ...request, feedback: PROSE });
    expect(lastPrompt().facts.change.checks[0]).toMatchObject({
      check: 'Depth',
      trend: 'improved',
    });

    expect(await lifter.ok('POST', '/comparisons', request)).toEqual(comparison);
    expect(await lifter.list('comparison')).toMatchObject([comparison]);
    expect((await stranger.call('POST', '/comparisons', request)).status).toBe(404);
    await lifter.push('comparison', { id: request.id, deleted: true });
    expect((await lifter.call('POST', '/comparisons', request)).status).toBe(404);
    expect(provider.requests).toHaveLength(1);
  });

  test('the checks of two different lifts are not compared, nor is a clip with itself', async () => {
    const [squat, bench] = [
      await seedAnalysis('2027-01-01'),
      await seedAnalysis('2027-01-02', { lift: 'bench' }),
    ];
    await lifter.ok('POST', '/comparisons', pairOf('video', squat, bench));
    expect(lastPrompt().facts.change).toBeNull();
    expect((await lifter.call('POST', '/comparisons', pairOf('video', squat, squat))).status).toBe(
      400,
    );
  });

  test('photos go out small and untagged, and the feedback is kept on the later one', async () => {
    const [early, late] = [await seedPhoto('2026-11-01'), await seedPhoto('2027-01-01')];
    await lifter.push(
      'bodyEntry',
      { date: '2026-10-26', weightKg: 90 },
      { date: '2026-11-03', weightKg: 84 },
      { date: '2026-12-24', weightKg: 82 },
    );
    replies = [completion('Your back is wider. You are at 14% body fat.')];

    const photo = await lifter.ok('POST', '/photo-feedback', pairOf('photo', late, early));
    expect(photo).toMatchObject({ ...late, aiFeedback: 'Your back is wider.' });
    const { facts, pictures } = lastPrompt();
    expect([facts.daysApart, facts.before, facts.after]).toEqual([
      61,
      { pose: 'front', bodyWeight: '84 kg' },
      { pose: 'front' },
    ]);
    const { height, exif } = await sharp(
      Buffer.from(pictures[0].split(',')[1], 'base64'),
    ).metadata();
    expect({ height, exif }).toEqual({ height: 768 });

    replies = [meanwhile(() => lifter.push('progressPhoto', { id: late.id, deleted: true }))];
    expect((await lifter.call('POST', '/comparisons', pairOf('photo', early, late))).status).toBe(
      404,
    );
    expect(await lifter.list('comparison')).toEqual([]);
  });
});

describe('plans', () => {
  const request = {
    goal: 'Build muscle',
    daysPerWeek: 3,
    equipment: ['dumbbell'],
    date: '2027-01-08',
  };
  const generate = (as = lifter) => as.call('POST', '/plans/generate', request);
  const planWith = (firstDay) =>
    completion(JSON.stringify({ ...PLAN, days: [...firstDay, ...PLAN.days.slice(1)] }));
  const dayOf = (name, sets = 3, label = 'A') => [
    { label, exercises: [{ name, sets, reps: '8' }] },
  ];

  test("a plan is asked for with the lifter's training, and nothing is stored", async () => {
    const sets = [
      { weightKg: 120, reps: 0 },
      { weightKg: 100, reps: 1 },
      ...Array(3).fill({ weightKg: 90, reps: 8 }),
    ];
    await lifter.push('workout', {
      date: '2027-01-06',
      startedAt: '2027-01-06T10:00:00Z',
      exercises: [{ name: 'bench press ', sets }],
    });
    await seedAnalysis('2026-12-20', { faults: { shortRange: 0.8, hipsFirst: 1 } });
    await seedAnalysis('2026-12-27', { faults: { hipsFirst: 1 } });
    await seedAnalysis('2027-01-03', SHALLOW);
    replies = [planWith(dayOf('goblet  squat'))];

    expect((await generate()).body).toEqual({ goal: 'Build muscle', daysPerWeek: 3, ...PLAN });
    expect(lastPrompt().facts).toMatchObject({
      recentLifts: [{ name: 'Bench Press', bestSet: '90 kg × 8' }],
      neglectedGroups: ['back', 'shoulders', 'biceps', 'triceps', 'core', 'legs'],
      recurringFaults: [{ lift: 'Squat', check: 'Depth' }],
    });
    expect(await lifter.list('plan')).toEqual([]);
  });

  test('a faulty plan gets one more ask, which names the fault', async () => {
    for (const [firstDay, problem] of [
      [[], 'needs 3 days, not 2'],
      [dayOf('Bench Press'), '"Bench Press" is not an allowed'],
      [dayOf('Quantum Curl'), '"Quantum Curl" is not an allowed'],
      [dayOf('Plank', 2.5), 'sets'],
      [dayOf('Plank', 3, 'b'), 'share a label'],
      [[{ label: 'Rest', exercises: [] }], '0 exercises'],
    ]) {
      replies = [planWith(firstDay)];
      expect((await generate()).body.days).toEqual(PLAN.days);
      expect(lastPrompt().facts.rejected.problems).toEqual([expect.stringContaining(problem)]);
    }
    replies = [planWith([]), planWith([])];
    expect(await generate()).toMatchObject({ status: 502, body: { code: 'ai-invalid' } });
  });

  test("past the day's limit the provider is not asked, until the next day", async () => {
    await generate();
    await server.query('update ai_usage set requests = 299 where user_id = $1', [lifter.userId]);
    const answers = await Promise.all([generate(), generate()]);
    expect(answers.find(({ status }) => status === 429).body.message).toBe(
      "You have used the day's 300 AI requests. Try again in 24 hours.",
    );
    expect(provider.requests).toHaveLength(2);
    expect((await generate(stranger)).status).toBe(200);

    await server.query(`update ai_usage set resets_at = now() - interval '1 minute'`);
    expect((await generate()).status).toBe(200);
  });
});
