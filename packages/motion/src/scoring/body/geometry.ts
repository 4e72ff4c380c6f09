import type { Point } from '../../tracks';
import { clamp } from '../series';

const DEGREES = 180 / Math.PI;

export const distance = (a: Point, b: Point) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const sinDegrees = (degrees: number) => Math.sin(degrees / DEGREES);
export const acosDegrees = (ratio: number) => Math.acos(clamp(ratio, -1, 1)) * DEGREES;

/** The angle at the middle point. A straight joint is 180°. */
export const angleAt = (a: Point, corner: Point, b: Point) =>
  acosDegrees(
    ((a.x - corner.x) * (b.x - corner.x) + (a.y - corner.y) * (b.y - corner.y)) /
      (distance(a, corner) * distance(b, corner)),
  );

/** Degrees from upright, positive when `top` is to the right of `base`. */
export const tilt = (base: Point, top: Point) =>
  Math.atan2(top.x - base.x, base.y - top.y) * DEGREES;
