import { LIFT_TYPES, type FormAnalysis, type LiftType } from '../contracts';
import { chronologically } from '../dates';
import { byDate, type DatedValue } from './series';

export interface FormScore extends DatedValue {
  analysisId: string;
  liftType: LiftType;
  /** The AI's estimate, where too little could be measured. */
  estimated: boolean;
}

export const inFilmingOrder = (a: FormAnalysis, b: FormAnalysis) =>
  byDate(a, b) || chronologically(a.createdAt, b.createdAt);

/** The score of every finished form check, from the earliest. */
export function formScores(analyses: readonly FormAnalysis[]): FormScore[] {
  return [...analyses]
    .sort(inFilmingOrder)
    .flatMap(({ id, date, liftType, status, score, scoreSource }) =>
      status === 'done' && score !== undefined
        ? { analysisId: id, date, liftType, value: score, estimated: scoreSource === 'estimated' }
        : [],
    );
}

/** The same scores for each lift that has any. */
export function formScoresByLift(analyses: readonly FormAnalysis[]) {
  const all = formScores(analyses);
  return LIFT_TYPES.map((liftType) => ({
    liftType,
    scores: all.filter((score) => score.liftType === liftType),
  })).filter(({ scores }) => scores.length > 0);
}
