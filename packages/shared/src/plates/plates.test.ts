import fc from 'fast-check';
import { expect, it } from 'vitest';
import { loadBar, PLATE_SIZES, STANDARD_KITS } from '.';

const { kg, lb } = STANDARD_KITS;

it('loads the heaviest plates first', () => {
  expect(loadBar(100, kg)).toEqual({ perSide: [25, 15], total: 100, difference: 0 });
  expect(loadBar(225, lb)).toEqual({ perSide: [45, 45], total: 225, difference: 0 });
  expect(loadBar(165, lb)?.perSide).toEqual([45, 10, 5]);
});

it('finds a load that heaviest-first misses when pairs are limited', () => {
  const plates = [25, 20, 15].map((weight) => ({ weight, pairs: 1 }));
  expect(loadBar(90, { bar: 20, plates })).toEqual({ perSide: [20, 15], total: 90, difference: 0 });
});

it.each([
  [102, 102.5, 0.5],
  [47.25, 47.5, 0.25],
  [101.25, 100, -1.25],
  [21, 20, -1],
])('gives the closest load to %s kg, the lighter on a tie', (target, total, difference) => {
  expect(loadBar(target, kg)).toMatchObject({ total, difference });
});

it('has an empty bar at the bar weight or without plates, and no load below it', () => {
  expect(loadBar(20, kg)).toEqual({ perSide: [], total: 20, difference: 0 });
  expect(loadBar(60, { bar: 20, plates: [] })).toEqual({ perSide: [], total: 20, difference: -40 });
  expect(loadBar(19.9, kg)).toBeNull();
});

it('agrees with trying every combination', () => {
  const plate = fc.record({ weight: fc.constantFrom(...PLATE_SIZES.kg), pairs: fc.nat(3) });
  const kits = fc.uniqueArray(plate, { selector: ({ weight }) => weight, maxLength: 5 });
  const property = fc.property(kits, fc.nat(1200), (plates, quarters) => {
    const target = 20 + quarters / 4;
    let totals = [20];
    for (const { weight, pairs } of plates) {
      totals = totals.flatMap((total) =>
        Array.from({ length: pairs + 1 }, (_, count) => total + 2 * weight * count),
      );
    }
    totals.sort((a, b) => Math.abs(a - target) - Math.abs(b - target) || a - b);

    const { total, perSide } = loadBar(target, { bar: 20, plates });
    expect(total).toBe(totals[0]);
    expect(perSide.reduce((sum, weight) => sum + 2 * weight, 20)).toBe(total);
    for (const { weight, pairs } of plates) {
      expect(perSide.filter((used) => used === weight).length).toBeLessThanOrEqual(pairs);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
