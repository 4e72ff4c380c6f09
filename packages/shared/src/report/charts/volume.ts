import { workoutTotals } from '../../training';
import { weight } from '../../units';
import { periodTotals } from './periods';
import type { Sources } from '../sources';

/** In the lifter's unit. */
export const volumeByPeriod = ({ workouts, custom, units, ...range }: Sources, most?: number) =>
  periodTotals(
    workouts,
    range,
    (workout) => weight.fromStored(workoutTotals(workout, custom).volumeKg, units),
    most,
  );
