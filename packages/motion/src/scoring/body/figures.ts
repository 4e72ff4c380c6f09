// Figures read from one pose. Centimetres are scaled to the lifter, so that a limit means the same
// for any height and any distance from the phone.
import type { Point } from '../../tracks';
import { isSeen, median, most } from '../series';
import { angleAt, distance, tilt } from './geometry';
import { jointOf, SIDES, type Part, type Pose, type Side } from './pose';

export type Figure = (pose: Pose) => number;

export const usual = (poses: readonly Pose[], figure: Figure) => median(poses.map(figure));

/** A figure from whichever sides show its joints. The clearer side, the near one, counts for more. */
export function eitherSide(pose: Pose, read: (joint: (part: Part) => Point) => number): number {
  let [total, weights] = [0, 0];
  for (const side of SIDES) {
    let weakest = 1;
    const value = read((part) => {
      const joint = jointOf(pose, side, part);
      weakest = Math.min(weakest, joint.score);
      return joint;
    });
    if (!isSeen(value)) continue;
    total += value * weakest ** 3;
    weights += weakest ** 3;
  }
  return total / weights;
}

export const cmAbove = (pose: Pose, upper: Part, lower: Part) =>
  eitherSide(pose, (joint) => joint(lower).y - joint(upper).y) / pose.pxPerCm;

export const above =
  (upper: Part, lower: Part): Figure =>
  (pose) =>
    cmAbove(pose, upper, lower);

export const thighRise = above('hip', 'knee');
export const trunkRise = above('shoulder', 'hip');
export const handRise = above('wrist', 'shoulder');
export const elbowRise = above('elbow', 'shoulder');

export const cmAboveOn = (side: Side, pose: Pose, upper: Part, lower: Part) =>
  (jointOf(pose, side, lower).y - jointOf(pose, side, upper).y) / pose.pxPerCm;

export const cmApart = (pose: Pose, one: Part, other: Part) =>
  eitherSide(pose, (joint) => distance(joint(one), joint(other))) / pose.pxPerCm;

/** From the left joint of a pair to the right one. */
export const cmAcross = (pose: Pose, part: Part) =>
  distance(jointOf(pose, 'left', part), jointOf(pose, 'right', part)) / pose.pxPerCm;

export const cmRightOf = (pose: Pose, one: Part, other: Part) =>
  eitherSide(pose, (joint) => joint(one).x - joint(other).x) / pose.pxPerCm;

export const placeOf = (pose: Pose, part: Part): Point => ({
  x: eitherSide(pose, (joint) => joint(part).x),
  y: eitherSide(pose, (joint) => joint(part).y),
});

/** Midway across a pair, which takes both of its joints. */
export const centreX = (pose: Pose, part: Part) =>
  (jointOf(pose, 'left', part).x + jointOf(pose, 'right', part).x) / 2;

const jointAngle =
  (from: Part, corner: Part, to: Part): Figure =>
  (pose) =>
    eitherSide(pose, (joint) => angleAt(joint(from), joint(corner), joint(to)));

export const kneeAngle = jointAngle('hip', 'knee', 'ankle');
export const hipAngle = jointAngle('shoulder', 'hip', 'knee');

/** Of the straighter side: a misplaced joint can bend a straight limb, but seldom straightens one. */
const straighterAngle =
  (from: Part, corner: Part, to: Part): Figure =>
  (pose) =>
    most(
      SIDES.map((side) =>
        angleAt(jointOf(pose, side, from), jointOf(pose, side, corner), jointOf(pose, side, to)),
      ),
    );

export const straighterKnee = straighterAngle('hip', 'knee', 'ankle');
export const straighterElbow = straighterAngle('shoulder', 'elbow', 'wrist');

/** Degrees from upright, positive to the right of the picture. */
export const tiltOf = (pose: Pose, base: Part, top: Part) =>
  eitherSide(pose, (joint) => tilt(joint(base), joint(top)));

/** The model's confidence in the clearer joint of a pair. */
export const confidenceOf = (pose: Pose, part: Part) =>
  Math.max(jointOf(pose, 'left', part).score, jointOf(pose, 'right', part).score);
