import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support';
import { benchWorkout, doneAnalysis, PROFILE, tombstone } from './samples';
import { storeAsServer } from './store-as-server';

const server = await startTestServer({ worker: false });
afterAll(() => server.close());

const { challenges } = await (await server.signUp()).ok('GET', '/challenges');
const running = (metric, period) =>
  challenges.find((challenge) => challenge.metric === metric && challenge.period === period);

async function member({ id }, displayName) {
  const lifter = await server.signUp();
  await lifter.push('profile', { ...PROFILE, id: 'profile', displayName });
  await lifter.ok('POST', `/challenges/${id}/join`);
  return Object.assign(lifter, { board: () => lifter.ok('GET', `/challenges/${id}/leaderboard`) });
}

test('a leaderboard follows logs, edits, names and departures, and shares nothing else', async () => {
  const challenge = running('cardioKm', 'week');
  const run = (distanceKm) => ({
    id: 'run',
    date: challenge.startDate,
    type: 'run',
    durationMin: 30,
    distanceKm,
  });
  const [ada, bo, cy] = await Promise.all(
    ['Ada', 'Bo', 'Cy'].map((name) => member(challenge, name)),
  );
  await Promise.all([
    ada.push('cardioEntry', run(5)),
    bo.push('cardioEntry', run(5.5)),
    cy.push('cardioEntry', run(5)),
  ]);
  expect(await cy.board()).toEqual({
    entries: [
      { displayName: 'Bo', value: 5.5 },
      { displayName: 'Ada', value: 5 },
      { displayName: 'Cy', value: 5 },
    ],
    myRank: 2,
    members: 3,
  });

  await ada.push('cardioEntry', run(12));
  await ada.push('profile', { ...PROFILE, id: 'profile', displayName: 'Ada L.' });
  await cy.push('cardioEntry', tombstone('run'));
  expect(await cy.board()).toMatchObject({
    entries: [{ displayName: 'Ada L.', value: 12 }, {}, { value: 0 }],
    myRank: 3,
  });

  await ada.ok('DELETE', `/challenges/${challenge.id}/join`);
  await bo.ok('DELETE', '/account');
  expect(await ada.board()).toEqual({
    entries: [{ displayName: 'Cy', value: 0 }],
    myRank: null,
    members: 1,
  });
  expect((await cy.board()).myRank).toBe(1);
});

test('joining counts what was logged before, once', async () => {
  const challenge = running('formChecks', 'month');
  const lifter = await server.signUp();
  await storeAsServer(
    server,
    lifter,
    'formAnalysis',
    doneAnalysis('a', { date: challenge.endDate }),
  );
  await Promise.all([1, 2].map(() => lifter.ok('POST', `/challenges/${challenge.id}/join`)));
  expect(await lifter.ok('GET', `/challenges/${challenge.id}/leaderboard`)).toMatchObject({
    entries: [{ value: 1 }],
    members: 1,
  });
});

test('ranks stay exact while members log at the same moment', async () => {
  const challenge = running('workouts', 'month');
  const members = await Promise.all(
    [0, 1, 2, 3, 4].map((count) => member(challenge, `Logs ${count}`)),
  );
  const logging = members.flatMap((lifter, count) =>
    Array.from({ length: count }, () =>
      lifter.push('workout', benchWorkout(challenge.startDate, 60)),
    ),
  );
  await Promise.all(logging);
  const boards = await Promise.all(members.map((lifter) => lifter.board()));
  expect(boards.map(({ myRank }) => myRank)).toEqual([5, 4, 3, 2, 1]);
});

test('a past challenge cannot be joined, and a future one does not exist', async () => {
  const lifter = await server.signUp();
  expect((await lifter.call('POST', '/challenges/workouts-month-2020-01-01/join')).body.code).toBe(
    'challenge-ended',
  );
  expect((await lifter.call('POST', '/challenges/workouts-month-2999-01-01/join')).status).toBe(
    404,
  );
});
