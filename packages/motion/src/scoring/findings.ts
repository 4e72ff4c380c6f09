import {
  JOINTS,
  listOf,
  roundTo,
  scoreBand,
  type CameraView,
  type MeasuredCheck,
} from '@midfoot/shared';
import { sort } from 'd3-array';
import { jointIndex, SIDES } from './body/pose';
import { asShown, type Verdict } from './judge';
import { scoreAfter, worseMajority } from './penalties';
import type { Check } from './rubrics/rubric';
import { isSeen, least } from './series';

function whyUnseen({ views, joints, unseen }: Check, view: CameraView) {
  if (!views.includes(view)) {
    return views.includes('side')
      ? {
          finding: 'This shows only from the side.',
          howToFilm: 'Film from the side, about 3 m away, with the phone at hip height.',
        }
      : {
          finding: 'This shows only from straight in front or behind.',
          howToFilm: 'Film from straight in front or behind, with your whole body in the picture.',
        };
  }
  const parts = listOf(joints.map((part) => `${part}s`));
  return (
    unseen ?? {
      finding: `Your ${parts} were not all in clear sight.`,
      howToFilm: `Keep your ${parts} in the picture. If a plate or the rack hides them, move the phone a step or two round.`,
    }
  );
}

function onReps(numbers: number[], total: number): string {
  if (total === 1) return '';
  if (numbers.length === total) return total === 2 ? ' on both reps' : ' on every rep';
  return ` on ${numbers.length === 1 ? 'rep' : 'reps'} ${listOf(numbers.map(String))}`;
}

/** A verdict as the lifter reads it. */
export function findingOf(
  { check, limit, reps }: Verdict,
  pointsLost: number,
  view: CameraView,
): MeasuredCheck {
  const { id, title, unit } = check;
  const worseWhenHigher = check.major > check.limit;
  const bestFirst = sort(
    reps.filter(({ severity }) => isSeen(severity)),
    ({ value }) => (worseWhenHigher ? value : -value),
  );
  const failed = pointsLost > 0;
  const shown = failed ? bestFirst.at(-1) : bestFirst[Math.floor((bestFirst.length - 1) / 2)];
  if (!shown) {
    return {
      id,
      title,
      result: 'not-seen',
      pointsLost,
      faultReps: [],
      evidence: null,
      ...whyUnseen(check, view),
    };
  }

  const faultReps = failed
    ? reps.filter(({ severity }) => severity > 0).map(({ number }) => number)
    : [];
  const isMajor =
    scoreBand(scoreAfter([check.weight])) === 'fair' &&
    least(worseMajority(reps.map(({ severity }) => severity))) >= 1;
  return {
    id,
    title,
    result: !failed ? 'pass' : isMajor ? 'major' : 'minor',
    pointsLost,
    faultReps,
    finding: failed ? `${check.fault}${onReps(faultReps, reps.length)}.` : check.good,
    evidence: {
      rep: shown.number,
      atSec: roundTo(shown.atSec, 2),
      joints: check.joints.flatMap((part) =>
        SIDES.flatMap((side) => JOINTS[jointIndex(side, part)] ?? []),
      ),
      label: check.figure,
      value: asShown(shown.value, check),
      unit,
      target: `${limit}${unit === 'cm' || unit === 's' ? ' ' : ''}${unit} or ${worseWhenHigher ? 'less' : 'more'}`,
    },
    howToFilm: null,
  };
}
