import { measureBackBow } from './back-outline';
import { chooseLifter, type Followed, tracksOf, watchReps } from './follow/lifter';
import type { Reel } from './follow/reel';
import { trackPlate } from './plate/track-plate';
import { findView } from './scoring/score-tracks';
import type { PoseFrame, Tracks } from './tracks';
import { nearestTo } from './video/frame';

const isSideOn = ({ reel, trail }: Followed) =>
  findView(tracksOf(reel, trail), reel.liftType) === 'side';

async function watchSet(known: Followed) {
  const sideOn = isSideOn(known);
  const [lifter, plate] = await Promise.all([
    watchReps(known),
    sideOn && known.reel.liftType !== 'other' ? trackPlate(known) : null,
  ]);
  return { lifter, plate, sideOn };
}

const BEFORE_THE_PULL_SEC = 0.3;

function withBackBow(pose: PoseFrame, { reel, reps }: Followed): PoseFrame {
  const { atSec, joints } = pose;
  const pulling = reps.some(
    (rep) => atSec > rep.startSec - BEFORE_THE_PULL_SEC && atSec < rep.turnSec,
  );
  return pulling
    ? { ...pose, backBow: measureBackBow(nearestTo(reel.frames, atSec), joints) }
    : pose;
}

/** Everything that has to be seen in a clip's frames: the lifter's joints and back, and the plate. */
export async function trackLift(reel: Reel): Promise<Tracks> {
  const chosen = await chooseLifter(reel);
  const first = await watchSet(chosen);
  // A rep that only the closer look revealed needs its own turnaround and plate.
  const { lifter, plate, sideOn } =
    first.lifter.reps.length > chosen.reps.length ? await watchSet(first.lifter) : first;
  const tracks = { ...tracksOf(reel, lifter.trail), plate };
  if (!sideOn || reel.liftType !== 'deadlift') return tracks;
  return { ...tracks, poses: tracks.poses.map((pose) => withBackBow(pose, lifter)) };
}
