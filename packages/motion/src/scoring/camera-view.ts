import type { CameraView } from '@midfoot/shared';
import { centreX, cmAcross } from './body/figures';
import { BONES, jointOf, type Bone, type Pose } from './body/pose';
import { phasesOf, usual, type Rep } from './reps/rep';
import { mean, most, orElse } from './series';

/** Between the joints, seen square on. */
const SHOULDERS_CM = 36;
const HIPS_CM = 22;

/** How much of the body's width shows: 0 from the side, 1 from the front. */
const breadth = (pose: Pose) =>
  mean([cmAcross(pose, 'shoulder') / SHOULDERS_CM, cmAcross(pose, 'hip') / HIPS_CM]);

/** How much of a bone lies across the picture. From the front, a bend towards the lens shows none. */
function profile(poses: Pose[], bone: Bone): number {
  const { ends, cm } = BONES[bone];
  return (
    Math.abs(
      usual(poses, (pose) => (centreX(pose, ends[0]) - centreX(pose, ends[1])) / pose.pxPerCm),
    ) / cm
  );
}

export function viewCues(poses: Pose[], reps: Rep[]) {
  const phases = reps.map((rep) => phasesOf(rep, poses));
  const lifting = phases.flatMap(({ wayUp }) => wayUp);
  const bottoms = phases.flatMap(({ bottom }) => bottom);
  return {
    wide: orElse(usual(lifting, breadth), 0),
    deep: orElse(
      most([profile(bottoms, 'thigh'), profile(bottoms, 'trunk'), profile(bottoms, 'upperArm')]),
      0,
    ),
    facing: usual(
      lifting,
      (pose) => jointOf(pose, 'left', 'shoulder').x - jointOf(pose, 'right', 'shoulder').x,
    ),
  };
}

export function cameraView(poses: Pose[], reps: Rep[]): CameraView {
  const { wide, deep, facing } = viewCues(poses, reps);
  if (wide < 0.48) return 'side';
  if (wide < 0.75 || deep > 0.25) return 'oblique';
  return facing < 0 ? 'rear' : 'front';
}
