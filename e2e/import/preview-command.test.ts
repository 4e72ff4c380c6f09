import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'midfoot-import-'));
afterAll(() => rmSync(folder, { recursive: true }));

const file = join(folder, 'strong.csv');
writeFileSync(
  file,
  [
    'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds',
    '2024-03-14 18:30:00,A,Squat (Barbell),1,225,5,0,0',
    '2024-03-14 18:30:00,A,Squat (Barbell),Rest Timer,0,0,0,90',
    '2024-03-14 18:30:00,A,Running,1,0,0,1,480',
    'soon,A,Squat (Barbell),1,225,5,0,0',
  ].join('\n'),
);

const preview = (...flags: string[]) =>
  spawnSync('npm', ['run', '-s', 'import:preview', '--', ...flags, file], { encoding: 'utf8' });

test('the preview command prints workouts, cardio and skipped rows', () => {
  expect(JSON.parse(preview('--unit', 'lb').stdout)).toMatchObject({
    workouts: [{ exercises: [{ name: 'Squat', sets: [{ weightKg: 225 * 0.45359237, reps: 5 }] }] }],
    cardio: [{ type: 'run', distanceKm: 1.609344, durationMin: 8 }],
    skipped: [{ row: 5, reason: 'Date “soon” is not a date.' }],
  });
});

test('it guesses no unit', () => {
  expect(preview()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/strong.csv does not say the unit.*--unit kg\|lb/),
  });
});
