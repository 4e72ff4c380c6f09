import { randomUUID } from 'node:crypto';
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

test('a newcomer signs up, is onboarded and lands on Home', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await button(page, 'Sign up').click();
  await field(page, 'Email').fill('not an email');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(text(page, 'Enter a valid email address.')).toBeVisible();
  await expect(text(page, 'Use at least 8 characters.')).toBeVisible();
  await expectUsable(page);

  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await field(page, 'Password').fill('long enough');
  await button(page, 'Create account').click();
  await button(page, 'Continue').click();
  await expect(text(page, 'Use at least 2 characters.')).toBeVisible();
  await field(page, 'Display name').fill('Grace');
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await expectUsable(page);
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Running' }).click();
  await page.getByRole('checkbox', { name: 'Get stronger' }).click();
  await button(page, 'Continue').dblclick();
  await tab(page, 'lb · mi · in').click();
  await field(page, 'Body weight').fill('1805');
  await button(page, 'Start training').click();
  await expectUsable(page);
  await button(page, 'Change it').click();
  await field(page, 'Body weight').fill('180,5');
  await button(page, 'Start training').click();
  await expect(tab(page, 'Home')).toBeVisible();

  const account = await anotherSession({ url: APP_URL, email, password: 'long enough' });
  await expect
    .poll(() => account.list('profile'))
    .toMatchObject([
      {
        displayName: 'Grace',
        level: 'advanced',
        disciplines: ['Running'],
        goals: ['Get stronger'],
        units: 'lb',
        bodyWeight: expect.closeTo(81.87),
      },
    ]);
});

test('sign-in names a wrong password, and keeps the email when the server is away', async ({
  page,
}) => {
  const lifter = await onboardedLifter(APP_URL);
  await page.goto('/');
  await signIn(page, { email: lifter.email, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(/email or password/i);

  await page.route('**/auth/signin', (route) => route.abort(), { times: 1 });
  await signIn(page, lifter);
  await expect(text(page, 'Needs connection')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(lifter.email);

  await button(page, 'Sign in').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('Settings changes the name and units, and asks before losing an edit', async ({
  page,
  lifter,
}) => {
  await page.goto('/');
  await button(page, 'Settings').click();
  await tab(page, 'lb · mi · in').click();
  await button(page, /^Ada/).click();
  await field(page, 'Display name').fill('Ada L.');
  await button(page, 'Go back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Ada L\./)).toBeVisible();
  await expectUsable(page);

  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(button(otherTab, 'Settings')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(otherTab, 'Sign in')).toBeVisible();
  await otherTab.close();
  expect((await lifter.call('GET', '/records')).status).toBe(401);
  await signIn(page, lifter);
  await button(page, 'Settings').click();
  await expect(button(page, /^Ada L\./)).toBeVisible();
  await expect(tab(page, 'lb · mi · in')).toHaveAttribute('aria-selected', 'true');
});

test('changing the password ends the other sessions, and not this one', async ({
  page,
  lifter,
}) => {
  const account = await anotherSession(lifter);
  await page.goto('/settings/password');
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText(/current password/i);

  await field(page, 'Current password').fill(lifter.password);
  await button(page, 'Save password').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  expect((await account.call('GET', '/records')).status).toBe(401);
  expect((await lifter.call('GET', '/records')).status).toBe(200);
});
