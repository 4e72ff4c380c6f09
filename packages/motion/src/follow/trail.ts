// Follows one person: first in long strides, then by halving the gaps where something happens. A
// frame inside a gap is framed from both its neighbours, and all gaps can be worked on at once.
import type { Crop } from '../pose/estimator';
import { distance } from '../scoring/body/geometry';
import type { Frame } from '../video/frame';
import type { Reel, Sighting } from './reel';
import { cropAround, cropBetween } from './framing';
import { type Known, seek } from './seek';

/** In frames, at 15 a second. */
export const STRIDE = 8;
const WIDEST_MOVING_GAP_SEC = 0.32;
const WIDEST_STILL_GAP_SEC = 0.68;
/** Lost for longer than this, the person was out of sight rather than missed. */
const WIDEST_FILLED_GAP = 4 * STRIDE;
const SKIPPED_WHILE_AWAY = 2;

const REMEMBERED = 4;

/** Whether to look at a frame between these two. */
export type WantsMore = (from: Frame, to: Frame, crop: Crop) => boolean;

async function fillGap(
  reel: Reel,
  [before, after]: [Sighting, Sighting],
  wantsMore: WantsMore,
  [from, to] = [before.index, after.index],
): Promise<Sighting[]> {
  if (to - from < 2 || to - from > WIDEST_FILLED_GAP) return [];
  const crop = cropBetween(before.joints, after.joints, reel);
  if (!wantsMore(reel.frame(from), reel.frame(to), crop)) return [];
  const middle = (from + to) >> 1;
  const found = await seek(reel, middle, [crop], [before, after]);
  const [earlier, later] = await Promise.all([
    fillGap(reel, [before, found ?? after], wantsMore, [from, middle]),
    fillGap(reel, [found ?? before, after], wantsMore, [middle, to]),
  ]);
  return earlier.concat(found ?? [], later);
}

/** The trail with more sightings wherever they are wanted. */
export async function fillTrail(reel: Reel, trail: Sighting[], wantsMore: WantsMore) {
  const stretches = trail.map(async (before, at) => {
    const after = trail[at + 1];
    return [before, ...(after ? await fillGap(reel, [before, after], wantsMore) : [])];
  });
  return (await Promise.all(stretches)).flat();
}

async function stride(reel: Reel, index: number, recent: Known) {
  const [last] = recent;
  const crop = cropAround(last.joints, reel);
  // A passer-by may just have drawn the crop away. Once lost, the camera may have swung instead.
  const secondTry =
    Math.abs(index - last.index) === 2 * STRIDE
      ? { ...crop, side: 1.6 * crop.side }
      : cropAround((recent.at(-1) ?? last).joints, reel);
  const found = await seek(reel, index, [crop, secondTry], recent);
  if (!found) return undefined;
  const centred = cropAround(found.joints, reel);
  if (distance(centred, crop) < crop.side / 8) return found;
  return (await seek(reel, index, [centred], [found])) ?? found;
}

async function walk(reel: Reel, [index, ...further]: number[], recent: Known): Promise<Sighting[]> {
  if (index === undefined) return [];
  const found = await stride(reel, index, recent);
  const [last] = recent;
  if (!found) {
    const isOutOfSight = Math.abs(index - last.index) > WIDEST_FILLED_GAP;
    return walk(reel, further.slice(isOutOfSight ? SKIPPED_WHILE_AWAY : 0), recent);
  }
  const moves: WantsMore = (from, to, crop) =>
    to.atSec - from.atSec > WIDEST_STILL_GAP_SEC ||
    (to.atSec - from.atSec > WIDEST_MOVING_GAP_SEC && !reel.isStill(from, to, crop));
  const [between, beyond] = await Promise.all([
    fillGap(reel, last.index < index ? [last, found] : [found, last], moves),
    walk(reel, further, [found, ...recent.slice(0, REMEMBERED - 1)]),
  ]);
  return [found, ...between, ...beyond];
}

/** That person from one end of the clip to the other, about four times a second while they move. */
export async function followPerson(reel: Reel, start: Sighting): Promise<Sighting[]> {
  const last = reel.frames.length - 1;
  const stops = [...reel.frames.keys()].filter((at) => at % STRIDE === 0 || at === last);
  const [earlier, later] = await Promise.all([
    walk(reel, stops.filter((at) => at < start.index).reverse(), [start]),
    walk(
      reel,
      stops.filter((at) => at > start.index),
      [start],
    ),
  ]);
  return [...earlier, start, ...later].sort((a, b) => a.index - b.index);
}
