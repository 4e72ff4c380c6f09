import { localDay } from '@midfoot/shared';
import { generateHistory, historyRecords } from '../../dev/demo';
import { button, expect, expectUsable, field, tab, test } from './support';

test.use({ colorScheme: 'light', viewport: { width: 320, height: 568 } });

test('Train is usable on a small phone in the light theme', async ({ page, lifter }) => {
  const history = generateHistory({ years: 1, seed: 1, today: localDay(Date.now()) });
  await lifter.pushAll(historyRecords(history));
  await page.goto('/train');
  for (const view of ['Schedule', 'Plans', 'Warm-up', 'Log']) {
    await tab(page, view).click();
    await expectUsable(page);
  }
  await button(page, /\d+ sets$/)
    .first()
    .click();
  await button(page, 'Repeat workout').click();
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('timer')).toBeVisible();
  await expectUsable(page);
});

test('the side rail waits for an unsaved form', async ({ page, lifter }) => {
  const railLink = (name) => page.getByRole('link', { name });
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/train');
  await button(page, 'Log cardio').click();
  await field(page, 'Duration').fill('30');
  await railLink('Rewards').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Duration')).toHaveValue('30');
  await railLink('Rewards').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/rewards');
  await railLink('Home').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  expect(await lifter.list('cardioEntry')).toEqual([]);
});
