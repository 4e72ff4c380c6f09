import { test as base, expect, type Page } from '@playwright/test';
import type { Lifter } from '../../support/client';
import { onboardedLifter, storeSession } from './lifters';

export { expect };
export * from './audit';
export * from './form-checks';
export * from './lifters';

export const APP_URL = process.env.APP_URL ?? '';

// Chromium itself logs every refused or offline request, which tests cause on purpose.
const BROWSER_NOISE = /^Failed to load resource|^Service Worker registration blocked/;

export const test = base.extend<{ lifter: Lifter }>({
  baseURL: APP_URL,

  /** Any console error or warning fails the test. */
  page: async ({ page }, use) => {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isComplaint = ['error', 'warning'].includes(message.type());
      if (isComplaint && !BROWSER_NOISE.test(message.text())) complaints.push(message.text());
    });
    await use(page);
    expect(complaints).toEqual([]);
  },

  /** A new account's API client. The page is signed in to it from its first load. */
  lifter: async ({ page }, use) => {
    const lifter = await onboardedLifter(APP_URL);
    await storeSession(page, lifter);
    await use(lifter);
  },
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Covered screens stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });
