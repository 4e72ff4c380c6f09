import fc from 'fast-check';
import { expect, it } from 'vitest';
import { barTrailAt, framedOnLifter, jointsAt } from '.';

const pose = (atSec, ...joints) => ({ atSec, joints });
const replayOf = (parts) => ({
  width: 1280,
  height: 720,
  fps: 30,
  poses: [],
  barPath: null,
  ...parts,
});

it('moves a joint smoothly between samples, and never guesses at a hidden one', () => {
  const replay = replayOf({ poses: [pose(1, [0, 0], [1, 1]), pose(1.25, [0.5, 1], null)] });
  expect(jointsAt(replay, 1.0625)).toEqual([
    [0.125, 0.25],
    [1, 1],
  ]);
  expect(jointsAt(replay, 1.1875)).toEqual([[0.375, 0.75], null]);
});

it('draws no skeleton where the lifter was not followed', () => {
  const replay = replayOf({ poses: [pose(1, [0, 0]), pose(3, [1, 1])] });
  expect([0.5, 2, 3.5].map((atSec) => jointsAt(replay, atSec))).toEqual([[], [], []]);
  expect(jointsAt(replay, 3.03)).toEqual([[1, 1]]);
});

it('trails the bar from the start of the current rep', () => {
  const barPath = [0, 0.25, 0.5, 0.75, 1].map((atSec) => ({ atSec, at: [0, atSec] }));
  const reps = [{ startSec: 0 }, { startSec: 0.5 }];
  const heights = barTrailAt(replayOf({ barPath }), reps, 0.875).map(([, y]) => y);
  expect(heights).toEqual([0.5, 0.75, 0.875]);
  expect(barTrailAt(replayOf({}), reps, 0.875)).toEqual([]);
});

it('keeps every joint of the set on the stage, undistorted', () => {
  const fraction = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
  const size = fc.record({
    width: fc.integer({ min: 100, max: 2000 }),
    height: fc.integer({ min: 100, max: 2000 }),
  });
  const joints = fc.array(fc.tuple(fraction, fraction), { maxLength: 17 });
  const property = fc.property(size, size, joints, (picture, stage, points) => {
    const replay = replayOf({ ...picture, poses: [pose(1, ...points)] });
    const { left, top, width, height } = framedOnLifter(
      replay,
      [{ startSec: 0, endSec: 2 }],
      stage,
    );
    const isOff = (at, length) => at < -1e-6 || at > length + 1e-6;
    expect(width / height).toBeCloseTo(picture.width / picture.height);
    expect(
      points.filter(
        ([x, y]) => isOff(left + x * width, stage.width) || isOff(top + y * height, stage.height),
      ),
    ).toEqual([]);
  });
  fc.assert(property, { seed: 7 });
});

it('fills an upright stage with a lifter filmed in landscape', () => {
  const replay = replayOf({ poses: [pose(1, [0.7, 0.1], [0.7, 0.9])] });
  const place = framedOnLifter(replay, [{ startSec: 0, endSec: 2 }], { width: 180, height: 360 });
  expect(place).toMatchObject({ width: 640, height: 360, left: 90 - 0.7 * 640 });
});
