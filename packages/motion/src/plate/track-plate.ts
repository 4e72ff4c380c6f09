// The near plate is the round thing of the right size that rises and falls with the lifter.
import type { LiftType } from '@midfoot/shared';
import type { Followed } from '../follow/lifter';
import { bodySize, middleOf } from '../follow/likeness';
import { distance } from '../scoring/body/geometry';
import type { Part } from '../scoring/body/pose';
import type { RepTimes } from '../scoring/reps/rep';
import { mean, median, quantile, spread } from '../scoring/series';
import type { PlateTrack, Point, PoseFrame } from '../tracks';
import { type Frame, nearestTo } from '../video/frame';
import { cameraShift } from './camera-shift';
import { type Disc, findDiscs, followDisc } from './discs';

/** In trunk lengths. A 45 cm plate as far away as the lifter has a radius of 0.39 to 0.5. */
const SMALLEST_RADIUS = 0.37;
/** Likewise. Perspective puts the plate some way from the hands that hold its bar. */
const REACH = 0.8;
/** A hunched body can pass for a rim this clear, but is never plain for long. */
const CLEAR_RIM = 0.36;
const PLAIN_RIM = 0.45;
const LOST_RIM = 0.18;
const MOST_TRIED = 3;
const AROUND_A_REP_SEC = 0.5;
/** As a share of the rep's range. Past it, the path would be the camera's as much as the bar's. */
const MOST_CAMERA_SHIFT = 0.12;

/** What is seen to move with the bar, where the plate hides the joint that holds it. */
const CARRIERS: Partial<Record<LiftType, Part>> = { squat: 'hip', deadlift: 'shoulder' };

const during = <Item extends { atSec: number }>(items: Item[], fromSec: number, toSec: number) =>
  items.filter(({ atSec }) => atSec >= fromSec && atSec <= toSec);

const clarityAt = (discs: Disc[], share: number) =>
  quantile(
    discs.map(({ clarity }) => clarity),
    share,
  );

function placeAt(poses: PoseFrame[], part: Part, atSec: number): Point {
  const near = [nearestTo(poses, atSec), ...during(poses, atSec - 0.15, atSec + 0.15)];
  const places = near.map(({ joints }) => middleOf(joints, part));
  return { x: median(places.map(({ x }) => x)), y: median(places.map(({ y }) => y)) };
}

/** One disc per object: its outermost clear ring, since a smaller plate is often loaded outside. */
function outerRims(bySize: Disc[]): Disc[] {
  const rings = bySize.filter(
    ({ clarity }, at) =>
      clarity >= Math.max(CLEAR_RIM, bySize[at - 1]?.clarity ?? 0, bySize[at + 1]?.clarity ?? 0),
  );
  const encloses = (outer: Disc, inner: Disc) =>
    distance(outer, inner) < (outer.radii.y - inner.radii.y) * 0.7;
  return rings.filter((ring) => !rings.some((other) => encloses(other, ring)));
}

async function followBothWays(disc: Disc, frames: Frame[]): Promise<Disc[]> {
  const earlier = await followDisc(disc, during(frames, -Infinity, disc.atSec).reverse());
  const later = await followDisc(disc, during(frames, disc.atSec, Infinity));
  return [...earlier.slice(1).reverse(), ...later];
}

/** Someone crossing in front can blot the plate out, or carry the tracker off sideways. */
function isInSight(path: Disc[], { startSec, endSec }: RepTimes, trunk: number): boolean {
  const discs = during(path, startSec, endSec);
  return (
    clarityAt(discs, 0.5) >= CLEAR_RIM &&
    clarityAt(discs, 0.15) >= LOST_RIM &&
    spread(discs.map(({ x }) => x)) < REACH * trunk
  );
}

/** Judged up to the turn, where every lift has the bar in hand: a deadlift may be dropped after. */
function isCarried(path: Disc[], rep: RepTimes, poses: PoseFrame[], carrier: Part): boolean {
  const stroke = during(path, rep.startSec, rep.turnSec);
  const plate = stroke.map(({ y }) => y);
  const body = stroke.map(({ atSec }) => placeAt(poses, carrier, atSec).y);
  const plateMiddle = mean(plate);
  const moveTogether = mean(plate.map((y, at) => (y - plateMiddle) * (body[at] ?? NaN))) > 0;
  const gain = spread(plate) / spread(body);
  return moveTogether && gain > 0.6 && gain < 3.5;
}

function isCameraSteady(frames: Frame[], path: Disc[], rep: RepTimes, trunk: number): boolean {
  const [from, to] = [nearestTo(path, rep.startSec), nearestTo(path, rep.turnSec)];
  const { x, y } = cameraShift(
    nearestTo(frames, from.atSec),
    nearestTo(frames, to.atSec),
    (place) => Math.abs(place.x - from.x) < trunk,
  );
  return Math.hypot(x, y) < MOST_CAMERA_SHIFT * distance(from, to);
}

/** The plate's path through the set, or `null` where it could be wrong. */
export async function trackPlate({ reel, trail, reps }: Followed): Promise<PlateTrack | null> {
  const { frames, liftType } = reel;
  const wholeReps = reps.filter(({ startSec, turnSec }) => turnSec > startSec);
  const sampleRep = wholeReps[wholeReps.length >> 1];
  if (!sampleRep) return null;
  const { startSec, turnSec, endSec } = sampleRep;
  const trunk = median(during(trail, startSec, endSec).map(({ joints }) => bodySize(joints)));
  const holder = liftType === 'squat' ? 'shoulder' : 'wrist';
  const carrier = CARRIERS[liftType] ?? holder;

  const candidates = [startSec, (startSec + turnSec) / 2, turnSec]
    .flatMap((atSec) => {
      const near = placeAt(trail, holder, atSec);
      const frame = nearestTo(frames, atSec);
      return outerRims(findDiscs(frame, near, REACH * trunk, SMALLEST_RADIUS * trunk));
    })
    .sort((a, b) => b.clarity - a.clarity);
  const setFrames = during(
    frames,
    Math.min(...reps.map((rep) => rep.startSec)) - AROUND_A_REP_SEC,
    Math.max(...reps.map((rep) => rep.endSec)) + AROUND_A_REP_SEC,
  );
  for (const candidate of candidates.slice(0, MOST_TRIED)) {
    const path = await followBothWays(candidate, setFrames);
    const inSight = wholeReps.filter((rep) => isInSight(path, rep, trunk));
    const carried = inSight.filter((rep) => isCarried(path, rep, trail, carrier));
    const doubtful = wholeReps
      .filter((rep) => !inSight.includes(rep))
      .flatMap((rep) =>
        during(path, rep.startSec - AROUND_A_REP_SEC, rep.endSec + AROUND_A_REP_SEC),
      );
    const clear = path.filter((disc) => disc.clarity >= LOST_RIM && !doubtful.includes(disc));
    const radius = median(clear.map(({ radii }) => radii.y));
    const isPlate = clarityAt(clear, 0.8) >= PLAIN_RIM && radius >= SMALLEST_RADIUS * trunk;
    if (!isPlate || carried.length < wholeReps.length / 2) continue;
    if (!carried.every((rep) => isCameraSteady(frames, path, rep, trunk))) return null;
    return { diameterPx: 2 * radius, centres: clear.map(({ atSec, x, y }) => ({ atSec, x, y })) };
  }
  return null;
}
