import type { Page } from '@playwright/test';
import { generateHistory, historyRecords } from '../../dev/demo';
import { set, times, workout } from '../../packages/shared/src/training/test-logs';
import { button, expect, expectUsable, field, tab, test, text } from './support';

const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test.describe('on a Thursday', () => {
  test.use({ timezoneId: 'UTC' });
  test.beforeEach(({ page }) => page.clock.setSystemTime('2024-03-14T12:00:00Z'));

  test('acceptance 7: Muscle dashboard', async ({ page, lifter }) => {
    const upperBody = {
      'Bench Press': times(21),
      'Chin-Up': times(4),
      'Overhead Press': times(4),
      Dip: times(4),
      Crunch: times(20),
    };
    await lifter.push(
      'workout',
      workout('2024-03-07', { 'Front Squat': times(10) }),
      workout('2024-03-08', upperBody),
    );
    await page.goto('/');
    await tab(page, 'Progress').click();
    await tab(page, 'Muscles').click();
    await expect(button(page, 'Legs 0 sets Neglected')).toBeVisible();
    await expect(button(page, 'Core 20 sets Balanced')).toBeVisible();
    await expectUsable(page);
    await page
      .getByRole('img', { name: /legs neglected/ })
      .locator('#chest')
      .first()
      .click();
    await expect(page.getByRole('dialog')).toContainText(/Overworked.*Bench Press21 sets/);
    await button(page, 'Close').click();

    await tab(page, 'Home').click();
    await expect(page.getByRole('heading', { name: 'Legs' })).toBeVisible();
    await button(page, /^Calendar/).click();
    await expect(button(page, 'Thursday 14 March, suggested: Legs')).toContainText('Legs');
    await button(page, 'Start workout').click();
    await expect(text(page, 'Front Squat').first()).toBeVisible();
    await page.goBack();
    await expect(button(page, 'Resume workout')).toBeVisible();
  });

  test('a runner’s Home leads with a run, and an open workout shows its day', async ({
    page,
    lifter,
  }) => {
    const [profile] = await lifter.list('profile');
    await lifter.push('profile', {
      ...profile,
      disciplines: ['Running'],
      updatedAt: new Date().toISOString(),
    });
    await lifter.push(
      'cardioEntry',
      { date: '2024-03-10', type: 'run', durationMin: 50, distanceKm: 10 },
      { date: '2024-03-11', type: 'run', durationMin: 25, distanceKm: 5 },
      { date: '2024-03-13', type: 'bike', durationMin: 60, distanceKm: 30 },
    );
    await page.goto('/');
    await expect(figure(page, 'Today')).toContainText(/Mar5 km run this week.*For lifting: chest/);
    await figure(page, 'Today').getByRole('button').first().click();
    await expect(page.getByRole('tab', { name: 'Run', selected: true })).toBeVisible();
    await button(page, 'Go back').click();

    await button(page, 'Start workout').click();
    await button(page, 'Go back').click();
    await expect(button(page, /in progress 0 of/)).toBeVisible();
    await page.clock.fastForward('24:00:00');
    await expect(button(page, /in progress Yesterday · 0 of/)).toBeVisible();
  });

  test('the calendar calls for rest after three days, and opens their logs', async ({
    page,
    lifter,
  }) => {
    const days = ['2022-02-28', '2024-03-11', '2024-03-12', '2024-03-13'];
    await lifter.push('workout', ...days.map((date) => workout(date, { Squat: times(2) })));
    await lifter.push('cardioEntry', {
      date: days[0],
      type: 'run',
      durationMin: 25,
      distanceKm: 5,
    });
    await page.goto('/');
    await button(page, /^Calendar/).click();
    await expect(button(page, 'Thursday 14 March, suggested: Rest day')).toBeVisible();
    await expect(figure(page, 'Volume: 3,000 kg')).toBeVisible();

    await button(page, 'Previous month').click();
    await button(page, 'February 2024, choose year').click();
    await page.getByRole('radio', { name: '2022' }).click();
    await button(page, 'Monday 28 February, 1 workout, 2 sets, cardio').click();
    await expect(button(page, /5:00 \/km/)).toBeVisible();
    await button(page, /Squat/).click();
    await expect(page).toHaveURL(`/workout/${days[0]}`);
  });

  test('body entries are added, queried, edited and deleted, offline too', async ({
    page,
    context,
    lifter,
  }) => {
    await page.goto('/');
    await tab(page, 'Progress').click();
    await button(page, 'Add entry').click();
    await context.setOffline(true);
    await button(page, 'Save').click();
    await expect(text(page, 'Enter your weight or a measurement.')).toBeVisible();
    await field(page, 'Waist').fill(' 84,5 ');
    await expect(text(page, 'Enter your weight or a measurement.')).toBeHidden();
    await field(page, 'Weight').fill('825');
    await expectUsable(page);
    await field(page, 'Weight').press('Enter');
    await expect(text(page, 'You entered 825 kg for your weight.')).toBeVisible();
    await button(page, 'Change it').click();
    await field(page, 'Weight').fill('82.5');
    await button(page, 'Save').click();
    await expect(figure(page, 'Body weight: 82.5 kg')).toBeVisible();

    await button(page, 'Waist 84.5 cm · Today').click();
    await button(page, 'Today 84.5 cm').click();
    await page.getByLabel('Date').fill('2024-03-13');
    await button(page, 'Save').click();
    await button(page, 'Yesterday 84.5 cm').click({ delay: 400 });
    await button(page, 'Delete entry').click();
    await expect(text(page, 'Track your body')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(figure(page, 'Waist: 84.5 cm')).toBeVisible();

    await context.setOffline(false);
    await expect
      .poll(() => lifter.list('bodyEntry'))
      .toMatchObject([
        { date: '2024-03-13', weightKg: 82.5, measurements: [{ site: 'waist', cm: 84.5 }] },
      ]);
  });

  test('the weight chart starts from onboarding, on a true time axis', async ({ page, lifter }) => {
    const [{ updatedAt, ...profile }] = await lifter.list('profile');
    await lifter.push('profile', { ...profile, bodyWeight: 85, bodyWeightOn: '2024-02-14' });
    await lifter.push(
      'bodyEntry',
      { date: '2024-02-15', weightKg: 84 },
      { date: '2024-03-14', weightKg: 82 },
    );
    await page.goto('/');
    await tab(page, 'Progress').click();
    const chart = page.getByRole('img', { name: /3 values, from 85 kg on 14 Feb 2024 to 82 kg/ });
    // Were the three spaced evenly, this would be nearest to the first.
    await chart.click({ position: { x: 70, y: 80 } });
    await expect(text(page, '15 Feb 2024 · 84 kg')).toBeVisible();

    await button(page, /Starting weight/).click();
    await field(page, 'Weight').fill('86');
    await button(page, 'Save').click();
    await expect(figure(page, 'Change: −4 kg')).toBeVisible();
    await tab(page, 'Home').click();
    await expect(button(page, /^Points: 6,/)).toBeVisible();
  });

  test('a goal earns its points once, and takes them with it', async ({ page, lifter }) => {
    await page.goto('/');
    await expect(button(page, /^Points: 0,/)).toBeVisible();
    await button(page, /^Add goal/).click();
    await field(page, 'Goal').fill('x'.repeat(121));
    await field(page, 'Goal').press('Enter');
    await expect(text(page, 'Use at most 120 characters.')).toBeVisible();
    await expectUsable(page);
    await field(page, 'Goal').fill(' Bench <b>100</b> ');
    await button(page, 'Save goal').click();

    const goal = page.getByRole('checkbox', { name: 'Bench <b>100</b>' });
    await goal.check();
    await goal.uncheck();
    await goal.check();
    await expect(text(page, '1 of 1 done')).toBeVisible();
    await expect(button(page, /^Points: 20,/)).toBeVisible();
    await button(page, /^Delete goal/).click();
    await expect(button(page, /^Points: 0,/)).toBeVisible();
    await button(page, 'Undo').click();

    await tab(page, 'Progress').click();
    await tab(page, 'PRs').click();
    await expect(goal).toBeChecked();
    await expect
      .poll(() => lifter.list('pointEvent'))
      .toMatchObject([{ points: 20, date: '2024-03-14' }]);
  });

  test('a rest-day weigh-in earns the streak badge, announced once', async ({ page, lifter }) => {
    const days = ['08', '09', '10', '11', '12', '13'];
    await lifter.push(
      'workout',
      ...days.map((day) => workout(`2024-03-${day}`, { Squat: times(1) })),
    );
    await page.goto('/');
    await tab(page, 'Progress').click();
    await button(page, 'Add entry').click();
    await field(page, 'Weight').fill('80');
    await button(page, 'Save').click();
    await expect(text(page, /earned:/)).toHaveText('Badge earned: 7-day streak');
    await expect.poll(() => lifter.list('profile')).toMatchObject([{ points: 88 }]);

    await page.goto('/rewards');
    await expect(figure(page, 'Points: 88')).toBeVisible();
    await expect(figure(page, 'Badges')).toContainText(
      /Locked6 of 10.*7-day streakEarned 14 Mar 2024/,
    );
    await expect(text(page, 'New PR: Squat')).toBeVisible();
    expect(await text(page, /earned:/).count()).toBe(0);
    await expectUsable(page);
  });

  test('a year of training is usable on the smallest phone', async ({ page, lifter }) => {
    await lifter.pushAll(
      historyRecords(generateHistory({ years: 1, seed: 7, today: '2024-03-14' })),
    );
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto('/');
    for (const next of [
      button(page, /^Calendar/),
      button(page, 'Go back'),
      tab(page, 'Progress'),
      tab(page, 'PRs'),
      button(page, /^All \d+ lifts/),
      field(page, 'Search your lifts'),
    ]) {
      await next.waitFor();
      await expectUsable(page);
      await next.click();
    }
    await page.keyboard.type('curl ham');
    await button(page, /^Hammer Curl/).click();
    await expect(page.getByRole('img', { name: /^Estimated 1RM for Hammer Curl/ })).toBeVisible();
    await expectUsable(page);
  });
});

const PLACES = [
  {
    timezoneId: 'America/Los_Angeles',
    now: '2023-06-12T23:30:00-07:00',
    day: '12 Jun 2023',
    units: 'lb',
    shown: {
      estimate: '455.6 lb',
      single: '440.9 lb',
      volume: '1,543 lb',
      run: '3.11 mi',
      pace: '7:53 /mi',
    },
  },
  {
    timezoneId: 'Asia/Kolkata',
    now: '2023-12-18T00:55:00+05:30',
    day: '18 Dec 2023',
    units: 'kg',
    shown: {
      estimate: '206.7 kg',
      single: '200 kg',
      volume: '700 kg',
      run: '5 km',
      pace: '4:54 /km',
    },
  },
];

for (const { timezoneId, now, day, units, shown } of PLACES) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`figures and days agree in ${units} in ${timezoneId}`, async ({ page, lifter }) => {
      const date = now.slice(0, 10);
      const [{ updatedAt, ...profile }] = await lifter.list('profile');
      await lifter.push('profile', { ...profile, units });
      await lifter.push(
        'workout',
        workout(date, { Squat: [set(200, 1), set(100, 5)] }, { startedAt: now }),
      );
      await lifter.push('cardioEntry', { date, type: 'run', durationMin: 24.5, distanceKm: 5 });
      const measurements = [{ site: 'waist', cm: 84.04 }];
      await lifter.push('bodyEntry', { id: 'taped', date: '2023-06-01', measurements });
      await page.clock.setSystemTime(now);

      await page.goto('/');
      await expect(figure(page, 'Today')).toContainText(`2 sets, ${shown.volume} lifted`);
      await expect(figure(page, `Volume this week: ${shown.volume}`)).toBeVisible();
      await button(page, /^Calendar/).click();
      await expect(figure(page, `Volume: ${shown.volume}`)).toBeVisible();
      await expect(figure(page, `Cardio: ${shown.run}`)).toBeVisible();
      await expect(figure(page, 'Today')).toContainText(shown.volume);
      await button(page, 'Go back').click();

      await tab(page, 'Progress').click();
      await button(page, 'Thu 1 Jun 1 measurement').click();
      await field(page, 'Weight').fill('181');
      await button(page, 'Save').click();
      await button(page, 'Add entry').click();
      await field(page, 'Weight').fill('180');
      await button(page, 'Save').click();
      await expect(button(page, `Today 180 ${units}`)).toBeVisible();
      await expect(text(page, `${day} · 180 ${units}`)).toBeVisible();

      await tab(page, 'PRs').click();
      await expect(figure(page, `Distance this week: ${shown.run}`)).toBeVisible();
      await expect(button(page, /^Best pace/)).toContainText(shown.pace);
      await button(page, `Squat Heaviest single ${shown.single} ${shown.estimate} Today`).click();
      await expect(text(page, `${day} · ${shown.estimate}`)).toBeVisible();
      await expect(figure(page, `Heaviest single: ${shown.single}`)).toBeVisible();
      await expect.poll(() => lifter.list('bodyEntry')).toMatchObject([{ measurements }, { date }]);
    });
  });
}
