import { roundTo, type FramePoint, type Replay } from '@midfoot/shared';
import type { Point, Tracks } from '../tracks';
import { footageOf } from './body/footage';
import { isSeen } from './series';

/** The skeleton that was judged and the plate's path, for a playback copy at `fps`. */
export function replayOf(tracks: Tracks, fps: number): Replay {
  const { width, height, plate } = tracks;
  const inFrame = ({ x, y }: Point): FramePoint => [roundTo(x / width, 3), roundTo(y / height, 3)];
  const everyOtherStep = footageOf(tracks).seen.filter((_, step) => step % 2 === 0);
  return {
    width,
    height,
    fps,
    poses: everyOtherStep.map(({ atSec, joints }) => ({
      atSec: roundTo(atSec, 3),
      joints: joints.map((joint) => (isSeen(joint.x) ? inFrame(joint) : null)),
    })),
    barPath:
      plate &&
      plate.centres.map((centre) => ({ atSec: roundTo(centre.atSec, 3), at: inFrame(centre) })),
  };
}
