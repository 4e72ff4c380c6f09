import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/browser/support/chromium';

export default defineConfig({
  testDir: 'e2e/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 },
  webServer: {
    command: 'node --import tsx e2e/browser/support/serve.ts',
    // Playwright hands each named group to the tests as an environment variable.
    wait: {
      stdout: /Serving (?<APP_URL>\S+) from (?<APP_DATABASE_URL>\S+) and (?<APP_MEDIA_DIR>.+)\n/,
    },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    timeout: 120_000,
  },
});
