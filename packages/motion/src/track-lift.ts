import { chooseLifter, type Followed, tracksOf, watchReps } from './follow/lifter';
import type { Reel } from './follow/reel';
import { trackPlate } from './plate/track-plate';
import { findView } from './scoring/score-tracks';
import type { Tracks } from './tracks';

async function watchSet(known: Followed) {
  const { reel, trail } = known;
  const { liftType } = reel;
  const showsPlate = liftType !== 'other' && findView(tracksOf(reel, trail), liftType) === 'side';
  const [lifter, plate] = await Promise.all([
    watchReps(known),
    showsPlate ? trackPlate(known) : null,
  ]);
  return { lifter, plate };
}

/** Everything that has to be seen in a clip's frames: the lifter's joints, and the near plate. */
export async function trackLift(reel: Reel): Promise<Tracks> {
  const chosen = await chooseLifter(reel);
  const first = await watchSet(chosen);
  // A rep that only the closer look revealed needs its own turnaround and plate.
  const { lifter, plate } =
    first.lifter.reps.length > chosen.reps.length ? await watchSet(first.lifter) : first;
  return { ...tracksOf(reel, lifter.trail), plate };
}
