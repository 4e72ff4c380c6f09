import { startMotionEngine } from '@midfoot/motion';
import { afterAll, expect, it } from 'vitest';
import { drawnClip } from '../../dev/drawn-lifter';
import { drawnErrors } from './drawn-errors';
import { faultsOf, LIFTS } from './tracks';

const engine = startMotionEngine({ processes: 2 });
afterAll(() => engine.close());

const film = async (set) => engine.measure(await drawnClip(set), set.lift);

it.each(LIFTS)('scores a sound drawn %s, with its bar speed', async (lift) => {
  const set = { lift, reps: 1 };
  const clip = await film(set);
  expect(clip.measurement).toMatchObject({ view: 'side', looksLike: null, reps: [{}] });
  expect(clip.measurement.score).toBeGreaterThanOrEqual(90);
  expect(drawnErrors(set, clip).speedMps[0]).toBeLessThanOrEqual(0.04);
});

it('reads knee and hip at the bottom of a squat to within 5°', async () => {
  const set = { lift: 'squat', style: 'bodyweight', reps: 1 } as const;
  const { kneeDegrees, hipDegrees } = drawnErrors(set, await film(set));
  expect(kneeDegrees[0]).toBeLessThanOrEqual(5);
  expect(hipDegrees[0]).toBeLessThanOrEqual(5);
});

it('sees caving knees from the front', async () => {
  const { measurement } = await film({
    lift: 'squat',
    view: 'front',
    reps: 1,
    faults: { kneesCave: 1 },
  });
  expect(faultsOf(measurement)).toEqual(['knees-cave']);
});
