// The near plate is the round thing of the right size that rises and falls with the lifter.
import type { LiftType } from '@midfoot/shared';
import type { Followed } from '../follow/lifter';
import { bodySize, middleOf } from '../follow/likeness';
import { distance } from '../scoring/body/geometry';
import type { Part } from '../scoring/body/pose';
import type { RepTimes } from '../scoring/reps/rep';
import { median, quantile } from '../scoring/series';
import type { PlateTrack, Point, PoseFrame } from '../tracks';
import { type Frame, nearestTo } from '../video/frame';
import { cameraShift } from './camera-shift';
import { type Disc, findDiscs, followDisc } from './discs';

/** In trunk lengths. A 45 cm plate as far away as the lifter has a radius of about 0.44. */
const SMALLEST_RADIUS = 0.4;
/** Likewise. Perspective puts the plate some way from the hands that hold its bar. */
const REACH = 0.8;
/** Bodies and racks reach about 0.35 in one frame, and less through a whole rep. */
const CLEAR_RIM = 0.37;
const LOST_RIM = 0.18;
const MOST_TRIED = 3;
const AROUND_THE_SET_SEC = 0.5;
/** As a share of the rep's range. Past it, the path would be the camera's as much as the bar's. */
const MOST_CAMERA_SHIFT = 0.12;

const during = <Item extends { atSec: number }>(items: Item[], fromSec: number, toSec: number) =>
  items.filter(({ atSec }) => atSec >= fromSec && atSec <= toSec);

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

/** Judged up to the turn, where every lift has the bar in hand: a deadlift may be dropped after. */
function isCarried(path: Disc[], rep: RepTimes, poses: PoseFrame[], carrier: Part): boolean {
  const { startSec, turnSec } = rep;
  const clarities = during(path, startSec, rep.endSec).map(({ clarity }) => clarity);
  if (!(median(clarities) >= CLEAR_RIM && quantile(clarities, 0.15) >= LOST_RIM)) return false;
  const moved = nearestTo(path, turnSec).y - nearestTo(path, startSec).y;
  const carried = placeAt(poses, carrier, turnSec).y - placeAt(poses, carrier, startSec).y;
  return moved / carried > 0.6 && moved / carried < 3;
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
export async function trackPlate(
  frames: Frame[],
  { trail, reps }: Followed,
  liftType: LiftType,
): Promise<PlateTrack | null> {
  const wholeReps = reps.filter(({ startSec, turnSec }) => turnSec > startSec);
  const sampleRep = wholeReps[wholeReps.length >> 1];
  if (!sampleRep) return null;
  const { startSec, turnSec, endSec } = sampleRep;
  const trunk = median(during(trail, startSec, endSec).map(({ joints }) => bodySize(joints)));
  const holder = liftType === 'squat' ? 'shoulder' : 'wrist';
  // The plate hides a deadlifter's hands, which hang from the shoulders anyway.
  const carrier = liftType === 'deadlift' ? 'shoulder' : holder;

  const candidates = [startSec, (startSec + turnSec) / 2, turnSec]
    .flatMap((atSec) => {
      const near = placeAt(trail, holder, atSec);
      const frame = nearestTo(frames, atSec);
      return outerRims(findDiscs(frame, near, REACH * trunk, SMALLEST_RADIUS * trunk));
    })
    .sort((a, b) => b.clarity - a.clarity);
  const setFrames = during(
    frames,
    Math.min(...reps.map((rep) => rep.startSec)) - AROUND_THE_SET_SEC,
    Math.max(...reps.map((rep) => rep.endSec)) + AROUND_THE_SET_SEC,
  );
  for (const candidate of candidates.slice(0, MOST_TRIED)) {
    const path = await followBothWays(candidate, setFrames);
    const carried = wholeReps.filter((rep) => isCarried(path, rep, trail, carrier));
    const clear = path.filter(({ clarity }) => clarity >= LOST_RIM);
    const radius = median(clear.map(({ radii }) => radii.y));
    if (carried.length < wholeReps.length / 2 || radius < SMALLEST_RADIUS * trunk) continue;
    if (!carried.every((rep) => isCameraSteady(frames, path, rep, trunk))) return null;
    return { diameterPx: 2 * radius, centres: clear.map(({ atSec, x, y }) => ({ atSec, x, y })) };
  }
  return null;
}
