import type { BodyEntry, CardioEntry, Units, Workout } from '../contracts';
import type { DayOrder } from './cells/moments';
import type { DecimalMark } from './cells/numbers';
import type { ImportSource } from './table/layout';

/** What a file may leave unsaid. Where the file does say, the answer is not used. */
export interface ImportAnswers {
  weightUnit: Units;
  distanceUnit: 'km' | 'mi';
  lengthUnit: 'cm' | 'in';
  dayOrder: DayOrder;
  decimalMark: DecimalMark;
}

export interface ImportQuestion {
  id: keyof ImportAnswers;
  /** A cell of the file that raises it. */
  example: string;
}

export interface RowRemark {
  /** As a spreadsheet numbers it. */
  row: number;
  reason: string;
}

export interface Logs {
  workouts: readonly Workout[];
  cardio: readonly CardioEntry[];
  body: readonly BodyEntry[];
}

export interface ExportReading extends Logs {
  source: ImportSource;
  /** Everything that the file left unsaid. Until each is answered, the logs rest on a guess. */
  questions: ImportQuestion[];
  skipped: RowRemark[];
  /** Rows that look like slips. They are in the logs, unless the lifter has them left out. */
  unlikely: RowRemark[];
  /** Rows that are in the logs without some part, such as the end of a very long note. */
  incomplete: RowRemark[];
}
