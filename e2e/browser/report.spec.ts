import { readFile } from 'node:fs/promises';
import { localDay, shiftDay } from '@midfoot/shared';
import type { Page } from '@playwright/test';
import { generateHistory, historyRecords } from '../../dev/demo';
import { set, workout } from '../../packages/shared/src/training/test-logs';
import { pdfPages } from '../support/pdf';
import { button, expect, expectUsable, test, text } from './support';

const preview = (page: Page) => page.getByTitle('Report preview').contentFrame();

async function savePdf(page: Page) {
  const downloading = page.waitForEvent('download', { timeout: 60_000 });
  await button(page, 'Share/Save').click({ timeout: 60_000 });
  const download = await downloading;
  const pages = await pdfPages(await readFile(await download.path()));
  return { name: download.suggestedFilename(), pages };
}

/** Presses Print, and gives the text of the document that the browser starts to print. */
async function printedText(page: Page) {
  const printing = await page.evaluateHandle(() => ({
    text: new Promise((resolve) => {
      const watch = ({ target: { contentWindow: frame } }) =>
        // A frame without scripts fires no listeners, not even for `beforeprint`.
        frame && (frame.print = () => resolve(frame.document.body.textContent));
      document.addEventListener('load', watch, true);
    }),
  }));
  await button(page, 'Print').click();
  return printing.evaluate((held) => held.text);
}

/** Blocks are given their heights unmeasured, so this is what holds the styles to them. */
const clippedBlocks = (page: Page) =>
  preview(page)
    .locator('.block')
    .evaluateAll((blocks) =>
      blocks
        .filter(
          (block) =>
            block.scrollHeight > block.clientHeight + 1 ||
            block.scrollWidth > block.clientWidth + 1,
        )
        .map((block) => block.textContent),
    );

test('acceptance 10: Report', async ({ page, lifter }) => {
  const today = localDay(Date.now());
  const fromDate = shiftDay(today, -29);
  await lifter.pushAll(historyRecords(generateHistory({ years: 1, seed: 2, today })));
  await page.goto('/');
  await button(page, /^Report/).click();
  await expect(page.getByRole('radio', { name: 'Last 30 days' })).toBeChecked();
  await button(page, 'Generate').click();

  await expect(preview(page).getByRole('heading', { name: 'Training report' })).toBeVisible();
  const { name, pages } = await savePdf(page);
  expect(name).toBe(`midfoot-report-${fromDate}-to-${today}.pdf`);
  expect(pages[0]).toContain('Training report Sam');
  await expect(preview(page).locator('.page')).toHaveCount(pages.length);
  expect(await clippedBlocks(page)).toEqual([]);
  expect(await printedText(page)).toContain('Strength and PRs');
  expect(await lifter.list('report')).toMatchObject([{ fromDate, toDate: today }]);
  await expectUsable(page);

  await page.goBack();
  await expect(text(page, 'Your reports')).toBeVisible();
  await expectUsable(page);
});

test('a report made offline is previewed, printed, saved later, reopened and deleted', async ({
  page,
  lifter,
}) => {
  const name = `<b>${'W'.repeat(100)}</b> 💪`;
  await lifter.push(
    'workout',
    workout(shiftDay(localDay(Date.now()), -1), { [name]: [set(60, 5)] }),
  );
  await page.goto('/report');
  await page.getByLabel('To', { exact: true }).fill('2020-01-01');
  await expect(text(page, 'The first day cannot be after the last.')).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  await page.getByRole('radio', { name: 'All' }).click();

  await page.context().setOffline(true);
  await button(page, 'Generate').click();
  await expect(preview(page).getByText(name).first()).toBeVisible();
  await expect(text(page, 'Needs connection')).toBeVisible();
  expect(await clippedBlocks(page)).toEqual([]);
  expect(await printedText(page)).toContain(name);
  await page.goBack();
  await expect(text(page, 'Not saved yet · Needs connection')).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, /Today$/)).toBeVisible({ timeout: 60_000 });
  const [{ pdfPath }] = await lifter.list('report');
  await page.reload();
  await button(page, /Today$/).click();
  await expect(preview(page).getByText(name).first()).toBeVisible();

  await button(page, 'Delete report').click();
  await button(page, 'Delete').click();
  await expect.poll(async () => (await lifter.call('GET', `/media/${pdfPath}`)).status).toBe(404);
  await expect(text(page, 'Your reports')).toBeHidden();
});

// In both places it is 14 March, which it is not in UTC.
const LIFTERS = [
  {
    timezoneId: 'America/Los_Angeles',
    now: '2024-03-15T06:30:00Z',
    units: 'lb',
    best: '263.6 lb',
    volume: '1,130 lb',
    body: '181.7 lb',
    run: '3.11 mi',
    pace: '7:53 /mi',
  },
  {
    timezoneId: 'Asia/Kolkata',
    now: '2024-03-13T19:25:00Z',
    units: 'kg',
    best: '119.6 kg',
    volume: '513 kg',
    body: '82.4 kg',
    run: '5 km',
    pace: '4:54 /km',
  },
];

for (const { timezoneId, now, units, best, volume, body, run, pace } of LIFTERS) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`the PDF agrees with the screens in ${units}`, async ({ page, lifter }) => {
      const [profile] = await lifter.list('profile');
      await lifter.push('profile', { ...profile, units, updatedAt: now });
      await lifter.push(
        'workout',
        workout('2024-02-13', { Squat: [set(100, 5)] }),
        workout('2024-03-14', { Squat: [set(102.5, 5)] }),
      );
      await lifter.push('bodyEntry', { date: '2024-02-14', weightKg: 82.4 });
      await lifter.push('cardioEntry', {
        date: '2024-03-10',
        type: 'run',
        durationMin: 24.5,
        distanceKm: 5,
      });
      // `page.clock` would run timers in the preview's frame, where scripts are off.
      await page.addInitScript(
        (shiftMs) => {
          const realNow = Date.now;
          Date.now = () => realNow() + shiftMs;
        },
        Date.parse(now) - Date.now(),
      );

      const screens = {
        '/progress?view=prs': [best, run, pace, 'Sun 10 Mar'],
        '/progress?view=body': [body, 'Wed 14 Feb'],
        '/workout/2024-03-14': [volume],
      };
      for (const [address, figures] of Object.entries(screens)) {
        await page.goto(address);
        for (const figure of figures) await expect(text(page, figure).first()).toBeVisible();
      }

      await page.goto('/report');
      await button(page, 'Generate').click();
      const pdf = (await savePdf(page)).pages.join(' ');
      expect(pdf).toContain('14 Feb – 14 Mar 2024');
      expect(pdf).toContain(`VOLUME LIFTED ${volume}`);
      expect(pdf).toContain(`Squat PR ${best}`);
      expect(pdf).toContain(`LATEST WEIGHT ${body} 14 Feb 2024`);
      expect(pdf).toContain(`LONGEST RUN ${run} 10 Mar 2024 BEST PACE ${pace}`);
    });
  });
}
