import type { FormAnalysis, NewAnalysis } from '@midfoot/shared';
import { api } from '@/api';
import { UploadQueue } from '@/features/media/upload-queue';
import { receiveRecord } from '@/sync';

export type ClipDetails = Omit<NewAnalysis, 'id' | 'videoPath'>;

/** The analyses that are still `uploading`. */
export const clipUploads = new UploadQueue<ClipDetails>(
  'clips',
  async ({ id, details }, { path }) => {
    const body: NewAnalysis = { ...details, id, videoPath: path };
    receiveRecord('formAnalysis', await api<FormAnalysis>('POST', '/analyses', { body }));
  },
);
