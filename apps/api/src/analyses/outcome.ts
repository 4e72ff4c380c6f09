import {
  clampScore,
  NO_LIFT_DETECTED,
  RISK_LEVELS,
  type Advice,
  type FormAnalysis,
  type Measurement,
  type RiskLevel,
} from '@midfoot/shared';
import { AiError, type LiftReview } from '../ai';

/** Everything that an analysis has yet to find out. Retry puts these back. */
export const NO_OUTCOME = {
  error: undefined,
  score: undefined,
  scoreSource: undefined,
  measurement: undefined,
  replayPath: undefined,
  voiceoverPath: undefined,
  mediaPending: undefined,
  summary: '',
  voiceoverText: '',
  suggestions: [],
  observations: [],
  correctives: [],
  improvements: [],
  safetyConcerns: [],
  riskLevel: 'low',
  cues: [],
  gear: [],
} satisfies Partial<FormAnalysis>;

export const failedWith = (error: string): Partial<FormAnalysis> => ({ status: 'failed', error });

const exceeds = (a: RiskLevel, b: RiskLevel) => RISK_LEVELS.indexOf(a) > RISK_LEVELS.indexOf(b);

/** An observation can raise the risk level, and then gives its reason among the concerns. */
function withObservedRisk(advice: Advice, { observations }: LiftReview): Advice {
  const graver = observations.filter(({ risk }) => exceeds(risk, advice.riskLevel));
  if (!graver.length) return advice;
  return {
    ...advice,
    riskLevel: graver.map(({ risk }) => risk).reduce((a, b) => (exceeds(a, b) ? a : b)),
    safetyConcerns: [
      ...graver.map(({ text }) => `AI observation: ${text}`),
      ...advice.safetyConcerns.filter((concern) => !concern.startsWith('None seen')),
    ],
  };
}

/** Joins the measured figures with the AI's words. */
export function outcomeOf(
  measurement: Measurement,
  advice: Advice,
  review: LiftReview,
): Partial<FormAnalysis> {
  if (!measurement.reps.length && !review.liftSeen) {
    return { ...failedWith(NO_LIFT_DETECTED), measurement };
  }
  const { summary, suggestions, voiceoverText } = review;
  if (!summary || !suggestions.length || !voiceoverText) {
    throw new AiError('invalid', 'an empty section');
  }
  return {
    status: 'done',
    measurement,
    score: measurement.score ?? clampScore(review.score),
    scoreSource: measurement.score === null ? 'estimated' : 'measured',
    ...withObservedRisk(advice, review),
    summary,
    suggestions,
    observations: review.observations.map(({ text }) => text),
    voiceoverText,
    mediaPending: true,
  };
}
