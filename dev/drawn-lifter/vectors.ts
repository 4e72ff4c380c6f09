/** Metres from the floor between the ankles: ahead of the lifter, up, and to their left. */
export type Vector = readonly [ahead: number, up: number, left: number];

export const radians = (degrees: number) => (degrees * Math.PI) / 180;
export const sin = (degrees: number) => Math.sin(radians(degrees));
export const cos = (degrees: number) => Math.cos(radians(degrees));
export const asin = (ratio: number) =>
  (Math.asin(Math.max(-1, Math.min(1, ratio))) * 180) / Math.PI;
export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

export const plus = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const times = (a: Vector, by: number): Vector => [a[0] * by, a[1] * by, a[2] * by];
export const minus = (a: Vector, b: Vector) => plus(a, times(b, -1));
export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const unit = (a: Vector) => times(a, 1 / Math.hypot(...a));
export const between = (a: Vector, b: Vector, share: number) => plus(a, times(minus(b, a), share));

/** An offset given for an upright body part, once that part leans forward. */
export const leaned = ([ahead, up, left]: Vector, degrees: number): Vector => [
  ahead * cos(degrees) + up * sin(degrees),
  up * cos(degrees) - ahead * sin(degrees),
  left,
];
