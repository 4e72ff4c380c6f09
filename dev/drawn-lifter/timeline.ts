import type { DrawnSet, Fault, Style } from './set';

/** Where in a rep the lifter is. */
export interface Moment {
  atSec: number;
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
const IDLE_SEC = 1.5;
const SET_UP_SEC = 1.2;

const marginSec = ({ setUp }: DrawnSet) => (setUp ? IDLE_SEC + SET_UP_SEC + STILL_SEC : STILL_SEC);

const startsAtTop = ({ lift, style }: DrawnSet) =>
  lift === 'squat' || lift === 'bench' || style === 'romanian';

const faultOn = ({ faults, faultReps }: DrawnSet, rep: number, name: Fault) =>
  faultReps && !faultReps.includes(rep) ? 0 : (faults?.[name] ?? 0);

/** Every raising and lowering of the weight, in order. */
export function strokesOf(set: DrawnSet): Stroke[] {
  const { reps = 3, style } = set;
  const strokes: Stroke[] = [];
  let clock = marginSec(set);
  for (let rep = 1; rep <= reps; rep++) {
    const cut = rep % 2 === 0 ? 0.42 * faultOn(set, rep, 'erratic') : 0;
    const liftingSec =
      style === 'grind' && rep === reps ? 3.5 : 1.1 + 1.4 * faultOn(set, rep, 'hitch');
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

const lastRepEndSec = (set: DrawnSet) => strokesOf(set).at(-1)?.endSec ?? 3;

export const durationOf = (set: DrawnSet) =>
  Math.max(set.durationSec ?? 0, lastRepEndSec(set) + marginSec(set));

const ease = (share: number) => (1 - Math.cos(Math.PI * Math.max(0, Math.min(1, share)))) / 2;

/** 1 before the set-up begins and once the lifter has left the weight, 0 during the set. */
export function outOfPosition(set: DrawnSet, atSec: number): number {
  if (!set.setUp) return 0;
  const awaySec = Math.max(IDLE_SEC + SET_UP_SEC - atSec, atSec - lastRepEndSec(set) - REST_SEC);
  return ease(awaySec / SET_UP_SEC);
}

export function momentAt(set: DrawnSet, atSec: number): Moment {
  const strokes = strokesOf(set);
  const home = startsAtTop(set) ? 1 : 0;
  const { rep, startSec, endSec, from, to } = strokes.findLast(
    (stroke) => stroke.startSec <= atSec,
  ) ?? { rep: 1, startSec: 0, endSec: STILL_SEC, from: home, to: home };
  const eased = ease((atSec - startSec) / (endSec - startSec));
  const repsDone = rep - 1 + (to === home && from !== home ? eased : 0);
  return {
    atSec,
    height: from + (to - from) * eased,
    lifting: to > from && eased < 1,
    throughSet: Math.min(1, repsDone / Math.max(1, strokes.length / 2 - 1)),
    style: set.style,
    fault: (name) => faultOn(set, rep, name),
  };
}
