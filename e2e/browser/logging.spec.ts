import { localDay, shiftDay } from '@midfoot/shared';
import { button, expect, expectUsable, field, tab, test, text } from './support';
import { addExercise, logFirstSet, setRow } from './support/training';

const TODAY = localDay(Date.now());
const daysAgo = (days) => shiftDay(TODAY, -days);

const pastWorkout = () => ({
  id: 'leg-day',
  title: 'Leg day',
  date: daysAgo(3),
  startedAt: `${daysAgo(3)}T10:00:00.000Z`,
  exercises: [{ name: 'Squat', sets: [5, 5, 4, 4].map((reps) => ({ weightKg: 100, reps })) }],
});

const pointsOf = async (lifter) =>
  (await lifter.list('pointEvent')).map(({ points }) => points).sort((a, b) => a - b);

test('acceptance 5: plate calculator', async ({ page, lifter }) => {
  await page.goto('/train');
  await button(page, 'Start workout').click();
  await addExercise(page, 'Squat');
  const { weight } = setRow(page, 'Squat', 1);
  await weight.fill('100');
  await button(page, 'Plate calculator').click();
  await expect(field(page, 'Bar weight')).toHaveValue('20');
  await expect(field(page, 'Target weight')).toHaveValue('100');
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText('Per side25 + 15 kg');

  await field(page, 'Target weight').fill('15');
  await expect(text(page, 'below bar weight')).toBeVisible();
  await field(page, 'Target weight').fill('102');
  await page.getByRole('checkbox', { name: '25', exact: true }).click();
  await expect(text(page, 'Closest achievable: 102.5 kg')).toBeVisible();
  await expect(text(page, '20 + 20 + 1.25 kg')).toBeVisible();
  await expectUsable(page);
  await button(page, 'Use 102.5 kg').click();
  await expect(weight).toHaveValue('102.5');
  await expect
    .poll(async () => (await lifter.list('preferences'))[0]?.kgPlates.plates[0])
    .toEqual({ weight: 20 });
});

test('acceptance 6: new PR', async ({ page, lifter }) => {
  await page.goto('/train');
  await button(page, 'Start workout').click();
  await logFirstSet(page, 'Bench Press', '100', '5');
  await expect(text(page, /^PR$/)).toBeVisible();
  await button(page, 'Finish').dblclick();

  await expect(text(page, '100 kg × 5 · est. 1RM 116.7 kg')).toBeVisible();
  await expect(text(page, '10 for the workout and 25 for 1 new PR')).toBeVisible();
  await expectUsable(page);
  await expect.poll(() => pointsOf(lifter)).toEqual([10, 25]);
  expect(await lifter.list('personalRecord')).toMatchObject([
    { lift: 'Bench Press', est1RM: expect.closeTo(116.7, 1) },
  ]);
});

test('acceptance 8: offline logging', async ({ page, context, lifter }) => {
  await page.goto('/train');
  await expect(button(page, /^Import from/)).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Start workout').click();
  await logFirstSet(page, 'Push-Up', '0', '20');
  await logFirstSet(page, 'Plank', '', '1:30');
  await button(page, 'Finish').click();
  await button(page, 'Done').click();
  await expect(button(page, /Today.*Push-Up, Plank/)).toBeVisible();
  await tab(page, 'Form Check').click();
  await expect(text(page, 'Needs connection')).toBeVisible();
  expect(await lifter.list('workout')).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(async () => (await lifter.list('workout')).flatMap(({ exercises }) => exercises))
    .toMatchObject([{ sets: [{ weightKg: 0, reps: 20 }] }, { sets: [{ seconds: 90 }] }]);
});

test('a repeated workout takes a tap a set, and survives a reload', async ({ page, lifter }) => {
  await lifter.push('workout', pastWorkout());
  await page.setViewportSize({ width: 320, height: 640 });
  await page.clock.install();
  await page.goto('/workout/leg-day');
  await button(page, 'Repeat workout').click();
  const [first, second, third] = [1, 2, 3].map((number) => setRow(page, 'Squat', number));
  await first.tick.dblclick();
  await second.weight.fill('1025');
  await second.tick.click();
  await button(page, 'Change it').click();
  await second.weight.fill('102,5');
  await second.tick.click();
  await expect(text(page, 'New PR: est. 1RM 119.6 kg (+2.9)')).toBeVisible();
  await second.options.click();
  await page.getByRole('radio', { name: '8.5' }).click();
  await third.count.fill('3');
  await page.clock.fastForward('01:00');
  await expectUsable(page);

  await page.reload();
  await expect(first.tick).toBeChecked();
  await expect(third.count).toHaveValue('3');
  await expect(page.getByRole('timer')).toHaveText(/^Rest0:\d\d$/);
  await button(page, 'Go back').click();
  await button(page, /Leg day in progress.*2 of 4 done/).click();
  await button(page, 'Finish').dblclick();
  await expect(text(page, 'Squat, set 3')).toBeVisible();
  await button(page, 'Count as done').click();

  await expect
    .poll(async () => (await lifter.list('workout'))[1]?.exercises[0].sets)
    .toEqual([
      { weightKg: 100, reps: 5 },
      { weightKg: 102.5, reps: 5, rpe: 8.5 },
      { weightKg: 102.5, reps: 3 },
    ]);
});

test('a workout gets a warm-up ramp, and two tabs keep each other’s sets', async ({
  page,
  context,
  lifter,
}) => {
  await lifter.push('workout', pastWorkout());
  await page.goto('/workout/leg-day');
  await button(page, 'Repeat workout').click();
  await button(page, 'Options for Squat').click();
  await button(page, 'Warm up to 100 kg').click();
  await expect(field(page, 'Weight of warm-up 4')).toHaveValue('80');
  await button(page, 'Options for Squat').click();
  await button(page, 'See history and PRs').click();
  await expect(page.getByRole('group', { name: 'Best estimated 1RM: 116.7 kg' })).toBeVisible();
  await button(page, 'Go back').click();

  const otherTab = await context.newPage();
  await otherTab.goto('/workout/open');
  await setRow(otherTab, 'Squat', 1).tick.click();
  await expect(setRow(page, 'Squat', 1).tick).toBeChecked();
  await setRow(page, 'Squat', 2).tick.click();
  await expect(otherTab.getByRole('checkbox', { checked: true })).toHaveCount(2);

  await button(page, 'Options for Squat').click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a workout is corrected, backdated, deleted and brought back', async ({ page, lifter }) => {
  await lifter.push('workout', pastWorkout());
  await page.goto('/train');
  await button(page, /^Leg day/).click();
  await button(page, 'Edit workout').click();
  await setRow(page, 'Squat', 1).weight.fill('120');
  await page.getByLabel('Date', { exact: true }).fill(daysAgo(9));
  await expectUsable(page);
  await button(page, 'Go back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(text(page, '120 kg × 5 · est. 1RM 140.0 kg')).toBeVisible();

  await button(page, 'Delete workout').click();
  await expect(text(page, 'Your log starts here')).toBeVisible();
  await expect.poll(() => lifter.list('workout')).toEqual([]);
  await button(page, 'Undo').click();
  await expect(button(page, /^Leg day.*1 PR/)).toBeVisible();
  await expect
    .poll(() => lifter.list('workout'))
    .toMatchObject([{ date: daysAgo(9), startedAt: `${daysAgo(9)}T10:00:00.000Z` }]);
  await expect.poll(() => pointsOf(lifter)).toEqual([10, 25]);
});

test('an exercise of your own keeps its history when renamed', async ({ page, lifter }) => {
  const exercises = [{ name: 'Sandbag toss', sets: [{ weightKg: 30, reps: 6 }] }];
  await lifter.push('workout', { ...pastWorkout(), exercises });
  await page.goto('/train');
  await button(page, 'Start workout').click();
  await button(page, 'Add exercise').click();
  await expectUsable(page);
  await field(page, 'Search exercises').fill('sandbag toss');
  await button(page, 'New exercise').click();
  await button(page, 'Save exercise').click();
  await button(page, 'Edit Sandbag toss').click();
  await field(page, 'Name').fill('back squat');
  await button(page, 'Save exercise').click();
  await expect(text(page, 'Squat is already listed.')).toBeVisible();
  await expectUsable(page);
  await field(page, 'Name').fill('Bag Throw');
  await button(page, 'Save exercise').click();
  await button(page, 'Add 1 exercise').click();
  await expect(button(page, "Use last time's 30 × 6")).toBeVisible();
});

test('cardio shows its pace, and an edit keeps the exact distance', async ({ page, lifter }) => {
  const marathon = { date: daysAgo(2), type: 'run', durationMin: 240.123, distanceKm: 42.195 };
  await lifter.push('cardioEntry', marathon);
  await page.goto('/train');
  await button(page, 'Log cardio').click();
  await field(page, 'Distance').fill('5,000');
  await button(page, 'Save cardio').click();
  await expect(text(page, 'Enter how long it took.')).toBeVisible();
  await expect(text(page, '5,000 is ambiguous')).toBeVisible();
  await field(page, 'Duration').fill('24:30');
  await field(page, 'Distance').fill('5');
  // The app cancels this navigation, so it never ends.
  page.goBack().catch(() => {});
  await button(page, 'Keep editing').click();
  await expect(text(page, '4:54 /km')).toBeVisible();
  await expect(text(page, '24 min 30 s')).toBeVisible();
  await expectUsable(page);
  await button(page, 'Save cardio').click();

  await button(page, /42.2 km/).click();
  await field(page, 'Average heart rate').fill('151');
  await button(page, 'Save cardio').click();
  await expect(button(page, /151 bpm/)).toBeVisible();
  await expectUsable(page);
  await expect
    .poll(async () =>
      (await lifter.list('cardioEntry')).sort((a, b) => a.distanceKm - b.distanceKm),
    )
    .toMatchObject([
      { durationMin: 24.5, distanceKm: 5 },
      { ...marathon, avgHr: 151 },
    ]);
});
