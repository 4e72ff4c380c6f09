import { localDay } from '@midfoot/shared';
import { generateHistory, historyRecords } from '../../dev/demo';
import { button, expect, expectUsable, field, tab, test } from './support';

test.use({ colorScheme: 'light', viewport: { width: 320, height: 568 } });

const VIEWS = {
  Train: ['Log', 'Schedule', 'Plans', 'Warm-up'],
  Progress: ['Body', 'PRs', 'Muscles'],
  Community: ['Community'],
  Home: ['Home'],
};

test('the main screens are usable on a small phone in the light theme', async ({
  page,
  lifter,
}) => {
  const history = generateHistory({ years: 1, seed: 1, today: localDay(Date.now()) });
  await lifter.pushAll(historyRecords(history));
  await page.goto('/');
  for (const [name, views] of Object.entries(VIEWS)) {
    await tab(page, name).click();
    for (const view of views) {
      await tab(page, view).click();
      await expectUsable(page);
    }
  }

  for (const name of [/^Calendar/, /^Points/, /^(Start workout|Train anyway|Train again)/]) {
    await button(page, name).click();
    await expect(button(page, 'Go back')).toBeVisible();
    await expectUsable(page);
    await button(page, 'Go back').click();
  }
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
