export { CATALOGUE, exerciseForLift } from './catalogue';
export type { Exercise } from './exercise';
export { findExercise, liftKey } from './lookup';
export { type SearchOptions, searchExercises } from './search';
