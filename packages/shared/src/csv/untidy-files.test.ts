import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cardioEntrySchema, workoutSchema } from '../contracts';
import { checkImportSize } from '.';
import { exercisesOf, read, setsOf, STRONG } from './test-support/files';

const row = ({
  date = '2024-03-14 18:30:00',
  name = 'Squat',
  weight = '102.5',
  reps = '5',
  notes = '',
} = {}) => `"${date}",Legs,1h,${name},1,"${weight}",${reps},0,0,"${notes}",,`;
const clean = [STRONG, row(), row({ date: '2024-04-02 07:05:00' })].join('\n');
const asOneCell = (line) => `"${line.replaceAll('"', '""')}"`;

test.each([
  ['a byte-order mark', `\uFEFF${clean}`],
  ['Windows line ends', `${clean.replaceAll('\n', '\r\n')}\r\n`],
  ['mixed line ends', clean.replace('\n', '\r\n')],
  ['old Mac line ends', clean.replaceAll('\n', '\r')],
  ['tabs', clean.replaceAll(',', '\t')],
  ['semicolons and decimal commas', `sep=;\n${clean.replaceAll(',', ';').replaceAll('.', ',')}`],
  ['a title and empty rows', `My log, 2024\n\n${clean.replaceAll('\n', '\n,,,,\n\n')}`],
  ['a trailing delimiter', `${clean.replaceAll('\n', ',\n')},`],
  ["a column of the lifter's own", clean.replace('RPE', 'RPE,1RM').replace(/,$/gm, ',,120')],
  ['each row in one cell', clean.replace(/^".*/gm, asOneCell).replaceAll('\n', '\r\n')],
  ['each line in one padded cell', clean.replace(/.+/g, (line) => `${asOneCell(line)};;`)],
  ['semicolons in one cell', clean.replaceAll(',', ';').replace(/.+/g, asOneCell)],
  ['padding of another delimiter', clean.replaceAll('"', '').replace(/$/gm, ';')],
  ['the header twice', `${clean}\n${STRONG}`],
  ['capital headings', clean.replace(STRONG, STRONG.toUpperCase())],
  [
    'American dates',
    clean
      .replace('2024-03-14 18:30:00', '3/14/24 6:30 PM')
      .replace('2024-04-02 07:05:00', '4/2/24 7:05 AM'),
  ],
])('a file with %s reads the same as a clean one', async (_, text) => {
  expect(await read(text)).toMatchObject({
    ...(await read(clean)),
    questions: [{ id: 'weightUnit' }],
  });
});

test('a carriage return in a note is not taken for the line end', async () => {
  const reading = await read([STRONG, row({ notes: 'one\rtwo' }), row()]);
  expect(exercisesOf(reading)).toMatchObject([
    { notes: 'one\rtwo', sets: [{ reps: 5 }, { reps: 5 }] },
  ]);
});

test('a word in place of a weight or reps that the set needs is pointed out', async () => {
  const reading = await read([
    STRONG,
    row({ weight: 'n/a' }),
    row({ reps: 'NA' }),
    row({ name: 'Pull Up', weight: 'n/a' }),
    '2024-03-14 18:30:00,Legs,1h,Plank,1,NA,NA,NA,60,,,NA',
  ]);
  expect(setsOf(reading)).toHaveLength(4);
  expect(reading.incomplete).toEqual([
    { row: 2, reason: 'Weight “n/a” is not a number, so the set has 0.' },
    { row: 3, reason: 'Reps “NA” is not a number, so the set has 0.' },
  ]);
});

describe('dates', () => {
  const startOf = async (date) => (await read([STRONG, row({ date })])).workouts[0]?.startedAt;

  test.each([
    '14/03/2024 18:30',
    '14.3.2024 18.30',
    '14-Mar-24 18:30',
    '2024-03-14T18:30',
    '14 3月 2024, 18:30',
    'March 14th, 2024 at 6:30 p.m.',
    '45365.7708333',
  ])('%s is read', async (date) =>
    expect(await startOf(date)).toBe(new Date(2024, 2, 14, 18, 30).toISOString()),
  );

  test.each(
    'en-US en-GB es pt fr de it nl sv da nb fi pl ro ca tr ru uk ja zh ko vi id'.split(' '),
  )('every month is read in %s', async (locale) => {
    for (const dateStyle of ['medium', 'long']) {
      const format = new Intl.DateTimeFormat(locale, { dateStyle, timeStyle: 'short' });
      const dates = Array.from({ length: 12 }, (_, month) => new Date(2024, month, 14, 18, 30));
      const reading = await read([
        STRONG,
        ...dates.map((date) => row({ date: format.format(date) })),
      ]);
      expect(reading.skipped).toEqual([]);
      expect(reading.workouts.map(({ startedAt }) => new Date(startedAt))).toEqual(dates);
    }
  });

  test('a time with a zone keeps its own day', async () => {
    const { workouts } = await read([STRONG, row({ date: '2023-12-18T00:55:00+05:30' })]);
    expect(workouts).toMatchObject([{ date: '2023-12-18', startedAt: '2023-12-17T19:25:00.000Z' }]);
  });

  test('the order of day and month is asked for when no date settles it', async () => {
    expect(
      await read([STRONG, row({ date: '01/02/2024', weight: '0' })], {
        answers: { dayOrder: 'month-first' },
      }),
    ).toMatchObject({
      questions: [{ id: 'dayOrder', example: '01/02/2024' }],
      workouts: [{ date: '2024-01-02' }],
    });
  });
});

describe('numbers', () => {
  const weighing = (...weights) =>
    read([STRONG.replace('Weight', 'Weight (kg)'), ...weights.map((weight) => row({ weight }))]);

  test.each([
    [
      ['102,5', ' 80 ', '60 kg', '1.025E+02', '', '-'],
      [102.5, 80, 60, 102.5, 0, 0],
    ],
    [
      ['61,235', '102,5'],
      [61.235, 102.5],
    ],
    [
      ['1,000', '102.5'],
      [1000, 102.5],
    ],
    [['61.235'], [61.235]],
  ])('%j are %j', async (weights, expected) => {
    const reading = await weighing(...weights);
    expect(setsOf(reading).map((set) => set.weightKg)).toEqual(expected);
    expect(reading.questions).toEqual([]);
  });

  test('1,000 on its own is asked about', async () => {
    expect((await weighing('1,000')).questions).toEqual([{ id: 'decimalMark', example: '1,000' }]);
  });

  test('an unlikely value is queried, and left out only on request', async () => {
    const lines = [STRONG, row(), row({ reps: '877777' })];
    const [kept, leftOut] = [await read(lines), await read(lines, { leaveOutUnlikely: true })];
    expect(kept.unlikely).toEqual([{ row: 3, reason: expect.stringContaining('877,777 reps') }]);
    expect(leftOut.unlikely).toEqual(kept.unlikely);
    expect([setsOf(kept).length, setsOf(leftOut).length]).toEqual([2, 1]);
  });
});

describe('rows that cannot be read', () => {
  test.each([
    [row({ date: '2024-02-30 10:00' }), 'Date “2024-02-30 10:00” is not a date.'],
    [row({ weight: 'heavy' }), 'Weight “heavy” is not a number.'],
    [row({ weight: '3 plates' }), 'Weight “3 plates” is in an unknown unit, “plates”.'],
    [row({ reps: '7.5' }), 'Reps “7.5” is not a whole number.'],
    [row({ name: '' }), 'Exercise Name is empty.'],
    [
      '2024-03-14 18:30:00,Legs,1h,Squat,1,10',
      'Its 6 cells cannot be lined up with the 12 headings.',
    ],
    [row().replace('"102.5"', '102,5'), 'Its 13 cells cannot be lined up with the 12 headings.'],
  ])('%s is listed with its reason', async (bad, reason) => {
    const reading = await read(['Title', STRONG, row(), bad, row()]);
    expect(reading.skipped).toEqual([{ row: 4, reason }]);
    expect(setsOf(reading)).toHaveLength(2);
  });

  test('whatever its cells hold, each row is a set, cardio or skipped, and the records are valid', async () => {
    const cell = fc.oneof(
      fc.constantFrom('', '0', '5', '-5', '1e9', '7,5', '1:30', 'x'.repeat(5000)),
      fc.string(),
    );
    const anyRow = fc.tuple(
      fc.oneof({ weight: 4, arbitrary: fc.constant('2024-03-14 18:30') }, cell),
      cell,
      cell,
      fc.oneof(fc.constantFrom('Squat', 'Running', 'Dip'), cell),
      fc.constantFrom('1', 'W', 'D'),
      ...Array(7).fill(fc.oneof({ weight: 4, arbitrary: fc.constantFrom('', '0', '8') }, cell)),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(anyRow), async (rows) => {
        const lines = rows.map((cells) =>
          cells.map((text) => `"${text.replaceAll('"', '""')}"`).join(),
        );
        const reading = await read([STRONG, ...lines]);
        expect(setsOf(reading).length + reading.cardio.length + reading.skipped.length).toBe(
          rows.length,
        );
        expect(workoutSchema.array().parse(reading.workouts)).toEqual(reading.workouts);
        expect(cardioEntrySchema.array().parse(reading.cardio)).toEqual(reading.cardio);
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});

test('a long file reports its progress, and notes of several lines survive its batches', async () => {
  const notes = `${'a, b\n'.repeat(100)}c`;
  const rows = Array.from({ length: 600 }, (_, day) => row({ date: String(40_000 + day), notes }));
  const shares = [];
  const reading = await read([STRONG, ...rows], { onProgress: (share) => void shares.push(share) });
  expect(exercisesOf(reading).map((exercise) => exercise.notes)).toEqual(Array(600).fill(notes));
  expect(shares.length).toBeGreaterThan(8);
  expect(shares.at(-1)).toBe(1);
});

describe('files that are refused', () => {
  test.each([
    [' \n', 'log.csv is empty.'],
    [
      'Date,Payee,Amount\n2024-01-01,Gym,30',
      /log.csv is not a training export.*no column for exercise, weight and reps/,
    ],
    [clean.replace('Exercise Name,', ''), /no column for exercise\./],
    ['PK\x03\x04\0\0', /log.csv is a workbook or a zip/],
    [[...clean].join('\0'), /log.csv is not UTF-8 text/],
    [clean.replace('Legs', 'R\uFFFDcken'), /log.csv is not UTF-8 text/],
  ])('with the cause named, case %#', (text, message) =>
    expect(read(text)).rejects.toThrow(message),
  );

  test('for their size, with the figure', () => {
    expect(() => checkImportSize('big.csv', 50 * 1024 ** 2)).not.toThrow();
    expect(() => checkImportSize('big.csv', 50 * 1024 ** 2 + 1)).toThrow(
      'big.csv is 50.1 MB; the limit is 50 MB.',
    );
  });
});
