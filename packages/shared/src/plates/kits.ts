import type { PlateKit, Units } from '../contracts';

const kit = (bar: number, weights: number[]): PlateKit => ({
  bar,
  plates: weights.map((weight) => ({ weight })),
});

export const STANDARD_KITS: Record<Units, PlateKit> = {
  kg: kit(20, [25, 20, 15, 10, 5, 2.5, 1.25]),
  lb: kit(45, [45, 35, 25, 10, 5, 2.5]),
};

/** The sizes that plates are made in, from the heaviest. */
export const PLATE_SIZES: Record<Units, readonly number[]> = {
  kg: [50, 25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25],
  lb: [100, 55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.5, 0.25],
};

/** The heaviest target that the calculator takes. */
export const HEAVIEST_TARGET: Record<Units, number> = { kg: 1000, lb: 2200 };

/** The usual jump between loads: a pair of the smallest standard plates. */
export const LOAD_STEP: Record<Units, number> = { kg: 2.5, lb: 5 };
