import { looksNumeric } from '../cells/numbers';
import type { Field, Heading } from './headings';

const SET: Field[] = ['exercise', 'setOrder', 'weight', 'reps'];
const TIMED: Field[] = ['distance', 'seconds'];
const NOTES: Field[] = ['notes', 'workoutNotes'];
const WITH_UNITS: Field[] = [
  'exercise',
  'setOrder',
  'weight',
  'weightUnit',
  'reps',
  'rpe',
  'distance',
  'distanceUnit',
  'seconds',
];

/** The orders in which Strong has written its columns: on iOS, then on Android. */
const ORDERS: Field[][] = [
  ['date', 'title', 'duration', ...SET, ...TIMED, ...NOTES, 'rpe'],
  ['date', 'title', 'duration', ...SET, ...TIMED, 'rpe'],
  ['date', 'title', ...SET, ...TIMED, ...NOTES, 'rpe'],
  ['date', 'title', ...SET, ...TIMED, ...NOTES],
  ['date', 'title', ...SET, ...TIMED, 'notes'],
  ['workoutNumber', 'date', 'title', 'duration', ...SET, 'rpe', ...TIMED, ...NOTES],
  ['date', 'title', ...WITH_UNITS, ...NOTES, 'duration'],
  ['date', 'title', ...WITH_UNITS, ...NOTES],
];

function isFirstSet(cells: string[], order: Field[]): boolean {
  const cell = (field: Field) => cells[order.indexOf(field)]?.trim() ?? '';
  return (
    /\d\D+\d\d?:\d\d/.test(cell('date')) &&
    !looksNumeric(cell('exercise')) &&
    /^[01]$/.test(cell('setOrder')) &&
    (['weight', 'reps', ...TIMED] as const).every((field) => looksNumeric(cell(field)))
  );
}

/**
 * Strong translates its headings into the phone's language, but keeps their order. This names the
 * columns by position, when the headings that we do know and the rows below agree with it.
 */
export function nameStrongColumns(headings: Heading[], rows: string[][]): Heading[] | undefined {
  const order = ORDERS.find(
    (fields) =>
      fields.length === headings.length &&
      headings.every(({ field }, at) => !field || field === fields[at]) &&
      rows.some((cells) => isFirstSet(cells, fields)),
  );
  return order?.map((field, at) => ({ field, unit: headings[at]?.unit }));
}
