import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { ApiError } from '../http/api-error';
import { CONTENT_TYPES } from './formats';
import type { ByteRange } from './stores/media-store';
import type { MediaFile } from './tables';

/** A malformed header, or one with several ranges, gets the whole file, as HTTP allows. */
export function requestedRange(request: Request, { bytes }: MediaFile): ByteRange | undefined {
  const ranges = request.range(bytes, { combine: true });
  if (ranges === -1) {
    throw new ApiError(416, 'bad-range', `This file has ${bytes} bytes.`, {
      'Content-Range': `bytes */${bytes}`,
    });
  }
  const isSingle = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSingle ? ranges[0] : undefined;
}

export async function sendMedia(
  response: Response,
  file: MediaFile,
  body: Readable,
  range?: ByteRange,
) {
  response.set({
    'Content-Type': CONTENT_TYPES[file.format],
    'Content-Length': range ? range.end - range.start + 1 : file.bytes,
    'Content-Disposition': `attachment; filename="${file.path}"`,
    'Accept-Ranges': 'bytes',
  });
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${file.bytes}`);
    response.append('Cache-Control', 'no-transform');
  }
  // Players hang up whenever they seek. Whichever end failed, both are closed by now.
  await pipeline(body, response).catch(() => {});
}
