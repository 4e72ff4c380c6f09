import { above, cmRightOf, placeOf, type Figure } from '../body/figures';
import type { Part, Pose } from '../body/pose';
import { rangeOf, secondsOf, timesOf, type Rep } from '../reps/rep';
import { travelOf } from '../reps/strokes';
import type { SeenSet } from '../seen-set';
import { isSeen, median, most, quantile, STEPS_PER_SEC } from '../series';
import { beyond, firstSeen, highest, typical, UNSEEN, type Reader } from './reading';

const showsPlate = (poses: Pose[]) =>
  poses.length > 0 && poses.every(({ plate }) => isSeen(plate.y));

const drift = (home: Pose[], away: Pose[], ahead: Figure) =>
  beyond(highest(away, ahead), typical(home, ahead).value);

/** Both in the picture and against the feet, so neither a panning camera nor a stray ankle counts. */
function plateDrift(home: Pose[], away: Pose[], { forward, platePxPerCm }: SeenSet) {
  const cmAheadOf =
    (x: Figure): Figure =>
    (pose) =>
      (forward * (pose.plate.x - x(pose))) / platePxPerCm;
  const inPicture = drift(
    home,
    away,
    cmAheadOf(() => 0),
  );
  const overFeet = drift(
    home,
    away,
    cmAheadOf((pose) => placeOf(pose, 'ankle').x),
  );
  return { ...(overFeet.value < inPicture.value ? overFeet : inPicture), fromPlate: true };
}

function jointDrift(part: Part, home: Pose[], away: Pose[], { forward }: SeenSet) {
  return drift(home, away, (pose) => forward * cmRightOf(pose, part, 'ankle'));
}

/** With no bar to keep over the feet, the shoulders rightly go this much further forward. */
const SHOULDER_LEAD_CM = 9;

export const squatBarDrift: Reader = ({ top, wayUpFrom }, set) =>
  firstSeen(
    plateDrift(top, wayUpFrom(0, 0.6), set),
    beyond(jointDrift('shoulder', top, wayUpFrom(0, 0.6), set), SHOULDER_LEAD_CM),
  );

export const pressBarDrift: Reader = ({ bottom, wayUpFrom }, set) =>
  firstSeen(
    plateDrift(bottom, wayUpFrom(0.2, 0.8), set),
    jointDrift('wrist', bottom, wayUpFrom(0.2, 0.8), set),
  );

/** At lockout the bar rests on the thighs, over mid-foot, so that is where it belongs. */
export const pullBarDrift: Reader = ({ top, wayUpFrom }, set) =>
  firstSeen(
    plateDrift(top, wayUpFrom(0.1, 0.6), set),
    jointDrift('wrist', top, wayUpFrom(0.1, 0.6), set),
  );

export const dipOnWayUp: Reader = ({ wayUp }, { platePxPerCm }) => {
  const dipOf = (height: Figure) => {
    const heights = wayUp.map(height);
    return highest(wayUp, (pose) => most(heights.slice(0, wayUp.indexOf(pose) + 1)) - height(pose));
  };
  // Without a plate, a dip has to show in both the shoulders and the hands.
  const [shoulders, hands] = [dipOf(above('shoulder', 'knee')), dipOf(above('wrist', 'knee'))];
  return firstSeen(
    { ...dipOf(({ plate }) => -plate.y / platePxPerCm), fromPlate: true },
    { ...shoulders, value: Math.min(shoulders.value, hands.value) },
  );
};

export const loweringTime: Reader = ({ lowering, lifting, wayUp }) =>
  // A lowering that the clip cuts short would pass for a fast one.
  lowering && travelOf(lowering) > 0.8 * travelOf(lifting)
    ? {
        value: secondsOf(lowering),
        atSec: (lowering.start + lowering.end) / 2 / STEPS_PER_SEC,
        fromPlate: showsPlate(wayUp),
      }
    : UNSEEN;

const JITTER_CM = 2.5;

/** How far short of the set's fuller reps this one turned round, as a share of their range. */
export const rangeShortfall: Reader = (rep, { reps }) => {
  if (reps.length < 2) return UNSEEN;
  const reach = ({ startsAtTop, lifting }: Rep) => (startsAtTop ? -lifting.from : lifting.to);

  // A drifting camera moves the turning point, and a fidget changes the range. A short rep does both.
  const shortfall = Math.min(
    ...[reach, rangeOf].map((figure) => quantile(reps.map(figure), 0.75) - figure(rep)),
  );
  const value = (100 * Math.max(0, shortfall - JITTER_CM)) / median(reps.map(rangeOf));
  return { value, atSec: timesOf(rep).turnSec, fromPlate: showsPlate(rep.wayUp) };
};
