import type { Readable } from 'node:stream';
import { VIDEO_LIMITS } from '@midfoot/shared';
import { pairs } from 'd3-array';
import { blameVideo, inputArgs, runTool } from './ffmpeg';
import type { Frame } from './frame';
import { pictureFilters, sizeWithin } from './picture-filters';
import type { VideoInfo } from './probe';
import { damagedVideo } from './video-error';

/** Frames kept per second. A rep's turnaround lasts several of them. */
export const FRAME_RATE = 15;
const MOST_PIXELS = 768 * 432;
/** All frames stay in memory, at 1.5 bytes a pixel, so those of a long clip are a little smaller. */
const MOST_PIXELS_IN_ALL = 200e6;
const MOST_FRAMES = (VIDEO_LIMITS.maxSec + 1) * FRAME_RATE;
const LONGEST_GAP_SEC = 0.5;
const DECODE_CAP_SEC = 120;

/** Decoding work whose result would be thrown away. */
function shortcuts({ width, height, fps }: VideoInfo): string[] {
  return [
    // Shrinking to half size or less smooths block edges as well as the codec's own filter would.
    ...(width * height >= MOST_PIXELS * 4 ? ['-skip_loop_filter', 'all'] : []),
    ...(fps > FRAME_RATE * 3 ? ['-skip_frame', 'noref'] : []),
  ];
}

const tick = (time: string) => `floor(${time}*${FRAME_RATE}+0.1)`;
/** Keeps the first frame of each tick, and logs the time at which it was really filmed. */
const THINNING_FILTERS = [
  `select='isnan(prev_selected_t)+gt(${tick('t')},${tick('prev_selected_t')})'`,
  'metadata=mode=add:key=kept:value=1',
  "metadata=mode=print:key=kept:direct=1:file='pipe\\:2'",
];

async function readPictures(stdout: Readable, bytesEach: number): Promise<Uint8Array[]> {
  const pictures: Uint8Array[] = [];
  let picture = new Uint8Array(bytesEach);
  let filled = 0;
  for await (const chunk of stdout as AsyncIterable<Buffer>) {
    for (let used = 0; used < chunk.length;) {
      const copied = chunk.copy(picture, filled, used);
      used += copied;
      filled += copied;
      if (filled < bytesEach) continue;
      pictures.push(picture);
      picture = new Uint8Array(bytesEach);
      filled = 0;
    }
  }
  return pictures;
}

/** Decodes the clip once, into small frames that every later step shares. */
export async function decodeFrames(
  file: string,
  video: VideoInfo,
  signal?: AbortSignal,
): Promise<Frame[]> {
  const pixelsEach = MOST_PIXELS_IN_ALL / (video.durationSec * FRAME_RATE);
  const size = sizeWithin(video, Math.min(MOST_PIXELS, pixelsEach));
  const { output: pictures, log } = await runTool(
    'ffmpeg',
    [
      // Filters work in one slice per thread, and the seams must not depend on the machine.
      ...['-filter_threads', '4', ...shortcuts(video)],
      ...inputArgs(file),
      ...['-map', '0:V:0', '-vf', [...THINNING_FILTERS, ...pictureFilters(video, size)].join()],
      ...['-fps_mode', 'passthrough', '-frames:v', String(MOST_FRAMES), '-f', 'rawvideo', 'pipe:1'],
    ],
    {
      urgency: 'score',
      capSec: DECODE_CAP_SEC,
      signal,
      read: (stdout) => readPictures(stdout, size.width * size.height * 1.5),
    },
  ).catch(blameVideo);
  const times = [...log.matchAll(/pts_time:(\S+)/g)].map(([, time]) => Number(time));
  // ffmpeg complains and skips what it cannot decode, and a score for part of a set would mislead.
  // A gap without a complaint is only a screen recording in which nothing changed.
  const hasGap = pairs([0, ...times, video.durationSec]).some(
    ([from, to]) => to - from > LONGEST_GAP_SEC,
  );
  if (pictures.length === 0 || (hasGap && /^(?!frame:|kept=)./m.test(log))) throw damagedVideo();
  return pictures.map((planes, at) => ({ ...size, planes, atSec: times[at] ?? 0 }));
}
