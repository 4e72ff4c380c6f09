import { findExercise } from '@midfoot/shared';
import { drawnClip } from '../../dev/drawn-lifter';
import {
  acceptAiNotice,
  analyzed,
  button,
  expect,
  expectUsable,
  field,
  tab,
  test,
  text,
} from './support';

const said = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 4: coach chat', async ({ page, context, lifter }) => {
  const clip = await drawnClip({ lift: 'squat', reps: 1, faults: { shortRange: 0.8 } });
  const { id, score, measurement } = await analyzed(lifter, clip);
  const depth = measurement.checks.find((check) => check.id === 'depth');
  const message = field(page, 'Message');
  await page.goto('/');
  await tab(page, 'Form Check').click();
  await button(page, /Squat/).click();
  await button(page, 'Coach chat').click();

  await test.step('nothing is sent until the lifter has read the notice', async () => {
    await expect(button(page, 'Send')).toBeDisabled();
    await button(page, `Why ${score}?`).click();
    await button(page, 'Not now').click();
    await expect(message).toHaveValue(`Why ${score}?`);
    expect(await lifter.list('chatMessage')).toEqual([]);
  });

  await test.step('the reply gives the reasons of this analysis, and outlasts a restart', async () => {
    const held = new Promise((hold) => page.route('**/messages', hold, { times: 1 }));
    await message.fill('Why 68?');
    await button(page, 'Send').click();
    await button(page, 'Continue').click();
    await expect(text(page, 'Coach is typing')).toBeVisible();
    await message.fill('What should I fix first?');
    await expect(button(page, 'Send')).toBeDisabled();
    await (await held).continue();

    await expect(said(page, 'Coach')).toContainText(`This set scored ${score}.`);
    await page.reload();
    await expect(said(page, 'You')).toHaveText(['Why 68?']);
    await expect(said(page, 'Coach')).toContainText(`Depth cost ${depth.pointsLost} points`);
    await expect(message).toHaveValue('What should I fix first?');
    await expectUsable(page);
  });

  await test.step('offline, the question waits', async () => {
    await context.setOffline(true);
    await expect(text(page, 'Needs connection')).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
    await context.setOffline(false);
  });

  await test.step('a send whose answer is lost keeps its text, and is not doubled', async () => {
    await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await button(page, 'Send').click();
    await expect(button(page, 'Retry')).toBeVisible();
    await expect(message).toHaveValue('What should I fix first?');
    await Promise.all([page.waitForResponse('**/messages'), button(page, 'Retry').click()]);
    await expect(said(page, 'You')).toHaveText(['Why 68?', 'What should I fix first?']);
    await expect(message).toHaveValue('');
    expect(await lifter.list('chatMessage')).toHaveLength(4);
  });

  await test.step('1,001 characters cannot be sent', async () => {
    await message.fill('x'.repeat(1001));
    await expect(text(page, 'Too long by 1 character.')).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
  });

  await test.step('a rep in a reply opens its moment', async () => {
    await button(page, 'Watch rep 1').last().click();
    await expect(page).toHaveURL(`/analysis/${id}?at=${measurement.reps[0].turnSec}`);
  });
});

test('a plan is drafted offline, previewed, saved and scheduled', async ({
  page,
  context,
  lifter,
}) => {
  await acceptAiNotice(lifter);
  await page.goto('/');
  await tab(page, 'Train').click();
  await tab(page, 'Plans').click();
  await button(page, 'Generate').click();
  await field(page, 'Goal').fill(' ');
  await button(page, 'Generate').click();
  await expect(text(page, 'Say what the plan is for.')).toBeVisible();

  await context.setOffline(true);
  await field(page, 'Goal').fill('Build muscle at home');
  await tab(page, '4').click();
  await page.getByRole('checkbox', { name: 'Barbell' }).click();
  await expect(text(page, 'Needs connection')).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  await expectUsable(page);

  await context.setOffline(false);
  await page.reload();
  await button(page, 'Generate').click();
  await expect(text(page, '4 days · Mon, Tue, Thu and Fri')).toBeVisible();
  await expectUsable(page);
  expect(await lifter.list('plan')).toEqual([]);

  await button(page, 'Save and schedule').dblclick();
  await expect.poll(() => lifter.list('scheduleDay')).toHaveLength(7);
  const plans = await lifter.list('plan');
  expect(plans).toMatchObject([{ goal: 'Build muscle at home', daysPerWeek: 4 }]);
  const [{ id, days }] = plans;
  await expect(page).toHaveURL(`/plan/${id}`);
  const equipment = days.flatMap((day) =>
    day.exercises.map(({ name }) => findExercise(name).equipment),
  );
  expect(new Set(equipment)).toEqual(new Set(['dumbbell', 'bodyweight']));
  const scheduled = (await lifter.list('scheduleDay')).filter(({ planId }) => planId === id);
  expect(scheduled.map((day) => day.planDayLabel)).toEqual(days.map((day) => day.label));
});

test('Settings lists what the AI is sent, and can bring the notice back', async ({
  page,
  lifter,
}) => {
  await acceptAiNotice(lifter);
  await page.goto('/');
  await button(page, 'Settings').click();
  await button(page, /AI and privacy/).click();
  await expect(text(page, 'Never sent')).toBeVisible();
  await expectUsable(page);
  await page.getByRole('checkbox', { name: /Ask me before/ }).check();
  await expect
    .poll(async () => (await lifter.list('preferences'))[0])
    .not.toHaveProperty('aiNoticeAcceptedAt');
});
