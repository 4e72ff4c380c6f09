import { findReps, scoreTracks } from '@midfoot/motion';
import { LIFT_TYPES } from '@midfoot/shared';
import { describe, expect, it } from 'vitest';
import { drawnBarTravel, drawnTracks } from '../../dev/drawn-lifter';
import {
  bareTracks,
  checkOf,
  handheld,
  LIFTS,
  measure,
  trimmed,
  VIEWS,
  withJoints,
} from './tracks';

describe.each(LIFTS)('%s', (lift) => {
  it.each(VIEWS)(
    'is counted from the %s, without its set-up or the getting up afterwards',
    (view) => {
      for (const reps of [1, 3]) {
        const measured = measure({ lift, view, reps, setUp: true });
        expect(measured.reps).toHaveLength(reps);
        expect(measured).toMatchObject({ view, score: 100, looksLike: null });
      }
    },
  );

  it('is counted from four poses a second', () => {
    expect(findReps({ ...drawnTracks({ lift }, 4), plate: null }, lift)).toHaveLength(3);
  });

  it('scores the same from a swaying phone', () => {
    const { reps, score } = scoreTracks(handheld(bareTracks({ lift, setUp: true })), lift);
    expect(reps).toHaveLength(3);
    expect(score).toBeGreaterThanOrEqual(97);
  });

  it('is recognised when another lift was chosen', () => {
    const tracks = bareTracks({ lift, reps: 2, setUp: true });
    for (const chosen of LIFT_TYPES.filter((type) => type !== lift)) {
      expect(scoreTracks(tracks, chosen).looksLike, chosen).toBe(lift);
    }
  });

  it('gets range and speed from the plate, and none without it', () => {
    const set = { lift, style: 'grind' } as const;
    const { reps, speedLossPct } = scoreTracks(drawnTracks(set), lift);
    drawnBarTravel(set).forEach(({ rangeCm, speedMps }, index) => {
      expect(Math.abs(reps[index].rangeCm - rangeCm)).toBeLessThan(1.5);
      expect(Math.abs(reps[index].speedMps - speedMps)).toBeLessThan(0.04);
    });
    // The last rep takes 3.5 s against 1.1 s.
    expect(Math.abs(speedLossPct - 69)).toBeLessThan(3);

    const bare = measure(set);
    expect(bare.reps[0]).toMatchObject({ rangeCm: null, speedMps: null });
    expect(bare.speedLossPct).toBeNull();
  });
});

it('times a rep from first movement to last', () => {
  const [rep] = measure({ lift: 'squat' }).reps;
  const drawn = { startSec: 0.8, turnSec: 2.25, endSec: 3.4, loweringSec: 1.4, liftingSec: 1.1 };
  for (const [field, seconds] of Object.entries(drawn)) {
    expect(Math.abs(rep[field] - seconds), field).toBeLessThan(0.1);
  }
});

it('takes no scale from a small plate', () => {
  const tracks = drawnTracks({ lift: 'deadlift' });
  tracks.plate.diameterPx *= 0.65;
  expect(scoreTracks(tracks, 'deadlift').reps.map(({ speedMps }) => speedMps)).toEqual([
    null,
    null,
    null,
  ]);
});

describe('a clip that cuts into the set', () => {
  it.each(['deadlift', 'ohp'] as const)('keeps the %s that ends at lockout', (lift) => {
    const { reps, score } = scoreTracks(trimmed(bareTracks({ lift }), 0, 8.2), lift);
    expect(reps.map(({ loweringSec }) => loweringSec === null)).toEqual([false, false, true]);
    expect(score).toBe(100);
  });

  it('keeps a squat that it opens in, and not one that never comes up', () => {
    const { reps, score } = scoreTracks(trimmed(bareTracks({ lift: 'squat' }), 1.8, 8.4), 'squat');
    expect(reps).toHaveLength(2);
    expect(score).toBe(100);
  });

  it('does not blame the lifter for a lockout that was not filmed', () => {
    const measured = scoreTracks(trimmed(bareTracks({ lift: 'squat' }), 0, 3.05), 'squat');
    expect(checkOf(measured, 'lockout').result).toBe('not-seen');
  });
});

describe('without a listed lift', () => {
  const guesses = withJoints(bareTracks({ lift: 'squat' }), () => ({ score: 0.25 }));
  it.each([
    ['walking', bareTracks({ lift: 'walk' })],
    ['waving', bareTracks({ lift: 'wave', view: 'front', setUp: true })],
    [
      'standing before a swaying phone',
      handheld(bareTracks({ lift: 'squat', reps: 0, durationSec: 12 })),
    ],
    ['a skeleton that the model only guessed at', guesses],
    ['nobody', { ...guesses, poses: [] }],
  ])('%s is no rep of anything', (_, tracks) => {
    for (const lift of LIFT_TYPES) {
      expect(scoreTracks(tracks, lift), lift).toMatchObject({
        reps: [],
        score: null,
        looksLike: null,
      });
    }
  });

  it('a curl gets reps, tempo and consistency, but no score', () => {
    const tracks = bareTracks({ lift: 'curl', reps: 4 });
    const measured = scoreTracks(tracks, 'other');
    expect(measured).toMatchObject({
      score: null,
      looksLike: null,
      checks: [{ id: 'consistency', result: 'pass' }],
    });
    expect(measured.reps.map((rep) => rep.loweringSec > rep.liftingSec)).toEqual([
      true,
      true,
      true,
      true,
    ]);
    for (const lift of LIFTS)
      expect(scoreTracks(tracks, lift)).toMatchObject({ reps: [], looksLike: 'other' });
  });
});

it('counts the shallow first reps of a set that deepens', () => {
  const measured = measure({
    lift: 'squat',
    reps: 4,
    faults: { shortRange: 0.75 },
    faultReps: [1, 2],
  });
  expect(measured.reps).toHaveLength(4);
  expect(checkOf(measured, 'depth').faultReps).toEqual([1, 2]);
});
