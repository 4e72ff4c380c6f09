import { maxIndex, minIndex } from 'd3-array';
import { usual } from './body/figures';
import type { Footage } from './body/footage';
import { secondsOf, type Rep } from './reps/rep';
import { strokeBetween, travelOf } from './reps/strokes';
import { fillGaps, isSeen, stepsIn } from './series';

const PLATE_CM = 45;
/**
 * The near plate is closer to the lens than the lifter, so a full-size one never looks much smaller
 * than 45 cm beside them. One that does is a small plate, and gives no scale.
 */
const SMALLEST_PLATE_CM = 35;
const MARGIN = stepsIn(0.2);

/** The picture's scale at the plate, or NaN without a full-size one. */
export function platePxPerCm({ guessed, plateDiameterPx }: Footage): number {
  const atLifter = usual(
    guessed.filter(({ plate }) => isSeen(plate.y)),
    (pose) => pose.pxPerCm,
  );
  return plateDiameterPx / atLifter >= SMALLEST_PLATE_CM ? plateDiameterPx / PLATE_CM : NaN;
}

export interface BarTravel {
  rangeCm: number;
  liftingSec: number;
  speedMps: number;
}

/** How far and how fast the plate rose in a rep, if it was followed all the way. */
export function barTravel(footage: Footage, { lifting }: Rep): BarTravel | null {
  const pxPerCm = platePxPerCm(footage);
  const heights = footage.guessed.map(({ plate }) => -plate.y / pxPerCm);
  if (
    !heights
      .slice(Math.ceil(lifting.start) + MARGIN, Math.floor(lifting.end) - MARGIN)
      .every(isSeen)
  )
    return null;
  const [first, middle] = [
    Math.max(0, lifting.fromStep - MARGIN),
    Math.round((lifting.start + lifting.end) / 2),
  ];
  const lowest = minIndex(heights.slice(first, middle));
  const highest = maxIndex(heights.slice(middle, lifting.toStep + MARGIN));
  if (lowest < 0 || highest < 0) return null;

  const stroke = strokeBetween(fillGaps(heights), first + lowest, middle + highest);
  const rangeCm = stroke.to - stroke.from;
  // A plate that went far less than the lifter was lost on the way.
  if (!(rangeCm > 0.5 * travelOf(lifting))) return null;
  return { rangeCm, liftingSec: secondsOf(stroke), speedMps: rangeCm / 100 / secondsOf(stroke) };
}

/** From the fastest rep to the last, in percent. */
export function speedLossPct(travels: (BarTravel | null)[]): number | null {
  const speeds = travels.flatMap((travel) => travel?.speedMps ?? []);
  const last = travels.at(-1);
  return last && speeds.length > 1
    ? Math.round(100 * (1 - last.speedMps / Math.max(...speeds)))
    : null;
}
