import { replayOf, scoreTracks } from '@midfoot/motion';
import { JOINTS } from '@midfoot/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawnTracks, FAULTY_SETS, STYLED_SETS } from '../../dev/drawn-lifter';
import { bareTracks, checkOf, faultsOf, LIFTS, measure, VIEWS, withJoints } from './tracks';

describe('each check', () => {
  it.each(LIFTS)('of the %s has a drawn fault', (lift) => {
    const drawn = FAULTY_SETS.filter((set) => set.lift === lift).map(({ checkId }) => checkId);
    expect(drawn.sort()).toEqual(
      measure({ lift })
        .checks.map(({ id }) => id)
        .sort(),
    );
  });

  it.each(FAULTY_SETS)(
    '$lift $checkId trips on its fault, in a mirror too, and not without',
    (set) => {
      const tracks = bareTracks(set);
      const measured = scoreTracks(tracks, set.lift);
      expect(checkOf(measured, set.checkId).pointsLost).toBeGreaterThan(2);
      if (checkOf(measured, set.checkId).result === 'major')
        expect(measured.score).toBeLessThan(75);

      const mirrored = withJoints(tracks, ({ x }) => ({ x: tracks.width - x }));
      expect(scoreTracks(mirrored, set.lift).score).toBe(measured.score);
      expect(checkOf(measure({ ...set, faults: {} }), set.checkId).result).toBe('pass');
    },
  );
});

it.each(STYLED_SETS)('a $style $lift is no fault from any side', (set) => {
  for (const view of VIEWS) {
    const measured = scoreTracks(drawnTracks({ ...set, view, reps: 2 }, 8), set.lift);
    expect(measured.reps, view).toHaveLength(2);
    expect(measured, view).toMatchObject({ score: 100, looksLike: null });
  }
});

describe('the score', () => {
  it('falls smoothly as a squat gets higher', () => {
    const scores = Array.from(
      { length: 26 },
      (_, step) => measure({ lift: 'squat', reps: 1, faults: { shortRange: step / 25 } }).score,
    );
    const drops = scores.slice(1).map((score, step) => scores[step] - score);
    expect([scores[0], scores.at(-1)]).toEqual([100, 66]);
    expect(Math.min(...drops)).toBe(0);
    // Each step is two degrees of thigh angle.
    expect(Math.max(...drops)).toBeLessThanOrEqual(4);
  });

  it('is under 75 with a major fault on most reps, and good with it on one', () => {
    const squats = (faultReps) =>
      measure({ lift: 'squat', reps: 5, faults: { shortRange: 1 }, faultReps });
    expect(squats([2, 3, 5]).score).toBeLessThan(75);

    const measured = squats([4]);
    expect(measured.score).toBeGreaterThanOrEqual(80);
    expect(measured.reps.map(({ score }) => score < 75)).toEqual([
      false,
      false,
      false,
      true,
      false,
    ]);
    expect(checkOf(measured, 'depth')).toMatchObject({
      result: 'minor',
      faultReps: [4],
      finding: 'You stopped above parallel on rep 4.',
      evidence: { rep: 4, unit: '°', target: '77° or more', atSec: expect.closeTo(11.55, 0) },
    });
  });

  it('is 100 less the points lost, whatever the faults', () => {
    const amount = fc.double({ min: 0, max: 1, noNaN: true });
    const faults = fc.record({
      shortRange: amount,
      barForward: amount,
      dropped: amount,
      leanBack: amount,
    });
    fc.assert(
      fc.property(fc.constantFrom(...LIFTS), faults, (lift, faults) => {
        const { score, checks } = measure({ lift, reps: 2, faults });
        expect(checks.reduce((left, { pointsLost }) => left - pointsLost, 100)).toBe(score);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('what is not seen', () => {
  it.each(LIFTS)('one bad frame is no fault in a %s', (lift) => {
    const tracks = bareTracks({ lift, reps: 2 });
    const jump = fc.record({
      frame: fc.constantFrom(...tracks.poses),
      part: fc.constantFrom('Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'),
      dx: fc.integer({ min: -150, max: 150 }),
      dy: fc.integer({ min: -150, max: 150 }),
    });
    fc.assert(
      fc.property(jump, ({ frame, part, dx, dy }) => {
        const jumped = withJoints(
          tracks,
          ({ x, y, name, atSec }) =>
            atSec === frame.atSec && name.endsWith(part) && { x: x + dx, y: y + dy },
        );
        const measured = scoreTracks(jumped, lift);
        expect([measured.reps.length, faultsOf(measured)]).toEqual([2, []]);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('a wrist behind the plate is neither faulted nor drawn', () => {
    const tracks = drawnTracks({ lift: 'bench', faults: { softLockout: 1 } });
    expect(checkOf(scoreTracks(tracks, 'bench'), 'lockout')).toMatchObject({
      result: 'not-seen',
      pointsLost: 0,
      howToFilm: expect.stringContaining('wrists'),
    });
    const { poses, barPath } = replayOf(tracks, 30);
    expect(poses[0].joints[JOINTS.indexOf('rightWrist')]).toBeNull();
    expect(poses[0].joints[JOINTS.indexOf('rightKnee')]).toHaveLength(2);
    expect(barPath).toHaveLength(tracks.plate.centres.length);
  });

  it('a deadlift says so when its back could not be judged', () => {
    expect(measure({ lift: 'deadlift', view: 'front' }).notAssessed).toContain('back rounding');
    expect(measure({ lift: 'deadlift' }).notAssessed).not.toContain('back rounding');
  });

  it('a check that needs another view says where to film from', () => {
    expect(checkOf(measure({ lift: 'squat' }), 'knees-cave').howToFilm).toContain('in front');
    expect(checkOf(measure({ lift: 'squat', view: 'front' }), 'balance').howToFilm).toContain(
      'from the side',
    );
  });
});
