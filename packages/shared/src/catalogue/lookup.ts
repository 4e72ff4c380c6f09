import type { CustomExercise } from '../contracts';
import { CATALOGUE } from './catalogue';
import { type Exercise, fromCustom } from './exercise';
import { meaningOf, termsOf } from './vocabulary';

const withoutCaseOrSpaces = (name: string) => name.toLowerCase().replace(/[\s-]+/g, '') || name;

/** Everything that names this exercise: each alias, with and without its equipment. */
export const meaningsOf = (exercise: Exercise) =>
  [exercise.name, ...exercise.aliases].map(termsOf).flatMap((terms) => {
    const equipment = exercise.equipment === 'pull-up bar' ? 'bodyweight' : exercise.equipment;
    return [meaningOf(terms), meaningOf([...terms, equipment])];
  });

const indexBy = (keysOf: (exercise: Exercise) => string[]) =>
  new Map(CATALOGUE.flatMap((exercise) => keysOf(exercise).map((key) => [key, exercise])));

let bySpelling: Map<string, Exercise> | undefined;
let byMeaning: Map<string, Exercise> | undefined;

function inCatalogue(name: string): Exercise | undefined {
  bySpelling ??= indexBy(({ name, aliases }) => [name, ...aliases].map(withoutCaseOrSpaces));
  return (
    bySpelling.get(withoutCaseOrSpaces(name)) ??
    (byMeaning ??= indexBy(meaningsOf)).get(meaningOf(termsOf(name)))
  );
}

const MOST_REMEMBERED = 5000;
const identities = new Map<string, { key: string; exercise: Exercise | undefined }>();

// A log repeats a few hundred names tens of thousands of times.
function identify(name: string) {
  let identity = identities.get(name);
  if (!identity) {
    const exercise = inCatalogue(name);
    identity = { key: withoutCaseOrSpaces(exercise?.name ?? name), exercise };
    if (identities.size >= MOST_REMEMBERED) identities.clear();
    identities.set(name, identity);
  }
  return identity;
}

/** The identity of a lift: equal for every name of one exercise. It is not for display. */
export const liftKey = (name: string) => identify(name).key;

/** The catalogue's exercise of this name, or else the lifter's own. It never guesses. */
export function findExercise(
  name: string,
  custom: readonly CustomExercise[] = [],
): Exercise | undefined {
  const { key, exercise } = identify(name);
  if (exercise) return exercise;
  const own = custom.find((candidate) => liftKey(candidate.name) === key);
  return own && fromCustom(own);
}
