import type { Measurement } from '@midfoot/shared';
import sharp from 'sharp';
import { type Frame, nearestTo, toRgb } from './frame';

const MOST_KEY_FRAMES = 6;
const THUMBNAIL_SIDE = 480;

/** Made from bare pixels, so it carries no tag of the upload's. */
function toJpeg(frame: Frame, longestSide = Math.max(frame.width, frame.height)): Promise<Buffer> {
  const { width, height } = frame;
  return sharp(toRgb(frame), { raw: { width, height, channels: 3 } })
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** The weakest rep from end to end, and each fault's moment. The most telling comes first. */
function tellingMoments({ reps, checks }: Measurement, durationSec: number): number[] {
  const [rep] = reps.toSorted((a, b) => (a.score ?? 100) - (b.score ?? 100));
  if (!rep) return [0.42, 0.1, 0.26, 0.58, 0.74, 0.9].map((share) => share * durationSec);
  const faults = checks
    .filter(({ faultReps }) => faultReps.length > 0)
    .sort((a, b) => b.pointsLost - a.pointsLost)
    .flatMap(({ evidence }) => evidence?.atSec ?? []);
  const { startSec, turnSec, endSec } = rep;
  const halfways = [(startSec + turnSec) / 2, (turnSec + endSec) / 2];
  return [turnSec, startSec, ...halfways, ...faults, endSec];
}

/** The JPEGs of a measured clip: key frames in time order, and a thumbnail. */
export async function makeStills(frames: Frame[], measurement: Measurement, durationSec: number) {
  const moments = tellingMoments(measurement, durationSec);
  const chosen = [...new Set(moments.map((atSec) => nearestTo(frames, atSec)))]
    .slice(0, MOST_KEY_FRAMES)
    .sort((a, b) => a.atSec - b.atSec);
  const [thumbnail, ...keyFrames] = await Promise.all([
    toJpeg(nearestTo(frames, moments[0] ?? 0), THUMBNAIL_SIDE),
    ...chosen.map((frame) => toJpeg(frame)),
  ]);
  return { keyFrames, thumbnail };
}
