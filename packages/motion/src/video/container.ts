// An mp4 or mov is a row of boxes, each opening with its length and a four-letter type.
import { type FileHandle, open } from 'node:fs/promises';
import { videoSizeProblem } from '@midfoot/shared';
import { VideoError } from './video-error';

const FIRST_BOXES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];
const VITAL_BOXES = ['ftyp', 'moov', 'moof', 'mdat'];
const PHOTO_BRANDS = ['heic', 'heix', 'mif1', 'avif'];
/** Only a file written in many fragments has more, and then ffprobe is left to judge it. */
const MOST_BOXES = 2000;

const cutOffVideo = () =>
  new VideoError(
    'video_cut_off',
    'This video is cut off: the end of the file is missing. Save or export it again.',
  );

async function readBox(file: FileHandle, start: number, fileBytes: number) {
  const { buffer } = await file.read(Buffer.alloc(16), 0, 16, start);
  const length = buffer.readUInt32BE(0);
  // A length of 1 means that a 64-bit one follows, and 0 that the box runs to the end.
  const bytes = length === 1 ? Number(buffer.readBigUInt64BE(8)) : length;
  return {
    type: buffer.toString('latin1', 4, 8),
    brand: buffer.toString('latin1', 8, 12),
    end: bytes === 0 ? fileBytes : start + bytes,
  };
}

async function checkBoxes(file: FileHandle, fileBytes: number): Promise<void> {
  const first = await readBox(file, 0, fileBytes);
  if (!FIRST_BOXES.includes(first.type)) {
    throw new VideoError('video_format', 'This file is not an mp4 or mov video.');
  }
  if (PHOTO_BRANDS.includes(first.brand)) {
    throw new VideoError('video_format', 'This file is a photo, not an mp4 or mov video.');
  }
  const found = new Set<string>();
  for (let start = 0, count = 0; start < fileBytes && count < MOST_BOXES; count++) {
    const { type, end } = await readBox(file, start, fileBytes);
    // Some phones append data of their own, which need not be a well-formed box.
    if (end > fileBytes && VITAL_BOXES.includes(type)) throw cutOffVideo();
    found.add(type);
    start = end;
  }
  if (!found.has('moov') || !found.has('mdat')) throw cutOffVideo();
}

/** Tells apart what ffprobe does not: an empty file, another format, and a video that stops short. */
export async function checkContainer(path: string): Promise<void> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const problem = videoSizeProblem(size);
    if (problem) throw new VideoError('video_size', problem);
    await checkBoxes(file, size);
  } finally {
    await file.close();
  }
}
