import { startMotionEngine } from '@midfoot/motion';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { labelledClips } from '../support/labelled-clips';
import { checkOf } from './tracks';

const clips = labelledClips();

describe.skipIf(clips.length === 0)('real clips', () => {
  let engine;
  beforeAll(() => {
    engine = startMotionEngine({ processes: 2 });
  });
  afterAll(() => engine.close());

  /** Measures a clip, and holds its rep count to the label. */
  async function counted(name: string) {
    const { path, lift, repsMin, repsMax } = clips.find(({ file }) => file === `${name}.mp4`);
    const { measurement } = await engine.measure(path, lift === 'none' ? 'squat' : lift);
    expect(measurement.reps.length).toBeGreaterThanOrEqual(repsMin);
    expect(measurement.reps.length).toBeLessThanOrEqual(repsMax);
    expect(measurement.looksLike).toBeNull();
    return measurement;
  }

  it('scores quarter squats far below deep ones', async () => {
    const [deep, quarter] = [await counted('squat-01'), await counted('squat-10')];
    expect(checkOf(deep, 'depth').result).toBe('pass');
    expect(checkOf(quarter, 'depth').pointsLost).toBeGreaterThan(15);
    expect(deep.score - quarter.score).toBeGreaterThanOrEqual(20);
  });

  it('tells caving knees from sound ones', async () => {
    expect(checkOf(await counted('squat-12'), 'knees-cave').result).toBe('major');
    expect(checkOf(await counted('squat-13'), 'knees-cave').result).toBe('pass');
  });

  it.each(['bench-01', 'deadlift-08', 'ohp-01', 'row-01'])(
    'scores %s as a good lift',
    async (name) => {
      expect((await counted(name)).score).toBeGreaterThanOrEqual(75);
    },
  );

  it('finds no lift in a landscape', async () => {
    expect((await counted('none-01')).score).toBeNull();
  });
});
