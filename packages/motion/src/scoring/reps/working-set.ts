// Picks the reps of a set out of every rise in a clip.
import { sort, sum } from 'd3-array';
import { cmAcross, cmRightOf, handRise, trunkRise, usual, type Figure } from '../body/figures';
import type { Pose } from '../body/pose';
import { quantile, stepsIn } from '../series';
import { isOnTheSpot } from './on-the-spot';
import type { Pattern } from './patterns';
import { phasesOf, timesOf, type Rep } from './rep';
import { strokesIn, travelOf } from './strokes';
import { weightHeights } from './weight-height';

// As shares of a full rep.
/** A reversal smaller than this, in the middle of a rep, is a wobble. */
const WOBBLE = 0.38;
/** A rise smaller than this is the unrack or the re-rack, unless it keeps the set's rhythm. */
const RACKING = 0.55;
const SHORTEST_REP = 0.25;

const IN_RHYTHM_SEC = 1.5;
const SAME_POSITION_CM = 15;

export const totalTravel = (reps: Rep[]) => sum(reps, ({ lifting }) => travelOf(lifting));

const restSec = (rep: Rep, next: Rep) => timesOf(next).startSec - timesOf(rep).endSec;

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

export function workingSet(poses: Pose[], pattern: Pattern, startsAtTop: boolean): Rep[] {
  const heights = weightHeights(poses, pattern);
  const risesOver = (leastTravel: number) =>
    risesIn(heights, leastTravel, startsAtTop)
      .filter((rep) => pattern.couldBe(phasesOf(rep, poses)) && isOnTheSpot(rep, poses))
      .filter((rep, index, reps) => startsAsARep(rep, reps[index + 1], poses));

  const all = risesOver(pattern.leastTravel);
  // A small move is a rep only if it is repeated.
  if (totalTravel(all) < 1.6 * pattern.leastTravel) return [];

  const travels = all.map(({ lifting }) => travelOf(lifting));
  const fullTravel = Math.min(pattern.usualTravel, quantile(travels, 0.8));
  const reaches = (share: number) => (rep: Rep) => travelOf(rep.lifting) >= share * fullTravel;
  const reps = risesOver(Math.max(pattern.leastTravel, WOBBLE * fullTravel)).filter(
    reaches(RACKING),
  );
  for (const short of all.filter(reaches(SHORTEST_REP))) {
    const { turnSec } = timesOf(short);
    const isApart = reps
      .map(timesOf)
      .every(({ startSec, endSec }) => turnSec < startSec || turnSec > endSec);
    const followsOn = reps.some(
      (rep) => restSec(rep, short) > -0.2 && restSec(rep, short) < IN_RHYTHM_SEC,
    );
    if (short.lowering && isApart && followsOn) reps.push(short);
  }
  return sort(reps, ({ lifting }) => lifting.start);
}
