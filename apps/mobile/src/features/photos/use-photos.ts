import { chronologically, PHOTO_POSES, type ProgressPhoto } from '@midfoot/shared';
import { useRecords } from '@/sync';

const inGridOrder = (a: ProgressPhoto, b: ProgressPhoto) =>
  chronologically(b.takenAt, a.takenAt) ||
  PHOTO_POSES.indexOf(a.pose) - PHOTO_POSES.indexOf(b.pose);

/** The newest day first, and within a day front, side and back. */
export function usePhotos(): ProgressPhoto[] {
  const photos = useRecords('progressPhoto');
  return [...photos].sort(inGridOrder);
}
