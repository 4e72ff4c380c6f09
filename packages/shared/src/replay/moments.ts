import type { FramePoint, MeasuredRep, Replay } from '../contracts';

/** Across a longer gap the lifter or the plate was lost, and nothing is drawn. */
const MOST_GAP_SEC = 0.5;
const EDGE_SEC = 0.1;

/** The samples either side of a moment, and how far it is from the first to the second. */
function around<Sample extends { atSec: number }>(samples: readonly Sample[], atSec: number) {
  const found = samples.findIndex((sample) => sample.atSec > atSec);
  const next = found < 0 ? samples.length : found;
  const [from, to] = [samples[next - 1], samples[next]];
  if (from && to && to.atSec - from.atSec <= MOST_GAP_SEC) {
    return { from, to, share: (atSec - from.atSec) / (to.atSec - from.atSec) };
  }
  const near = [from, to].find((sample) => sample && Math.abs(sample.atSec - atSec) <= EDGE_SEC);
  return near && { from: near, to: near, share: 0 };
}

const between = ([x1, y1]: FramePoint, [x2, y2]: FramePoint, share: number): FramePoint => [
  x1 + (x2 - x1) * share,
  y1 + (y2 - y1) * share,
];

/** The joints at a moment, in the order of `JOINTS`. Empty where the lifter was not followed. */
export function jointsAt({ poses }: Replay, atSec: number): (FramePoint | null)[] {
  const span = around(poses, atSec);
  if (!span) return [];
  return span.from.joints.map((from, index) => {
    const to = span.to.joints[index] ?? null;
    if (from && to) return between(from, to, span.share);
    return span.share < 0.5 ? from : to;
  });
}

/** The bar's path since the start of the current rep. It ends where the bar is at `atSec`. */
export function barTrailAt({ barPath }: Replay, reps: readonly MeasuredRep[], atSec: number) {
  const span = barPath && around(barPath, atSec);
  if (!span) return [];
  const sinceSec = reps.filter((rep) => rep.startSec <= atSec).at(-1)?.startSec ?? atSec;
  const passed = barPath.filter((sample) => sample.atSec >= sinceSec && sample.atSec < atSec);
  return [...passed.map(({ at }) => at), between(span.from.at, span.to.at, span.share)];
}
