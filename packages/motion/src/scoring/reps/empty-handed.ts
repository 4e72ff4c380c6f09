// Standing up from a bar looks just like deadlifting it, apart from these signs.
import { cmAcross, handRise, thighRise, usual } from '../body/figures';
import type { Pose } from '../body/pose';
import { least, median, most, STEPS_PER_SEC } from '../series';
import { phasesOf, secondsOf, type Rep } from './rep';

/** Hands on a bar stay the same distance apart. */
function losesGrip(rep: Rep, poses: Pose[]): boolean {
  const { bottom, top } = phasesOf(rep, poses);
  const grips = [bottom, top].map((phase) => usual(phase, (pose) => cmAcross(pose, 'wrist')));
  return most(grips) - least(grips) > Math.max(18, 0.4 * most(grips));
}

/** A last rise that is never lowered is either cut off at lockout or the lifter getting up. */
function isGettingUp(last: Rep, earlier: Rep[], poses: Pose[]): boolean {
  if (last.lowering || earlier.length === 0) return false;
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
  const gripped = reps.filter((rep) => !losesGrip(rep, poses));
  // When no rise keeps its grip, the hands were tracked too badly to tell.
  const held = gripped.length > 0 ? gripped : reps;
  const [earlier, last] = [held.slice(0, -1), held.at(-1)];
  return last && isGettingUp(last, earlier, poses) ? earlier : held;
}
