import { readdir } from 'node:fs/promises';
import { drawnClip } from '../../dev/drawn-lifter';
import { queryOnce } from '../../dev/server/database';
import { benchWorkout } from '../api/samples';
import { rowsMentioning } from '../support/rows-mentioning';
import {
  APP_URL,
  button,
  expect,
  expectUsable,
  field,
  onboardedLifter,
  signIn,
  tab,
  test,
  text,
} from './support';
import { analyzed } from './support/form-checks';

const { APP_DATABASE_URL, APP_MEDIA_DIR } = process.env;
const database = { query: (sql, values) => queryOnce(APP_DATABASE_URL, sql, values) };

async function countStoredInBrowser() {
  const result = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  let count = localStorage.length;
  for (const { name } of await indexedDB.databases()) {
    const opened = await result(indexedDB.open(name));
    for (const store of opened.objectStoreNames)
      count += await result(opened.transaction(store).objectStore(store).count());
  }
  return count;
}

test('acceptance 12: account deletion', async ({ page, lifter }) => {
  const analysis = await analyzed(lifter, await drawnClip({ lift: 'squat', reps: 1 }));
  await lifter.push('workout', benchWorkout('2026-03-02', 100));
  await page.goto('/community');
  await button(page, 'Join Weekly form checks').click();
  await tab(page, 'Form Check').click();
  await expect(page.locator('img[src^="blob:"]:visible')).toBeVisible();
  expect(await page.evaluate(countStoredInBrowser)).toBeGreaterThan(0);

  await tab(page, 'Home').click();
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await field(page, 'Type DELETE to confirm').fill('DELET');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await expectUsable(page);
  await button(page, 'Delete for good').click();
  await expect(text(page, 'Your account was deleted')).toBeVisible();

  await expect.poll(() => rowsMentioning(database, lifter)).toEqual([]);
  expect((await readdir(APP_MEDIA_DIR, { recursive: true })).join()).not.toContain(lifter.userId);
  await expect.poll(() => page.evaluate(countStoredInBrowser)).toBe(0);

  await signIn(page, lifter);
  await expect(text(page, /email or password/i)).toBeVisible();
  const other = await onboardedLifter(APP_URL);
  for (const path of [analysis.videoPath, analysis.playbackPath, analysis.thumbPath]) {
    expect((await other.call('GET', `/media/${path}`)).status).toBe(404);
  }
});
