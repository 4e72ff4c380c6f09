export type VideoErrorCode =
  | 'video_size'
  | 'video_format'
  | 'video_cut_off'
  | 'video_damaged'
  | 'video_no_picture'
  | 'video_length'
  | 'video_pixels'
  | 'video_frame_rate'
  | 'video_too_slow';

/** The file is at fault, not the server. The message is written for the lifter. */
export class VideoError extends Error {
  override name = 'VideoError';

  constructor(
    readonly code: VideoErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const damagedVideo = (cause?: unknown) =>
  new VideoError('video_damaged', 'This video is damaged and cannot be played.', { cause });
