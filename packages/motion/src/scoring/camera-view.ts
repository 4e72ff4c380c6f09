import type { CameraView } from '@midfoot/shared';
import { centreX, cmAcross, usual } from './body/figures';
import { BONES, jointOf, type Bone, type Pose } from './body/pose';
import { phasesOf, type Rep } from './reps/rep';
import { mean, median, most, quantile } from './series';

/** Between the joints, seen square on. */
const SHOULDERS_CM = 36;
const HIPS_CM = 22;
/** About 27° from side-on. */
const WIDEST_SIDE_VIEW = 0.45;
/** Builds differ too much for width alone to tell square-on, so depth decides: about 15° off. */
const NARROWEST_SQUARE_VIEW = 0.8;
const DEEPEST_SQUARE_VIEW = 0.25;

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

export function cameraView(poses: Pose[], reps: Rep[]): CameraView {
  const phases = reps.map((rep) => phasesOf(rep, poses));
  const lifting = phases.flatMap(({ wayUp, finish }) => [...wayUp, ...finish]);
  // When unsure of the far side the model draws it on the near one, so the wider frames are truer.
  const wide = quantile(lifting.map(breadth), 0.7);
  if (!(wide >= WIDEST_SIDE_VIEW)) return 'side';

  const bottoms = phases.flatMap(({ bottom }) => bottom);
  const deep = most([
    profile(bottoms, 'thigh'),
    profile(bottoms, 'trunk'),
    profile(bottoms, 'upperArm'),
  ]);
  if (wide < NARROWEST_SQUARE_VIEW || deep > DEEPEST_SQUARE_VIEW) return 'oblique';
  const leftOnRight = usual(
    lifting,
    (pose) => jointOf(pose, 'left', 'shoulder').x - jointOf(pose, 'right', 'shoulder').x,
  );
  return leftOnRight < 0 ? 'rear' : 'front';
}

/** False for a rep in which the lifter has turned, or the clip has cut to another angle. */
export function sharesView(poses: Pose[], reps: Rep[]): boolean[] {
  const breadths = reps.map((rep) => usual(phasesOf(rep, poses).wayUp, breadth));
  return breadths.map((wide) => !(Math.abs(wide - median(breadths)) > 0.35));
}
