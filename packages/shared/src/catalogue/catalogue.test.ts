import { describe, expect, test } from 'vitest';
import { customExerciseSchema, LIFT_TYPES } from '../contracts';
import { CATALOGUE, exerciseForLift, findExercise, liftKey, searchExercises } from '.';
import { meaningsOf } from './lookup';

const jeffersonCurl = customExerciseSchema.parse({
  id: 'own',
  updatedAt: '2026-01-01T00:00:00Z',
  name: 'Jefferson Curl',
  muscleGroups: ['back'],
  equipment: 'barbell',
  loadKind: 'weighted',
});

describe('the catalogue', () => {
  test('no name or alias could mean two exercises', () => {
    const owners = new Map();
    for (const exercise of CATALOGUE) {
      for (const meaning of meaningsOf(exercise)) {
        expect.soft(owners.get(meaning) ?? exercise.name, meaning).toBe(exercise.name);
        owners.set(meaning, exercise.name);
      }
      for (const name of [exercise.name, ...exercise.aliases]) {
        expect(findExercise(name), name).toBe(exercise);
      }
    }
  });

  test('a deadlift trains legs and back', () => {
    expect(findExercise('Deadlift')?.muscleGroups).toEqual(['legs', 'back']);
  });

  test('each form-check type has its main lift', () => {
    expect(LIFT_TYPES.map((liftType) => exerciseForLift(liftType)?.name)).toEqual([
      'Squat',
      'Bench Press',
      'Deadlift',
      'Overhead Press',
      'Barbell Row',
      undefined,
    ]);
  });
});

describe('the identity of a lift', () => {
  test.each([
    ['bench press ', 'Bench Press'],
    ['Bench Press (Barbell)', 'Bench Press'],
    ['BENCHPRESS', 'Bench Press'],
    ['Flat Barbell Bench Press', 'Bench Press'],
    ['Bench Press (Dumbbell)', 'Dumbbell Bench Press'],
    ['Incline Bench Press (Barbell)', 'Incline Bench Press'],
    ['Bench Press - Close Grip (Barbell)', 'Close-Grip Bench Press'],
    ['Squat (Smith Machine)', 'Smith Machine Squat'],
    ['Pull Up (Assisted)', 'Assisted Pull-Up'],
    ['pullups', 'Pull-Up'],
    ['DB RDLs', 'Dumbbell Romanian Deadlift'],
    ['Bicep Curl (Cable)', 'Cable Curl'],
  ])('"%s" is %s', (typed, name) => {
    expect(findExercise(typed)?.name).toBe(name);
    expect(liftKey(typed)).toBe(liftKey(name));
  });

  test.each([
    'Bench Press (Chains)',
    'Deadlift (Band)',
    'Sqaut',
    'High to Low Cable Fly',
    'Curl',
    'Clean + Front Squat',
  ])('"%s" is not taken for a catalogue exercise', (name) =>
    expect(findExercise(name)).toBeUndefined(),
  );

  test("a lifter's own exercise is found whatever its case and spaces", () => {
    expect(findExercise(' jefferson  CURL', [jeffersonCurl])?.customId).toBe('own');
  });
});

describe('search', () => {
  test.each([
    ['ben', 'Bench Press'],
    ['press bench', 'Bench Press'],
    ['sqaut', 'Squat'],
    ['dedlift', 'Deadlift'],
    ['ohp', 'Overhead Press'],
    ['inc db ben', 'Incline Dumbbell Bench Press'],
    ['lat pull d', 'Lat Pulldown'],
    ['romainan', 'Romanian Deadlift'],
    ['jeff', 'Jefferson Curl'],
  ])('"%s" finds %s first', (query, name) => {
    expect(searchExercises(query, { custom: [jeffersonCurl] })[0]?.name).toBe(name);
  });

  test('recent exercises come first, the latest at the top', () => {
    const recent = ['Hammer Curl', 'Squat', 'Cable Curl'];
    const names = (query: string) => searchExercises(query, { recent }).map(({ name }) => name);
    expect(names('').slice(0, 4)).toEqual([...recent, 'Ab Scissors']);
    expect(names('curl').slice(0, 2)).toEqual(['Hammer Curl', 'Cable Curl']);
  });

  test.each(['squat', 'sqaut'])(
    '"%s" puts squats ahead of a recent lift with such an alias',
    (query) => {
      const found = searchExercises(query, { recent: ['Clean', 'Zercher Squat'] });
      expect(found.slice(0, 2).map(({ name }) => name)).toEqual(['Squat', 'Zercher Squat']);
    },
  );

  test.each(['xylophone', '(('])('"%s" finds nothing', (query) => {
    expect(searchExercises(query)).toEqual([]);
  });
});
