// Picks the reps of a set out of every rise in a clip.
import { sort, sum } from 'd3-array';
import { cmAcross, cmRightOf, handRise, trunkRise, usual, type Figure } from '../body/figures';
import type { Pose } from '../body/pose';
import { quantile, stepsIn } from '../series';
import { isOnTheSpot, isRooted } from './on-the-spot';
import type { Pattern } from './patterns';
import { phasesOf, rangeOf, timesOf, type Rep } from './rep';
import { strokesIn, travelOf } from './strokes';
import { weightHeights } from './weight-height';

// As shares of a full rep.
/** A reversal smaller than this, in the middle of a rep, is a wobble. */
const WOBBLE = 0.38;
/** A rise smaller than this is the unrack or the re-rack, unless it keeps the set's rhythm. */
const RACKING = 0.55;
/** A set may deepen as it goes: a rise this large that runs straight into a rep is one too. */
const LEADING_IN = 0.48;
const ALIKE = 0.25;

const SHORTEST_REP_CM = 14;
const IN_RHYTHM_SEC = 1.5;
const SAME_POSITION_CM = 15;

export const totalTravel = (reps: Rep[]) => sum(reps, ({ lifting }) => travelOf(lifting));

const lengthSec = (rep: Rep) => timesOf(rep).endSec - timesOf(rep).startSec;
const restSec = (rep: Rep, next: Rep) => timesOf(next).startSec - timesOf(rep).endSec;

const follows = (rep: Rep, next: Rep) =>
  restSec(rep, next) > -0.2 && restSec(rep, next) < IN_RHYTHM_SEC;

const returnsHome = ({ lifting, lowering }: Rep) =>
  lowering !== null && travelOf(lifting) > 0.6 * travelOf(lowering);

/** A rise that mirrors the rep next to it is a rep too, whatever a glitch or a pan made of it. */
const isTwin = (rep: Rep, rise: Rep) =>
  (follows(rep, rise) || follows(rise, rep)) &&
  lengthSec(rise) < 1.5 * lengthSec(rep) &&
  (['from', 'to'] as const).every(
    (end) => Math.abs(rep.lifting[end] - rise.lifting[end]) < ALIKE * travelOf(rep.lifting),
  );

const isShortRepAfter = (rep: Rep, rise: Rep) =>
  follows(rep, rise) && travelOf(rise.lifting) >= SHORTEST_REP_CM;

const withoutRacking = (rises: Rep[], fullTravel: number) =>
  rises.reduceRight<Rep[]>((reps, rise) => {
    const [next] = reps;
    const travel = travelOf(rise.lifting);
    const leadsIn = next && follows(rise, next) && travel >= LEADING_IN * travelOf(next.lifting);
    return leadsIn || travel >= RACKING * fullTravel ? [rise, ...reps] : reps;
  }, []);

/** The reps, and each further rise that belongs with one of them. */
function joinedBy(reps: Rep[], rises: Rep[], belong: (rep: Rep, rise: Rep) => boolean): Rep[] {
  const joined = [...reps];
  for (const rise of rises.filter(returnsHome)) {
    const { turnSec } = timesOf(rise);
    const isNew = joined
      .map(timesOf)
      .every(({ startSec, endSec }) => turnSec < startSec || turnSec > endSec);
    if (isNew && joined.some((rep) => belong(rep, rise))) joined.push(rise);
  }
  return sort(joined, ({ lifting }) => lifting.start);
}

function risesIn(heights: number[], leastTravel: number, startsAtTop: boolean): Rep[] {
  return strokesIn(heights, leastTravel).flatMap((lifting, index, strokes) => {
    if (lifting.to < lifting.from) return [];
    const partner = strokes[index + (startsAtTop ? -1 : 1)];
    const lowering = partner && travelOf(partner) > 0.5 * travelOf(lifting) ? partner : null;
    return { heights, lifting, lowering, startsAtTop };
  });
}

const POSITION: Figure[] = [
  trunkRise,
  handRise,
  (pose) => cmRightOf(pose, 'wrist', 'shoulder'),
  (pose) => cmAcross(pose, 'wrist'),
];

/**
 * A lift that starts at the top has to go down first, or the lifter is only getting up from the
 * phone or reaching for the bar. The exceptions are a clip that opens in the middle of a rep, and
 * a first rep that starts just where the next one turns, as with dumbbells.
 */
function startsAsARep(rep: Rep, next: Rep | undefined, poses: Pose[]): boolean {
  if (!rep.startsAtTop || rep.lowering) return true;
  const opensClip = rep.lifting.start < stepsIn(next ? 0.5 : 1.5);
  if (!next) return opensClip;
  const atBottom = (of: Rep, figure: Figure) => usual(phasesOf(of, poses).bottom, figure);
  const differs = (figure: Figure) =>
    Math.abs(atBottom(rep, figure) - atBottom(next, figure)) > SAME_POSITION_CM;
  return restSec(rep, next) < 2 * IN_RHYTHM_SEC && (opensClip || !POSITION.some(differs));
}

/** Anyone bobs a little. One small move counts only if it goes, comes back and stays put. */
function amountsToASet(reps: Rep[], { leastTravel, usualTravel }: Pattern, poses: Pose[]): boolean {
  const travel = totalTravel(reps);
  if (travel >= 0.55 * usualTravel) return true;
  return (
    travel >= 1.2 * leastTravel && reps.every((rep) => returnsHome(rep) && isRooted(rep, poses))
  );
}

export function workingSet(poses: Pose[], pattern: Pattern, startsAtTop: boolean): Rep[] {
  const heights = weightHeights(poses, pattern);
  const risesOver = (leastTravel: number) =>
    risesIn(heights, leastTravel, startsAtTop)
      .filter((rep) => pattern.couldBe(phasesOf(rep, poses)) && isOnTheSpot(rep, poses))
      .filter((rep, index, reps) => startsAsARep(rep, reps[index + 1], poses));

  const all = risesOver(pattern.leastTravel);
  if (all.length === 0) return [];

  // A wobble may have split a rise, in which case its lowering is the better guide.
  const ranges = all.map((rep) => Math.min(rangeOf(rep), 1.5 * travelOf(rep.lifting)));
  const fullTravel = Math.min(pattern.usualTravel, quantile(ranges, 0.8));
  const steadyTravel = Math.max(pattern.leastTravel, WOBBLE * fullTravel);
  const full = withoutRacking(risesOver(steadyTravel), fullTravel);

  const withTwins = joinedBy(full, risesIn(heights, steadyTravel, startsAtTop), isTwin);
  const reps = joinedBy(withTwins, all, isShortRepAfter);
  return amountsToASet(reps, pattern, poses) ? reps : [];
}
