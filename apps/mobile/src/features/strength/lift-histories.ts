import {
  exerciseForLift,
  LIFT_TYPES,
  liftHistories,
  mondayOf,
  chronologically,
  type LiftHistory,
} from '@midfoot/shared';
import { derivedValue, getRecords, useAccountData } from '@/sync';

function rank(lift: LiftHistory) {
  const main = LIFT_TYPES.findIndex((type) => exerciseForLift(type)?.name === lift.name);
  const week = mondayOf((lift.sessions.at(-1) ?? lift.best).date);
  return { lift, main: main < 0 ? LIFT_TYPES.length : main, week };
}

const getLiftHistories = derivedValue(
  () => ({ workouts: getRecords('workout'), custom: getRecords('customExercise') }),
  ({ workouts, custom }) =>
    liftHistories(workouts, custom)
      .map(rank)
      .sort((a, b) => a.main - b.main || chronologically(b.week, a.week))
      .map(({ lift }) => lift),
);

/** The main barbell lifts, then the others by the week in which they were last trained. */
export const useLiftHistories = () => useAccountData(getLiftHistories);
