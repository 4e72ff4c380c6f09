import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { button, expect, expectUsable, test, text } from './support';

const STRONG = [
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
  '2024-03-12 18:30:00,Push,1h,Bench Press (Barbell),1,225,5,0,0,,,',
  '2024-03-12 18:30:00,Push,1h,Bench Press (Barbell),2,225,877777,0,0,,,',
  '2024-03-12 18:30:00,Push,1h,Tate Press,1,30,10,0,0,,,',
  '2024-03-14 07:00:00,5/3/1,1h,Squat (Barbell),1,heavy,5,0,0,,,',
  '2024-03-14 07:00:00,5/3/1,1h,Squat (Barbell),2,315,3,0,0,,,',
  '2024-03-14 07:00:00,5/3/1,1h,Cycling,1,0,0,0,600,,,',
].join('\n');

async function choose(page: Page, name: string, contents: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose a(nother)? file$/).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

async function download(page: Page, label: string) {
  const saved = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await saved).path());
}

test('an export is previewed, imported offline, not doubled, and undone', async ({
  page,
  context,
  lifter,
}) => {
  await lifter.push('cardioEntry', { id: 'own', date: '2024-03-14', type: 'run', durationMin: 30 });
  await page.goto('/settings');
  await button(page, /^Import history/).click();
  await context.setOffline(true);

  await choose(page, 'bank.csv', 'Date,Payee,Amount\n2024-01-01,Gym,30');
  await expect(text(page, 'bank.csv is not a training export')).toBeVisible();

  await choose(page, 'strong.csv', STRONG);
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await expect(page.getByLabel('Heaviest: 142.9 kg')).toBeVisible();
  await expect(text(page, '12 Mar 2024 – 14 Mar 2024')).toBeVisible();
  await expect(page.getByLabel('1 skipped row')).toContainText(
    'Row 5Weight “heavy” is not a number.',
  );
  await expect(page.getByLabel('1 unlikely value')).toContainText('877,777 reps');
  await page.getByRole('radio', { name: 'Leave out' }).click();
  await expect(page.getByLabel('Sets: 3')).toBeVisible();
  await expectUsable(page);

  await button(page, /^Tate Press/).click();
  await page.getByRole('checkbox', { name: 'Triceps' }).click();
  await expectUsable(page);
  await button(page, 'Done').click();
  await button(page, 'Import').click();
  await expect(text(page, 'Imported 2 workouts and 1 cardio session')).toBeVisible();
  await expectUsable(page);

  await context.setOffline(false);
  const tatePress = { name: 'Tate Press', muscleGroups: ['triceps'] };
  await expect
    .poll(() => lifter.list('workout'))
    .toMatchObject([
      {
        exercises: [
          { name: 'Bench Press', sets: [{ weightKg: 225 * 0.45359237, reps: 5 }] },
          tatePress,
        ],
      },
      { exercises: [{ name: 'Squat' }] },
    ]);
  expect(await lifter.list('customExercise')).toMatchObject([tatePress]);
  expect(await lifter.list('pointEvent')).toMatchObject([{ id: expect.stringContaining('own') }]);

  await choose(page, 'strong.csv', STRONG);
  await expect(text(page, 'Nothing new')).toBeVisible();

  await page.reload();
  await button(page, 'Undo the import of strong.csv').click();
  await button(page, 'Remove').click();
  await expect.poll(() => lifter.list('workout')).toEqual([]);
  expect(await lifter.list('customExercise')).toEqual([]);
  expect(await lifter.list('cardioEntry')).toMatchObject([{ id: 'own' }]);
});

test('a deleted workout comes back from its spreadsheet, and the archive holds it', async ({
  page,
  lifter,
}) => {
  const workout = {
    id: 'legs',
    date: '2024-03-14',
    startedAt: '2024-03-14T07:00:00.000Z',
    title: '=Legs, “heavy”',
    exercises: [
      { name: 'Squat', muscleGroups: ['legs'], sets: [{ weightKg: 102.5, reps: 5, rpe: 8 }] },
    ],
  };
  await lifter.push('workout', workout);
  await page.goto('/settings/export');
  const csv = await download(page, 'Export workouts');
  await expect(button(page, 'Export cardio')).toBeDisabled();
  await expectUsable(page);

  const zip = unzipSync(await download(page, 'Download all my data'));
  expect(JSON.parse(strFromU8(zip['records/workout.json']!))).toMatchObject([workout]);

  await lifter.push('workout', { id: workout.id, deleted: true });
  await page.goto('/settings/import');
  await choose(page, 'midfoot-workouts.csv', csv);
  await button(page, 'Import').click();
  await expect.poll(() => lifter.list('workout')).toMatchObject([workout]);
});
