// What Midfoot expects of a pose model file. docs/video.md describes it for operators.

export const INPUT_NAME = 'picture';
export const INPUT_SIDE = 256;

export const HEAD_NAMES = ['centres', 'heatmaps', 'guesses', 'offsets'] as const;
export type HeadName = (typeof HEAD_NAMES)[number];

/** Each head is a stack of square grids, this many cells a side. */
export const GRID_SIDE = 64;
