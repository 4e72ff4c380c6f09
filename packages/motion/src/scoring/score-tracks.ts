import {
  roundTo,
  type CameraView,
  type LiftType,
  type MeasuredRep,
  type Measurement,
} from '@midfoot/shared';
import type { Tracks } from '../tracks';
import { barTravel, speedLossPct, type BarTravel } from './bar-travel';
import { footageOf } from './body/footage';
import { cameraView } from './camera-view';
import { findingOf } from './findings';
import { judge, type Verdict } from './judge';
import { scoreAfter, shareOutPoints } from './penalties';
import { countReps } from './reps/count-reps';
import { looksLike } from './reps/looks-like';
import { secondsOf, timesOf, type Rep, type RepTimes } from './reps/rep';
import { RUBRICS } from './rubrics';
import { seenSet } from './seen-set';
import { isSeen } from './series';

export const findReps = (tracks: Tracks, liftType: LiftType): RepTimes[] =>
  countReps(footageOf(tracks).guessed, liftType).map(timesOf);

/** Where the camera stood during the reps, or `null` without any. */
export function findView(tracks: Tracks, liftType: LiftType): CameraView | null {
  const { guessed } = footageOf(tracks);
  const reps = countReps(guessed, liftType);
  return reps.length > 0 ? cameraView(guessed, reps) : null;
}

/** Tempo and consistency alone say too little about a lift to put a number on it. */
const isEnoughToScore = (seen: Verdict[]) =>
  seen.length >= 2 &&
  seen.some(({ check }) => check.id !== 'control' && check.id !== 'consistency');

function repScore(verdicts: Verdict[], index: number): number | null {
  const penaltyOf = ({ check, reps }: Verdict) => check.weight * (reps[index]?.severity ?? NaN);
  const seen = verdicts.filter((verdict) => isSeen(penaltyOf(verdict)));
  return isEnoughToScore(seen) ? scoreAfter(seen.map(penaltyOf)) : null;
}

function measuredRep(rep: Rep, travel: BarTravel | null, score: number | null): MeasuredRep {
  const { startSec, turnSec, endSec } = timesOf(rep);
  return {
    startSec: roundTo(startSec, 2),
    turnSec: roundTo(turnSec, 2),
    endSec: roundTo(endSec, 2),
    score,
    liftingSec: roundTo(travel?.liftingSec ?? secondsOf(rep.lifting), 2),
    loweringSec: rep.lowering && roundTo(secondsOf(rep.lowering), 2),
    rangeCm: travel && roundTo(travel.rangeCm, 1),
    speedMps: travel && roundTo(travel.speedMps, 2),
  };
}

export function scoreTracks(tracks: Tracks, liftType: LiftType): Measurement {
  const { checks, notAssessed } = RUBRICS[liftType];
  const footage = footageOf(tracks);
  const reps = countReps(footage.guessed, liftType);
  const always = { notAssessed, looksLike: looksLike(footage.guessed, liftType, reps) };
  if (reps.length === 0)
    return { view: null, score: null, reps: [], checks: [], speedLossPct: null, ...always };

  const set = seenSet(footage, liftType, reps);
  const verdicts = checks
    .filter((check) => check.appliesTo?.(set) ?? true)
    .map((check) => judge(check, set));
  const penalties = verdicts.map(({ penalty }) => penalty);
  const points = shareOutPoints(penalties);
  const travels = reps.map((rep) => barTravel(footage, rep));
  return {
    view: set.view,
    score: isEnoughToScore(verdicts.filter(({ seen }) => seen)) ? scoreAfter(penalties) : null,
    reps: reps.map((rep, index) =>
      measuredRep(rep, travels[index] ?? null, repScore(verdicts, index)),
    ),
    checks: verdicts.map((verdict, index) => findingOf(verdict, points[index] ?? 0, set.view)),
    speedLossPct: speedLossPct(travels),
    ...always,
    notAssessed: [
      ...verdicts.flatMap(({ seen, check }) => (seen ? [] : (check.notAssessedAs ?? []))),
      ...notAssessed,
    ],
  };
}
