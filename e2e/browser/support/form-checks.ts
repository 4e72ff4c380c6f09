import { randomUUID } from 'node:crypto';
import { isPending, SINGLETON_ID, type FormAnalysis, type NewAnalysis } from '@midfoot/shared';
import { expect, type FileChooser, type Page } from '@playwright/test';
import type { Lifter } from '../../support/client';

/** Sends a clip through the API, and waits for its outcome and all its media. */
export async function analyzed(lifter: Lifter, clip: string, details: Partial<NewAnalysis> = {}) {
  const id = randomUUID();
  const { path: videoPath } = await lifter.upload(clip);
  await lifter.ok('POST', '/analyses', { id, videoPath, liftType: 'squat', ...details });
  const read = () => lifter.ok<FormAnalysis>('GET', `/analyses/${id}`);
  const isBusy = (analysis: FormAnalysis) => isPending(analysis) || analysis.mediaPending;
  await expect.poll(() => read().then(isBusy), { timeout: 90_000, intervals: [200] }).toBeFalsy();
  return read();
}

export const acceptAiNotice = (lifter: Lifter) =>
  lifter.push('preferences', { id: SINGLETON_ID, aiNoticeAcceptedAt: new Date().toISOString() });

export async function pickFromLibrary(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooser).setFiles(file);
}

/** Grows by one with every upload that the page starts. */
export function watchUploads(page: Page): unknown[] {
  const uploads: unknown[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/media'))
      uploads.push(request.url());
  });
  return uploads;
}

/** Where each video on the screen is, in seconds. */
export const videoTimes = (page: Page) =>
  page
    .locator('video:visible')
    .evaluateAll((videos: HTMLVideoElement[]) => videos.map((video) => video.currentTime));
