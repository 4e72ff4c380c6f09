// The postures and movements by which the lifts are told apart. Lengths are centimetres.
import {
  above,
  cmAboveOn,
  cmAcross,
  confidenceOf,
  elbowRise,
  handRise,
  placeOf,
  thighRise,
  trunkRise,
  usual,
  type Figure,
} from '../body/figures';
import { SIDES, type Part, type Pose } from '../body/pose';
import { least, most } from '../series';
import type { Phases } from './rep';

/** Whether a joint was seen well enough to rule a rep out by. */
export const isClear = (poses: Pose[], part: Part) =>
  usual(poses, (pose) => confidenceOf(pose, part)) >= 0.5;

export const gain = ({ top, bottom }: Phases, figure: Figure) =>
  usual(top, figure) - usual(bottom, figure);

export const riseInPicture = (rep: Phases, part: Part) =>
  gain(rep, (pose) => -placeOf(pose, part).y) / usual(rep.top, (pose) => pose.pxPerCm);

export const perSide = (poses: Pose[], upper: Part, lower: Part) =>
  SIDES.map((side) => usual(poses, (pose) => cmAboveOn(side, pose, upper, lower)));

export const handsHang = (poses: Pose[]) =>
  usual(poses, handRise) < -38 && usual(poses, above('wrist', 'knee')) < 15;

export const stands = (poses: Pose[]) =>
  usual(poses, thighRise) > 22 && !(usual(poses, trunkRise) < 15);

/** One knee far below the other is a lunge. */
export const isSplit = ({ bottom }: Phases) => {
  const thighs = perSide(bottom, 'hip', 'knee');
  return most(thighs) - least(thighs) > 20 && usual(bottom, (pose) => cmAcross(pose, 'ankle')) > 45;
};

export const higherHand: Figure = (pose) => most(perSide([pose], 'wrist', 'shoulder'));

/** Hands well below the shoulders are fetching the weight or putting it down. */
export const whileShouldered =
  (figure: Figure): Figure =>
  (pose) =>
    higherHand(pose) < -22 ? NaN : figure(pose);

/** An arm that is merely raised swings out level. Under a weight the forearm stays upright. */
export const carriesWeight = (poses: Pose[]) => !(most(perSide(poses, 'wrist', 'elbow')) < 10);

export const oneArmHangs = ({ top }: Phases) => least(perSide(top, 'wrist', 'shoulder')) < -20;

/** A one-armed press sets off from rest at the shoulder. A wave sweeps through it, or stays up. */
export const isWave = (rep: Phases) =>
  oneArmHangs(rep) && (gain(rep, elbowRise) < 17 || usual(rep.bottom, higherHand) < -16);
