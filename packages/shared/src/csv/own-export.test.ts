import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { BODY_SITES, CARDIO_TYPES, MUSCLE_GROUPS } from '../contracts';
import { bodyCsv, cardioCsv, workoutsCsv } from '.';
import { read } from './test-support/files';

const instant = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const common = { id: fc.uuid(), date: instant.map((at) => at.slice(0, 10)) };
const awkward = fc.constantFrom(
  '=1+1',
  "'=x",
  "'tis",
  '5/3/1',
  '-',
  'N/A',
  'a,"b";c',
  ' one\r\ntwo\n',
  '\r',
  'C:\\new',
  'Ü💪',
);
const text = fc.oneof(awkward, fc.string({ minLength: 1 }));
const figure = (max) =>
  fc.oneof(fc.constantFrom(0, 1.125), fc.double({ min: 0, max, noNaN: true }));
const positive = figure(300).filter(Boolean);
const record = (required, optional) =>
  fc.record({ ...required, ...optional }, { requiredKeys: Object.keys(required) });

const set = record(
  { weightKg: figure(500), reps: fc.nat(50) },
  {
    rpe: figure(10),
    warmup: fc.constant(true),
    done: fc.boolean(),
    seconds: figure(900),
    distanceKm: figure(9),
  },
);
const exercise = record(
  {
    name: fc.oneof(
      fc.constantFrom('Running', 'Bench Press (Barbell)'),
      text.map((name) => name.trim()).filter(Boolean),
    ),
    muscleGroups: fc.subarray([...MUSCLE_GROUPS]),
    sets: fc.array(set, { maxLength: 3 }),
  },
  { notes: text },
);
const workout = record(
  { ...common, startedAt: instant, exercises: fc.array(exercise, { maxLength: 3 }) },
  { endedAt: instant, title: text, notes: text },
);
const cardio = record(
  { ...common, type: fc.constantFrom(...CARDIO_TYPES), durationMin: figure(600) },
  { distanceKm: figure(200), avgHr: fc.integer({ min: 1, max: 220 }), notes: text },
);
const measurements = fc
  .subarray([...BODY_SITES])
  .chain((sites) => fc.tuple(...sites.map((site) => positive.map((cm) => ({ site, cm })))));
const body = record({ ...common, measurements }, { weightKg: positive });

const byId = (entries) =>
  Object.fromEntries(entries.map(({ updatedAt, ...entry }) => [entry.id, entry]));

test.each([
  ['workouts', workout, workoutsCsv],
  ['cardio', cardio, cardioCsv],
  ['body', body, bodyCsv],
])('exported %s read back unchanged', (kind, entry, write) =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(entry, { selector: ({ id }) => id, maxLength: 4 }),
      fc.constantFrom('kg', 'lb'),
      async (entries, units) => {
        const reading = await read(write(entries, units));
        expect(reading).toMatchObject({ source: 'Midfoot', skipped: [], questions: [] });
        expect(byId(reading[kind])).toEqual(byId(entries));
      },
    ),
    { seed: 8, numRuns: 150 },
  ),
);

const cellsOf = (fields, units = 'kg') => {
  const exercises = [
    { name: 'Squat', muscleGroups: [], sets: [{ weightKg: 225 * 0.45359237, reps: 5 }] },
  ];
  const csv = workoutsCsv(
    [{ id: 'a', date: '2024-03-14', startedAt: '2024-03-14T10:00:00.000Z', exercises, ...fields }],
    units,
  );
  return Papa.parse(csv, { header: true }).data[0];
};

test.each(['=SUM(A1)', '+5 kg', '-2 reps', '@home', '\t=1', '5/3/1', '007'])(
  'a spreadsheet keeps %j as text',
  (title) => {
    expect(cellsOf({ title }).Workout).toBe(`'${title}`);
  },
);

test('a lifter in pounds gets a column in pounds', () => {
  expect(cellsOf({}, 'lb')['Weight (lb)']).toBe('225');
});
