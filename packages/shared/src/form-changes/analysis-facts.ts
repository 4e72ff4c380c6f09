import type { FormAnalysis, MeasuredCheck, Measurement } from '../contracts';

export const isPending = ({ status }: FormAnalysis) =>
  status === 'queued' || status === 'analyzing';

/** Two clips filed under "other" may be of any two exercises. */
export const isSameLift = (a: FormAnalysis, b: FormAnalysis) =>
  a.liftType === b.liftType && a.liftType !== 'other';

/** The checks that failed, the costliest first. */
export const faultsOf = (measurement: Measurement | undefined): MeasuredCheck[] =>
  (measurement?.checks ?? [])
    .filter(({ result }) => result === 'minor' || result === 'major')
    .sort((a, b) => b.pointsLost - a.pointsLost);
