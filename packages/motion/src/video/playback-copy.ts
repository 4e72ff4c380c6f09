import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { inputArgs, runTool } from './ffmpeg';
import { pictureFilters, sizeWithin } from './picture-filters';
import { probeVideo, type VideoInfo } from './probe';

const MOST_PIXELS = 1280 * 720;
const MOST_FPS = 60;
const COPY_CAP_SEC = 600;

/** The steady rate of the playback copy: the lowest usual one that keeps every frame. */
export const playbackFps = ({ fps }: VideoInfo) =>
  [24, 25, 30, 50].find((rate) => fps < rate + 0.5) ?? MOST_FPS;

/**
 * Writes an upright, silent H.264 mp4 with none of the upload's tags. A moment in it has the same
 * time as in the measurement.
 */
export async function makePlaybackCopy(
  file: string,
  outFile: string,
  signal?: AbortSignal,
): Promise<void> {
  const video = await probeVideo(file, signal);
  const fps = playbackFps(video);
  const filters = [
    `fps=${fps}:start_time=0`,
    ...pictureFilters(video, sizeWithin(video, MOST_PIXELS)),
    'setsar=1',
    'sidedata=mode=delete',
  ];
  try {
    await runTool(
      'ffmpeg',
      [
        ...inputArgs(file),
        ...['-map', '0:V:0', '-map_metadata', '-1', '-map_chapters', '-1', '-vf', filters.join()],
        // Frequent key frames and no B-frames let a player show any frame at once.
        ...['-c:v', 'libx264', '-preset', 'superfast', '-crf', '25', '-g', '10', '-bf', '0'],
        ...['-t', `${video.durationSec + 1}`, '-movflags', '+faststart'],
        ...['-f', 'mp4', '-y', `file:${resolve(outFile)}`],
      ],
      { urgency: 'background', capSec: COPY_CAP_SEC, signal, read: text },
    );
  } catch (error) {
    await rm(outFile, { force: true });
    throw error;
  }
}
