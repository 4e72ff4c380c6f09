// What someone is wearing, which tells them from a passer-by in the same place.
import { BONES, jointOf, SIDES } from '../scoring/body/pose';
import { clamp, mean, median } from '../scoring/series';
import type { Keypoint } from '../tracks';
import { type Frame, planesOf, sample } from '../video/frame';
import { along } from './likeness';

/** Brightness, blueness and redness at two stretches of each bone. */
export type Outfit = number[][];

const STRETCHES = [
  [0.15, 0.25, 0.35, 0.45],
  [0.55, 0.65, 0.75, 0.85],
];
/** Shade changes brightness far more than hue, so brightness counts for less. */
const PLAIN_DIFFERENCE = [80, 25, 25];

export function outfitOf(frame: Frame, joints: Keypoint[]): Outfit {
  return Object.values(BONES).flatMap(({ ends }) =>
    STRETCHES.map((shares) => {
      const places = SIDES.flatMap((side) => {
        const [from, to] = [jointOf({ joints }, side, ends[0]), jointOf({ joints }, side, ends[1])];
        return shares.map((share) => along(from, to, share));
      });
      return planesOf(frame).map((plane) => {
        const scale = plane.width / frame.width;
        return median(places.map(({ x, y }) => sample(plane, x * scale, y * scale)));
      });
    }),
  );
}

/** The share of the body that is plainly another colour. A plate passing over it changes some. */
export function outfitChange(a: Outfit, b: Outfit): number {
  return mean(
    a.map((colour, stretch) => {
      const gaps = PLAIN_DIFFERENCE.map(
        (plain, at) => ((colour[at] ?? 0) - (b[stretch]?.[at] ?? 0)) / plain,
      );
      return clamp(Math.hypot(...gaps) ** 2, 0, 1);
    }),
  );
}
