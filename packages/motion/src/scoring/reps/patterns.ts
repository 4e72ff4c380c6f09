// What a rep of each lift looks like. Lengths are centimetres on an average-sized lifter.
// `!(a > b)` lets an unseen figure pass where `a <= b` would fail it.
import type { LiftType } from '@midfoot/shared';
import {
  above,
  elbowRise,
  handRise,
  thighRise,
  trunkRise,
  usual,
  type Figure,
} from '../body/figures';
import type { Part } from '../body/pose';
import { least, most, spread } from '../series';
import type { Phases } from './rep';
import {
  carriesWeight,
  gain,
  handsHang,
  higherHand,
  isClear,
  isSplit,
  isWave,
  oneArmHangs,
  perSide,
  riseInPicture,
  stands,
  whileShouldered,
} from './signs';

export type NamedLift = Exclude<LiftType, 'other'>;

export interface Pattern {
  /** Figures that rise and fall with the weight. Their mean is taken as its height. */
  heights: Figure[];
  /** A joint that rides with the weight. */
  carrier?: Part;
  /** How far that height moves in the shortest rep that counts, and in an ordinary one. */
  leastTravel: number;
  usualTravel: number;
  /** Whether a rise could be this lift, however badly done. */
  couldBe: (rep: Phases) => boolean;
}

interface LiftPattern extends Pattern {
  startsAtTop: boolean;
  /** Whether it could be nothing else. */
  isPlainly: (rep: Phases) => boolean;
}

const forearmRise = above('wrist', 'elbow');

const squat: LiftPattern = {
  heights: [thighRise, above('hip', 'ankle')],
  carrier: 'hip',
  leastTravel: 9,
  usualTravel: 50,
  startsAtTop: true,

  couldBe: (rep) =>
    stands(rep.top) &&
    gain(rep, thighRise) > 4 &&
    usual(rep.bottom, thighRise) > -30 &&
    // Lifting a knee closes the thigh too, but leaves the hips where they were.
    riseInPicture(rep, 'hip') > 6 &&
    !isSplit(rep),
  isPlainly: (rep) =>
    gain(rep, thighRise) > 14 &&
    ![rep.bottom, rep.wayUpFrom(0, 0.5)].some(handsHang) &&
    !(isClear(rep.wayUp, 'wrist') && usual(rep.bottom, handRise) < -38),
};

const deadlift: LiftPattern = {
  heights: [above('shoulder', 'knee'), above('wrist', 'knee')],
  carrier: 'shoulder',
  leastTravel: 16,
  usualTravel: 58,
  startsAtTop: false,
  couldBe: (rep) =>
    usual(rep.top, thighRise) > 22 &&
    spread(rep.wayUp.map(above('shoulder', 'knee'))) > 12 &&
    usual(rep.wayUpFrom(0, 0.5), thighRise) > -5 &&
    !(usual(rep.wayUpFrom(0, 0.7), handRise) > -28) &&
    !(usual(rep.bottom, above('wrist', 'knee')) > 22),
  isPlainly: (rep) =>
    handsHang(rep.wayUpFrom(0, 0.5)) &&
    !(isClear(rep.top, 'elbow') && gain(rep, elbowRise) > 13) &&
    usual(rep.bottom, above('wrist', 'knee')) < 0 &&
    usual(rep.bottom, trunkRise) < 36 &&
    usual(rep.bottom, thighRise) > 5,
};

const bench: LiftPattern = {
  // The chest stops the bar, so anything lower is the model losing an arm against the body.
  heights: [(pose) => Math.max(0, handRise(pose)), (pose) => Math.max(-20, elbowRise(pose))],
  leastTravel: 8,
  usualTravel: 36,
  startsAtTop: true,
  couldBe: ({ top }) =>
    !(usual(top, handRise) < 15) &&
    usual(top, elbowRise) > -5 &&
    // From a high phone a lying trunk looks upright, so only standing rules a bench press out.
    !(usual(top, trunkRise) > 42 && usual(top, thighRise) > 34),
  isPlainly: ({ top }) =>
    isClear(top, 'hip') && usual(top, trunkRise) < 30 && usual(top, handRise) > 30,
};

const ohp: LiftPattern = {
  // The hands often leave the top of the picture, so the elbows count double.
  heights: [handRise, elbowRise, elbowRise].map(whileShouldered),
  leastTravel: 13,
  usualTravel: 46,
  startsAtTop: false,
  couldBe: (rep) =>
    !(isClear(rep.top, 'hip') && usual(rep.top, trunkRise) < 20) &&
    most(perSide(rep.top, 'elbow', 'shoulder')) > 0 &&
    gain(rep, elbowRise) > 10 &&
    carriesWeight(rep.wayUpFrom(0.1, 0.5)) &&
    !isWave(rep),
  isPlainly: (rep) =>
    usual(rep.top, trunkRise) > 42 &&
    least(perSide(rep.top, 'elbow', 'shoulder')) > 12 &&
    gain(rep, elbowRise) > 22,
};

const row: LiftPattern = {
  // A plate covers the hands, so the elbows count double.
  heights: [handRise, elbowRise, elbowRise],
  leastTravel: 8,
  usualTravel: 26,
  startsAtTop: false,
  couldBe: (rep) =>
    !(usual(rep.wayUpFrom(0.1, 0.4), trunkRise) > 48 && stands(rep.top)) &&
    usual(rep.bottom, elbowRise) < -14 &&
    !(usual(rep.top, handRise) > -5) &&
    gain(rep, elbowRise) > 6 &&
    // When the shoulders do nearly all the rising, the lifter is standing up.
    !(gain(rep, above('shoulder', 'knee')) > 2 * gain(rep, elbowRise)),
  isPlainly: (rep) =>
    usual(rep.top, trunkRise) < 42 &&
    usual(rep.top, thighRise) > 22 &&
    usual(rep.top, forearmRise) < -12 &&
    gain(rep, elbowRise) > 13 &&
    riseInPicture(rep, 'elbow') > 10,
};

export const PATTERNS: Record<NamedLift, LiftPattern> = { squat, bench, deadlift, ohp, row };

/** For an unlisted lift: it is driven by the legs, the hips or the arms.  */
export const OTHER_PATTERNS: (Pattern & { fewestReps: number })[] = [
  {
    ...squat,
    // A lunge folds only one leg.
    leastTravel: 11,
    usualTravel: 35,
    fewestReps: 1,
    couldBe: (rep) => gain(rep, above('hip', 'ankle')) > 12 && riseInPicture(rep, 'hip') > 14,
  },
  {
    heights: [trunkRise],
    leastTravel: 20,
    usualTravel: 40,
    fewestReps: 2,
    couldBe: (rep) => riseInPicture(rep, 'shoulder') > 14,
  },
  {
    heights: [handRise],
    leastTravel: 22,
    usualTravel: 50,
    fewestReps: 1,
    couldBe: (rep) =>
      !(usual(rep.top, higherHand) > 18 && usual(rep.top, trunkRise) > 30) ||
      (carriesWeight(rep.bottom) && !oneArmHangs(rep)),
  },
];
