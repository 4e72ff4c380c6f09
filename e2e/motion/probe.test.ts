import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { probeVideo, VideoError } from '@midfoot/motion';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { decodeFrames } from '../../packages/motion/src/video/decode';
import { copyOf } from '../support/clip-copies';
import { testCard } from './test-card';

const folder = await mkdtemp(join(tmpdir(), 'midfoot-probe-'));
afterAll(() => rm(folder, { recursive: true }));

const card = await testCard();
const indexFirst = await copyOf(card, '-c copy -movflags +faststart');

async function fileOf(bytes, name = `${randomUUID()}.mp4`) {
  await writeFile(join(folder, name), bytes);
  return join(folder, name);
}

async function oversized() {
  const file = await fileOf(await readFile(card));
  await truncate(file, 200 * 1024 ** 2 + 1);
  return file;
}

test.each([
  ['This file is empty.', () => fileOf('')],
  ['This file is not an mp4 or mov video.', () => fileOf('squat, 5 × 5 at 100 kg\n')],
  ['not an mp4 or mov', () => copyOf(card, '-c copy -f matroska')],
  ['not an mp4 or mov', () => fileOf(`ffconcat version 1.0\nfile '${card}'\n`)],
  ['is a photo', () => fileOf('\0\0\0\x10ftypheic\0\0\0\0')],
  ['has no video in it', () => copyOf([], '-f lavfi -i sine=d=4')],
  ['200.1 MB; the limit is 200 MB', oversized],
  ['90 s long; the limit is 60 s', () => testCard({ seconds: 90, fps: 1 })],
  ['60.1 s long', () => testCard({ seconds: 60.1, fps: 10 })],
  ['2.9 s long; it must be at least 3 s', () => testCard({ seconds: 2.9 })],
  [
    '5120 × 3072 pixels; the limit is 4K',
    () => copyOf(card, '-vf fps=1/3,scale=5120:3072 -preset ultrafast'),
  ],
  ['each side must be at least 64', () => testCard({ size: '160x48' })],
  ['480 frames a second; the limit is 240', () => testCard({ fps: 480 })],
  ['encoded with qtrle', () => copyOf(card, '-c:v qtrle -f mov')],
])('a refusal says: %s', async (message, make) => {
  const refusal = probeVideo(await make());
  await expect(refusal).rejects.toBeInstanceOf(VideoError);
  await expect(refusal).rejects.toThrow(message);
});

test('a file that stops short anywhere is called cut off, wherever its index lies', async () => {
  for (const bytes of [await readFile(card), await readFile(indexFirst)]) {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 8, max: bytes.length - 1 }), async (length) => {
        await expect(probeVideo(await fileOf(bytes.subarray(0, length)))).rejects.toThrow(
          'cut off',
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  }
});

test.each([0.1, 0.7])(
  'a file that is blank from %d of the way in is called damaged',
  async (share) => {
    const bytes = await readFile(indexFirst);
    const pictures = bytes.indexOf('mdat');
    const file = await fileOf(
      bytes.fill(0, Math.round(pictures + share * (bytes.length - pictures))),
    );
    await expect(probeVideo(file).then((video) => decodeFrames(file, video))).rejects.toThrow(
      'damaged',
    );
  },
);

test.each([
  ['exactly 3 s', 3, () => testCard({ seconds: 3 })],
  ['exactly 60 s', 60, () => testCard({ seconds: 60, fps: 10 })],
  ['240 fps', 3.2, () => testCard({ fps: 240 })],
  ['written in fragments', 3.2, () => copyOf(card, '-c copy -movflags frag_keyframe+empty_moov')],
  ['with a longer sound track', 3.2, () => copyOf(card, '-f lavfi -i sine=d=5 -c:v copy')],
  [
    "with a phone's own trailer",
    3.2,
    async () => fileOf([await readFile(card), 'Image_UTC_Data SEFT']),
  ],
  ['with an awkward name', 3.2, async () => fileOf(await readFile(card), "-i it's 100%d; ü.MOV")],
])('a clip %s is taken', async (_, seconds, make) => {
  const video = await probeVideo(await make());
  expect(video).toMatchObject({ width: 160, height: 96, hdr: null });
  expect(video.durationSec).toBeCloseTo(seconds, 0);
});
