import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../http/api-error';

const MOST_MEGAPIXELS = { photo: 120, heic: 64 };
const LONGEST_SIDE = { full: 2048, thumbnail: 480 };

// Every photo is read once, so the cache would only hold memory and deleted files.
sharp.cache(false);

function damagedPhoto(): never {
  throw new ApiError(
    422,
    'photo-damaged',
    'This photo is damaged or cut off, and cannot be opened.',
  );
}

// sharp writes no EXIF, XMP or IPTC unless asked to, and converts the colours to sRGB.
const jpegWithin = (side: number, image: Sharp) =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();

/** The photo and its thumbnail as upright JPEGs, with no tags. */
export async function preparePhoto(file: string, kind: 'photo' | 'heic') {
  const image = sharp(file, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(damagedPhoto);
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels > MOST_MEGAPIXELS[kind]) {
    const message = `This photo has ${megapixels} megapixels; the limit is ${MOST_MEGAPIXELS[kind]}.`;
    throw new ApiError(422, 'photo-pixels', message);
  }
  const full = await jpegWithin(LONGEST_SIDE.full, image).catch(damagedPhoto);
  return { full, thumbnail: await jpegWithin(LONGEST_SIDE.thumbnail, sharp(full)) };
}
