import type { VideoInfo } from './probe';

export interface Size {
  width: number;
  height: number;
}

/** The video's shape in at most so many pixels, with the even sides that 4:2:0 colour needs. */
export function sizeWithin({ width, height }: Size, mostPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(mostPixels / (width * height)));
  const even = (side: number) => Math.max(2, Math.round((side * scale) / 2) * 2);
  return { width: even(width), height: even(height) };
}

/** HDR's paper white (ITU-R BT.2408), which an ordinary screen shows as its full white. */
const WHITE_NITS = 203;
const PEAK_NITS = 1000;

/** ffmpeg filters that make any video 8-bit SDR at this size. ffmpeg itself turns it upright. */
export function pictureFilters({ hdr }: VideoInfo, { width, height }: Size): string[] {
  const scale = `scale=${width}:${height}:flags=bilinear:out_range=tv`;
  if (!hdr) return [scale, 'format=yuv420p'];
  const curve = hdr === 'hlg' ? 'arib-std-b67' : 'smpte2084';
  return [
    scale,
    `zscale=tin=${curve}:min=2020_ncl:pin=2020:t=linear:p=709:npl=${WHITE_NITS}`,
    'format=gbrpf32le',
    // Mobius leaves darker tones as they are, and compresses highlights.
    `tonemap=mobius:desat=0:peak=${PEAK_NITS / WHITE_NITS}`,
    'zscale=t=709:m=709:r=tv',
    'format=yuv420p',
  ];
}
