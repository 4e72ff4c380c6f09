// Follows one person: first in long strides, then by halving the gaps where something happens. A
// frame inside a gap is framed from both its neighbours, and all gaps can be worked on at once.
import type { Crop } from '../pose/estimator';
import { distance } from '../scoring/body/geometry';
import type { Frame } from '../video/frame';
import type { Reel, Sighting } from './reel';
import { cropAround, likeness, presence } from './likeness';

/** In frames, at 15 a second. */
export const STRIDE = 8;
const WIDEST_MOVING_GAP_SEC = 0.32;
const WIDEST_STILL_GAP_SEC = 0.68;
/** Lost for longer than this, the person was out of sight rather than missed. */
const WIDEST_FILLED_GAP = 4 * STRIDE;

const REMEMBERED = 4;
const FAINTEST_PRESENCE = 0.25;
const SAME_PERSON = 0.2;
const CONVINCING = 0.6;

/** Whether to look at a frame between these two. */
export type WantsMore = (from: Frame, to: Frame, crop: Crop) => boolean;

/** How like the known sightings this one is, trusting the nearest in time most. */
function resemblance(sighting: Sighting, known: Sighting[]): number {
  let sum = 0;
  let weights = 0;
  for (const { joints, atSec } of known) {
    const apartSec = Math.abs(atSec - sighting.atSec);
    const weight = presence(joints) / (apartSec + 0.1);
    sum += weight * likeness(joints, sighting.joints, apartSec);
    weights += weight;
  }
  return sum / weights;
}

function recognise(people: Sighting[], known: Sighting[]): Sighting | undefined {
  const worth = (person: Sighting) =>
    resemblance(person, known) ** 2 * presence(person.joints) * person.centre.score ** 0.25;
  return people
    .filter((person) => presence(person.joints) > FAINTEST_PRESENCE)
    .filter((person) => resemblance(person, known) > SAME_PERSON)
    .sort((a, b) => worth(b) - worth(a))[0];
}

/** Looks in each crop in turn, until the person is convincingly found. */
async function seek(reel: Reel, index: number, crops: Crop[], known: Sighting[]) {
  const people: Sighting[] = [];
  for (const crop of crops) {
    people.push(...(await reel.look(index, crop)));
    const found = recognise(people, known);
    if (found && resemblance(found, known) > CONVINCING) return found;
  }
  return recognise(people, known);
}

function cropBetween(reel: Reel, before: Sighting, after: Sighting): Crop {
  const [a, b] = [cropAround(before.joints, reel), cropAround(after.joints, reel)];
  const halfway = (field: 'x' | 'y' | 'side' | 'tilt') => (a[field] + b[field]) / 2;
  return { x: halfway('x'), y: halfway('y'), side: halfway('side'), tilt: halfway('tilt') };
}

async function fillGap(
  reel: Reel,
  [before, after]: [Sighting, Sighting],
  wantsMore: WantsMore,
  [from, to] = [before.index, after.index],
): Promise<Sighting[]> {
  if (to - from < 2 || to - from > WIDEST_FILLED_GAP) return [];
  const crop = cropBetween(reel, before, after);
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

/** `recent` is newest first. The older place is tried too, in case a passer-by drew the crop away. */
async function stride(reel: Reel, index: number, recent: [Sighting, ...Sighting[]]) {
  const [last] = recent;
  const crop = cropAround(last.joints, reel);
  const older = recent
    .slice(1)
    .slice(-1)
    .map(({ joints }) => cropAround(joints, reel));
  const found = await seek(reel, index, [crop, ...older], recent);
  if (!found) return undefined;
  const centred = cropAround(found.joints, reel);
  if (distance(centred, crop) < crop.side / 8) return found;
  return (await seek(reel, index, [centred], [found])) ?? found;
}

async function walk(
  reel: Reel,
  [index, ...further]: number[],
  recent: [Sighting, ...Sighting[]],
): Promise<Sighting[]> {
  if (index === undefined) return [];
  const found = await stride(reel, index, recent);
  if (!found) return walk(reel, further, recent);
  const moves: WantsMore = (from, to, crop) =>
    to.atSec - from.atSec > WIDEST_STILL_GAP_SEC ||
    (to.atSec - from.atSec > WIDEST_MOVING_GAP_SEC && !reel.isStill(from, to, crop));
  const [last] = recent;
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
