import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareMeasurements } from './compare-measurements';

const measured = (checks) => ({
  score: 100 - Object.values(checks).reduce((lost, [, points = 0]) => lost + points, 0),
  checks: Object.entries(checks).map(([id, [result, pointsLost = 0]]) => ({
    id,
    title: id,
    result,
    pointsLost,
  })),
});
const trends = ({ checks }) => checks.map(({ id, trend }) => `${id} ${trend}`);

test('lists what improved and slipped, the largest change first', () => {
  const change = compareMeasurements(
    measured({ control: ['pass'], lockout: ['pass'], depth: ['major', 28] }),
    measured({ control: ['pass'], lockout: ['minor', 4], depth: ['pass'] }),
  );
  expect(trends(change)).toEqual(['depth improved', 'lockout slipped', 'control same']);
  expect(change.scoreChange).toBe(24);
});

test('a fault that the second view cannot see has not improved', () => {
  const change = compareMeasurements(
    measured({ depth: ['pass'], knees: ['major', 26], balance: ['not-seen'] }),
    measured({ depth: ['pass'], knees: ['not-seen'], balance: ['not-seen'] }),
  );
  expect(trends(change)).toEqual(['depth same']);
  expect(change.notCompared).toEqual([{ id: 'knees', title: 'knees' }]);
  expect(change.scoreChange).toBeNull();
});

test.each([
  [9, 'same'],
  [8, 'improved'],
  [16, 'slipped'],
])('a minor fault going from 12 points to %i is %s', (points, trend) => {
  const change = compareMeasurements(
    measured({ depth: ['minor', 12] }),
    measured({ depth: ['minor', points] }),
  );
  expect(trends(change)).toEqual([`depth ${trend}`]);
});

test('swapping the clips reverses every trend', () => {
  const check = fc.tuple(fc.constantFrom('pass', 'minor', 'major', 'not-seen'), fc.nat(30));
  const clip = fc.record({ depth: check, lockout: check, balance: check }).map(measured);
  const reverse = { improved: 'slipped', slipped: 'improved', same: 'same' };
  fc.assert(
    fc.property(clip, clip, (a, b) => {
      expect(trends(compareMeasurements(b, a))).toEqual(
        compareMeasurements(a, b).checks.map(({ id, trend }) => `${id} ${reverse[trend]}`),
      );
    }),
    { seed: 1 },
  );
});
