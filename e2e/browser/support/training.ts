import type { Page } from '@playwright/test';
import { button, field } from '.';

/** Ticks an exercise in the open picker. */
export async function tickExercise(page: Page, name: string) {
  await field(page, 'Search exercises').fill(name);
  await page.getByRole('checkbox', { name }).first().click();
}

export async function addExercise(page: Page, name: string) {
  await button(page, 'Add exercise').last().click();
  await tickExercise(page, name);
  await button(page, 'Add 1 exercise').click();
}

/** The controls of a work set in the workout editor. */
export function setRow(page: Page, exercise: string, number: number) {
  const block = page.getByRole('group', { name: exercise, exact: true });
  return {
    weight: block.getByRole('textbox', { name: `Weight of set ${number}` }),
    count: block.getByRole('textbox', { name: new RegExp(`(Reps|Seconds) of set ${number}`) }),
    tick: block.getByRole('checkbox', { name: `Log set ${number}` }),
    options: block.getByRole('button', { name: `Options for set ${number}` }),
  };
}

/** Adds an exercise to the open workout and logs its first set. */
export async function logFirstSet(page: Page, exercise: string, weight: string, count: string) {
  await addExercise(page, exercise);
  const row = setRow(page, exercise, 1);
  await row.weight.fill(weight);
  await row.count.fill(count);
  await row.tick.click();
}
