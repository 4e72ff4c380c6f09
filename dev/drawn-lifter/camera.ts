import type { Point } from '@midfoot/motion';
import type { CameraView } from '@midfoot/shared';
import type { DrawnSet } from './set';
import type { Skeleton } from './skeleton';
import { between, cos, minus, plus, sin, times, unit, type Vector } from './vectors';

export const PLATE_DIAMETER = 0.45;
export const PLATE_FROM_CENTRE = 0.7;

/** Nobody stands exactly side-on, and a few degrees let the far limbs show. */
const DEGREES_FROM_SIDE: Record<CameraView, number> = {
  side: 8,
  oblique: 45,
  front: 90,
  rear: -90,
};

export interface Camera {
  width: number;
  height: number;
  pxPerMetre: number;
  degreesFromSide: number;
  project: (place: Vector) => Point;
  /** Larger is nearer the lens. */
  nearness: (place: Vector) => number;
}

export function cameraFor({ lift, view = 'side' }: Pick<DrawnSet, 'lift' | 'view'>): Camera {
  const [width, height] = [540, 720];
  const turn = DEGREES_FROM_SIDE[view];
  const pxPerMetre = lift === 'ohp' || lift === 'wave' ? 270 : 320;
  const centre = lift === 'bench' ? -0.48 : 0;
  const floor = height * (lift === 'bench' ? 0.82 : 0.92);
  return {
    width,
    height,
    pxPerMetre,
    degreesFromSide: turn,
    project: ([ahead, up, left]) => ({
      x: width / 2 + pxPerMetre * ((ahead - centre) * cos(turn) + left * sin(turn)),
      y: floor - pxPerMetre * up,
    }),
    nearness: ([ahead, , left]) => ahead * sin(turn) - left * cos(turn),
  };
}

/** A place on the bar, this far to the lifter's left of its middle. */
export const alongBar = ({ left, right }: Skeleton, metres: number) =>
  plus(between(left.hand, right.hand, 0.5), times(unit(minus(left.hand, right.hand)), metres));
