import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findExercise, workoutSchema } from '@midfoot/shared';
import { readExport } from '@midfoot/shared/csv';
import { expect, test } from 'vitest';

const folder = process.env.EXPORTS_DIR ?? '';
const textOf = (name: string) => readFileSync(join(folder, name), 'utf8');

test.skipIf(!folder)(
  'every row of real exports is accounted for, as their manifest counts them',
  async () => {
    for (const expected of JSON.parse(textOf('manifest.json'))) {
      const name = expected.file;
      const { source, workouts, cardio, skipped, questions } = await readExport({
        name,
        text: textOf(name),
      });
      const sets = workouts.flatMap(({ exercises }) =>
        exercises.flatMap((exercise) => exercise.sets.map(() => findExercise(exercise.name))),
      );
      const entries = [...workouts, ...cardio];
      const days = entries.map(({ date }) => date).sort();

      expect(expected, name).toMatchObject({
        app: source,
        // The manifest counts a session of cardio alone as a workout, and its rows as sets.
        workouts: new Set(entries.map(({ updatedAt }) => updatedAt)).size,
        setRows: sets.length + cardio.length,
        firstDate: days[0],
        lastDate: days.at(-1),
      });
      expect(skipped, name).toEqual([]);
      expect(
        questions.some(({ id }) => id === 'weightUnit'),
        name,
      ).toBe(expected.unit === 'unstated');
      expect(sets.filter(Boolean).length / sets.length, name).toBeGreaterThanOrEqual(0.9);
      expect(workoutSchema.array().safeParse(workouts).error, name).toBeUndefined();
    }
  },
);
