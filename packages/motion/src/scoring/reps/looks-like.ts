import { LIFT_TYPES, type LiftType } from '@midfoot/shared';
import { greatest } from 'd3-array';
import type { Pose } from '../body/pose';
import { countReps } from './count-reps';
import { confidenceDuring } from './on-the-spot';
import { PATTERNS, type NamedLift } from './patterns';
import { phasesOf, type Rep } from './rep';

const CLEAR_TRACK = 0.75;
const NAMED_LIFTS = LIFT_TYPES.filter((lift) => lift !== 'other');

/** The lift that the clip plainly shows, when that is not the chosen one. */
export function looksLike(poses: Pose[], chosen: LiftType, chosenReps: Rep[]): LiftType | null {
  const plainCount = (lift: NamedLift, reps: Rep[]) =>
    reps.filter((rep) => PATTERNS[lift].isPlainly(phasesOf(rep, poses))).length;
  const chosenPlain = chosen === 'other' ? 0 : plainCount(chosen, chosenReps);
  if (chosenPlain > 1) return null;

  const rivals = NAMED_LIFTS.filter((lift) => lift !== chosen).map((lift) => ({
    lift,
    count: plainCount(lift, countReps(poses, lift)),
  }));
  // Picking a bar up to row or press it is one plain deadlift, so the rival has to do better.
  const best = greatest(rivals, ({ count }) => count);
  if (best && best.count > chosenPlain && best.count > chosenReps.length / 2) return best.lift;
  if (chosen === 'other' || chosenReps.length > 0) return null;
  // In a poor track, the chosen lift may only have gone unrecognised.
  const isClear = (rep: Rep) => confidenceDuring(rep, poses) >= CLEAR_TRACK;
  return countReps(poses, 'other').some(isClear) ? 'other' : null;
}
