import { expect, test } from 'vitest';
import { findNewExercises, withOwnExercises } from '.';
import { exercisesOf, read, STRONG } from './test-support/files';

const logged = (...sets) =>
  read([
    STRONG,
    ...sets.map(
      ([name, figures = '20,8,0,0']) => `2024-03-14 18:30:05,A,1h,"${name}",1,${figures},,,`,
    ),
  ]);

test.each([
  ['Triceps Pushdown (Cable - Straight Bar)', 'Triceps Pushdown'],
  ['Bent Over One Arm Row (Dumbbell)', 'Dumbbell Row'],
  ['Seated Cable Row - V Grip (Cable)', 'Seated Cable Row'],
  ['Lateral Dumbbell Raise', 'Lateral Raise'],
  ['Flat Barbell Bench Press (Smith Machine)', 'Smith Machine Bench Press'],
  ['Press de Banca Inclinado (Mancuerna)', 'Incline Dumbbell Bench Press'],
  ['Rumänisches Kreuzheben (Langhantel)', 'Romanian Deadlift'],
  ['Développé Couché (Barre)', 'Bench Press'],
  ['Barra Fixa', 'Pull-Up'],
  ['Hack Squat (Barbell)', 'Barbell Hack Squat'],
  ['Shoulder Press', 'Shoulder Press'],
  ['Cable Twist (Up to down)', 'Cable Woodchop'],
  ['Cable Twist (Down to up)', 'Low-to-High Woodchop'],
])('%s is %s', async (name, expected) => {
  expect(exercisesOf(await logged([name]))[0].name).toBe(expected);
});

test.each([
  'Bench Press (Slingshot)',
  'Leg Press (Old Gym)',
  'Reverse Grip Bench Press',
  'Hack Squat (Dumbbell)',
  'Elbow to Knee',
  'Cable Kickback',
  'Sentadilla con Salto',
  'Squat 2',
])('%s keeps its own name', async (name) =>
  expect(exercisesOf(await logged([name]))[0].name).toBe(name),
);

test('a load logged per side says so in a note', async () => {
  expect(exercisesOf(await logged(['Dumbbell Curl (Each Side)']))).toMatchObject([
    { name: 'Dumbbell Curl', notes: 'Logged each side.' },
  ]);
});

test('a negative weight is assistance, where an exercise can be assisted', async () => {
  const reading = await logged(
    ['Pull Up', '-20,8,0,0'],
    ['Chest Dip (Assisted)', '-15,8,0,0'],
    ['Squat', '-100,5,0,0'],
  );
  expect(exercisesOf(reading)).toMatchObject([
    { name: 'Assisted Pull-Up', sets: [{ weightKg: 20 }] },
    { name: 'Assisted Chest Dip', sets: [{ weightKg: 15 }] },
  ]);
  expect(reading.skipped).toEqual([{ row: 4, reason: 'Weight “-100” is negative.' }]);
});

test.each([
  ['Running (Treadmill)', '0,0,0,600', 'run'],
  ['Treadmill Walk', '0,0,0,600', 'walk'],
  ['Cycling (Indoor)', '0,0,0,600', 'bike'],
  ['Elliptical Trainer', '0,0,0,600', 'other'],
  ['Máquina de Remo', '0,0,2,480', 'row'],
  ['Remo (Máquina)', '40,10,0,0', undefined],
  ['Sunday club run', '0,0,10,3000', 'run'],
  ['Walking Lunge', '0,0,0,60', undefined],
  ['Duck Walk', '0,0,0.02,60', undefined],
  ['Machine Row', '0,10,0,0', undefined],
  ['Jump Rope', '0,100,0,0', undefined],
])('%s (%s) is cardio of type %s', async (name, figures, type) => {
  const { cardio, workouts } = await logged([name, figures]);
  expect([cardio[0]?.type, workouts.length]).toEqual([type, type ? 0 : 1]);
});

test("unknown names are offered as new exercises, and take the lifter's choices", async () => {
  const { workouts } = await logged(
    ['Copenhagen Plank', '0,0,0,30'],
    ['DB Tate Press'],
    ['db tate press '],
    ['Squat'],
    ['Yoke'],
  );
  const found = findNewExercises(workouts, [{ name: 'YOKE' }]);
  expect(found).toEqual([
    {
      setCount: 2,
      exercise: {
        name: 'DB Tate Press',
        muscleGroups: [],
        equipment: 'dumbbell',
        loadKind: 'weighted',
      },
    },
    {
      setCount: 1,
      exercise: {
        name: 'Copenhagen Plank',
        muscleGroups: ['core'],
        equipment: 'other',
        loadKind: 'timed',
      },
    },
  ]);
  const [{ exercises }] = withOwnExercises(workouts, [
    { ...found[0].exercise, muscleGroups: ['triceps'] },
  ]);
  expect(exercises[2]).toMatchObject({ name: 'DB Tate Press', muscleGroups: ['triceps'] });
});
