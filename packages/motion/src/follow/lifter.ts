import { greatest } from 'd3-array';
import type { RepTimes } from '../scoring/reps/rep';
import { findReps } from '../scoring/score-tracks';
import type { Tracks } from '../tracks';
import type { Reel, Sighting } from './reel';
import { likeness } from './likeness';
import { surveyPeople } from './survey';
import { fillTrail, followPerson } from './trail';

const MOST_FOLLOWED = 3;
/** What doing reps adds to a person's claim. A bystander may stoop once, but rarely twice. */
const REP_WEIGHTS = [0.3, 0.8, 1];

const WIDEST_GAP_IN_A_REP_SEC = 0.18;
const AROUND_THE_SET_SEC = 1.5;
const AROUND_A_REP_SEC = 0.25;
const AROUND_A_TURN_SEC = 0.2;

export interface Followed {
  reel: Reel;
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

const withReps = (reel: Reel, trail: Sighting[]): Followed => ({
  reel,
  trail,
  reps: findReps(tracksOf(reel, trail), reel.liftType),
});

const isOn = (trail: Sighting[], { index, joints }: Sighting) =>
  trail.some((known) => known.index === index && likeness(known.joints, joints, 0) > 0.4);

/**
 * The most prominent person who does the lift or, if nobody does, simply the most prominent.
 * Others are followed only while they could still win.
 */
export async function chooseLifter(whole: Reel): Promise<Followed> {
  let candidates = await surveyPeople(whole);
  let lifter: Followed = { reel: whole, trail: [], reps: [] };
  let bestClaim = 0;
  for (let tried = 1; tried <= MOST_FOLLOWED; tried++) {
    const next = greatest(candidates, ({ promise }) => promise);
    if (!next || next.promise <= bestClaim) break;
    const followed = withReps(next.reel, await followPerson(next.reel, next.start));
    const claim = next.promise * (REP_WEIGHTS[followed.reps.length] ?? 1);
    if (claim > bestClaim) [lifter, bestClaim] = [followed, claim];

    candidates = candidates.filter(({ start }) => !isOn(followed.trail, start));
    if (lifter.reps.length === 0 && tried < MOST_FOLLOWED) {
      // A spotter in plain sight can take all the model's attention from a lifter behind a plate.
      candidates.push(...(await surveyPeople(next.reel.without(followed.trail))));
    }
  }
  return lifter;
}

/**
 * Adds every other frame of each rep, and every frame where it turns around. Other movement near
 * the set gets a closer look too, since a quick rep can slip between the first sightings.
 */
export async function watchReps({ reel, trail, reps }: Followed): Promise<Followed> {
  const closer = await fillTrail(reel, trail, (from, to, crop) => {
    const touches = (startSec: number, endSec: number, margin: number) =>
      to.atSec > startSec - margin && from.atSec < endSec + margin;
    const nearARep = (margin: number) =>
      reps.some((rep) => touches(rep.startSec, rep.endSec, margin));
    if (to.atSec - from.atSec <= WIDEST_GAP_IN_A_REP_SEC) {
      return reps.some(({ turnSec }) => touches(turnSec, turnSec, AROUND_A_TURN_SEC));
    }
    const nearTheSet = reps.length === 0 || nearARep(AROUND_THE_SET_SEC);
    return nearARep(AROUND_A_REP_SEC) || (nearTheSet && !reel.isStill(from, to, crop));
  });
  return withReps(reel, closer);
}
