import { drawnClip } from '../../dev/drawn-lifter';
import {
  acceptAiNotice,
  analyzed,
  button,
  expect,
  expectUsable,
  test,
  text,
  videoTimes,
} from './support';

const HIGH_SQUAT = { lift: 'squat', reps: 1, faults: { shortRange: 0.8 } };

const group = (page, name) => page.getByRole('group', { name, exact: true });
const videoTime = async (page) => (await videoTimes(page))[0];
const expectTime = (page, seconds) => expect.poll(() => videoTime(page)).toBeCloseTo(seconds, 1);

test('the replay shows each finding at its moment, with the skeleton in step', async ({
  page,
  context,
  lifter,
}) => {
  const { id, measurement, cues, videoPath, playbackPath } = await analyzed(
    lifter,
    await drawnClip(HIGH_SQUAT),
  );
  const [depth, lockout] = ['depth', 'lockout'].map((name) =>
    measurement.checks.find((check) => check.id === name),
  );
  const skeletonHeight = async () => (await page.getByTestId('skeleton').boundingBox()).height;
  await page.goto('/form-check');
  await button(page, /Work on: depth/).click();

  await expectTime(page, depth.evidence.atSec);
  await expect(text(page, depth.evidence.label)).toBeVisible();
  await expect(page.getByTestId('lit-joints')).toHaveAttribute('d', /^M/);
  await expect(group(page, 'Not seen in this video')).toContainText('Film from straight in front');
  await expectUsable(page);
  const crouched = await skeletonHeight();

  await button(page, 'Next frame').click();
  const stepped = await videoTime(page);
  await button(page, 'Previous frame').click();
  expect(stepped - (await videoTime(page))).toBeCloseTo(1 / 30, 3);

  await page.getByRole('slider').click({ position: { x: 2, y: 22 } });
  await expectTime(page, 0);
  await expect.poll(skeletonHeight).toBeGreaterThan(crouched * 1.1);

  await button(page, 'Speed: 1×').click();
  await button(page, /^Rep 1/).click();
  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 0.5);
  await expect.poll(skeletonHeight, { intervals: [50] }).toBeLessThan(crouched * 1.1);
  await expect(button(page, 'Play video')).toBeVisible();
  await expectTime(page, measurement.reps[0].endSec);

  await page.getByRole('checkbox', { name: cues[0].text }).click();
  await expect(page.locator('video')).not.toBeInViewport();
  await button(page, new RegExp(`^${lockout.title}`)).click();
  await expect(page.getByTestId('replay-overlay')).toBeInViewport({ ratio: 0.99 });
  await expect(text(page, lockout.evidence.label)).toBeInViewport();
  await expectTime(page, lockout.evidence.atSec);

  await expect.poll(async () => (await lifter.list('formAnalysis'))[0].cues[0].checked).toBe(true);
  await context.route('**/media/**', (route) => route.abort());
  await page.goto(`/analysis/${id}?at=1.5`);
  await expectTime(page, 1.5);
  await expect(page.getByRole('checkbox', { name: cues[0].text })).toBeChecked();

  await button(page, 'Delete form check').click();
  await button(page, 'Delete').click();
  for (const path of [videoPath, playbackPath]) {
    await expect.poll(async () => (await lifter.fetch('GET', `/media/${path}`)).status).toBe(404);
  }
});

test('two videos play together, with what changed and a saved comparison', async ({
  page,
  context,
  lifter,
}) => {
  await acceptAiNotice(lifter);
  const before = await analyzed(lifter, await drawnClip(HIGH_SQUAT), { date: '2023-06-12' });
  const after = await analyzed(lifter, await drawnClip({ lift: 'squat', reps: 1 }));
  const lead = after.measurement.reps[0].startSec - before.measurement.reps[0].startSec;
  const gap = () => videoTimes(page).then(([left, right]) => right - left);
  await page.goto('/form-check');
  await button(page, /^Squat/)
    .first()
    .click();
  await expect(group(page, 'Since last time')).toContainText(/Depth.*Improved/);

  await button(page, 'Compare').click();
  await expect(group(page, 'What changed')).toContainText(/Depth.*→ Passed.*Improved/);
  await expect.poll(gap).toBeCloseTo(lead, 1);
  await button(page, 'Move right video forward').click({ clickCount: 3, delay: 30 });
  await page.getByRole('slider').click();
  await expect.poll(gap).toBeCloseTo(lead + 0.3, 1);
  const [, scrubbedTo] = await videoTimes(page);
  await button(page, 'Play video').click();
  await expect
    .poll(async () => Math.min(...(await videoTimes(page))))
    .toBeGreaterThan(scrubbedTo + 0.5);
  await expect(button(page, 'Play video')).toBeVisible();

  await context.setOffline(true);
  await expect(text(page, 'Needs connection')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Analyze comparison').click();
  const feedback = text(page, `The first set scored ${before.score}`);
  await expect(feedback).toBeInViewport();
  await expectUsable(page);
  expect(await lifter.list('comparison')).toMatchObject([
    { kind: 'video', leftId: before.id, rightId: after.id },
  ]);

  await page.reload();
  await expect(feedback).toBeVisible();
  await button(page, 'Delete comparison').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Analyze comparison')).toBeVisible();
  await expect.poll(() => lifter.list('comparison')).toEqual([]);
});
