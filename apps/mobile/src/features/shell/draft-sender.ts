import { useEffect } from 'react';
import { clipUploads } from '@/features/form-check/clip-uploads';
import { photoUploads } from '@/features/photos/photo-uploads';
import { reportDrafts } from '@/features/report/report-drafts';

/** Sends waiting clips, photos and reports, whichever screen is open. */
export function DraftSender() {
  useEffect(() => clipUploads.keepSending(), []);
  useEffect(() => photoUploads.keepSending(), []);
  useEffect(() => reportDrafts.keepSending(), []);
  return null;
}
