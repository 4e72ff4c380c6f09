// Finding someone again in another frame.
import type { Crop } from '../pose/estimator';
import { distance } from '../scoring/body/geometry';
import { clamp } from '../scoring/series';
import { otherFraming } from './framing';
import {
  along,
  bodySize,
  hasHandsUp,
  leftTheSpot,
  liesBetween,
  likeness,
  presence,
} from './likeness';
import { belowSpotter, hasSpottersTrunk, withoutStrayArms } from './on-the-bench';
import { outfitChange } from './outfit';
import type { Reel, Sighting } from './reel';

const FAINTEST_PRESENCE = 0.25;
const PLAIN_PRESENCE = 0.6;
/** Under this a second opinion is worth its cost. The model is overconfident on a bench. */
const SURE_PRESENCE = { bench: 0.85, standing: 0.68 };
const SAME_PERSON = 0.2;
const CONVINCING = 0.55;

/** Sightings of the person being looked for, the nearest in time first. */
export type Known = [Sighting, ...Sighting[]];

/** A plate changes a lifter's colours and a pan moves them. Both at once is someone else. */
const strangeness = (a: Sighting, b: Sighting) =>
  leftTheSpot(a.joints, b.joints) * clamp((outfitChange(a.outfit, b.outfit) - 0.3) / 0.3, 0, 1);

/** How like the known sightings this one is, trusting the nearest in time most. */
export function resemblance(sighting: Sighting, known: Sighting[]): number {
  let sum = 0;
  let weights = 0;
  for (const other of known) {
    const apartSec = Math.abs(other.atSec - sighting.atSec);
    const weight = presence(other.joints) / (apartSec + 0.3);
    sum +=
      weight *
      likeness(other.joints, sighting.joints, apartSec) *
      (1 - strangeness(other, sighting));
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

/** Where two opinions of a joint agree they are averaged. Otherwise the surer one stands. */
function combine(first: Sighting, second: Sighting): Sighting {
  const near = bodySize(first.joints) / 4;
  const joints = first.joints.map((a, at) => {
    const b = second.joints[at] ?? a;
    const surer = b.score > a.score ? b : a;
    if (distance(a, b) > near) return surer;
    return { ...surer, ...along(a, b, b.score ** 2 / (a.score ** 2 + b.score ** 2 || 1)) };
  });
  return { ...first, joints };
}

/** When someone else takes the model's attention, it looks again without them. */
async function lookFor(reel: Reel, index: number, crop: Crop, known: Known) {
  // Someone who chose the wrong lift, or has sat up, is not held to a bench press's shape.
  const benching = reel.liftType === 'bench' && known.some(({ joints }) => hasHandsUp(joints));
  const isSpotter = (person: Sighting) => benching && hasSpottersTrunk(person, known);
  const isStranger = (person: Sighting) =>
    presence(person.joints) > PLAIN_PRESENCE && resemblance(person, known) <= SAME_PERSON;
  const people = await reel.look(index, crop);
  const [surest] = people;
  if (surest && isSpotter(surest)) {
    people.push(...(await reel.look(index, belowSpotter(crop, known[0]))));
  } else if (surest && isStranger(surest)) {
    people.push(...(await reel.look(index, crop, surest)));
  }
  const found = recognise(
    people.filter((person) => !isSpotter(person)),
    known,
  );
  return found && benching ? withoutStrayArms(found) : found;
}

/** Neighbours that agree are a second opinion already, but they may all have a spotter's arms. */
function isSettled({ liftType }: Reel, { joints }: Sighting, [before, after = before]: Known) {
  if (liftType === 'bench') return presence(joints) >= SURE_PRESENCE.bench;
  return (
    presence(joints) >= SURE_PRESENCE.standing || liesBetween(joints, before.joints, after.joints)
  );
}

/** Looks in each crop in turn until the person is convincingly found, and again if they are unclear. */
export async function seek(
  reel: Reel,
  index: number,
  crops: [Crop, ...Crop[]],
  known: Known,
): Promise<Sighting | undefined> {
  const convincing = (person: Sighting) => resemblance(person, known) > CONVINCING;
  const better = (...people: (Sighting | undefined)[]) =>
    recognise(
      people.filter((person) => person !== undefined),
      known,
    );
  let found: Sighting | undefined;
  for (const crop of crops) {
    found = better(found, await lookFor(reel, index, crop, known));
    if (found && convincing(found)) break;
  }
  if (found && isSettled(reel, found, known)) return found;

  const second = await lookFor(reel, index, otherFraming(crops[0], known[0].joints, reel), known);
  return found && second && likeness(found.joints, second.joints, 0) > CONVINCING
    ? combine(found, second)
    : better(found, second);
}
