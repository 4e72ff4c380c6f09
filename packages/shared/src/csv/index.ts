export { withoutAlreadyLogged } from './already-logged';
export { findNewExercises, type NewExercise, withOwnExercises } from './new-exercises';
export { readExport, type ReadOptions } from './read-export';
export type { ExportReading, ImportAnswers, ImportQuestion, Logs, RowRemark } from './reading';
export { checkImportSize, IMPORT_LIMIT_MB } from './refusal';
export { bodyCsv, cardioCsv, workoutsCsv } from './write-export';
