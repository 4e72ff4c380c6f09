import { text } from 'node:stream/consumers';
import { videoLengthProblem } from '@midfoot/shared';
import { z } from 'zod';
import { checkContainer } from './container';
import { blameVideo, inputArgs, runTool } from './ffmpeg';
import { damagedVideo, VideoError } from './video-error';

/** What phones, cameras and editors put in an mp4 or mov. */
const CODECS = ['h264', 'hevc', 'av1', 'vp9', 'mpeg4', 'prores', 'mjpeg'];
/** 4K in every shape that phones offer, up to 4:3. */
const MOST_PIXELS = 4096 * 3072;
const SHORTEST_SIDE = 64;
const MOST_FPS = 240;
const PROBE_CAP_SEC = 20;

export interface VideoInfo {
  /** The size as shown: upright, in square pixels. */
  width: number;
  height: number;
  durationSec: number;
  /** The average, for a variable rate. */
  fps: number;
  /** The transfer curve of an HDR video. */
  hdr: 'hlg' | 'pq' | null;
}

/** "30000/1001" or "4:3". What ffprobe does not know becomes 0. */
const ratio = z
  .string()
  .default('')
  .transform((written) => {
    const [above = 0, below = 0] = written.split(/[/:]/).map(Number);
    return below ? above / below : 0;
  });
const figure = z.coerce.number().catch(0);

const streamSchema = z.object({
  codec_name: z.string().default('an unknown codec'),
  width: figure,
  height: figure,
  duration: figure,
  avg_frame_rate: ratio,
  sample_aspect_ratio: ratio,
  color_transfer: z.string().default(''),
  side_data_list: z.array(z.object({ rotation: figure })).default([]),
});
const reportSchema = z.object({ streams: z.array(streamSchema) });

const HDR_CURVES: Record<string, VideoInfo['hdr']> = { 'arib-std-b67': 'hlg', smpte2084: 'pq' };

function describe(stream: z.infer<typeof streamSchema>): VideoInfo {
  const across = Math.round(stream.width * (stream.sample_aspect_ratio || 1));
  const turned = stream.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return {
    width: turned ? stream.height : across,
    height: turned ? across : stream.height,
    durationSec: stream.duration,
    fps: stream.avg_frame_rate,
    hdr: HDR_CURVES[stream.color_transfer] ?? null,
  };
}

function checkLimits({ width, height, durationSec, fps }: VideoInfo, storedPixels: number): void {
  if (!storedPixels || !fps) throw damagedVideo();
  const lengthProblem = videoLengthProblem(durationSec);
  if (lengthProblem) throw new VideoError('video_length', lengthProblem);
  const size = `This video is ${width} × ${height} pixels`;
  if (storedPixels > MOST_PIXELS) {
    throw new VideoError('video_pixels', `${size}; the limit is 4K.`);
  }
  if (Math.min(width, height) < SHORTEST_SIDE) {
    throw new VideoError('video_pixels', `${size}; each side must be at least ${SHORTEST_SIDE}.`);
  }
  // A phone's clock drifts, so a 240 fps clip may average a little more.
  if (fps > MOST_FPS * 1.05) {
    throw new VideoError(
      'video_frame_rate',
      `This video has ${Math.round(fps)} frames a second; the limit is ${MOST_FPS}.`,
    );
  }
}

/** Reads what a video is from its bytes. Throws `VideoError` for one that Midfoot does not take. */
export async function probeVideo(file: string, signal?: AbortSignal): Promise<VideoInfo> {
  await checkContainer(file);
  const { output } = await runTool(
    'ffprobe',
    // The capital V leaves out cover pictures.
    [...inputArgs(file), '-select_streams', 'V:0', '-show_streams', '-of', 'json'],
    { urgency: 'request', capSec: PROBE_CAP_SEC, signal, read: text },
  ).catch(blameVideo);
  const [stream] = reportSchema.parse(JSON.parse(output)).streams;
  if (!stream) throw new VideoError('video_no_picture', 'This file has no video in it.');
  if (!CODECS.includes(stream.codec_name)) {
    throw new VideoError(
      'video_format',
      `This video is encoded with ${stream.codec_name}. Export it as H.264 or HEVC.`,
    );
  }
  const video = describe(stream);
  checkLimits(video, stream.width * stream.height);
  return video;
}
