// Standing up from a bar looks just like deadlifting it, apart from these signs.
import { cmAcross, handRise, thighRise, usual, type Figure } from '../body/figures';
import { jointOf, SIDES, type Pose } from '../body/pose';
import { isSeen, least, median, most, STEPS_PER_SEC } from '../series';
import { phasesOf, secondsOf, type Rep } from './rep';
import { gain, isClear } from './signs';

/** Hands on a bar hang low and stay the same distance apart, and the plate comes up with them. */
function leavesBar(rep: Rep, poses: Pose[]): boolean {
  const phases = phasesOf(rep, poses);
  const { bottom, top } = phases;
  const plateRise = gain(phases, ({ plate }) => -plate.y) / usual(top, (pose) => pose.pxPerCm);
  if (isSeen(plateRise)) return plateRise < 10;

  const grip: Figure = (pose) =>
    SIDES.every((side) => jointOf(pose, side, 'wrist').score >= 0.45)
      ? cmAcross(pose, 'wrist')
      : NaN;
  const grips = [usual(bottom, grip), usual(top, grip)];
  return (
    most(grips) - least(grips) > Math.max(18, 0.4 * most(grips)) ||
    (isClear(top, 'wrist') && isClear(top, 'shoulder') && usual(top, handRise) > -25)
  );
}

/** A last rise that is never lowered is either cut off at lockout or the lifter getting up. */
function isGettingUp(last: Rep, earlier: Rep[], poses: Pose[]): boolean {
  const showsPlate = isSeen(usual(phasesOf(last, poses).top, ({ plate }) => plate.y));
  if (last.lowering || showsPlate || earlier.length === 0) return false;
  const handsAtTop = (rep: Rep) => usual(phasesOf(rep, poses).top, handRise);
  const heldSec = ({ lifting, lowering }: Rep) =>
    ((lowering?.start ?? poses.length) - lifting.end) / STEPS_PER_SEC;
  // A Romanian deadlift, with its high hips, rightly ends standing.
  const isRomanian = earlier.every((rep) => usual(phasesOf(rep, poses).bottom, thighRise) > 32);
  return (
    secondsOf(last.lifting) < 0.6 * least(earlier.map(({ lifting }) => secondsOf(lifting))) ||
    handsAtTop(last) > median(earlier.map(handsAtTop)) + 14 ||
    (!isRomanian && heldSec(last) > most(earlier.map(heldSec)) + 1.2)
  );
}

export function withoutEmptyHanded(reps: Rep[], poses: Pose[]): Rep[] {
  const gripped = reps.filter((rep) => !leavesBar(rep, poses));
  // When every rise seems to leave the bar, it was tracked too badly to tell.
  const held = gripped.length > 0 ? gripped : reps;
  const [earlier, last] = [held.slice(0, -1), held.at(-1)];
  return last && isGettingUp(last, earlier, poses) ? earlier : held;
}
