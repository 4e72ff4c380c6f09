import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makePlaybackCopy, probeVideo } from '@midfoot/motion';
import { afterAll, expect, test } from 'vitest';
import { decodeFrames } from '../../packages/motion/src/video/decode';
import { nearestTo, toRgb } from '../../packages/motion/src/video/frame';
import { copyOf, H264, PHONE_COPIES, toHdr } from '../support/clip-copies';
import { testCard } from './test-card';

const folder = await mkdtemp(join(tmpdir(), 'midfoot-formats-'));
afterAll(() => rm(folder, { recursive: true }));

const framesOf = async (file) => decodeFrames(file, await probeVideo(file));
const card = await testCard();
const original = await framesOf(card);

async function playbackCopyOf(file) {
  const copy = join(folder, randomUUID());
  await makePlaybackCopy(file, copy);
  return copy;
}

/** The mean difference in red, green and blue, out of 255. */
function difference(a, b) {
  const expected = toRgb(b);
  return (
    toRgb(a).reduce((sum, value, at) => sum + Math.abs(value - expected[at]), 0) / expected.length
  );
}

/** The time that the test card's square shows. */
const shownSec = ({ planes, width }) =>
  planes.subarray(26 * width, 27 * width).findIndex((brightness) => brightness > 180) / 30;

const { mirrored: _, '480p': __, ...sameSizeCopies } = PHONE_COPIES;

test.each(
  Object.entries({
    ...sameSizeCopies,
    HDR10: (source) => copyOf(source, toHdr('smpte2084')),
    '24 fps': () => testCard({ fps: 24 }),
    'full range': (source) => copyOf(source, `${H264} -pix_fmt yuvj420p`),
    'wide pixels': (source) => copyOf(source, `-vf scale=128:96 ${H264}`),
  }),
)('%s: measured and played upright, in its colours and on time', async (_name, copy) => {
  const file = await copy(card);
  for (const frames of [await framesOf(file), await framesOf(await playbackCopyOf(file))]) {
    expect(frames[0]).toMatchObject({ width: 160, height: 96 });
    expect(frames.length).toBeGreaterThan(44);
    expect(difference(nearestTo(frames, 2), nearestTo(original, 2))).toBeLessThan(7);
    for (const frame of frames) expect(Math.abs(shownSec(frame) - frame.atSec)).toBeLessThan(0.07);
  }
});

test('a picture that starts after the sound has the same clock in the playback copy', async () => {
  const late = await copyOf(card, '-f lavfi -i sine=d=4 -c:v copy', '-itsoffset 0.4');
  const [measured, played] = [await framesOf(late), await framesOf(await playbackCopyOf(late))];
  for (const frames of [measured, played])
    expect(shownSec(nearestTo(frames, 2))).toBeCloseTo(1.6, 1);
});

test('the playback copy is H.264 with its index first, and no place or device', async () => {
  const tags =
    '-metadata location=+48.8577+002.2950/ -metadata model=Pixel -metadata:s:v handler_name=Pixel';
  const tagged = await copyOf(await PHONE_COPIES.HEVC(card), `-c copy ${tags} -f mov`);
  expect(await readFile(tagged, 'latin1')).toMatch(/Pixel.*48\.8577/s);
  const copy = await readFile(await playbackCopyOf(tagged), 'latin1');
  expect(copy).toMatch(/moov.*avc1.*mdat/s);
  expect(copy).not.toMatch(/48\.8577|Pixel|loci/);
});

test('an abandoned playback copy leaves no file', async () => {
  const [long, copy] = [
    await copyOf(await testCard({ fps: 240 }), '-c copy', '-stream_loop 17'),
    join(folder, 'copy'),
  ];
  await expect(makePlaybackCopy(long, copy, AbortSignal.timeout(300))).rejects.toThrow('timeout');
  expect(existsSync(copy)).toBe(false);
});
