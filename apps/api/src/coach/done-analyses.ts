import type { FormAnalysis } from '@midfoot/shared';
import type { ScoredLift } from '../ai';
import { ApiError, notFound } from '../http/api-error';

export type DoneAnalysis = FormAnalysis & ScoredLift;

export const isDone = (analysis: FormAnalysis): analysis is DoneAnalysis =>
  analysis.status === 'done';

export function requireDone(analysis: FormAnalysis | undefined): DoneAnalysis {
  if (!analysis) throw notFound('analysis');
  if (isDone(analysis)) return analysis;
  throw new ApiError(409, 'not-done', 'The coach can only talk about a finished analysis.');
}
