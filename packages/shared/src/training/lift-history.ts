import type { Workout } from '../contracts';
import { liftOf, type CustomExercises } from './lifts';
import { beatsBest } from './personal-records';
import { digestWorkout, inTrainingOrder } from './workouts';

/** A lift's best set in one workout. */
export interface LiftSession {
  workoutId: string;
  date: string;
  weightKg: number;
  reps: number;
  est1RM: number;
  /** It was a PR on its day. */
  isRecord: boolean;
}

export interface LiftHistory {
  key: string;
  name: string;
  /** From the earliest. */
  sessions: LiftSession[];
  /** The standing PR. */
  best: LiftSession;
  heaviestSingle?: { weightKg: number; date: string };
}

/** The history of every lift that has an estimated 1RM, the strongest lift first. */
export function liftHistories(
  workouts: readonly Workout[],
  custom?: CustomExercises,
): LiftHistory[] {
  const histories = new Map<string, LiftHistory>();

  for (const { id, date, bestSets } of workouts.map(digestWorkout).sort(inTrainingOrder)) {
    for (const { name, weightKg, reps, est1RM, singleKg } of bestSets) {
      const lift = liftOf(name, custom);
      if (lift.loadKind !== 'weighted') continue;

      let history = histories.get(lift.key);
      const isRecord = beatsBest(est1RM, history?.best.est1RM ?? 0);
      const session = { workoutId: id, date, weightKg, reps, est1RM, isRecord };
      if (!history) {
        history = { key: lift.key, name: lift.name, sessions: [], best: session };
        histories.set(lift.key, history);
      }
      const last = history.sessions.at(-1);
      if (last?.workoutId !== id) history.sessions.push(session);
      else if (beatsBest(est1RM, last.est1RM)) history.sessions.splice(-1, 1, session);

      if (isRecord) history.best = session;
      if (beatsBest(singleKg, history.heaviestSingle?.weightKg ?? 0)) {
        history.heaviestSingle = { weightKg: singleKg, date };
      }
    }
  }
  return [...histories.values()].sort((a, b) => b.best.est1RM - a.best.est1RM);
}
