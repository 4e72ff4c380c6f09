import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { drawnClip, emptyRoomClip } from '../../dev/drawn-lifter';
import {
  acceptAiNotice,
  button,
  expect,
  expectUsable,
  field,
  pickFromLibrary,
  tab,
  test,
  text,
  watchUploads,
} from './support';

const SECTIONS = [
  'Suggestions',
  'Corrective exercises',
  'Areas to improve',
  'Safety concerns',
  'Risk level',
  'Technique checklist',
  'Gear',
];

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const named = (name, mimeType, bytes) => ({ name, mimeType, buffer: Buffer.from(bytes) });

/** Looks on every frame, for words that may show too briefly for `expect` to catch. */
const glimpse = (page, words) =>
  page.waitForFunction((sought) => document.body.innerText.includes(sought), words);

function blankClip(seconds) {
  const file = test.info().outputPath(`${seconds}.mp4`);
  execFileSync('ffmpeg', [
    ...`-v error -f lavfi -i color=s=64x64:r=10:d=${seconds}`.split(' '),
    file,
  ]);
  return file;
}

async function startNew(page) {
  await page.goto('/form-check');
  await button(page, 'New').click();
}

test('acceptance 1: empty account', async ({ page, lifter }) => {
  await page.goto('/');
  await expect(button(page, /^Points: 0,/)).toBeVisible();
  await tab(page, 'Form Check').click();
  await expect(heading(page, 'Upload your first lift')).toBeVisible();
  await expectUsable(page);
  expect(await lifter.list('profile')).toMatchObject([{ points: 0 }]);
});

test('acceptance 2: form analysis', async ({ page, lifter }) => {
  await startNew(page);
  await pickFromLibrary(page, await drawnClip({ lift: 'squat', reps: 3, durationSec: 20 }));
  await field(page, 'Weight').fill('102,5');
  await field(page, 'Reps').fill('3.5');
  await button(page, 'Analyze lift').click();
  await expect(text(page, 'Enter a whole number.')).toBeVisible();
  await expectUsable(page);
  await field(page, 'Reps').fill('3');

  // Over loopback the upload would be over before anyone could look.
  await page.route('**/analyses', async (route) => {
    await expect(heading(page, 'Uploading')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
    await route.continue();
  });
  await button(page, 'Analyze lift').click({ delay: 400 });
  await button(page, 'Continue').click();
  await glimpse(page, 'Analyzing');
  const gauge = page.getByRole('img', { name: /^Score \d+ of 100/ });
  await expect(gauge).toBeVisible({ timeout: 90_000 });
  await expect(text(page, /earned: First form check/)).toBeVisible();

  const [analysis] = await lifter.list('formAnalysis');
  expect(analysis).toMatchObject({
    status: 'done',
    scoreSource: 'measured',
    loadKg: 102.5,
    reps: 3,
    durationSec: 20,
  });
  expect(analysis.score).toBeGreaterThanOrEqual(75);
  expect(analysis.score).toBeLessThanOrEqual(100);
  await expect(gauge).toContainText(String(analysis.score));
  for (const name of SECTIONS) {
    await expect(page.getByRole('group', { name, exact: true })).toHaveText(
      new RegExp(`^${name}.{20,}`),
    );
  }

  await button(page, 'Play coaching').click();
  await button(page, 'Pause coaching').click({ delay: 200 });
  await expect(button(page, 'Play coaching')).toBeVisible();

  await button(page, 'Go back').click();
  await expect(button(page, /^Squat Today · 102.5 kg × 3/)).toBeVisible();
  await tab(page, 'Home').click();
  await expect(button(page, /^Points: 15,/)).toBeVisible();
  expect(await lifter.list('profile')).toMatchObject([{ points: 15 }]);
});

test('acceptance 3: video too long', async ({ page, lifter }) => {
  const uploads = watchUploads(page);
  await startNew(page);
  await pickFromLibrary(page, blankClip(90));
  await expect(text(page, 'This video is 90 s long; the limit is 60 s.')).toBeVisible();
  await expect(button(page, 'Analyze lift')).toBeHidden();
  await expectUsable(page);
  expect(uploads).toEqual([]);
  expect(await lifter.list('formAnalysis')).toEqual([]);
});

test('a bad file is refused with its cause', async ({ page, lifter }) => {
  await acceptAiNotice(lifter);
  const uploads = watchUploads(page);
  await startNew(page);
  for (const [file, cause] of [
    [blankClip(2), 'it must be at least 3 s'],
    [named('lift.mp4', 'video/mp4', ''), 'This file is empty.'],
    [named('lift.webm', 'video/webm', 'webm'), 'This is a webm file.'],
    [named('notes.txt', 'text/plain', 'notes'), 'could not be opened'],
  ]) {
    await pickFromLibrary(page, file);
    await expect(text(page, cause)).toBeVisible();
  }
  expect(uploads).toEqual([]);

  const whole = readFileSync(await drawnClip({ lift: 'squat', reps: 1 }));
  await page.getByRole('radio', { name: 'Row' }).click();
  for (const [bytes, cause] of [
    ['My squat notes', /not an mp4 or mov/],
    [whole.subarray(0, whole.length / 2), /cut off/],
  ]) {
    await pickFromLibrary(page, named('lift.mp4', 'video/mp4', bytes));
    await button(page, 'Analyze lift').click();
    await expect(text(page, cause)).toBeVisible();
    await button(page, 'Choose another video').click();
    await expect(page.getByRole('radio', { name: 'Row' })).toBeChecked();
  }
  await button(page, 'Go back').click();
  await expect(heading(page, 'Upload your first lift')).toBeVisible();
});

test('a draft outlasts being offline and a restart, and its file is sent once', async ({
  page,
  context,
  lifter,
}) => {
  await acceptAiNotice(lifter);
  const uploads = watchUploads(page);
  await startNew(page);
  await context.setOffline(true);
  await pickFromLibrary(page, await emptyRoomClip());
  await button(page, 'Analyze lift').click();
  await expect(heading(page, 'Uploading')).toBeVisible();
  await expect(text(page, 'Needs connection')).toBeVisible();
  await expectUsable(page);

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.route('**/analyses', (route) => route.abort(), { times: 1 });
  await page.goto('/form-check');
  await expect(text(page, 'Needs connection')).toBeVisible();
  await expect.poll(() => uploads).toHaveLength(1);
  await expectUsable(page);
  await button(page, 'Retry').click();

  await tab(page, 'Home').click();
  await button(page, 'View').click({ timeout: 90_000 });
  await expect(text(page, 'No lift detected')).toBeVisible();
  await expect(heading(page, 'Where to put the phone')).toBeVisible();
  await expectUsable(page);
  await button(page, 'Retry').click();
  await glimpse(page, 'Waiting its turn');
  await button(page, /^Re-run as another lift/).click({ timeout: 90_000 });
  await button(page, 'Deadlift').click();
  await expect(heading(page, 'Deadlift')).toBeVisible();
  expect(uploads).toHaveLength(1);
  expect(await lifter.list('formAnalysis')).toMatchObject([{ liftType: 'deadlift', retries: 2 }]);
});

test('a set filmed from a workout goes back to it, and a wrong lift is re-run', async ({
  page,
  lifter,
}) => {
  await acceptAiNotice(lifter);
  const uploads = watchUploads(page);
  await page.goto('/');
  await button(page, 'Start workout').click();
  await button(page, 'Film this set').first().click();
  await expect(page.getByRole('radio', { name: 'Squat' })).toBeChecked();
  await pickFromLibrary(page, await drawnClip({ lift: 'squat', reps: 1 }));
  await page.getByRole('radio', { name: 'Bench press' }).click();
  await button(page, 'Analyze lift').click();
  await expect(page).toHaveURL('/workout/open');

  await button(page, 'View').click({ timeout: 90_000 });
  await button(page, 'Re-run as squat').click();
  await expect(page.getByRole('img', { name: /^Score/ })).toBeVisible({ timeout: 90_000 });
  expect(uploads).toHaveLength(1);
});
