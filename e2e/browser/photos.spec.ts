import sharp from 'sharp';
import {
  acceptAiNotice,
  button,
  expect,
  expectUsable,
  pickFromLibrary,
  tab,
  test,
  text,
} from './support';

/** Stored on its side with a rotation tag, as phones save an upright photo. */
const phonePhoto = () =>
  sharp({ create: { width: 400, height: 300, channels: 3, background: '#567' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

async function openPhotos(page) {
  await page.goto('/');
  await tab(page, 'Progress').click();
  await tab(page, 'Photos').click();
}

test('a photo added offline uploads later, and can be retagged and deleted', async ({
  page,
  context,
  lifter,
}) => {
  await openPhotos(page);
  await button(page, 'Add photo').click();
  await context.setOffline(true);
  await pickFromLibrary(page, {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await phonePhoto(),
  });
  await page.getByRole('radio', { name: 'Side' }).click();
  await page.getByLabel('Taken on').fill('2023-06-12');
  await expectUsable(page);
  await button(page, 'Save photo').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(text(page, 'Needs connection')).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Side · 12 Jun').click();
  await expect(page.getByRole('img', { name: /^Side photo/ }).last()).toHaveJSProperty(
    'naturalHeight',
    400,
  );
  await expectUsable(page);
  await page.getByRole('radio', { name: 'Back' }).click();
  await expect
    .poll(() => lifter.list('progressPhoto'))
    .toMatchObject([{ pose: 'back', takenAt: '2023-06-12' }]);

  const [{ path }] = await lifter.list('progressPhoto');
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Take your first photo')).toBeVisible();
  await expect.poll(async () => (await lifter.fetch('GET', `/media/${path}`)).status).toBe(404);
});

test('two photos are compared, and get feedback', async ({ page, lifter }) => {
  await acceptAiNotice(lifter);
  for (const [day, pose, weightKg] of [
    ['2023-01-02', 'side', 85],
    ['2023-03-01', 'front', 84],
    ['2023-04-15', 'front', 83],
    ['2023-05-30', 'front', 81.5],
  ]) {
    await lifter.push('progressPhoto', {
      ...(await lifter.upload(await phonePhoto())),
      pose,
      takenAt: day,
    });
    await lifter.push('bodyEntry', { date: day, weightKg, measurements: [] });
  }
  const figure = (name) => page.getByRole('group', { name });
  await openPhotos(page);
  await expect(button(page, /^\w+ · \d/)).toHaveCount(4);
  await expectUsable(page);
  await page.getByRole('radio', { name: 'Front' }).click();
  await expect(button(page, /^\w+ · \d/)).toHaveCount(3);

  await button(page, 'Compare').click();
  await expect(figure('Time between: 90 days')).toBeVisible();
  await expect(figure('Weight change: −2.5 kg')).toBeVisible();
  await button(page, 'Analyze comparison').click();
  await expect(text(page, 'from 84 kg to 81.5 kg')).toBeVisible();

  await button(page, /^Change left photo/).click();
  await button(page, 'Front · 15 Apr').click();
  await expect(figure('Time between: 45 days')).toBeVisible();
  await expectUsable(page);
  await button(page, 'Front 1 Mar 2023 → 30 May 2023').click();
  await expect(text(page, 'from 84 kg to 81.5 kg')).toBeVisible();

  await button(page, 'Go back').click();
  await button(page, 'AI feedback').click();
  await button(page, 'Get AI feedback').click();
  await expect(text(page, '90 days later')).toBeVisible();
  await button(page, 'Go back').click();
  await button(page, 'Front · 15 Apr').click();
  await button(page, 'Newer photo').click();
  await expect(text(page, '90 days later')).toBeVisible();
});
