import { deriveRewards, shiftDay } from '@midfoot/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { generateHistory, historyRecords } from '../../dev/demo';
import { startTestServer } from '../support';
import { at, benchWorkout, doneAnalysis, PROFILE, tombstone } from './samples';
import { storeAsServer } from './store-as-server';

let server;
beforeAll(async () => {
  server = await startTestServer({ worker: false });
});
afterAll(() => server.close());

async function onboarded() {
  const lifter = await server.signUp();
  await lifter.push('profile', { ...PROFILE, id: 'me', updatedAt: at(0) });
  return lifter;
}

const pointsOf = async (lifter) => (await lifter.list('profile'))[0].points;
const badgesOf = async (lifter) => (await lifter.list('badge')).map(({ code }) => code).sort();

/** Checks the stored rewards against the rules run on the whole log, and answers with the badges. */
async function expectRewardsOfWholeLog(lifter, earlierBadges = []) {
  const { records } = await lifter.pull();
  const all = (type) => records.filter((record) => record.recordType === type && !record.deleted);
  const byId = (list) =>
    Object.fromEntries(list.map(({ recordType, updatedAt, ...rest }) => [rest.id, rest]));

  const expected = deriveRewards(
    {
      workouts: all('workout'),
      cardio: all('cardioEntry'),
      bodyEntries: all('bodyEntry'),
      goals: all('goal'),
      customExercises: all('customExercise'),
    },
    earlierBadges,
  );
  expect(byId(all('personalRecord'))).toEqual(byId(expected.personalRecords));
  expect(byId(all('pointEvent'))).toEqual(byId(expected.pointEvents));
  expect(byId(all('badge'))).toEqual(byId(expected.badges));
  expect(all('profile')[0].points).toBe(expected.points);
  return expected.badges;
}

test('a first bench of 100 kg × 5 is a PR of 116.7, and earns 25 and 10 points once', async () => {
  const lifter = await onboarded();
  const workout = { ...benchWorkout('2026-03-02', 100), id: 'w', updatedAt: at(1) };
  await Promise.all([1, 2, 3].map(() => lifter.push('workout', workout)));

  expect(await lifter.list('personalRecord')).toMatchObject([
    { workoutId: 'w', est1RM: expect.closeTo(116.7, 1) },
  ]);
  expect((await lifter.list('pointEvent')).map(({ points }) => points).sort()).toEqual([10, 25]);
  expect(await pointsOf(lifter)).toBe(35);

  await lifter.push('workout', tombstone('w', at(2)));
  expect([await pointsOf(lifter), await badgesOf(lifter)]).toEqual([0, ['first-pr']]);
  await lifter.push('workout', { ...workout, updatedAt: at(3) });
  expect(await pointsOf(lifter)).toBe(35);
});

test('an analysis earns when it is done, and gives back only its points when deleted', async () => {
  const lifter = await onboarded();
  const store = (fields) =>
    storeAsServer(server, lifter, 'formAnalysis', doneAnalysis('a', fields));
  await store({ status: 'queued' });
  expect(await pointsOf(lifter)).toBe(0);
  await store({});
  expect(await badgesOf(lifter)).toEqual(['first-form-check']);
  await store({ score: 90 });
  expect(await pointsOf(lifter)).toBe(15);

  await lifter.push('formAnalysis', tombstone('a'));
  expect(await pointsOf(lifter)).toBe(0);
  expect(await badgesOf(lifter)).toEqual(['first-form-check', 'score-90']);
});

test('points earned meanwhile do not defeat a profile edit made offline', async () => {
  const lifter = await onboarded();
  await lifter.push('goal', { text: 'Squat 100', done: true });
  await lifter.push('profile', { ...PROFILE, id: 'me', updatedAt: at(1), units: 'lb', points: 0 });
  expect(await lifter.list('profile')).toMatchObject([{ units: 'lb', points: 20 }]);
});

test('a backdated near-tie hands the PR on to a workout that had only tied', async () => {
  const lifter = await onboarded();
  await lifter.push(
    'workout',
    benchWorkout('2026-03-02', 100.006),
    benchWorkout('2026-03-03', 100.012),
  );
  await lifter.push('workout', benchWorkout('2026-03-01', 100));
  const days = (await lifter.list('personalRecord')).map(({ date }) => date);
  expect(days.sort()).toEqual(['2026-03-01', '2026-03-03']);
});

test('after a year sent newest first, one more workout writes only what it changes', async () => {
  const lifter = await server.signUp();
  const year = historyRecords(generateHistory({ years: 1, seed: 4, today: '2026-03-02' }));
  await lifter.pushAll(year.reverse(), 60);
  await expectRewardsOfWholeLog(lifter, await lifter.list('badge'));

  const { cursor } = await lifter.pull();
  await lifter.push('workout', benchWorkout('2026-03-02', 20));
  const { records } = await lifter.pull('/records', cursor);
  expect(records.map(({ recordType }) => recordType)).toEqual(['workout', 'pointEvent', 'profile']);
});

test('whatever is logged, edited and deleted, the rewards are those of the whole log', async () => {
  const { constantFrom: oneOf, record, array } = fc;
  const date = fc.nat(8).map((days) => shiftDay('2026-03-01', days));
  const importId = oneOf(undefined, undefined, undefined, 'import');
  const name = oneOf('Bench Press', 'bench press ', 'Squat', 'Log lift', 'LOG LIFT');
  const set = record({
    weightKg: oneOf(60, 100, 100.006, 100.012, 120),
    reps: oneOf(5, 5, 5, 0, 15),
  });
  const kinds = {
    workout: record({
      date,
      importId,
      startedAt: oneOf(at(0), at(30)),
      exercises: array(record({ name, sets: array(set, { minLength: 1, maxLength: 2 }) }), {
        maxLength: 3,
      }),
    }),
    cardioEntry: record({ date, importId, type: oneOf('run'), durationMin: oneOf(30) }),
    bodyEntry: record({ date, importId, weightKg: oneOf(80, undefined) }),
    goal: record({ text: oneOf('Sleep', 'Eat'), done: fc.boolean() }),
    customExercise: record({
      name: oneOf('Log Lift', 'Stone'),
      muscleGroups: oneOf([]),
      equipment: oneOf('other'),
      loadKind: oneOf('weighted', 'bodyweight'),
    }),
  };
  const editOf = (recordType, ids) =>
    fc
      .tuple(fc.nat(ids - 1), fc.option(kinds[recordType], { nil: { deleted: true } }))
      .map(([id, fields]) => ({ recordType, id: `r${id}`, ...fields }));
  const edit = fc.oneof(
    { weight: 6, arbitrary: editOf('workout', 24) },
    ...Object.keys(kinds).map((type) => editOf(type, 3)),
  );
  const pushes = array(array(edit, { minLength: 1, maxLength: 6 }), {
    minLength: 14,
    maxLength: 20,
  });

  const everEarned = new Set();
  await fc.assert(
    fc.asyncProperty(pushes, async (batches) => {
      const lifter = await onboarded();
      let [minute, badges] = [0, []];
      for (const batch of batches) {
        await lifter.pushAll(batch.map((item) => ({ ...item, updatedAt: at(++minute) })));
        badges = await expectRewardsOfWholeLog(lifter, badges);
      }
      for (const { code } of badges) everEarned.add(code);
    }),
    { seed: 7, numRuns: 10, unbiased: true, endOnFailure: true },
  );
  expect([...everEarned].sort()).toEqual(['first-pr', 'seven-day-streak', 'ten-workouts']);
});
