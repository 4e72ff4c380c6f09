import { File, UploadType } from 'expo-file-system';
import type { UploadRequest } from './file-types';

/** Posts a file as the multipart field `file`, streamed from disk. */
export function uploadFile(
  uri: string,
  { url, headers, onProgress, signal }: UploadRequest,
): Promise<{ status: number; body: string }> {
  return new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
    },
  });
}
