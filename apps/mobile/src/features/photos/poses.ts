import { capitalize, formatDay, PHOTO_POSES, type ProgressPhoto } from '@midfoot/shared';

export type PhotoDetails = Pick<ProgressPhoto, 'pose' | 'takenAt'>;

export const POSES = PHOTO_POSES.map((value) => ({ value, label: capitalize(value) }));

export const describePhoto = ({ pose, takenAt }: PhotoDetails) =>
  `${capitalize(pose)} photo, ${formatDay(takenAt)}`;
