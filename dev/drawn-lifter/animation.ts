import { POSTURES, restingPosture } from './postures';
import type { DrawnSet } from './set';
import { skeletonOf, type Posture, type Skeleton } from './skeleton';
import { momentAt, outOfPosition } from './timeline';
import { between, mix } from './vectors';

const blend = (from: Posture, to: Posture, share: number): Posture => ({
  ...from,
  shank: mix(from.shank, to.shank, share),
  thigh: mix(from.thigh, to.thigh, share),
  trunk: mix(from.trunk, to.trunk, share),
  wrist: between(from.wrist, to.wrist, share),
  walked: mix(from.walked ?? 0, to.walked ?? 0, share),
});

export function skeletonAt(set: DrawnSet, atSec: number): Skeleton {
  const lifting = POSTURES[set.lift](momentAt(set, atSec));
  return skeletonOf(blend(lifting, restingPosture(set.lift, lifting), outOfPosition(set, atSec)));
}
