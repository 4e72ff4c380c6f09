import { capitalize, formatDay, PHOTO_POSES, type ProgressPhoto } from '@midfoot/shared';
import { wordOption } from '@/components';

export type PhotoDetails = Pick<ProgressPhoto, 'pose' | 'takenAt'>;

export const POSES = PHOTO_POSES.map(wordOption);

export const describePhoto = ({ pose, takenAt }: PhotoDetails) =>
  `${capitalize(pose)} photo, ${formatDay(takenAt)}`;
