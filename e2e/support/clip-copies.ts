// Copies of a clip in the forms that phones save, made by ffmpeg on first use.
import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const CACHE = join(import.meta.dirname, '../../.data/clip-copies');

export const ffmpeg = (...args: string[]) =>
  promisify(execFile)('ffmpeg', ['-v', 'error', '-nostdin', ...args], { encoding: 'buffer' });

async function cached(sources: string[], recipe: string, make: (file: string) => Promise<unknown>) {
  const hash = createHash('sha256').update(recipe);
  for (const source of sources) hash.update(await readFile(source));
  const file = join(CACHE, `${hash.digest('hex').slice(0, 16)}.mp4`);
  if (existsSync(file)) return file;
  await mkdir(CACHE, { recursive: true });
  const unfinished = join(CACHE, `${randomUUID()}.mp4`);
  await make(unfinished);
  await rename(unfinished, file);
  return file;
}

/** Options are ffmpeg's, split at spaces. The input options apply to the first source. */
export function copyOf(source: string | string[], options: string, inputOptions = '') {
  const sources = [source].flat();
  const words = (text: string) => text.split(' ').filter(Boolean);
  const inputs = [...words(inputOptions), ...sources.flatMap((path) => ['-i', path])];
  return cached(sources, inputOptions + options, (file) =>
    ffmpeg(...inputs, ...words(options), file),
  );
}

/** Sets the track header's matrix by hand, since each ffmpeg release has its own option for it. */
function withQuarterTurnTag(source: string) {
  return cached([source], 'quarter turn', async (file) => {
    const bytes = await readFile(source);
    // The picture's track comes first. A timecode track may follow it.
    const matrix = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + 44;
    [0, 1, 0, -1, 0].forEach((value, at) => bytes.writeInt32BE(value * 2 ** 16, matrix + at * 4));
    await writeFile(file, bytes);
  });
}

export const H264 = '-an -c:v libx264 -preset superfast -crf 20 -pix_fmt yuv420p';
export const HEVC = '-an -c:v libx265 -preset ultrafast -x265-params log-level=error -tag:v hvc1';

export const toHdr = (curve: 'arib-std-b67' | 'smpte2084') =>
  [
    `-vf scale=out_color_matrix=bt709,zscale=tin=709:min=709:pin=709:t=${curve}:m=2020_ncl:p=2020:npl=203,format=yuv420p10le`,
    `-color_trc ${curve} -color_primaries bt2020 -colorspace bt2020nc ${HEVC} -crf 20 -f mov`,
  ].join(' ');

export const PHONE_COPIES = {
  mirrored: (source) => copyOf(source, `-vf hflip ${H264}`),
  'rotation tag': async (source) =>
    withQuarterTurnTag(await copyOf(source, `-vf transpose=cclock ${H264}`)),
  HEVC: (source) => copyOf(source, `${HEVC} -crf 22 -f mov`),
  HDR: (source) => copyOf(source, toHdr('arib-std-b67')),
  'variable rate': (source) =>
    copyOf(source, `-vf select='lt(mod(t,2),1)+mod(n,3)' -fps_mode vfr ${H264}`),
  '120 fps': (source) => copyOf(source, `-vf fps=120 ${H264}`),
  '480p': (source) =>
    copyOf(source, `-vf scale='if(gt(iw,ih),-2,480)':'if(gt(iw,ih),480,-2)' ${H264}`),
} satisfies Record<string, (source: string) => Promise<string>>;
