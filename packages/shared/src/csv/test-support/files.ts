import { readExport } from '..';

export const STRONG =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
export const HEVY =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe';
export const FITNOTES =
  'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment';

export const read = (lines, options = {}) =>
  readExport({ name: 'log.csv', text: Array.isArray(lines) ? lines.join('\n') : lines }, options);

export const exercisesOf = ({ workouts }) => workouts.flatMap(({ exercises }) => exercises);

export const setsOf = (reading) => exercisesOf(reading).flatMap(({ sets }) => sets);
