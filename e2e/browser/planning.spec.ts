import { totalSeconds } from '@midfoot/shared';
import { drawnClip } from '../../dev/drawn-lifter';
import { button, expect, expectUsable, field, tab, test, text } from './support';
import { analyzed } from './support/form-checks';
import { addExercise, setRow } from './support/training';

test('acceptance 9: warm-up', async ({ page, lifter }) => {
  await page.clock.install();
  await page.goto('/train?view=warmup');
  await page.getByRole('radio', { name: 'Deadlift' }).click();
  await button(page, 'Edit steps').click();
  await button(page, 'Lengthen Cat-Cow').click();
  await button(page, 'Add step').click();
  await field(page, 'Step 8').fill('Kettlebell Swing');
  await expectUsable(page);
  await button(page, 'Save').click();
  await expect(text(page, '8 steps · 300 seconds')).toBeVisible();
  await expect
    .poll(async () => (await lifter.list('warmupRoutine')).map(({ steps }) => totalSeconds(steps)))
    .toEqual([300]);

  await button(page, 'Start 5-minute warm-up').click();
  await button(page, 'Pause').click();
  await button(page, 'Skip step').click();
  await page.clock.fastForward('10:00');
  await expect(page.getByRole('timer')).toHaveText('0:45');
  await expect(page.getByRole('heading', { name: 'Cat-Cow' })).toBeVisible();
  await expectUsable(page);

  // Jumping the clock is what a locked phone does.
  await button(page, 'Resume').click();
  await page.clock.fastForward('00:46');
  await expect(text(page, 'Step 3 of 8')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Step 3 of 8')).toBeVisible();
  await page.clock.fastForward('03:40');
  await expect(text(page, 'Warm-up complete')).toBeVisible();
});

test('a plan is written, scheduled, renamed, started and deleted', async ({ page, lifter }) => {
  await page.goto('/train?view=plans');
  await button(page, 'Write a plan').click();
  await field(page, 'Goal').fill('First meet');
  await field(page, 'Name of day 1').fill('Heavy');
  await addExercise(page, 'Squat');
  await field(page, 'Reps of Squat').fill('5');
  await button(page, 'Add day').click();
  await addExercise(page, 'Plank');
  await field(page, 'Name of day 2').fill('heavy');
  await button(page, 'Save').click();
  await expect(text(page, 'Another day has this name.')).toBeVisible();
  await expectUsable(page);
  await field(page, 'Name of day 2').fill('Light');
  await button(page, 'Save').click();
  await button(page, 'Put on my schedule').click();
  await expect(text(page, '2 days a week · Mon and Thu')).toBeVisible();

  await button(page, 'Edit plan').click();
  await field(page, 'Name of day 2').fill('Core');
  await button(page, 'Remove day 1').click();
  await button(page, 'Save').click();
  await button(page, 'Start Core').click();
  await expect(setRow(page, 'Plank', 3).count).toHaveAttribute('placeholder', '0:30');

  await page.goto('/train?view=schedule');
  await expect(button(page, /^Mon.* Not planned/i)).toBeVisible();
  await expect(button(page, /^Thu.* Core/i)).toBeVisible();
  await button(page, /^Sat.* Rest/i).click();
  await expectUsable(page);
  await page.getByRole('radio', { name: 'Core' }).click();
  await expect
    .poll(async () => (await lifter.list('scheduleDay')).filter((day) => day.planDayLabel))
    .toMatchObject([{ planDayLabel: 'Core' }, { planDayLabel: 'Core' }]);

  await tab(page, 'Plans').click();
  await button(page, /^First meet/).click();
  await button(page, 'Delete plan').click();
  await tab(page, 'Schedule').click();
  await expect(button(page, /^Sat.* Not planned/i)).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, /^Sat.* Core/i).click();
  await button(page, 'Train this day now').click();
  await button(page, 'Discard it and start').click();
  await expect(setRow(page, 'Plank', 3).tick).toBeVisible();
});

test("a form check's correctives and cue reach the next workout", async ({ page, lifter }) => {
  const clip = await drawnClip({ lift: 'squat', reps: 1, faults: { shortRange: 0.8 } });
  const { id, correctives, cues } = await analyzed(lifter, clip);
  const days = [
    { label: 'Upper', exercises: [{ name: 'Bench Press', sets: 3, reps: '5' }] },
    { label: 'Lower', exercises: [{ name: 'Squat', sets: 3, reps: '5' }] },
  ];
  const createdAt = new Date().toISOString();
  await lifter.push('plan', { id: 'meet', goal: 'First meet', daysPerWeek: 2, days, createdAt });

  await page.goto(`/analysis/${id}`);
  await button(page, 'Add to plan day Lower').click();
  await button(page, 'Add to squat warm-up').click();
  await expect(button(page, 'In squat warm-up')).toBeDisabled();
  await expect
    .poll(async () => (await lifter.list('warmupRoutine'))[0]?.steps.map(({ name }) => name))
    .toEqual(expect.arrayContaining(correctives.map(({ name }) => name)));

  await page.goto('/plan/meet');
  await button(page, 'Start Lower').click();
  await expect(page.getByRole('heading', { name: correctives[0].name })).toBeVisible();
  const squat = page.getByRole('group', { name: 'Squat', exact: true });
  await expect(squat).toContainText(cues[0].text);
  await setRow(page, 'Squat', 1).weight.fill('92.5');
  await squat.getByRole('button', { name: 'Film this set' }).click();
  await expect(page).toHaveURL('/analysis/new?lift=squat&loadKg=92.5&reps=5&from=workout');
  await button(page, 'Go back').click();
  await expect(setRow(page, 'Squat', 1).weight).toHaveValue('92.5');
});
