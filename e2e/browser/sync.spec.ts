import {
  anotherSession,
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

async function logRun(page, distance) {
  await tab(page, 'Train').click();
  await button(page, 'Log cardio').click();
  await field(page, 'Duration').fill('30');
  await field(page, 'Distance').fill(distance);
  await button(page, 'Save cardio').click();
}

const storedDistances = async (lifter) =>
  (await (await anotherSession(lifter)).list('cardioEntry')).map(({ distanceKm }) => distanceKm);

test('a refused session keeps unsent records for their owner, and from the next account', async ({
  page,
  lifter,
}) => {
  await page.goto('/');
  await expect(tab(page, 'Home')).toBeVisible();
  await lifter.ok('POST', '/auth/signout');
  await logRun(page, '7.25');
  await expect(text(page, 'Your session has ended')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(lifter.email);

  const next = await onboardedLifter(APP_URL);
  await signIn(page, next);
  await logRun(page, '3.5');
  await expect(text(page, '3.5 km').first()).toBeVisible();
  await expect(text(page, '7.25 km')).toHaveCount(0);
  await page.goto('/settings');
  await button(page, 'Sign out').click();

  await signIn(page, lifter);
  await expect.poll(() => storedDistances(lifter)).toEqual([7.25]);
  expect(await storedDistances(next)).toEqual([3.5]);
});

test('signing out with unsent records asks first, and loses none', async ({
  page,
  context,
  lifter,
}) => {
  await page.goto('/');
  await expect(tab(page, 'Home')).toBeVisible();
  await context.setOffline(true);
  await logRun(page, '5');
  await tab(page, 'Home').click();
  await expect(button(page, 'Offline · 1 change saved on this device')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 unsent change');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await context.setOffline(false);
  await page.reload();
  await signIn(page, lifter);
  await expect.poll(() => storedDistances(lifter)).toEqual([5]);
});

test('a write that the device refuses is shown until a retry saves it', async ({
  page,
  context,
  lifter,
}) => {
  await page.goto('/');
  await expect(tab(page, 'Home')).toBeVisible();
  await context.setOffline(true);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await logRun(page, '5');
  await expect(text(page, 'Not saved on this device')).toBeVisible();
  await expectUsable(page);

  await page.evaluate(() => void window.freeSpace());
  await button(page, 'Retry').click();
  await expect(text(page, 'Not saved on this device')).toHaveCount(0);
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');
  await expect.poll(() => storedDistances(lifter)).toEqual([5]);
});

test('a refused record is shown with its cause, and a sync with nothing new is one request', async ({
  page,
  lifter,
}) => {
  await page.goto('/');
  const spoil = (route) =>
    route.continue({ postData: route.request().postData().replace('"run"', '"hop"') });
  await page.route('**/records', spoil, { times: 1 });
  await logRun(page, '5');
  await button(page, '1 change could not be synced').click();
  await expect(text(page, /^type: /)).toBeVisible();
  await expectUsable(page);
  await button(page, 'Try again').click();
  await expect(text(page, 'Everything is synced')).toBeVisible();
  expect(await storedDistances(lifter)).toEqual([5]);

  await expect(button(page, 'Sync now')).toBeEnabled();
  const requests = [];
  page.on('request', (request) => requests.push(request.method()));
  await Promise.all([page.waitForEvent('requestfinished'), button(page, 'Sync now').click()]);
  await expect(button(page, 'Sync now')).toBeEnabled();
  expect(requests).toEqual(['GET']);
});

test('a double tap on Save stores one record, and presses nothing underneath', async ({
  page,
  lifter,
}) => {
  await page.goto('/cardio/new');
  await field(page, 'Duration').fill('30');
  await field(page, 'Distance').fill('5');
  await button(page, 'Save cardio').dblclick({ delay: 20 });
  await expect.poll(() => storedDistances(lifter)).toEqual([5]);
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});
