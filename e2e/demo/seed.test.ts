import { deriveRewards } from '@midfoot/shared';
import { expect, it, onTestFinished } from 'vitest';
import { seedDemo } from '../../dev/demo/seed';
import { startTestServer } from '../support';

it('fills the demo account once, with the points that the app works out', async () => {
  const server = await startTestServer({ worker: false });
  onTestFinished(() => server.close());

  const demo = await seedDemo(server.url, { formChecks: false, today: '2024-03-14' });
  const workouts = await demo.list('workout');
  const { points } = deriveRewards({
    workouts,
    cardio: await demo.list('cardioEntry'),
    bodyEntries: await demo.list('bodyEntry'),
    goals: await demo.list('goal'),
  });
  expect(workouts.length).toBeGreaterThan(200);
  expect(await demo.list('profile')).toMatchObject([{ points }]);

  const later = await seedDemo(server.url, { formChecks: false, today: '2024-04-14' });
  expect(await later.list('workout')).toEqual(workouts);
});
