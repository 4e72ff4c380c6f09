/** Midfoot's mark on a 100-unit square: a plate, balanced over the middle of an M. */
export const MARK = {
  letter: 'M16 84V44L50 74L84 44V84',
  strokeWidth: 13,
  plate: { cx: 50, cy: 28, r: 12.5 },
} as const;
