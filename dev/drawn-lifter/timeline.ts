import type { DrawnSet, Fault, Style } from './set';

/** Where in a rep the lifter is. */
export interface Moment {
  /** 0 with the weight at its lowest, 1 at its highest. */
  height: number;
  lifting: boolean;
  /** 0 until the first rep ends, rising to 1 as the last begins. */
  throughSet: number;
  style: Style | undefined;
  fault: (name: Fault) => number;
}

interface Stroke {
  rep: number;
  startSec: number;
  endSec: number;
  from: number;
  to: number;
}

const STILL_SEC = 0.8;
const REST_SEC = 0.5;

const startsAtTop = ({ lift, style }: DrawnSet) =>
  lift === 'squat' || lift === 'bench' || style === 'romanian';

const faultOn = ({ faults, faultReps }: DrawnSet, rep: number, name: Fault) =>
  faultReps && !faultReps.includes(rep) ? 0 : (faults?.[name] ?? 0);

/** Every raising and lowering of the weight, in order. */
export function strokesOf(set: DrawnSet): Stroke[] {
  const { reps = 3, style } = set;
  const strokes: Stroke[] = [];
  let clock = STILL_SEC;
  for (let rep = 1; rep <= reps; rep++) {
    const cut = rep % 2 === 0 ? 0.42 * faultOn(set, rep, 'erratic') : 0;
    const liftingSec = style === 'grind' && rep === reps ? 3.5 : 1.1;
    const loweringSec = 1.4 - 1.1 * faultOn(set, rep, 'dropped');
    const [home, turn] = startsAtTop(set) ? [1, cut] : [0, 1 - cut];
    for (const [from, to, holdSec] of [
      [home, turn, style === 'paused' ? 1.5 : 0.1],
      [turn, home, REST_SEC],
    ] as const) {
      const endSec = clock + (to > from ? liftingSec : loweringSec);
      strokes.push({ rep, startSec: clock, endSec, from, to });
      clock = endSec + holdSec;
    }
  }
  return strokes;
}

export const durationOf = (set: DrawnSet) =>
  Math.max(set.durationSec ?? 0, (strokesOf(set).at(-1)?.endSec ?? 3) + STILL_SEC);

export function momentAt(set: DrawnSet, atSec: number): Moment {
  const strokes = strokesOf(set);
  const home = startsAtTop(set) ? 1 : 0;
  const { rep, startSec, endSec, from, to } = strokes.findLast(
    (stroke) => stroke.startSec <= atSec,
  ) ?? { rep: 1, startSec: 0, endSec: STILL_SEC, from: home, to: home };
  const elapsed = Math.min(1, (atSec - startSec) / (endSec - startSec));
  const eased = (1 - Math.cos(Math.PI * elapsed)) / 2;
  const repsDone = rep - 1 + (to === home && from !== home ? eased : 0);
  return {
    height: from + (to - from) * eased,
    lifting: to > from && elapsed < 1,
    throughSet: Math.min(1, repsDone / Math.max(1, strokes.length / 2 - 1)),
    style: set.style,
    fault: (name) => faultOn(set, rep, name),
  };
}
