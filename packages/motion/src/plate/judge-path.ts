// Whether a followed disc is the plate on the lifter's bar. A wrong path is worse than none.
import type { LiftType } from '@midfoot/shared';
import type { Followed } from '../follow/lifter';
import { middleOf } from '../follow/likeness';
import type { Part } from '../scoring/body/pose';
import type { RepTimes } from '../scoring/reps/rep';
import { mean, median, quantile, spread } from '../scoring/series';
import type { Point, PoseFrame } from '../tracks';
import { during, nearestTo } from '../video/frame';
import type { Disc } from './discs';

/** In trunk lengths. A 45 cm plate as far away as the lifter has a radius of 0.39 to 0.5. */
export const SMALLEST_RADIUS = 0.37;
/** Likewise. Someone crossing in front can carry the tracker off sideways. */
const WIDEST_SWAY = 0.8;
/** A hunched body can pass for a rim this clear, but is never plain for long. */
export const CLEAR_RIM = 0.36;
const PLAIN_RIM = 0.45;
const LOST_RIM = 0.18;
export const AROUND_A_REP_SEC = 0.5;

/** The joint that holds the bar, and one that moves with it which the plate does not hide. */
export function jointsOnTheBar(liftType: LiftType): { holder: Part; carrier: Part } {
  if (liftType === 'squat') return { holder: 'shoulder', carrier: 'hip' };
  return { holder: 'wrist', carrier: liftType === 'deadlift' ? 'shoulder' : 'wrist' };
}

export function placeAt(poses: PoseFrame[], part: Part, atSec: number): Point {
  const near = [nearestTo(poses, atSec), ...during(poses, atSec - 0.15, atSec + 0.15)];
  const places = near.map(({ joints }) => middleOf(joints, part));
  return { x: median(places.map(({ x }) => x)), y: median(places.map(({ y }) => y)) };
}

const claritiesOf = (discs: Disc[]) => discs.map(({ clarity }) => clarity);

function isInSight(path: Disc[], { startSec, endSec }: RepTimes, trunk: number): boolean {
  const discs = during(path, startSec, endSec);
  return (
    median(claritiesOf(discs)) >= CLEAR_RIM &&
    quantile(claritiesOf(discs), 0.15) >= LOST_RIM &&
    spread(discs.map(({ x }) => x)) < WIDEST_SWAY * trunk
  );
}

/** Judged up to the turn, where every lift has the bar in hand: a deadlift may be dropped after. */
function isCarried(path: Disc[], rep: RepTimes, { reel, trail }: Followed): boolean {
  const { carrier } = jointsOnTheBar(reel.liftType);
  const stroke = during(path, rep.startSec, rep.turnSec);
  const plate = stroke.map(({ y }) => y);
  const body = stroke.map(({ atSec }) => placeAt(trail, carrier, atSec).y);
  const plateMiddle = mean(plate);
  const moveTogether = mean(plate.map((y, at) => (y - plateMiddle) * (body[at] ?? NaN))) > 0;
  const gain = spread(plate) / spread(body);
  return moveTogether && gain > 0.6 && gain < 3.5;
}

export interface TrustedPath {
  discs: Disc[];
  radius: number;
  clarity: number;
  /** The reps through which it rose and fell with the lifter. */
  reps: RepTimes[];
}

/** The part of a path that can be trusted, if that takes in at least half of the reps. */
export function trustedPart(path: Disc[], lifter: Followed, trunk: number): TrustedPath | null {
  const inSight = lifter.reps.filter((rep) => isInSight(path, rep, trunk));
  const reps = inSight.filter((rep) => isCarried(path, rep, lifter));
  const doubtful = lifter.reps
    .filter((rep) => !inSight.includes(rep))
    .flatMap((rep) => during(path, rep.startSec - AROUND_A_REP_SEC, rep.endSec + AROUND_A_REP_SEC));
  const discs = path.filter((disc) => disc.clarity >= LOST_RIM && !doubtful.includes(disc));
  const radius = median(discs.map(({ radii }) => radii.y));
  const isPlate =
    quantile(claritiesOf(discs), 0.8) >= PLAIN_RIM && radius >= SMALLEST_RADIUS * trunk;
  if (!isPlate || reps.length < lifter.reps.length / 2) return null;
  return { discs, radius, clarity: mean(claritiesOf(discs)), reps };
}
