import {
  LIFT_LABELS,
  roundTo,
  scoreBand,
  weight,
  type MeasuredCheck,
  type MeasuredRep,
  type MeasurementChange,
  type Units,
} from '@midfoot/shared';
import type { Lifter, MeasuredLift, ScoredLift } from '../briefs';

// Every field is picked by name. A whole record fits these types, and its ids must not go out.

export const lifterFacts = ({ level, disciplines, goals }: Lifter) => ({
  level,
  disciplines,
  goals,
});

export const weightFact = (kg: number | undefined, units: Units) =>
  kg === undefined ? undefined : weight.format(kg, units);

const rounded = (value: number | null, decimals: number) =>
  value === null ? undefined : roundTo(value, decimals);

const repFacts = (rep: MeasuredRep, index: number) => ({
  rep: index + 1,
  score: rounded(rep.score, 0),
  liftingSec: rounded(rep.liftingSec, 1),
  loweringSec: rounded(rep.loweringSec, 1),
  rangeCm: rounded(rep.rangeCm, 0),
  speedMps: rounded(rep.speedMps, 2),
});

const checkFacts = (check: MeasuredCheck) => ({
  check: check.title,
  result: check.result,
  pointsLost: check.pointsLost,
  faultReps: check.faultReps,
  finding: check.finding,
  clearestOn: check.evidence && {
    rep: check.evidence.rep,
    figure: check.evidence.label,
    value: check.evidence.value,
    unit: check.evidence.unit,
    passesAt: check.evidence.target,
  },
  howToFilm: check.howToFilm ?? undefined,
});

export const measuredLiftFacts = ({ measurement, ...lift }: MeasuredLift, units: Units) => ({
  lift: LIFT_LABELS[lift.liftType],
  load: weightFact(lift.loadKg, units),
  repsEnteredByLifter: lift.reps,
  cameraView: measurement.view,
  looksMoreLike: measurement.looksLike ? LIFT_LABELS[measurement.looksLike] : undefined,
  measuredScore: measurement.score,
  measuredReps: measurement.reps.map(repFacts),
  speedLostOverSetPct: rounded(measurement.speedLossPct, 0),
  checks: measurement.checks.map(checkFacts),
  notAssessed: measurement.notAssessed,
  riskLevel: lift.riskLevel,
  safetyConcerns: lift.safetyConcerns,
  cues: lift.cues.map((cue) => cue.text),
  correctiveExercises: lift.correctives,
  gear: lift.gear,
});

export const scoreFacts = ({ score, scoreSource }: ScoredLift) => ({
  score,
  band: scoreBand(score),
  scoreSource,
});

export const scoredLiftFacts = (lift: ScoredLift, units: Units) => ({
  ...scoreFacts(lift),
  ...measuredLiftFacts(lift, units),
  yourSummary: lift.summary,
  yourObservations: lift.observations,
});

export const changeFacts = ({ checks, notCompared, scoreChange }: MeasurementChange) => ({
  scoreChange: scoreChange ?? 'the scores rest on different checks and cannot be compared',
  checks: checks.map(({ title, trend, pointsGained }) => ({ check: title, trend, pointsGained })),
  seenInOnlyOneClip: notCompared.map(({ title }) => title),
});
