import type { ProgressPhoto, PushAnswer } from '@midfoot/shared';
import { api, ApiError } from '@/api';
import { WRONG_FORMAT } from '@/features/capture/media-problem';
import { UploadQueue } from '@/features/media/upload-queue';
import { getRecord, receiveRecord } from '@/sync';
import type { PhotoDetails } from './poses';

// The record is sent here and not by the next sync, because the server clears away a file that no
// record names, and the draft is the only other copy.
export const photoUploads = new UploadQueue<PhotoDetails>(
  'photos',
  async ({ id, details }, stored) => {
    if (!stored.thumbPath) throw new ApiError(415, 'not-a-photo', WRONG_FORMAT.photo);
    if (getRecord('progressPhoto', id)) return;
    const photo: ProgressPhoto = { ...details, ...stored, id, updatedAt: new Date().toISOString() };
    const body = { records: [photo] };
    const [rejected] = (await api<PushAnswer>('PUT', '/records/progressPhoto', { body })).rejected;
    if (rejected) throw new ApiError(404, 'photo-rejected', rejected.message);
    receiveRecord('progressPhoto', photo);
  },
);
