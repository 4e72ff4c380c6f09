import type { CheckEvidence, FormAnalysis, Units } from '../contracts';
import { countOf, formatNumber, weight } from '../units';

export const AI_ESTIMATE = 'AI estimate';

export const isEstimated = ({ scoreSource }: FormAnalysis) => scoreSource === 'estimated';

/** "85", or "68 (AI estimate)". */
export const describeScore = (analysis: FormAnalysis) =>
  `${analysis.score}${isEstimated(analysis) ? ` (${AI_ESTIMATE})` : ''}`;

/** "100 kg × 3", or as much of that as is known. The lifter's own rep count comes first. */
export function describeFilmedSet(
  { loadKg, reps, measurement }: Pick<FormAnalysis, 'loadKg' | 'reps' | 'measurement'>,
  units: Units,
): string | undefined {
  const count = reps ?? (measurement?.reps.length || undefined);
  if (loadKg === undefined) return count === undefined ? undefined : countOf(count, 'rep');
  const load = weight.format(loadKg, units);
  return count === undefined ? load : `${load} × ${count}`;
}

/** "152°", "12%" or "8 cm". */
export const figureOf = ({ value, unit }: CheckEvidence) =>
  formatNumber(value, 2) + (/^\w/.test(unit) ? ` ${unit}` : unit);
