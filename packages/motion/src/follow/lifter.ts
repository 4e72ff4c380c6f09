import type { RepTimes } from '../scoring/reps/rep';
import { findReps } from '../scoring/score-tracks';
import type { Tracks } from '../tracks';
import type { Reel, Sighting } from './reel';
import { likeness, prominence } from './likeness';
import { surveyPeople } from './survey';
import { fillTrail, followPerson } from './trail';

const MOST_FOLLOWED = 3;
/** What doing reps adds to a person's claim. A bystander may stoop once, but rarely twice. */
const REP_WEIGHTS = [0.3, 0.8, 1];

const WIDEST_GAP_IN_A_REP_SEC = 0.18;
const AROUND_A_REP_SEC = 0.25;
const AROUND_A_TURN_SEC = 0.2;

export interface Followed {
  trail: Sighting[];
  reps: RepTimes[];
}

export const tracksOf = ({ width, height, durationSec }: Reel, trail: Sighting[]): Tracks => ({
  width,
  height,
  durationSec,
  poses: trail.map(({ atSec, joints }) => ({ atSec, joints })),
  plate: null,
});

const isOn = (trail: Sighting[], { index, joints }: Sighting) =>
  trail.some((known) => known.index === index && likeness(known.joints, joints, 0) > 0.4);

/**
 * The most prominent person who does the lift or, if nobody does, simply the most prominent.
 * Others are followed only while they could still win.
 */
export async function chooseLifter(reel: Reel): Promise<Followed> {
  const trails: Sighting[][] = [];
  let best: Followed & { claim: number } = { trail: [], reps: [], claim: 0 };
  for (const start of await surveyPeople(reel)) {
    if (trails.length === MOST_FOLLOWED || prominence(start.joints, reel) <= best.claim) break;
    if (trails.some((trail) => isOn(trail, start))) continue;
    const trail = await followPerson(reel, start);
    trails.push(trail);
    const reps = findReps(tracksOf(reel, trail), reel.liftType);
    const claim = prominence(start.joints, reel) * (REP_WEIGHTS[reps.length] ?? 1);
    if (claim > best.claim) best = { trail, reps, claim };
  }
  return best;
}

/** Adds every other frame of each rep, and every frame where it turns around. */
export function watchReps(reel: Reel, { trail, reps }: Followed): Promise<Sighting[]> {
  return fillTrail(reel, trail, (before, after) => {
    const touches = (fromSec: number, toSec: number, margin: number) =>
      after.atSec > fromSec - margin && before.atSec < toSec + margin;
    return after.atSec - before.atSec > WIDEST_GAP_IN_A_REP_SEC
      ? reps.some(({ startSec, endSec }) => touches(startSec, endSec, AROUND_A_REP_SEC))
      : reps.some(({ turnSec }) => touches(turnSec, turnSec, AROUND_A_TURN_SEC));
  });
}
