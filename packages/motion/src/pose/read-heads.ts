// Turns the model's four heads into people. Places here are in cells of the heads' grid.
import { JOINTS } from '@midfoot/shared';
import type { Keypoint, Point } from '../tracks';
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

/** The cell whose chance, times its weight from 0 to 1, is greatest. */
function bestCell(logits: Float32Array, weightOf: (cell: number) => number) {
  let best = { cell: 0, worth: 0 };
  let logitToBeat = -Infinity;
  for (let cell = 0; cell < CELLS; cell++) {
    const logit = logits[cell] ?? -Infinity;
    if (logit <= logitToBeat) continue;
    const worth = sigmoid(logit) * weightOf(cell);
    if (worth <= best.worth) continue;
    best = { cell, worth };
    logitToBeat = Math.log(worth / (1 - worth));
  }
  return best;
}

const distanceTo = (cell: number, { x, y }: Point) =>
  Math.sqrt((columnOf(cell) - x) ** 2 + (rowOf(cell) - y) ** 2);

/** Where a head that holds a y and an x grid per joint points from this cell. */
const pointFrom = (head: Float32Array, joint: number, cell: number) => ({
  y: rowOf(cell) + (head[joint * 2 * CELLS + cell] ?? 0),
  x: columnOf(cell) + (head[(joint * 2 + 1) * CELLS + cell] ?? 0),
});

function readJoint(heads: Heads, joint: number, centre: number): Keypoint {
  const logits = heads.heatmaps.subarray(joint * CELLS, (joint + 1) * CELLS);
  const guess = pointFrom(heads.guesses, joint, centre);
  const peak = bestCell(logits, (cell) => 1.8 / (distanceTo(cell, guess) + 1.8)).cell;
  // Each cell around the peak points at the joint. Their vote moves smoothly when the peak hops.
  const sum = { x: 0, y: 0, weight: 0 };
  let score = 0;
  for (let down = -2; down <= 2; down++) {
    for (let across = -2; across <= 2; across++) {
      const cell = peak + down * GRID_SIDE + across;
      if (cell < 0 || cell >= CELLS || rowOf(cell) !== rowOf(peak) + down) continue;
      const heat = sigmoid(logits[cell] ?? -Infinity);
      const weight = heat ** 2 + Number.EPSILON;
      const { x, y } = pointFrom(heads.offsets, joint, cell);
      sum.x += x * weight;
      sum.y += y * weight;
      sum.weight += weight;
      score = Math.max(score, heat);
    }
  }
  return { x: sum.x / sum.weight, y: sum.y / sum.weight, score };
}

/** Surest first. There is always one, however unlikely. */
export function readPeople(heads: Heads): Person[] {
  const people: Person[] = [];
  while (people.length < MOST_PEOPLE) {
    const { cell, worth } = bestCell(heads.centres, (at) =>
      people.some(({ centre }) => distanceTo(at, centre) <= CENTRE_GAP) ? 0 : 1,
    );
    if (people.length > 0 && worth < FAINTEST_CENTRE) break;
    people.push({
      centre: { x: columnOf(cell), y: rowOf(cell), score: worth },
      joints: JOINTS.map((_, joint) => readJoint(heads, joint, cell)),
    });
  }
  return people;
}
