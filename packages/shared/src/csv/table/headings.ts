import { bySpelling, foldedWords } from '../cells/text';
import { type UnitName, unitNamed } from '../cells/unit-names';

/** What each column is called, in lower case, without accents, punctuation or its unit. */
const HEADINGS = {
  date: 'date, start time, datum, fecha, data, дата',
  startedAt: 'started at',
  endedAt: 'end time, ended at',
  workoutNumber: 'workout #',
  title:
    'workout name, title, workout, nom de l entrainement, nombre del entrenamiento, nome do treino',
  duration: 'duration, workout duration, duree, dauer, duracion, duracao, durata',
  workoutNotes:
    'workout notes, description, notes d entrainement, workout notizen, notas del entrenamiento, notas do treino',
  exercise:
    'exercise name, exercise title, exercise, nom de l exercice, name der ubung, nombre del ejercicio, nome do exercicio',
  exerciseNumber: 'exercise #',
  category: 'category',
  muscleGroups: 'muscle groups',
  setOrder:
    'set order, set index, set, ordre de la serie, reihenfolge festlegen, orden de las series, ordem da serie',
  setType: 'set type',
  done: 'done',
  weight: 'weight, body weight, poids, gewicht, peso, вес',
  weightUnit: 'weight unit, unit',
  reps: 'reps, repetitions, wiederh, wiederholungen, repeticiones, repeticoes, ripetizioni',
  rpe: 'rpe',
  distance: 'distance, entfernung, distanz, distancia, distanza',
  distanceUnit: 'distance unit',
  seconds: 'seconds, time, secondes, sekunden, segundos, secondi',
  clock: 'time of day',
  notes: 'notes, note, exercise notes, comment, comments, notizen, notas',
  cardioType: 'cardio type',
  avgHr: 'average heart rate',
  measurement: 'measurement, measurement type',
  value: 'value',
  chest: 'chest',
  waist: 'waist',
  hips: 'hips',
  arm: 'arm, right bicep, upper arm right',
  thigh: 'thigh, right thigh, thigh right',
  neck: 'neck',
  id: 'midfoot id',
};

export type Field = keyof typeof HEADINGS;

export interface Heading {
  field: Field | undefined;
  unit: UnitName | undefined;
}

const FIELDS = new Map(
  [...bySpelling(HEADINGS)].map(([spelling, field]) => [spelling.replaceAll(' ', ''), field]),
);

// Strong once headed these columns with nothing but their unit.
const HEADED_BY_UNIT: Partial<Record<UnitName, Field>> = {
  kg: 'weight',
  lb: 'weight',
  km: 'distance',
  mi: 'distance',
};

export function readHeading(cell: string): Heading {
  const words = foldedWords(cell.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const field = FIELDS.get(words.join(''));
  const unit = field ? undefined : unitNamed(words.pop() ?? '');
  if (!unit) return { field, unit };
  return { field: words.length ? FIELDS.get(words.join('')) : HEADED_BY_UNIT[unit], unit };
}
