import type { LiftType } from '@midfoot/shared';
import { greatest } from 'd3-array';
import type { Pose } from '../body/pose';
import { withoutEmptyHanded } from './empty-handed';
import { OTHER_PATTERNS, PATTERNS } from './patterns';
import { phasesOf, type Rep } from './rep';
import { handsHang, isClear } from './signs';
import { totalTravel, workingSet } from './working-set';

/** With no known shape to go by, only a move that also comes back counts. */
function repsOfAnything(poses: Pose[]): Rep[] {
  const readings = OTHER_PATTERNS.flatMap((pattern) =>
    [false, true]
      .map((startsAtTop) =>
        workingSet(poses, pattern, startsAtTop).filter(({ lowering }) => lowering),
      )
      .filter((reps) => reps.length >= pattern.fewestReps),
  );
  return greatest(readings, totalTravel) ?? [];
}

/** Among squats with the hands up, one with hanging hands is a stoop to pick something up. */
function withoutStoops(reps: Rep[], poses: Pose[]): Rep[] {
  const squats = reps.filter((rep) => {
    const low = phasesOf(rep, poses).wayUpFrom(0, 0.5);
    return !(isClear(low, 'wrist') && handsHang(low));
  });
  return squats.length >= reps.length / 2 ? squats : reps;
}

export function countReps(poses: Pose[], liftType: LiftType): Rep[] {
  if (liftType === 'other') return repsOfAnything(poses);
  const pattern = PATTERNS[liftType];
  const reps = workingSet(poses, pattern, pattern.startsAtTop);
  if (liftType === 'squat') return withoutStoops(reps, poses);
  return liftType === 'deadlift' ? withoutEmptyHanded(reps, poses) : reps;
}
