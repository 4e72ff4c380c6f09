import type { CustomExercise } from '../contracts';
import { CATALOGUE } from './catalogue';
import { type Exercise, fromCustom } from './exercise';
import { findExercise, liftKey } from './lookup';
import { termsOf, wordsOf } from './vocabulary';

export interface SearchOptions {
  custom?: readonly CustomExercise[];
  /** Names of exercises that the lifter has done, the latest first. */
  recent?: readonly string[];
}

interface Searchable {
  inName: string[];
  /** Also the words of its aliases, equipment and muscle groups. */
  anywhere: string[];
}

const searchables = new WeakMap<Exercise, Searchable>();

function searchable(exercise: Exercise): Searchable {
  let words = searchables.get(exercise);
  if (!words) {
    const { name, aliases, equipment, muscleGroups } = exercise;
    const spellings = (text: string) => [...wordsOf(text), ...termsOf(text)];
    words = {
      inName: [...spellings(name), wordsOf(name).join('')],
      anywhere: [...new Set([name, ...aliases, equipment, ...muscleGroups].flatMap(spellings))],
    };
    searchables.set(exercise, words);
  }
  return words;
}

/** Whether `word` starts with `typed`, but for one wrong, missing, extra or swapped letter. */
function startsRoughlyWith(word: string, typed: string): boolean {
  if (word.startsWith(typed)) return true;
  if (typed.length < 4) return false;
  let at = 0;
  while (typed[at] === word[at]) at += 1;
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (
    word.startsWith(typed.slice(at + 1), at + 1) ||
    word.startsWith(typed.slice(at), at + 1) ||
    word.startsWith(typed.slice(at + 1), at) ||
    (swapped && word.startsWith(typed.slice(at + 2), at + 2))
  );
}

const startsWith = (word: string, typed: string) => word.startsWith(typed);

/**
 * The exercises that match, in any word order and with gym shorthand: the whole name, then those
 * with the words in their name, recent ones first. Typos are forgiven when nothing matches as
 * typed. An empty query lists everything, recent ones and then A to Z.
 */
export function searchExercises(
  query: string,
  { custom = [], recent = [] }: SearchOptions = {},
): Exercise[] {
  const all = [...custom.filter(({ name }) => !findExercise(name)).map(fromCustom), ...CATALOGUE];
  const recentRank = new Map([...new Set(recent.map(liftKey))].map((key, rank) => [key, rank]));
  const recency = ({ name }: Exercise) => recentRank.get(liftKey(name)) ?? recentRank.size;
  if (!query.trim()) return sortBy(all, (exercise) => [recency(exercise), liftKey(exercise.name)]);

  const runTogether = [wordsOf(query).join('')];
  const readings = [wordsOf(query), termsOf(query), runTogether].filter((typed) => typed[0]);
  const isIn = (words: string[], fits = startsWith) =>
    readings.some((reading) => reading.every((typed) => words.some((word) => fits(word, typed))));
  const isExact = ({ name }: Exercise) => liftKey(name) === liftKey(query);
  const matching = (fits: typeof startsWith) =>
    all.filter((exercise) => {
      const { inName, anywhere } = searchable(exercise);
      return isExact(exercise) || isIn(inName, fits) || isIn(anywhere, fits);
    });

  const asTyped = matching(startsWith);
  const fits = asTyped.length ? startsWith : startsRoughlyWith;
  const isWholeName = ({ name }: Exercise) =>
    runTogether.some((typed) => fits(typed, wordsOf(name).join('')));
  return sortBy(asTyped.length ? asTyped : matching(fits), (exercise) => [
    isExact(exercise) ? 0 : isWholeName(exercise) ? 1 : 2,
    isIn(searchable(exercise).inName, fits) ? 0 : 1,
    recency(exercise),
    exercise.name.split(/[ -]/).length,
  ]);
}

function sortBy(exercises: Exercise[], ranksOf: (exercise: Exercise) => (number | string)[]) {
  return exercises
    .map((exercise) => ({ exercise, ranks: ranksOf(exercise) }))
    .sort((a, b) => {
      const at = a.ranks.findIndex((rank, index) => rank !== b.ranks[index]);
      return at < 0 ? 0 : (a.ranks[at] ?? 0) < (b.ranks[at] ?? 0) ? -1 : 1;
    })
    .map(({ exercise }) => exercise);
}
