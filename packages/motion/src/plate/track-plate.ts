// The near plate is the round thing of the right size that rises and falls with the lifter.
import type { Followed } from '../follow/lifter';
import { bodySize } from '../follow/likeness';
import { distance } from '../scoring/body/geometry';
import type { RepTimes } from '../scoring/reps/rep';
import { median, spread } from '../scoring/series';
import type { PlateTrack } from '../tracks';
import { during, type Frame, nearestTo } from '../video/frame';
import { cameraShift } from './camera-shift';
import { type Disc, findDiscs, followDisc } from './discs';
import {
  AROUND_A_REP_SEC,
  CLEAR_RIM,
  jointsOnTheBar,
  placeAt,
  SMALLEST_RADIUS,
  type TrustedPath,
  trustedPart,
} from './judge-path';

/** In trunk lengths. Perspective puts the plate some way from the hands that hold its bar. */
const REACH = 0.8;
const MOST_TRIED = 3;
const UNMISTAKABLE_RIM = 0.55;
/** As a share of the bar's range. Past it, the path would be the camera's as much as the bar's. */
const MOST_CAMERA_SHIFT = 0.12;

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

function isCameraSteady(frames: Frame[], path: Disc[], rep: RepTimes, trunk: number): boolean {
  const [from, to] = [nearestTo(path, rep.startSec), nearestTo(path, rep.turnSec)];
  const { x, y } = cameraShift(
    nearestTo(frames, from.atSec),
    nearestTo(frames, to.atSec),
    (place) => Math.abs(place.x - from.x) < trunk,
  );
  return Math.hypot(x, y) < MOST_CAMERA_SHIFT * spread(path.map((disc) => disc.y));
}

/** The plate's path through the set, or `null` where it could be wrong. */
export async function trackPlate({ reel, trail, reps }: Followed): Promise<PlateTrack | null> {
  const { frames, liftType } = reel;
  const wholeReps = reps.filter(({ startSec, turnSec }) => turnSec > startSec);
  const sampleRep = wholeReps[wholeReps.length >> 1];
  if (!sampleRep) return null;
  const { startSec, turnSec, endSec } = sampleRep;
  const trunk = median(during(trail, startSec, endSec).map(({ joints }) => bodySize(joints)));
  if (Number.isNaN(trunk)) return null;

  const candidates = [startSec, (startSec + turnSec) / 2, turnSec]
    .flatMap((atSec) => {
      const near = placeAt(trail, jointsOnTheBar(liftType).holder, atSec);
      const frame = nearestTo(frames, atSec);
      return outerRims(findDiscs(frame, near, REACH * trunk, SMALLEST_RADIUS * trunk));
    })
    .sort((a, b) => b.clarity - a.clarity);
  const setFrames = during(
    frames,
    Math.min(...reps.map((rep) => rep.startSec)) - AROUND_A_REP_SEC,
    Math.max(...reps.map((rep) => rep.endSec)) + AROUND_A_REP_SEC,
  );
  let best: TrustedPath | undefined;
  for (const candidate of candidates.slice(0, MOST_TRIED)) {
    const followed = await followBothWays(candidate, setFrames);
    const path = trustedPart(followed, { reel, trail, reps: wholeReps }, trunk);
    if (path && path.clarity > (best?.clarity ?? 0)) best = path;
    if (best && best.clarity >= UNMISTAKABLE_RIM) break;
  }
  if (!best) return null;
  const { discs, radius } = best;
  if (!best.reps.every((rep) => isCameraSteady(frames, discs, rep, trunk))) return null;
  return { diameterPx: 2 * radius, centres: discs.map(({ atSec, x, y }) => ({ atSec, x, y })) };
}
