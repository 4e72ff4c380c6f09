import type { Point } from '../tracks';

/** One upright picture, as 4:2:0: a brightness plane, then two half-size colour planes. */
export interface Frame {
  atSec: number;
  width: number;
  height: number;
  planes: Uint8Array;
}

export const nearestTo = <Item extends { atSec: number }>(items: Item[], atSec: number) =>
  items.reduce((a, b) => (Math.abs(b.atSec - atSec) < Math.abs(a.atSec - atSec) ? b : a));

export const during = <Item extends { atSec: number }>(
  items: Item[],
  fromSec: number,
  toSec: number,
) => items.filter(({ atSec }) => atSec >= fromSec && atSec <= toSec);

export interface Plane {
  width: number;
  height: number;
  values: Uint8Array;
}

export function planesOf({ width, height, planes }: Frame): [luma: Plane, blue: Plane, red: Plane] {
  const pixels = width * height;
  const half = { width: width / 2, height: height / 2 };
  return [
    { width, height, values: planes.subarray(0, pixels) },
    { ...half, values: planes.subarray(pixels, pixels * 1.25) },
    { ...half, values: planes.subarray(pixels * 1.25) },
  ];
}

/** The value between pixels, whose centres lie at halves. Past an edge it is the edge's value. */
export function sample({ width, height, values }: Plane, x: number, y: number): number {
  const across = x < 0.5 ? 0 : x < width - 0.5 ? x - 0.5 : width - 1.001;
  const down = y < 0.5 ? 0 : y < height - 0.5 ? y - 0.5 : height - 1.001;
  const column = across | 0;
  const row = down | 0;
  const right = across - column;
  const at = row * width + column;
  const top = (values[at] ?? 0) * (1 - right) + (values[at + 1] ?? 0) * right;
  const bottom = (values[at + width] ?? 0) * (1 - right) + (values[at + width + 1] ?? 0) * right;
  return top + (bottom - top) * (down - row);
}

/** Rows and columns of places in a frame. `across` and `down` are the steps between them. */
export interface Grid {
  centre: Point;
  across: Point;
  down: Point;
  columns: number;
  rows: number;
}

export function placeOn(grid: Grid, column: number, row: number): Point {
  const { centre, across, down } = grid;
  const [right, below] = [column - grid.columns / 2, row - grid.rows / 2];
  return {
    x: centre.x + right * across.x + below * down.x,
    y: centre.y + right * across.y + below * down.y,
  };
}

const everyPixel = ({ width, height }: Frame): Grid => ({
  centre: { x: width / 2, y: height / 2 },
  across: { x: 1, y: 0 },
  down: { x: 0, y: 1 },
  columns: width,
  rows: height,
});

/** Red, green and blue at each place of the grid, row by row. Black outside the frame. */
export function toRgb(frame: Frame, grid = everyPixel(frame)): Uint8ClampedArray {
  const { across, columns, rows } = grid;
  const [luma, blues, reds] = planesOf(frame);
  const rgb = new Uint8ClampedArray(columns * rows * 3);
  // When shrinking, four spread taps keep noise and fine texture from flickering.
  const shrink = Math.hypot(across.x, across.y);
  const taps = shrink < 1.4 ? 1 : 4;
  const spread = taps === 1 ? 0 : (shrink - 1) / 4;
  const { x: stepX, y: stepY } = across;
  const { width, height } = luma;
  for (let row = 0; row < rows; row++) {
    const { x: startX, y: startY } = placeOn(grid, 0.5, row + 0.5);
    for (let column = 0; column < columns; column++) {
      const x = startX + column * stepX;
      const y = startY + column * stepY;
      if (x < 0 || x > width || y < 0 || y > height) continue;
      let brightness = 0;
      for (let tap = 0; tap < taps; tap++) {
        brightness += sample(
          luma,
          x + (tap & 1 ? spread : -spread),
          y + (tap & 2 ? spread : -spread),
        );
      }
      // BT.709, in video's 16 to 235 range.
      const grey = (brightness / taps - 16) * 1.1644;
      const blue = sample(blues, x / 2, y / 2) - 128;
      const red = sample(reds, x / 2, y / 2) - 128;
      const at = (row * columns + column) * 3;
      rgb[at] = grey + 1.7927 * red;
      rgb[at + 1] = grey - 0.2132 * blue - 0.5329 * red;
      rgb[at + 2] = grey + 2.1124 * blue;
    }
  }
  return rgb;
}
