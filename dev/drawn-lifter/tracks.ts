import type { Tracks } from '@midfoot/motion';
import { alongBar, cameraFor, PLATE_DIAMETER, PLATE_FROM_CENTRE } from './camera';
import { skeletonAt } from './animation';
import type { DrawnSet } from './set';
import { BODY, type Skeleton } from './skeleton';
import { durationOf } from './timeline';

const PAIRS = ['eye', 'ear', 'shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;

const jointsOf = ({ nose, left, right }: Skeleton) => [
  nose,
  ...PAIRS.flatMap((pair) => [left[pair], right[pair]]),
];

/** What a perfect pose model and plate tracker would see in the drawn clip. */
export function drawnTracks(set: DrawnSet, samplesPerSec = 15): Tracks {
  const { width, height, pxPerMetre, project } = cameraFor(set);
  const durationSec = durationOf(set);
  const samples = Array.from({ length: Math.ceil(durationSec * samplesPerSec) }, (_, index) => {
    const atSec = index / samplesPerSec;
    return { atSec, skeleton: skeletonAt(set, atSec) };
  });
  const showsPlate = (set.view ?? 'side') === 'side' && !skeletonAt(set, 0).posture.emptyHanded;
  return {
    width,
    height,
    durationSec,
    poses: samples.map(({ atSec, skeleton }) => ({
      atSec,
      joints: jointsOf(skeleton).map((joint) => ({ ...project(joint), score: 0.8 })),
      backBow: (skeleton.posture.backBulge ?? 0) / BODY.trunk,
    })),
    plate: showsPlate
      ? {
          diameterPx: PLATE_DIAMETER * pxPerMetre,
          centres: samples.map(({ atSec, skeleton }) => ({
            atSec,
            ...project(alongBar(skeleton, -PLATE_FROM_CENTRE)),
          })),
        }
      : null,
  };
}
