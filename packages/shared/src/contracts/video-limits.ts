import { describeOversize } from '../units/wording';

export const VIDEO_LIMITS = { minSec: 3, maxSec: 60, maxBytes: 200 * 1024 ** 2 } as const;

/** Why a clip's length is refused, judged to a tenth of a second, or `null` if it passes. */
export function videoLengthProblem(durationSec: number): string | null {
  const seconds = Math.round(durationSec * 10) / 10;
  const { minSec, maxSec } = VIDEO_LIMITS;
  if (seconds > maxSec) return `This video is ${seconds} s long; the limit is ${maxSec} s.`;
  if (seconds < minSec) return `This video is ${seconds} s long; it must be at least ${minSec} s.`;
  return null;
}

/** Why a clip's size is refused, or `null` if it passes. */
export function videoSizeProblem(bytes: number): string | null {
  if (bytes === 0) return 'This file is empty.';
  if (bytes <= VIDEO_LIMITS.maxBytes) return null;
  return `This video is ${describeOversize(bytes, VIDEO_LIMITS.maxBytes)}.`;
}
