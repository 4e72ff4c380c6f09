import type { LiftBrief, LiftReview, MeasuredLift } from '@midfoot/api/ai';
import { countOf, faultsOf } from '@midfoot/shared';
import { paragraph, sentence, signed, titlesOf } from './wording';

const FIXED_ESTIMATE = 68;

function suggestionsFor({ cues, measurement }: MeasuredLift): string[] {
  const fixes = cues
    .filter((cue) => cue.checkId)
    .slice(0, 3)
    .map(
      (cue, index) => `${index ? 'Once that holds' : 'On your next set'}: ${sentence(cue.text)}`,
    );
  if (fixes.length) return fixes;
  return measurement.score === null
    ? ['Keep every rep at the same pace, and through the same range.']
    : ['Keep this technique, add a small step in weight, and film that set too.'];
}

export function reviewLift({ lift }: LiftBrief): LiftReview {
  const { score, reps, checks } = lift.measurement;
  const [worst] = faultsOf(lift.measurement);
  const passed = checks.filter((check) => check.result === 'pass');
  const set = `Your set of ${countOf(reps.length, 'rep')}`;
  const verdict =
    score === null
      ? `${set} gave too little to measure, so ${FIXED_ESTIMATE} is a fixed estimate.`
      : paragraph(
          `${set} scored ${score}.`,
          worst && `${titlesOf([worst])} cost the most: ${countOf(worst.pointsLost, 'point')}.`,
        );
  const suggestions = suggestionsFor(lift);
  return {
    liftSeen: reps.length > 0,
    score: FIXED_ESTIMATE,
    summary: signed(paragraph(verdict, passed.length > 0 && `It passed on ${titlesOf(passed)}.`)),
    suggestions,
    observations: [],
    voiceoverText: paragraph('This is the stand-in coach.', verdict, suggestions[0]),
  };
}
