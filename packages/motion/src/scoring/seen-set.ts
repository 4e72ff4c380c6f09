import type { CameraView, LiftType } from '@midfoot/shared';
import { platePxPerCm } from './bar-travel';
import { cmApart, cmRightOf, usual, type Figure } from './body/figures';
import type { Footage } from './body/footage';
import { withoutMisplacedJoints, withoutSpotter, type BoneLengths } from './body/misplaced-joints';
import { BONES, type Bone, type Pose } from './body/pose';
import { cameraView, sharesView } from './camera-view';
import { phasesOf, type Phases, type Rep } from './reps/rep';
import { mean, quantile } from './series';

export type SeenRep = Rep & Phases;

/** A set as the checks read it: only joints that were in plain sight. */
export interface SeenSet {
  view: CameraView;
  /** 1 when the lifter faces the right of the picture, −1 the left. On a bench, where the feet are. */
  forward: number;
  /** This lifter's own bones, at their longest in the picture. */
  boneCm: BoneLengths;
  platePxPerCm: number;
  poses: Pose[];
  backBows: Footage['backBows'];
  reps: SeenRep[];
}

const kneesAhead: Figure = (pose) => cmRightOf(pose, 'knee', 'hip');
const chestAhead: Figure = (pose) => cmRightOf(pose, 'shoulder', 'hip');

/** At the bottom of each lift, something that is positive when the lifter faces right. */
const FACING: Record<LiftType, Figure> = {
  squat: kneesAhead,
  bench: (pose) => -chestAhead(pose),
  deadlift: chestAhead,
  ohp: (pose) =>
    mean([
      cmRightOf(pose, 'wrist', 'shoulder'),
      cmRightOf(pose, 'elbow', 'shoulder'),
      cmRightOf(pose, 'eye', 'ear'),
    ]),
  row: chestAhead,
  other: kneesAhead,
};

export function seenSet(footage: Footage, liftType: LiftType, reps: Rep[]): SeenSet {
  const view = cameraView(footage.guessed, reps);
  const inView = sharesView(footage.guessed, reps);
  const guessed = reps.map((rep) => phasesOf(rep, footage.guessed));
  const moving = guessed.flatMap(({ wayUp, top }) => [...wayUp, ...top]);
  const lengthOf = (bone: Bone) => {
    const [from, to] = BONES[bone].ends;
    return quantile(
      moving.map((pose) => cmApart(pose, from, to)),
      0.8,
    );
  };
  const boneCm = { trunk: lengthOf('trunk'), thigh: lengthOf('thigh'), shank: lengthOf('shank') };
  const lifter =
    liftType === 'bench'
      ? withoutSpotter(
          footage.seen,
          guessed.flatMap(({ top }) => top),
        )
      : footage.seen;
  const poses = lifter.map((pose) => withoutMisplacedJoints(pose, boneCm, view === 'side'));
  return {
    view,
    forward:
      usual(
        guessed.flatMap(({ bottom }) => bottom),
        FACING[liftType],
      ) < 0
        ? -1
        : 1,
    boneCm,
    platePxPerCm: platePxPerCm(footage),
    backBows: footage.backBows,
    poses,
    reps: reps.map((rep, index) => ({ ...rep, ...phasesOf(rep, inView[index] ? poses : []) })),
  };
}
