import type { Pose } from '../body/pose';
import { STEPS_PER_SEC, stepsIn } from '../series';
import { travelOf, type Stroke } from './strokes';

/** A rep is a raising of the weight, with the lowering that belongs to it if that was filmed. */
export interface Rep {
  /** The weight's height in cm at every step of the clip. */
  heights: readonly number[];
  lifting: Stroke;
  lowering: Stroke | null;
  startsAtTop: boolean;
}

export interface RepTimes {
  startSec: number;
  turnSec: number;
  endSec: number;
}

/** The poses in each part of a rep. */
export interface Phases {
  bottom: Pose[];
  top: Pose[];
  /** The last of the way up and the hold after it. Lockout is the best moment in it. */
  finish: Pose[];
  wayUp: Pose[];
  /** The way up between two heights, as shares of the rep's range. */
  wayUpFrom: (low: number, high: number) => Pose[];
}

export const secondsOf = ({ start, end }: Stroke) => (end - start) / STEPS_PER_SEC;

/** The longer of a rep's two strokes. */
export const rangeOf = ({ lifting, lowering }: Rep) =>
  Math.max(travelOf(lifting), lowering ? travelOf(lowering) : 0);

export const posesBetween = (poses: readonly Pose[], startSec: number, endSec: number) =>
  poses.slice(Math.max(0, stepsIn(startSec)), stepsIn(endSec) + 1);

export function timesOf({ lifting, lowering, startsAtTop }: Rep): RepTimes {
  const [start, turn, end] = startsAtTop
    ? [lowering?.start ?? lifting.fromStep, lifting.fromStep, lifting.end]
    : [lifting.start, lifting.toStep, lowering?.end ?? lifting.toStep];
  return {
    startSec: start / STEPS_PER_SEC,
    turnSec: turn / STEPS_PER_SEC,
    endSec: end / STEPS_PER_SEC,
  };
}

/** As shares of a rep's range. */
const END_ZONE = 0.07;
const FINISH_ZONE = 0.2;
const LONGEST_END = stepsIn(0.5);
const LONGEST_HOLD = stepsIn(1.5);

export function phasesOf({ heights, lifting }: Rep, poses: readonly Pose[]): Phases {
  const shareUp = (pose: Pose) =>
    ((heights[stepsIn(pose.atSec)] ?? NaN) - lifting.from) / travelOf(lifting);
  const steps = (first: number, last: number) =>
    poses.slice(Math.max(0, Math.round(first)), Math.round(last) + 1);
  const near = (step: number, share: number) =>
    steps(step - LONGEST_END, step + LONGEST_END).filter(
      (pose) => Math.abs(shareUp(pose) - share) <= END_ZONE,
    );
  const wayUp = steps(lifting.start, lifting.end);
  const isHigh = (pose: Pose) => shareUp(pose) >= 1 - FINISH_ZONE;
  const [arriving, holding] = [
    steps(lifting.start, lifting.toStep),
    steps(lifting.toStep + 1, lifting.toStep + LONGEST_HOLD),
  ];
  const leaves = holding.findIndex((pose) => !isHigh(pose));
  return {
    bottom: near(lifting.fromStep, 0),
    top: near(lifting.toStep, 1),
    finish: [
      ...arriving.slice(arriving.findIndex(isHigh)),
      ...(leaves < 0 ? holding : holding.slice(0, leaves)),
    ],
    wayUp,
    wayUpFrom: (low, high) => wayUp.filter((pose) => shareUp(pose) >= low && shareUp(pose) <= high),
  };
}
