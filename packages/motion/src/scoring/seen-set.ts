import type { CameraView, LiftType } from '@midfoot/shared';
import { platePxPerCm } from './bar-travel';
import { cmAbove, cmApart, cmRightOf, type Figure } from './body/figures';
import type { Footage } from './body/footage';
import { distance } from './body/geometry';
import { BONES, HIDDEN, jointIndex, jointOf, SIDES, type Bone, type Pose } from './body/pose';
import { cameraView } from './camera-view';
import { phasesOf, usual, type Phases, type Rep } from './reps/rep';
import { mean, quantile } from './series';

export type SeenRep = Rep & Phases;

/** A set as the checks read it: only joints that were in plain sight. */
export interface SeenSet {
  view: CameraView;
  /** 1 when the lifter faces the right of the picture, −1 the left. On a bench, where the feet are. */
  forward: number;
  /** This lifter's own bones, at their longest in the picture. */
  boneCm: Record<'trunk' | 'thigh' | 'shank', number>;
  platePxPerCm: number;
  lastSec: number;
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

/** A bone keeps its length. From the side it cannot even look much shorter. */
function withoutMisplacedJoints(
  pose: Pose,
  { view, boneCm }: Pick<SeenSet, 'view' | 'boneCm'>,
): Pose {
  const joints = [...pose.joints];
  for (const side of SIDES) {
    for (const [bone, stray] of [
      ['trunk', 'shoulder'],
      ['thigh', 'knee'],
      ['shank', 'ankle'],
    ] as const) {
      const [from, to] = BONES[bone].ends;
      const share =
        distance(jointOf(pose, side, from), jointOf(pose, side, to)) / pose.pxPerCm / boneCm[bone];
      if (share > 1.3 || (view === 'side' && share < 0.62))
        joints[jointIndex(side, stray)] = HIDDEN;
    }
  }
  return { ...pose, joints };
}

/** Nobody sits up in the middle of a bench press: the model has slipped onto the spotter. */
function withoutSpotter(poses: Pose[], lockouts: Pose[]): Pose[] {
  const trunkRise: Figure = (pose) => cmAbove(pose, 'shoulder', 'hip');
  const lying = usual(lockouts, trunkRise);
  return poses.map((pose) => (trunkRise(pose) > lying + 22 ? { ...pose, joints: [] } : pose));
}

export function seenSet(footage: Footage, liftType: LiftType, reps: Rep[]): SeenSet {
  const view = cameraView(footage.guessed, reps);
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
  const poses = lifter.map((pose) => withoutMisplacedJoints(pose, { view, boneCm }));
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
    lastSec: poses.at(-1)?.atSec ?? 0,
    reps: reps.map((rep) => ({ ...rep, ...phasesOf(rep, poses) })),
  };
}
