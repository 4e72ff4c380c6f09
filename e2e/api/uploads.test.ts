import { mkdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Scratch } from '../../apps/api/src/media/scratch';
import { emptyRoomClip } from '../../dev/drawn-lifter';
import { startTestServer, uploadForm } from '../support';
import { openUpload } from './open-upload';
import { HEIC, PATIENCE, PDF, pdfOf, plainPicture } from './samples';

let server, lifter;
beforeAll(async () => {
  server = await startTestServer({ worker: false, env: { STORAGE_MB_PER_USER: '2' } });
  lifter = await server.signUp();
});
afterAll(() => server.close());

const download = async (path) => (await lifter.fetch('GET', `/media/${path}`)).arrayBuffer();
const scratchFiles = async () =>
  (await server.filesOnDisk()).filter((file) => file.includes('scratch/'));
const firstPart = (bytes) => bytes.subarray(0, bytes.length * 0.8);

describe('photos', () => {
  test.each(['jpeg', 'png', 'webp'])(
    'a %s is turned upright, sized down and untagged',
    async (format) => {
      const sideways = plainPicture(2400, 600)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } });
      const { path, thumbPath } = await lifter.upload(await sideways.toFormat(format).toBuffer());

      const photo = await sharp(await download(path)).metadata();
      const thumbnail = await sharp(await download(thumbPath)).metadata();
      expect(photo).toMatchObject({ format: 'jpeg', width: 512, height: 2048 });
      expect(thumbnail).toMatchObject({ width: 120, height: 480 });
      expect([photo.exif, thumbnail.exif]).toEqual([undefined, undefined]);
    },
  );

  test('a HEIC becomes a JPEG of the same picture', async () => {
    const { path } = await lifter.upload(HEIC);
    const pixels = await sharp(await download(path))
      .raw()
      .toBuffer();
    const lit = (pixel) => [...pixel].map((channel) => channel > 128);
    expect(pixels).toHaveLength(64 * 96 * 3);
    expect(lit(pixels.subarray(0, 3))).toEqual([true, false, false]);
    expect(lit(pixels.subarray(-3))).toEqual([false, false, true]);
  });
});

describe('a refusal names its cause and keeps nothing', () => {
  async function hugeJpeg() {
    const jpeg = await plainPicture().jpeg().toBuffer();
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    for (const offset of [5, 7]) jpeg.writeUInt16BE(20_000, frameHeader + offset);
    return jpeg;
  }

  test.each([
    ['is empty', 422, async () => new Uint8Array()],
    ['is not an mp4 or mov', 415, async () => Buffer.from('<html><script>alert(1)</script>')],
    ['video is cut off', 422, async () => firstPart(await readFile(await emptyRoomClip(3)))],
    ['is 1 s long', 422, () => emptyRoomClip(1)],
    ['photo is damaged', 422, async () => firstPart(await plainPicture(900).jpeg().toBuffer())],
    ['cannot be opened', 422, async () => firstPart(HEIC)],
    ['400 megapixels; the limit is 120', 422, hugeJpeg],
    ['PDF is 51 MB; the limit is 50 MB', 413, async () => pdfOf(51)],
  ])('%s', async (cause, status, makeFile) => {
    const before = await server.filesOnDisk();
    const answer = await lifter.call(
      'POST',
      '/media',
      await uploadForm(await makeFile(), 'lift.mp4'),
    );
    expect(answer).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
    expect(await server.filesOnDisk()).toEqual(before);
  });

  test('no file field', async () => {
    const form = new FormData();
    form.set('video', new Blob([PDF]));
    for (const body of [form, { file: 'lift.mp4' }]) {
      expect((await lifter.call('POST', '/media', body)).body.message).toContain('named "file"');
    }
  });

  test('over 200 MB, before the bytes are sent', async () => {
    const upload = openUpload(lifter, { 'content-length': 250 * 1024 ** 2 });
    const response = await upload.response;
    expect(response.statusCode).toBe(413);
    expect((await json(response)).message).toBe('This file is 250 MB; the limit is 200 MB.');
    upload.request.destroy();
  });

  test('over 200 MB, with no length declared', async () => {
    const upload = openUpload(lifter);
    const megabyte = pdfOf(1);
    for (let sent = 0; sent < 201; sent++) upload.request.write(megabyte);
    expect((await upload.response).statusCode).toBe(413);
    expect(await scratchFiles()).toEqual([]);
    upload.request.destroy();
  });

  test('full storage, until something is deleted', async () => {
    const { path } = await lifter.upload(pdfOf(1.5));
    await expect(lifter.upload(pdfOf(1))).rejects.toThrow(/413.*storage-full/);
    await lifter.ok('DELETE', `/media/${path}`);
    await lifter.upload(pdfOf(1));
  });
});

describe('an unfinished upload', () => {
  async function halfSent(sender) {
    const upload = openUpload(sender);
    upload.request.write(pdfOf(0.5));
    await expect.poll(scratchFiles, PATIENCE).toHaveLength(1);
    return upload;
  }

  test('that is cut off leaves no file', async () => {
    (await halfSent(lifter)).request.destroy();
    await expect.poll(scratchFiles, PATIENCE).toEqual([]);
  });

  test('cannot put anything back into a deleted account', async () => {
    const leaver = await server.signUp();
    const upload = await halfSent(leaver);
    await leaver.ok('DELETE', '/account');
    upload.finish();
    expect((await upload.response).statusCode).toBe(401);
    expect((await server.filesOnDisk()).join()).not.toContain(leaver.userId);
  });

  test('that a killed process left is swept, while one in progress is not', async () => {
    const upload = await halfSent(lifter);
    const abandoned = join(server.mediaDir, '.midfoot-scratch/abandoned');
    await mkdir(abandoned);
    await writeFile(join(abandoned, 'upload'), PDF);
    await utimes(abandoned, 0, 0);

    await server.api.app.get(Scratch).sweep();
    upload.finish();
    expect((await upload.response).statusCode).toBe(201);
    expect(await scratchFiles()).toEqual([]);
  });
});
