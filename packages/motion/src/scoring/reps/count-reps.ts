import type { LiftType } from '@midfoot/shared';
import { greatest, sum } from 'd3-array';
import { placeOf } from '../body/figures';
import { distance } from '../body/geometry';
import { jointOf, SIDES, type Pose } from '../body/pose';
import { mean, most, quantile, stepsIn } from '../series';
import { withoutEmptyHanded } from './empty-handed';
import { handsHang, OTHER_PATTERNS, PATTERNS, type Pattern } from './patterns';
import { phasesOf, posesBetween, secondsOf, timesOf, type Rep } from './rep';
import { strokesIn, travelOf, type Stroke } from './strokes';
import { weightHeights } from './weight-height';

const LIMB_JOINTS = ['shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;
/** The model draws a skeleton on anything, but not this confidently. */
const LEAST_CONFIDENCE = 0.33;
const QUICKEST_LIFT_SEC = 0.2;
const FARTHEST_STEP_CM = 45;
/** As a share of a full rep: anything smaller is a wobble within a move, or a shuffle between. */
const WOBBLE = 0.35;
/** Likewise: anything smaller at either end of the set is the unrack or the re-rack. */
const RACKING = 0.55;

/** Over the four clearest joints, since a close shot or a plate leaves some out. */
function confidenceIn(pose: Pose): number {
  const scores = LIMB_JOINTS.map((part) =>
    most(SIDES.map((side) => jointOf(pose, side, part).score)),
  );
  return mean(scores.sort((a, b) => b - a).slice(0, 4));
}

function isLiftedOnTheSpot(rep: Rep, poses: Pose[]): boolean {
  const { startSec, endSec } = timesOf(rep);
  const during = posesBetween(poses, startSec, endSec);
  const [first, last] = [during[0], during.at(-1)];
  if (!first || !last) return false;
  const [from, to] = [placeOf(first, 'knee'), placeOf(last, 'knee')];
  return (
    secondsOf(rep.lifting) >= QUICKEST_LIFT_SEC &&
    mean(during.map(confidenceIn)) >= LEAST_CONFIDENCE &&
    !(distance(from, to) / first.pxPerCm > FARTHEST_STEP_CM)
  );
}

function risesIn(heights: number[], leastTravel: number, startsAtTop: boolean): Rep[] {
  return strokesIn(heights, leastTravel).flatMap((lifting, index, strokes) => {
    if (lifting.to < lifting.from) return [];
    const partner: Stroke | undefined = strokes[index + (startsAtTop ? -1 : 1)];
    const lowering = partner && travelOf(partner) > 0.5 * travelOf(lifting) ? partner : null;
    return { heights, lifting, lowering, startsAtTop };
  });
}

const fullTravel = (reps: Rep[]) =>
  quantile(
    reps.map(({ lifting }) => travelOf(lifting)),
    0.7,
  );

/**
 * A lift that starts at the top has to go down first, unless the clip opens in the middle of the
 * set. Otherwise the lifter is getting up from the phone, or reaching for the bar.
 */
function wentDownFirst({ startsAtTop, lowering, lifting }: Rep, index: number, reps: Rep[]) {
  if (!startsAtTop || lowering) return true;
  const untilNext = (reps[index + 1]?.lowering?.start ?? 0) - lifting.end;
  return lifting.start < stepsIn(1.5) && untilNext < stepsIn(2.5);
}

function repsOfPattern(poses: Pose[], pattern: Pattern, startsAtTop: boolean): Rep[] {
  const heights = weightHeights(poses, pattern);
  const repsOver = (leastTravel: number) =>
    risesIn(heights, leastTravel, startsAtTop)
      .filter((rep) => isLiftedOnTheSpot(rep, poses) && pattern.couldBe(phasesOf(rep, poses)))
      .filter(wentDownFirst);
  // A first pass learns how big this set's reps are.
  const sized = repsOver(pattern.leastTravel);
  if (sized.length === 0) return [];
  const reps = repsOver(Math.max(pattern.leastTravel, WOBBLE * fullTravel(sized)));
  const isFull = reps.map(({ lifting }) => travelOf(lifting) >= RACKING * fullTravel(reps));
  return reps.slice(isFull.indexOf(true), isFull.lastIndexOf(true) + 1);
}

export const totalTravel = (reps: Rep[]) => sum(reps, ({ lifting }) => travelOf(lifting));

/** With no known shape to go by, only a move that also comes back counts. */
function repsOfAnything(poses: Pose[]): Rep[] {
  const readings = OTHER_PATTERNS.flatMap((pattern) =>
    [false, true].map((startsAtTop) =>
      repsOfPattern(poses, pattern, startsAtTop).filter(({ lowering }) => lowering),
    ),
  );
  return greatest(readings, totalTravel) ?? [];
}

/** Among squats with the hands up, one with hanging hands is a stoop to pick something up. */
function withoutStoops(reps: Rep[], poses: Pose[]): Rep[] {
  const squats = reps.filter((rep) => !handsHang(phasesOf(rep, poses).wayUpFrom(0, 0.5)));
  return squats.length >= reps.length / 2 ? squats : reps;
}

export function countReps(poses: Pose[], liftType: LiftType): Rep[] {
  if (liftType === 'other') return repsOfAnything(poses);
  const pattern = PATTERNS[liftType];
  const reps = repsOfPattern(poses, pattern, pattern.startsAtTop);
  if (liftType === 'squat') return withoutStoops(reps, poses);
  return liftType === 'deadlift' ? withoutEmptyHanded(reps, poses) : reps;
}
