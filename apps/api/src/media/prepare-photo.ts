import { execFile } from 'node:child_process';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';
import { PROCESS_NODE_ARGS } from '@midfoot/motion';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../http/api-error';

const MOST_PIXELS = { photo: 120e6, heic: 65e6 };
const LONGEST_SIDE = { full: 2048, thumbnail: 480 };

// Beside this file in the source, and beside the bundle in a build.
const HEIC_PROCESS = join(import.meta.dirname, `heic-process${extname(import.meta.filename)}`);
const HEIC_TIME_CAP_MS = 60_000;

// Every photo is read once, so the cache would only hold memory and deleted files.
sharp.cache(false);

function damagedPhoto(): never {
  throw new ApiError(
    422,
    'photo-damaged',
    'This photo is damaged or cut off, and cannot be opened.',
  );
}

function checkPixels(pixels: number, limit: number): void {
  if (pixels <= limit) return;
  const message = `This photo has ${Math.ceil(pixels / 1e6)} megapixels; the limit is ${limit / 1e6}.`;
  throw new ApiError(422, 'photo-pixels', message);
}

async function openPhoto(file: string): Promise<Sharp> {
  // Phones often write JPEGs that draw a harmless warning, so only an error fails.
  const image = sharp(file, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(damagedPhoto);
  checkPixels(width * height, MOST_PIXELS.photo);
  return image;
}

/** sharp's own build cannot decode HEVC. */
async function openHeic(file: string): Promise<Sharp> {
  const png = `${file}.png`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...PROCESS_NODE_ARGS, HEIC_PROCESS, file, png, `${LONGEST_SIDE.full}`, `${MOST_PIXELS.heic}`],
    { timeout: HEIC_TIME_CAP_MS, killSignal: 'SIGKILL' },
  ).catch(damagedPhoto);
  checkPixels(Number.parseInt(stdout), MOST_PIXELS.heic);
  return sharp(png);
}

/** The photo and its thumbnail as upright JPEGs. sharp writes no tags unless it is asked to. */
export async function preparePhoto(file: string, kind: 'photo' | 'heic') {
  const image = await (kind === 'heic' ? openHeic(file) : openPhoto(file));
  const full = await jpegWithin(LONGEST_SIDE.full, image).catch(damagedPhoto);
  return { full, thumbnail: await jpegWithin(LONGEST_SIDE.thumbnail, sharp(full)) };
}

function jpegWithin(side: number, image: Sharp): Promise<Buffer> {
  return image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}
