// Which way the edges run in a part of a frame. Each pixel holds its edge's direction as a vector at
// twice the angle, so that dark-on-light and light-on-dark agree and clutter averages to nothing.
import type { Point } from '../tracks';
import { type Frame, type Grid, placeOn, toRgb } from './frame';

export interface EdgeMap {
  /** It has an odd number of columns and rows, and places on the map count from its middle. */
  grid: Grid;
  cos: Float32Array;
  sin: Float32Array;
}

/** Edges expected around a place, at whole-pixel offsets from it. */
export type Pattern = (Point & { cos: number; sin: number })[];

/** The squared gradient of a barely visible edge. Stronger ones all count about the same. */
const FAINT_EDGE = 3 * 24 ** 2;

/** The map reaches so many of its own pixels each way from the centre. */
export function edgesAround(frame: Frame, centre: Point, step: number, reach: Point): EdgeMap {
  const [columns, rows] = [2 * Math.ceil(reach.x) + 3, 2 * Math.ceil(reach.y) + 3];
  return edgesOn(frame, {
    centre,
    columns,
    rows,
    across: { x: step, y: 0 },
    down: { x: 0, y: step },
  });
}

export function edgesOn(frame: Frame, grid: Grid): EdgeMap {
  const { columns, rows } = grid;
  const rgb = toRgb(frame, grid);
  const cos = new Float32Array(columns * rows);
  const sin = new Float32Array(columns * rows);
  const line = columns * 3;
  const change = (at: number, by: number) => (rgb[at + by] ?? 0) - (rgb[at - by] ?? 0);
  for (let pixel = columns + 1; pixel < columns * (rows - 1) - 1; pixel++) {
    let xx = 0;
    let yy = 0;
    let xy = 0;
    for (let at = pixel * 3; at < pixel * 3 + 3; at++) {
      // Sobel's gradient, from the two diagonals and the straight neighbours.
      const falling = change(at, line + 3);
      const rising = change(at, 3 - line);
      const x = falling + rising + 2 * change(at, 3);
      const y = falling - rising + 2 * change(at, line);
      xx += x * x;
      yy += y * y;
      xy += x * y;
    }
    cos[pixel] = (xx - yy) / (xx + yy + FAINT_EDGE);
    sin[pixel] = (2 * xy) / (xx + yy + FAINT_EDGE);
  }
  return { grid, cos, sin };
}

const pixelAt = ({ cos, grid }: EdgeMap, x: number, y: number) =>
  (cos.length >> 1) + y * grid.columns + x;

/** 1 where every edge of the pattern is there, 0 on a blank or cluttered part of the map. */
export function match(edges: EdgeMap, pattern: Pattern, x: number, y: number): number {
  const { cos, sin } = edges;
  const { columns } = edges.grid;
  const origin = pixelAt(edges, x, y);
  let sum = 0;
  for (const point of pattern) {
    const at = origin + point.y * columns + point.x;
    sum += (cos[at] ?? 0) * point.cos + (sin[at] ?? 0) * point.sin;
  }
  return sum / (pattern.length || 1);
}

/** Stricter than `match`: an edge 12° off counts half, so a rounded shoulder is not a plate. */
export function clarityOf(edges: EdgeMap, outline: Pattern, middle: Point): number {
  let sum = 0;
  for (const point of outline) {
    const at = pixelAt(edges, middle.x + point.x, middle.y + point.y);
    const [cos, sin] = [edges.cos[at] ?? 0, edges.sin[at] ?? 0];
    const along = cos * point.cos + sin * point.sin;
    if (along > 0) sum += along * (along ** 2 / (cos ** 2 + sin ** 2)) ** 4;
  }
  return sum / outline.length;
}

/** The clear edges inside an ellipse: a plate's hub, rings and lettering. */
export function facePattern(edges: EdgeMap, middle: Point, radii: Point): Pattern {
  const pattern: Pattern = [];
  for (let y = -Math.floor(radii.y); y < radii.y; y += 3) {
    for (let x = -Math.floor(radii.x); x < radii.x; x += 3) {
      if ((x / radii.x) ** 2 + (y / radii.y) ** 2 > 0.8) continue;
      const at = pixelAt(edges, middle.x + x, middle.y + y);
      const [cos, sin] = [edges.cos[at] ?? 0, edges.sin[at] ?? 0];
      if (cos ** 2 + sin ** 2 > 0.1) pattern.push({ x, y, cos, sin });
    }
  }
  return pattern;
}

/** The best whole-pixel place within reach of the map's middle. */
export function bestPlace(reach: Point, worth: (x: number, y: number) => number): Point {
  let best = { x: 0, y: 0, worth: -Infinity };
  const scan = (middle: Point, within: Point, stride: number) => {
    for (let y = middle.y - within.y; y <= middle.y + within.y; y += stride) {
      for (let x = middle.x - within.x; x <= middle.x + within.x; x += stride) {
        const value = worth(x, y);
        if (value > best.worth) best = { x, y, worth: value };
      }
    }
  };
  // An edge is over two pixels wide, so every other place is enough to come upon it.
  scan(best, reach, 2);
  scan(best, { x: 2, y: 2 }, 1);
  return best;
}

export const placeInFrame = ({ grid }: EdgeMap, { x, y }: Point) =>
  placeOn(grid, grid.columns / 2 + x, grid.rows / 2 + y);
