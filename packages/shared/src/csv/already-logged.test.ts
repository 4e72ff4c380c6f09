import { afterEach, expect, test, vi } from 'vitest';
import { cardioCsv, withoutAlreadyLogged, workoutsCsv } from '.';
import { HEVY, read, STRONG } from './test-support/files';

const session = (start, title = 'Legs') => [
  `${start},${title},1h,Squat (Barbell),1,100,5,0,0,,,`,
  `${start},${title},1h,Running,1,0,0,0.4,90,,,`,
  `${start},${title},1h,Running,2,0,0,0.4,90,,,`,
];
const first = [STRONG, ...session('2024-03-14 22:30:15')];
const NOTHING = { workouts: [], cardio: [], body: [] };
const addedBy = async (file) => withoutAlreadyLogged(await read(file), await read(first));

afterEach(() => vi.unstubAllEnvs());

test('a file has the same ids and days in every time zone', async () => {
  const inZone = async (zone) => {
    vi.stubEnv('TZ', zone);
    return (await read(first)).workouts[0];
  };
  const [west, east] = [await inZone('America/Los_Angeles'), await inZone('Pacific/Auckland')];
  expect([west.startedAt, east.startedAt]).toEqual([
    '2024-03-15T05:30:15.000Z',
    '2024-03-14T09:30:15.000Z',
  ]);
  expect([west.id, west.date]).toEqual([east.id, '2024-03-14']);
});

test('a later export adds only its new sessions, even when they repeat the last one', async () => {
  expect(
    await addedBy([
      STRONG,
      ...session('2024-03-15 22:30:15'),
      ...session('2024-03-14 22:30', 'Renamed'),
    ]),
  ).toMatchObject({
    workouts: [{ date: '2024-03-15' }],
    cardio: [{ date: '2024-03-15' }, { date: '2024-03-15' }],
  });
  expect((await addedBy([STRONG, ...session('2024-03-15 22:30:15')])).workouts).toHaveLength(1);
});

test('a workout edited since its import is not brought in again', async () => {
  const logged = await read(first);
  logged.workouts[0].exercises[0].sets[0].reps = 6;
  expect(withoutAlreadyLogged(await read(first), logged)).toEqual(NOTHING);
});

test('a session that has gained sets is brought up to date, unless it was edited here', async () => {
  const [imported] = (await read(first)).workouts;
  const later = await read([...first, '2024-03-14 22:30:15,Legs,1h,Squat,2,100,4,0,0,,,']);
  const addedTo = (fields) =>
    withoutAlreadyLogged(later, { ...NOTHING, workouts: [{ ...imported, ...fields }] }).workouts;

  const grown = { ...later.workouts[0], importId: 'first' };
  expect(addedTo({ asImported: true, importId: 'first' })).toEqual([grown]);
  expect(addedTo({ ...grown, asImported: true })).toEqual([]);
  expect(addedTo({ importId: 'first' })).toEqual([]);
  const exercises = [{ name: 'Deadlift', sets: [{ weightKg: 100, reps: 5 }] }];
  expect(addedTo({ asImported: true, exercises })).toEqual([]);
});

test("the same workout is known in another app's export, made in another time zone", async () => {
  expect(
    await addedBy([HEVY, 'Legs,"15 Mar 2024, 07:30",,,Squat (Barbell),,,0,normal,100,5,,,']),
  ).toEqual(NOTHING);
});

test('an export made after a move across time zones adds nothing', async () => {
  expect(await addedBy([STRONG, ...session('2024-03-15 18:30:15')])).toEqual(NOTHING);
});

test('our own export of the log adds nothing', async () => {
  const { workouts, cardio } = await read(first);
  expect(await addedBy(workoutsCsv(workouts, 'lb'))).toEqual(NOTHING);
  expect(await addedBy(cardioCsv(cardio, 'lb'))).toEqual(NOTHING);
});

test('one run logged by hand stands for only one of two equal intervals', async () => {
  const file = await read(first);
  const logged = { ...NOTHING, cardio: [{ ...file.cardio[0], id: 'by-hand' }] };
  expect(withoutAlreadyLogged(file, logged).cardio).toHaveLength(1);
});
