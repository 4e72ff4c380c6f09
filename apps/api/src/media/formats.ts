export const CONTENT_TYPES = {
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  mp3: 'audio/mpeg',
  json: 'application/json',
  txt: 'text/plain; charset=utf-8',
} as const;

/** Also the extension of a stored file's path. */
export type MediaFormat = keyof typeof CONTENT_TYPES;
