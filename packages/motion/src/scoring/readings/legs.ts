import {
  centreX,
  cmAbove,
  cmAcross,
  cmApart,
  eitherSide,
  hipAngle,
  kneeAngle,
  straighterKnee,
  thighRise,
  tiltOf,
  type Figure,
} from '../body/figures';
import { acosDegrees, angleAt, distance, tilt } from '../body/geometry';
import { jointOf, SIDES, type Pose } from '../body/pose';
import { beyond, firstSeen, highest, lowest, typical, UNSEEN, type Reader } from './reading';

/** From upright, so 90° is parallel. */
export const thighAngleAtBottom: Reader = ({ bottom, top }, { view, forward, boneCm }) => {
  // From an angle, only the thigh's drop in height can be trusted.
  if (view !== 'side')
    return typical(bottom, (pose) => acosDegrees(thighRise(pose) / boneCm.thigh));

  // Without the knee, how far the leg has folded still fixes the thigh.
  const folds = SIDES.map((side) => {
    const ends = (pose: Pose) =>
      [jointOf(pose, side, 'ankle'), jointOf(pose, side, 'hip')] as const;
    const straight = typical(top, (pose) => distance(...ends(pose))).value;
    return typical(
      bottom,
      (pose) => acosDegrees(distance(...ends(pose)) / straight) - forward * tilt(...ends(pose)),
    );
  });
  return firstSeen(
    typical(bottom, (pose) => Math.abs(tiltOf(pose, 'knee', 'hip'))),
    ...folds,
  );
};

/** How far the height of the hips wanders on a lifter who is standing still. */
const HEIGHT_NOISE = 0.04;

export const kneeAngleAtTop: Reader = ({ finish }, { view, boneCm }) => {
  if (view === 'side' || view === 'oblique') return highest(finish, straighterKnee);
  // Square on, a bent knee looks straight, but it leaves the hips low.
  const leg = boneCm.thigh + boneCm.shank;
  return highest(
    finish,
    (pose) => 180 - 2 * acosDegrees(cmAbove(pose, 'hip', 'ankle') / leg + HEIGHT_NOISE),
  );
};

/** The more bent of knee and hip. With the hip behind the plate, the line from ankle to shoulder. */
export const bodyAngleAtTop: Reader = ({ finish }, { forward, boneCm }) => {
  // Past upright is a lean-back, which has its own check.
  const openHip: Figure = (pose) =>
    forward * tiltOf(pose, 'hip', 'shoulder') < 0 ? 180 : hipAngle(pose);
  const bodyLine: Figure = (pose) =>
    Math.min(
      eitherSide(pose, (joint) => angleAt(joint('ankle'), joint('knee'), joint('shoulder'))),
      180 - 2 * forward * tiltOf(pose, 'knee', 'shoulder'),
    );
  // Hips that hang back keep that line straight too, but they leave the shoulders low.
  const isTall =
    highest(finish, (pose) => cmApart(pose, 'knee', 'shoulder')).value >=
    0.92 * (boneCm.thigh + boneCm.trunk);
  return firstSeen(
    highest(finish, (pose) => Math.min(kneeAngle(pose), openHip(pose))),
    isTall ? highest(finish, bodyLine) : UNSEEN,
  );
};

/** In a stance wider than this, sound knees still sit inside the feet. */
const WIDE_STANCE_CM = 55;

export const kneeGapOnWayUp: Reader = (rep) =>
  lowest(
    rep.wayUpFrom(0, 0.5),
    (pose) => (100 * cmAcross(pose, 'knee')) / Math.min(WIDE_STANCE_CM, cmAcross(pose, 'ankle')),
  );

/** The middle of the trunk stays over the feet, so a phone that is a little off centre adds nothing. */
export const sidewaysShift: Reader = ({ top, wayUpFrom }) => {
  const offCentre: Figure = (pose) =>
    ((centreX(pose, 'hip') + centreX(pose, 'shoulder')) / 2 - centreX(pose, 'ankle')) /
    pose.pxPerCm;
  const standing = typical(top, offCentre).value;
  return highest(wayUpFrom(0, 0.6), (pose) => Math.abs(offCentre(pose) - standing));
};

export const kneeExtensionInPull: Reader = ({ bottom, top }) =>
  beyond(typical(top, kneeAngle), typical(bottom, kneeAngle).value);
