import { videoLengthProblem, videoSizeProblem } from '@midfoot/shared';
import type { LocalMedia, MediaKind } from '@/platform/media-picker';

const VIDEO_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v'];

export const WRONG_FORMAT: Record<MediaKind, string> = {
  video: 'Choose an mp4 or mov video.',
  photo: 'Choose a JPEG, PNG, WebP or HEIC photo.',
};

/** Why a file is not worth sending, or `null`. The server checks again, from the bytes. */
export function mediaProblem(kind: MediaKind, { mimeType, bytes, durationSec }: LocalMedia) {
  if (kind === 'photo') return bytes === 0 ? 'This file is empty.' : null;
  if (mimeType && !VIDEO_TYPES.includes(mimeType)) {
    return `This is a ${mimeType.replace(/^.*\/(x-)?/, '')} file. ${WRONG_FORMAT.video}`;
  }
  return (
    (durationSec === undefined ? null : videoLengthProblem(durationSec)) ??
    (bytes === undefined ? null : videoSizeProblem(bytes))
  );
}
