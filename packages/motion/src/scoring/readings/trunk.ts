import { cmAbove, placeOf, tiltOf, usual, type Figure } from '../body/figures';
import { acosDegrees } from '../body/geometry';
import { BONES } from '../body/pose';
import { timesOf } from '../reps/rep';
import type { SeenSet } from '../seen-set';
import { median } from '../series';
import { beyond, firstSeen, highest, lowest, typical, UNSEEN, type Reader } from './reading';

/** Degrees forward of upright. From an angle it is worked out from how low the shoulders are. */
const trunkLean =
  ({ view, forward, boneCm }: SeenSet): Figure =>
  (pose) =>
    view === 'side'
      ? forward * tiltOf(pose, 'hip', 'shoulder')
      : acosDegrees(cmAbove(pose, 'shoulder', 'hip') / Math.max(boneCm.trunk, BONES.trunk.cm));

const leanBack =
  (set: SeenSet): Figure =>
  (pose) =>
    -trunkLean(set)(pose);

const hipsOverShoulders: Figure = (pose) => cmAbove(pose, 'hip', 'shoulder');

/** How much further the hips rise than the shoulders once the weight is moving. */
export const hipsAheadOfShoulders: Reader = ({ wayUpFrom }) =>
  beyond(
    highest(wayUpFrom(0.1, 0.6), hipsOverShoulders),
    typical(wayUpFrom(0, 0.1), hipsOverShoulders).value,
  );

/** A squatter's shoulders are behind the plate, which rides on them. */
export const hipsAheadOfBar: Reader = (rep, set) => {
  const pxPerCm = usual(rep.wayUp, (pose) => pose.pxPerCm);
  const hipsOverPlate: Figure = (pose) =>
    pose.plate.y / set.platePxPerCm - placeOf(pose, 'hip').y / pxPerCm;
  const overPlate = beyond(
    highest(rep.wayUpFrom(0, 0.6), hipsOverPlate),
    lowest(rep.bottom, hipsOverPlate).value,
  );
  return firstSeen({ ...overPlate, fromPlate: true }, hipsAheadOfShoulders(rep, set));
};

export const leanBackInPress: Reader = ({ wayUp }, set) => beyond(highest(wayUp, leanBack(set)));

/** With the hip behind the plate, it is taken to be over the knee. */
export const leanBackAtTop: Reader = ({ top }, set) => {
  const { trunk, thigh } = BONES;
  const fromKnee: Figure = (pose) =>
    (-set.forward * tiltOf(pose, 'knee', 'shoulder') * (trunk.cm + thigh.cm)) / trunk.cm;
  return beyond(firstSeen(typical(top, leanBack(set)), typical(top, fromKnee)));
};

export const hipRiseOffBench: Reader = ({ top, wayUp }) => {
  const hipHeight: Figure = (pose) => cmAbove(pose, 'hip', 'knee');
  return beyond(highest(wayUp, hipHeight), typical(top, hipHeight).value);
};

export const trunkRiseInPull: Reader = ({ bottom, top }, set) =>
  beyond(typical(top, leanBack(set)), typical(bottom, leanBack(set)).value);

export const trunkRiseSinceFirstRep: Reader = (rep, set) => {
  const [first] = set.reps;
  if (!first || rep === first) return UNSEEN;
  return beyond(typical(rep.bottom, leanBack(set)), typical(first.bottom, leanBack(set)).value);
};

export const usualHinge = (set: SeenSet) =>
  median(set.reps.map(({ bottom }) => usual(bottom, trunkLean(set))));

const FEWEST_OUTLINES = 3;

/** How far the middle of the back stands out from the line between its ends, around lift-off. */
export const backBowInPull: Reader = (rep, { backBows }) => {
  const { startSec, turnSec } = timesOf(rep);
  const bows = backBows.filter(({ atSec }) => atSec >= startSec - 0.3 && atSec <= turnSec);
  if (bows.length < FEWEST_OUTLINES) return UNSEEN;
  return beyond({
    value: median(bows.map(({ cm }) => cm)),
    atSec: median(bows.map(({ atSec }) => atSec)),
  });
};
