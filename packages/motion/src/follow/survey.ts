// Finds the people in a clip. The model attends to whoever is in the middle of its picture, so it
// is shown the whole frame and parts of it, at several moments.
import type { Crop } from '../pose/estimator';
import type { Reel, Sighting } from './reel';
import { BENCH_TILT, cropAround, otherFraming } from './framing';
import { likeness, presence, prominence } from './likeness';
import { resemblance } from './seek';
import { STRIDE } from './trail';

/** Shares of the clip. Its ends often show someone at the phone. */
const MOMENTS = [0.26, 0.44, 0.62, 0.8];
const SPARE_MOMENTS = [0.08, 0.17, 0.53, 0.92];
const WORTH_A_LOOK = 0.3;
const SURELY_A_PERSON = 0.42;
const MOST_CLOSE_LOOKS = 8;

/** Someone who could be the lifter, and a sighting to start following them from. */
export interface Candidate {
  reel: Reel;
  start: Sighting;
  promise: number;
}

function partsOf({ width, height, mirrored, liftType }: Reel, moment: number): Crop[] {
  const [shortSide, longSide] = [Math.min(width, height), Math.max(width, height)];
  const part = (across: number, down: number, side: number) => ({
    x: width * (mirrored ? 1 - across : across),
    y: height * down,
    side,
  });
  const near = Math.max(longSide * 0.56, height * 0.75);
  const upright =
    moment % 2
      ? [part(0.25, 0.5, near), part(0.75, 0.5, near), part(0.5, 0.5, height)]
      : [part(0.5, 0.5, longSide), part(0.5, 0.6, Math.min(shortSide, height * 0.75))];
  if (liftType !== 'bench') return upright;
  const low = part(0.5, 0.65, moment % 2 ? shortSide : Math.sqrt(width * height));
  return [...upright, ...[-1.4, 1.4].map((toward) => ({ ...low, tilt: toward * BENCH_TILT }))];
}

/** A first glance can join one person's legs to another's arms; a look centred on them rarely does. */
async function lookCloser(reel: Reel, glance: Sighting): Promise<Sighting[]> {
  const crop = cropAround(glance.joints, reel);
  const crops =
    reel.liftType === 'bench' ? [crop, otherFraming(crop, glance.joints, reel)] : [crop];
  const looks = await Promise.all(crops.map((framing) => reel.look(glance.index, framing)));
  return looks
    .flatMap((people) => people.slice(0, 1))
    .filter(({ joints }) => presence(joints) > SURELY_A_PERSON);
}

async function peopleAt(reel: Reel, moments: number[]): Promise<Sighting[]> {
  const looks = moments.flatMap((share, moment) =>
    partsOf(reel, moment).map((crop) =>
      reel.look(Math.floor((share * reel.frames.length) / STRIDE) * STRIDE, crop),
    ),
  );
  const glances = (await Promise.all(looks))
    .flat()
    .filter(({ joints }) => presence(joints) > WORTH_A_LOOK)
    .sort((a, b) => prominence(b.joints, reel) - prominence(a.joints, reel));
  const distinct = glances.filter(({ index, joints }, at) =>
    glances
      .slice(0, at)
      .every((other) => other.index !== index || likeness(joints, other.joints, 0) < 0.6),
  );
  const closer = distinct.slice(0, MOST_CLOSE_LOOKS).map((glance) => lookCloser(reel, glance));
  return (await Promise.all(closer)).flat();
}

/** One person may be listed several times. */
export async function surveyPeople(reel: Reel): Promise<Candidate[]> {
  const people = await peopleAt(reel, MOMENTS);
  if (people.length === 0) people.push(...(await peopleAt(reel, SPARE_MOMENTS)));
  return people.map((start) => {
    // A passer-by is seen at one moment only.
    const stays = people.some(
      (other) => other.index !== start.index && resemblance(start, [other]) > 0.5,
    );
    return { reel, start, promise: prominence(start.joints, reel) * (stays ? 1 : 0.55) };
  });
}
