// Finding round things in a frame, and following one into the next.
import { setImmediate } from 'node:timers/promises';
import { range } from 'd3-array';
import { clamp } from '../scoring/series';
import type { Point } from '../tracks';
import type { Frame } from '../video/frame';
import {
  bestPlace,
  clarityOf,
  type EdgeMap,
  edgesAround,
  facePattern,
  match,
  type Pattern,
  placeInFrame,
} from '../video/edges';

/** An upright ellipse, which is how a plate looks from beside it. */
export interface Disc extends Point {
  atSec: number;
  radii: Point;
  /** How much of its rim shows, up to 1. */
  clarity: number;
}

/** Every disc is looked at with its radius about this many map pixels, whatever its real size. */
const MAP_RADIUS = 28;
const SMALLEST_MAP_RADIUS = 17;
const LARGEST_MAP_RADIUS = 40;
/** Width over height, from square-on to about 40° off. */
const ASPECTS = [1, 0.92, 0.84, 0.76];

const scaled = ({ x, y }: Point, by: number) => ({ x: x * by, y: y * by });

const CIRCLE = Array.from({ length: 96 }, (_, at) => (2 * Math.PI * at) / 96).map((angle) => ({
  x: Math.cos(angle),
  y: Math.sin(angle),
}));

/** The outline of an upright ellipse with these radii. A search thins it out, for speed. */
function rimPattern(radii: Point, keepEvery = 1): Pattern {
  return CIRCLE.filter((_, at) => at % keepEvery === 0).map(({ x, y }) => {
    const [outX, outY] = [x * radii.y, y * radii.x];
    return {
      x: Math.round(x * radii.x) | 0,
      y: Math.round(y * radii.y) | 0,
      cos: (outX * outX - outY * outY) / (outX * outX + outY * outY),
      sin: (2 * outX * outY) / (outX * outX + outY * outY),
    };
  });
}

/** The clearest disc of each size, from `smallest` radius to a little over twice that, centred within reach. */
export function findDiscs(frame: Frame, near: Point, reachPx: number, smallest: number): Disc[] {
  const step = smallest / SMALLEST_MAP_RADIUS;
  const reach = Math.round(reachPx / step);
  const edge = reach + LARGEST_MAP_RADIUS + 2;
  const edges = edgesAround(frame, near, step, { x: edge, y: edge });
  return range(SMALLEST_MAP_RADIUS, LARGEST_MAP_RADIUS + 1).map((radius) =>
    ASPECTS.map((aspect) => {
      const radii = scaled({ x: aspect, y: 1 }, radius);
      const rim = rimPattern(radii, 3);
      const place = bestPlace({ x: reach, y: reach }, (x, y) => match(edges, rim, x, y));
      return {
        ...placeInFrame(edges, place),
        atSec: frame.atSec,
        radii: scaled(radii, step),
        clarity: clarityOf(edges, rimPattern(radii), place),
      };
    }).reduce((a, b) => (b.clarity > a.clarity ? b : a)),
  );
}

/** In map pixels from the expected place: enough for a dropped bar hitting the floor. */
const SEARCH = { x: 6, y: 18 };
const JUMP_COST = 0.15;
/** Perspective changes a plate's size only slowly. */
const GROWTH = 0.15;
const RESIZES = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => ({ x, y })));

function resize(edges: EdgeMap, place: Point, radii: Point) {
  const grown = (by: Point) => ({ x: radii.x + by.x, y: radii.y + by.y });
  return RESIZES.map((by) => ({
    radii: grown(scaled(by, GROWTH)),
    clarity: clarityOf(edges, rimPattern(grown(by)), place),
  })).reduce((a, b) => (b.clarity > a.clarity ? b : a));
}

/** Where the parabola through a peak and its two neighbours tops out, from the peak. */
function betweenPixels(before: number, peak: number, after: number): number {
  const curve = 2 * peak - before - after;
  return curve > 0 ? clamp((after - before) / (2 * curve), -0.5, 0.5) : 0;
}

/**
 * Follows a disc through frames that begin with its own. Its face as last seen carries it past a
 * background of the same colour, and its rim keeps it from drifting as the plate spins.
 */
export async function followDisc(start: Disc, frames: Frame[]): Promise<Disc[]> {
  const path: Disc[] = [];
  const step = start.radii.y / MAP_RADIUS;
  let radii = scaled(start.radii, 1 / step);
  let last: Point = start;
  let expected: Point = start;
  let face: Pattern = [];
  for (const frame of frames) {
    const reach = { x: radii.x + SEARCH.x + 4, y: radii.y + SEARCH.y + 4 };
    const edges = edgesAround(frame, expected, step, reach);
    const rim = rimPattern(radii);
    const fit = (x: number, y: number) => match(edges, rim, x, y) + match(edges, face, x, y);
    const { x, y } = bestPlace(
      SEARCH,
      (right, down) => fit(right, down) - (JUMP_COST * (right ** 2 + down ** 2)) / SEARCH.y ** 2,
    );
    const centre = placeInFrame(edges, {
      x: x + betweenPixels(fit(x - 1, y), fit(x, y), fit(x + 1, y)),
      y: y + betweenPixels(fit(x, y - 1), fit(x, y), fit(x, y + 1)),
    });
    const resized = resize(edges, { x, y }, radii);
    radii = resized.radii;
    face = facePattern(edges, { x, y }, radii);
    expected = { x: centre.x, y: centre.y + (centre.y - last.y) * 0.6 };
    last = centre;
    path.push({
      ...centre,
      atSec: frame.atSec,
      radii: scaled(radii, step),
      clarity: resized.clarity,
    });
    // The pose processes are fed from this thread.
    await setImmediate();
  }
  return path;
}
