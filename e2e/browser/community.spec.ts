import { localDay } from '@midfoot/shared';
import {
  APP_URL,
  button,
  expect,
  expectUsable,
  field,
  onboardedLifter,
  tab,
  test,
  text,
} from './support';

test('acceptance 11: challenge', async ({ page, lifter }) => {
  const today = localDay(Date.now());
  // So that the week cannot end under the test.
  await page.clock.setSystemTime(new Date(`${today}T12:00`));
  const { challenges } = await lifter.ok('GET', `/challenges?today=${today}`);
  const { id, title } = challenges.find(({ metric }) => metric === 'cardioKm');
  const rival = await onboardedLifter(APP_URL, { displayName: 'Bo' });
  await rival.push('cardioEntry', { date: today, type: 'bike', durationMin: 10, distanceKm: 3.5 });
  await rival.ok('POST', `/challenges/${id}/join`);

  await page.goto('/community');
  await button(page, `Join ${title}`).click();
  await expect(text(page, 'Rank 2')).toBeVisible();
  await expectUsable(page);

  await tab(page, 'Train').click();
  await button(page, 'Log cardio').click();
  await field(page, 'Duration').fill('24:30');
  await field(page, 'Distance').fill('5');
  await button(page, /^Save/).click();

  await tab(page, 'Community').click();
  await button(page, new RegExp(`^${title}`)).click();
  await expect(page.getByLabel('1. Ada (you): 5 km')).toBeVisible();
  await expect(page.getByLabel('2. Bo: 3.5 km')).toBeVisible();
  await expectUsable(page);

  await button(page, 'Leave challenge').click();
  await button(page, 'Leave').click();
  await expect(page.getByLabel('1. Bo: 3.5 km')).toBeVisible();
});

test.describe('with the app kept in the browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a cold start offline shows the last standings under a banner', async ({
    page,
    context,
    lifter: _,
  }) => {
    await page.goto('/community');
    await button(page, 'Join Monthly workouts').click();
    await expect(text(page, 'Rank 1')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await page.reload();
    await expect(text(page, 'Needs connection')).toBeVisible();
    await expect(text(page, 'Rank 1')).toBeVisible();
  });
});
