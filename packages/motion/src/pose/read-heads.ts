// Turns the model's four heads into people. Places here are in cells of the heads' grid.
import { JOINTS } from '@midfoot/shared';
import type { Keypoint } from '../tracks';
import { GRID_SIDE, type HeadName } from './model';

export type Heads = Record<HeadName, Float32Array>;

export interface Person {
  /** The middle of the body, scored by how sure the model is that someone is there. */
  centre: Keypoint;
  /** In the order of `JOINTS`. */
  joints: Keypoint[];
}

const CELLS = GRID_SIDE ** 2;
const MOST_PEOPLE = 4;
/** Centres nearer than this are one person's. */
const CENTRE_GAP = 4;
const FAINTEST_CENTRE = 0.05;

const sigmoid = (logit: number) => 1 / (1 + Math.exp(-logit));
const columnOf = (cell: number) => cell % GRID_SIDE;
const rowOf = (cell: number) => Math.floor(cell / GRID_SIDE);

function bestCell(worth: (cell: number) => number): number {
  let best = 0;
  let bestWorth = -Infinity;
  for (let cell = 0; cell < CELLS; cell++) {
    const value = worth(cell);
    if (value <= bestWorth) continue;
    best = cell;
    bestWorth = value;
  }
  return best;
}

const distanceTo = (cell: number, x: number, y: number) =>
  Math.sqrt((columnOf(cell) - x) ** 2 + (rowOf(cell) - y) ** 2);

/** Where a head that holds a y and an x grid per joint points from this cell. */
const pointFrom = (head: Float32Array, joint: number, cell: number) => ({
  y: rowOf(cell) + (head[joint * 2 * CELLS + cell] ?? 0),
  x: columnOf(cell) + (head[(joint * 2 + 1) * CELLS + cell] ?? 0),
});

function readJoint(heads: Heads, heat: Float32Array, joint: number, centre: number): Keypoint {
  const heatAt = (cell: number) => heat[joint * CELLS + cell] ?? 0;
  const guess = pointFrom(heads.guesses, joint, centre);
  const peak = bestCell((cell) => heatAt(cell) / (distanceTo(cell, guess.x, guess.y) + 1.8));
  // Each cell around the peak points at the joint. Their vote moves smoothly when the peak hops.
  const sum = { x: 0, y: 0, weight: 0 };
  let score = 0;
  for (let down = -2; down <= 2; down++) {
    for (let across = -2; across <= 2; across++) {
      const cell = peak + down * GRID_SIDE + across;
      if (cell < 0 || cell >= CELLS || rowOf(cell) !== rowOf(peak) + down) continue;
      const weight = heatAt(cell) ** 2 + Number.EPSILON;
      const { x, y } = pointFrom(heads.offsets, joint, cell);
      sum.x += x * weight;
      sum.y += y * weight;
      sum.weight += weight;
      score = Math.max(score, heatAt(cell));
    }
  }
  return { x: sum.x / sum.weight, y: sum.y / sum.weight, score };
}

/** Surest first. There is always one, however unlikely. */
export function readPeople(heads: Heads): Person[] {
  const heat = heads.heatmaps.map(sigmoid);
  let unclaimed = heads.centres.map(sigmoid);
  const people: Person[] = [];
  while (people.length < MOST_PEOPLE) {
    const cell = bestCell((at) => unclaimed[at] ?? 0);
    const centre = { x: columnOf(cell), y: rowOf(cell), score: unclaimed[cell] ?? 0 };
    if (people.length > 0 && centre.score < FAINTEST_CENTRE) break;
    people.push({ centre, joints: JOINTS.map((_, joint) => readJoint(heads, heat, joint, cell)) });
    unclaimed = unclaimed.map((score, at) =>
      distanceTo(at, centre.x, centre.y) > CENTRE_GAP ? score : 0,
    );
  }
  return people;
}
