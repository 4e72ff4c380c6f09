// Tells a person lifting from scenery, a glitch in the track, and someone walking by.
import { cmAcross, cmApart, confidenceOf, usual } from '../body/figures';
import { BONES, CLEAR, jointOf, SIDES, type Pose } from '../body/pose';
import { clamp, least, mean, quantile, spread } from '../series';
import { phasesOf, posesBetween, secondsOf, timesOf, type Rep } from './rep';
import { isClear } from './signs';
import { travelOf } from './strokes';

const FRAME_JOINTS = ['shoulder', 'hip', 'knee', 'ankle'] as const;
const LIMB_JOINTS = ['elbow', 'wrist', ...FRAME_JOINTS] as const;
/** The model draws a skeleton on anything, but not this confidently. */
const LEAST_CONFIDENCE = 0.33;
const QUICKEST_LIFT_SEC = 0.2;
const ROOTED_CM = 14;
const HANDHELD_SWAY_CM = 25;
const FARTHEST_WANDER_CM = 45;

/** Over the four clearest joints, since a close shot or a plate leaves some out. */
function confidenceIn(pose: Pose): number {
  const scores = LIMB_JOINTS.map((part) => confidenceOf(pose, part));
  return mean(scores.sort((a, b) => b - a).slice(0, 4));
}

export function confidenceDuring(rep: Rep, poses: Pose[]): number {
  const { startSec, endSec } = timesOf(rep);
  return quantile(posesBetween(poses, startSec, endSec).map(confidenceIn), 0.6);
}

/** How far the stillest joint of the trunk and legs moves. In a walk, none is still for long. */
function wanderCm(poses: Pose[]): number {
  const reaches = SIDES.flatMap((side) =>
    FRAME_JOINTS.map((part) => {
      const places = poses
        .map((pose) => jointOf(pose, side, part))
        .filter(({ score }) => score >= CLEAR);
      if (places.length < 0.5 * poses.length) return NaN;
      return Math.hypot(spread(places.map(({ x }) => x)), spread(places.map(({ y }) => y)));
    }),
  );
  return least(reaches) / usual(poses, (pose) => pose.pxPerCm);
}

/** A camera that pans moves both feet alike. A walk opens and closes them. */
const feetKeepTogether = (poses: Pose[]) =>
  isClear(poses, 'ankle') && spread(poses.map((pose) => cmAcross(pose, 'ankle'))) < 8;

/** Someone right at the phone is cropped and distorted, and shrinks as they leave it. */
const looms = (poses: Pose[]) =>
  usual(poses, (pose) => cmApart(pose, 'shoulder', 'hip')) > 1.45 * BONES.trunk.cm;

/** A walk-out or a re-rack may run into either end of a rep, but at its turn the feet are planted. */
function aroundTurn(rep: Rep, poses: Pose[]): Pose[] {
  const { turnSec } = timesOf(rep);
  const reachSec = clamp(secondsOf(rep.lifting), 0.8, 1.2);
  return posesBetween(poses, turnSec - reachSec, turnSec + reachSec);
}

export const isRooted = (rep: Rep, poses: Pose[]) => wanderCm(aroundTurn(rep, poses)) < ROOTED_CM;

export function isOnTheSpot(rep: Rep, poses: Pose[]): boolean {
  const { bottom, top, wayUpFrom } = phasesOf(rep, poses);
  const turning = aroundTurn(rep, poses);
  // A camera that follows the weight moves the feet as far as the weight travels.
  const allowedCm = clamp(travelOf(rep.lifting), HANDHELD_SWAY_CM, FARTHEST_WANDER_CM);
  const walks = (phase: Pose[]) =>
    wanderCm(phase) > allowedCm * (feetKeepTogether(turning) ? 2 : 1);
  return (
    secondsOf(rep.lifting) >= QUICKEST_LIFT_SEC &&
    confidenceDuring(rep, poses) >= LEAST_CONFIDENCE &&
    (![bottom, top].some(looms) || (rep.lowering !== null && isRooted(rep, poses))) &&
    ![turning, wayUpFrom(0.1, 0.9)].some(walks)
  );
}
