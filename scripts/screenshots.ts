// Makes the README's picture from the built web app, the demo account and the drawn lifter.
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { seedDemo } from '../dev/demo/seed';
import { LAUNCH_OPTIONS, PHONE } from '../e2e/browser/support/chromium';
import { storeSession } from '../e2e/browser/support/lifters';
import { startTestServer } from '../e2e/support';

const ROOT = join(import.meta.dirname, '..');
const SCALE = 2;
const GAP = 32;

const press = (page: Page, name: RegExp) => page.getByRole('button', { name }).first().click();

const SCREENS: [path: string, prepare?: (page: Page) => Promise<void>][] = [
  ['/'],
  ['/form-check', (page) => press(page, /^Squat/)],
  [
    '/train?view=plans',
    async (page) => {
      await press(page, /days a week/);
      await press(page, /^Start/);
      for (const set of [0, 1]) await page.getByRole('checkbox').nth(set).click();
    },
  ],
  ['/lift?name=Squat'],
];

const server = await startTestServer({ env: { WEB_DIR: join(ROOT, 'apps/mobile/dist/web') } });
const browser = await chromium.launch(LAUNCH_OPTIONS);
const shots: Buffer[] = [];
try {
  const page = await browser.newPage({ ...PHONE, baseURL: server.url, deviceScaleFactor: SCALE });
  await storeSession(page, await seedDemo(server.url));
  for (const [path, prepare] of SCREENS) {
    await page.goto(path);
    await prepare?.(page);
    // Long enough for a video's frame and a chart to be painted.
    await page.waitForTimeout(2000);
    shots.push(await page.screenshot());
  }
} finally {
  await Promise.all([browser.close(), server.close()]);
}

const step = PHONE.viewport.width * SCALE + GAP;
const size = { width: step * shots.length + GAP, height: PHONE.viewport.height * SCALE + 2 * GAP };
await sharp({ create: { ...size, channels: 3, background: '#2A2A2A' } })
  .composite(shots.map((input, at) => ({ input, left: GAP + at * step, top: GAP })))
  .png({ palette: true })
  .toFile(join(ROOT, 'docs/screens.png'));
