import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { cameraFor, type Camera } from './camera';
import { skeletonAt } from './animation';
import { sceneSvg } from './scene';
import type { DrawnSet } from './set';
import { durationOf } from './timeline';

const FPS = 30;
const CACHE = join(import.meta.dirname, '../../.data/drawn-clips');

async function* paint(frames: string[]) {
  const painted = new Map<string, Buffer>();
  for (const [index, svg] of frames.entries()) {
    const pixels =
      painted.get(svg) ?? (await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer());
    if (frames.includes(svg, index + 1)) painted.set(svg, pixels);
    else painted.delete(svg);
    yield pixels;
  }
}

/** A clip is named after its frames, so a change to the drawing never meets a stale file. */
async function film(camera: Camera, durationSec: number, frameAt: (atSec: number) => string) {
  const frames = Array.from({ length: Math.round(durationSec * FPS) }, (_, at) =>
    frameAt(at / FPS),
  );
  const name = createHash('sha256').update(frames.join('')).digest('hex').slice(0, 16);
  const file = join(CACHE, `${name}.mp4`);
  if (existsSync(file)) return file;

  await mkdir(CACHE, { recursive: true });
  const unfinished = join(CACHE, `${randomUUID()}.part`);
  const input = `-f rawvideo -pix_fmt rgb24 -s ${camera.width}x${camera.height} -r ${FPS} -i -`;
  const output =
    '-c:v libx264 -preset veryfast -crf 20 -threads 1 -pix_fmt yuv420p -movflags +faststart -f mp4';
  const encoding = promisify(execFile)('ffmpeg', [
    ...`-v error ${input} ${output}`.split(' '),
    unfinished,
  ]);
  await Promise.all([encoding, pipeline(paint(frames), encoding.child.stdin!)]);
  await rename(unfinished, file);
  return file;
}

/** The path of an mp4 of the set, rendered on first use. */
export function drawnClip(set: DrawnSet): Promise<string> {
  const camera = cameraFor(set);
  return film(camera, durationOf(set), (atSec) => sceneSvg(camera, skeletonAt(set, atSec)));
}

/** The path of an mp4 of the same room with nobody in it. */
export function emptyRoomClip(durationSec = 4): Promise<string> {
  const camera = cameraFor({ lift: 'squat' });
  return film(camera, durationSec, () => sceneSvg(camera));
}
