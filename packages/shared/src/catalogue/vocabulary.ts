/** Each term, and the other ways in which lifters write exactly the same thing. */
const SPELLINGS: Record<string, string[]> = {
  barbell: ['bb'],
  dumbbell: ['db', 'dumbell', 'dumbel', 'dumbbel'],
  kettlebell: ['kb', 'kettle bell'],
  bodyweight: ['bw', 'body weight'],
  band: ['banded', 'resistance band'],
  ez: ['ez bar', 'ezbar', 'ez curl bar'],
  'stability ball': ['swiss ball', 'exercise ball', 'fitball', 'physioball'],
  deadlift: ['dl', 'dead lift'],
  'romanian deadlift': ['rdl'],
  'overhead press': ['ohp'],
  'bench press': ['bp', 'benchpress'],
  overhead: ['oh', 'over head'],
  'single arm': ['one arm', '1 arm', 'one hand', 'single hand'],
  'single leg': ['one leg', '1 leg', 'one legged'],
  leg: ['legged'],
  competition: ['comp'],
  pause: ['paused'],
  close: ['narrow'],
  curl: ['bicep curl'],
  fly: ['flye', 'flie'],
  abduction: ['abductor'],
  adduction: ['adductor'],
  'bent over': ['bentover'],
  'skull crusher': ['skullcrusher'],
  'face pull': ['facepull'],
  // These are one word each, since their halves mean something else in another order.
  pullup: ['pull up'],
  chinup: ['chin up'],
  pushup: ['push up'],
  situp: ['sit up'],
  stepup: ['step up'],
  pulldown: ['pull down'],
  pushdown: ['push down', 'pressdown', 'press down'],
  pullover: ['pull over'],
  crossover: ['cross over'],
  pullapart: ['pull apart'],
  kneetoelbow: ['knee to elbow'],
  kickback: ['kick back'],
  hyperextension: ['hyper extension'],
  woodchop: ['wood chop'],
  isolateral: ['iso lateral'],
  upward: ['low to high', 'down to up'],
  downward: ['high to low', 'up to down'],
};

const TERM_FOR = new Map(
  Object.entries(SPELLINGS).flatMap(([term, others]) => others.map((other) => [other, term])),
);
const ANY_SPELLING = new RegExp(
  `\\b(?:${[...TERM_FOR.keys()].sort((a, b) => b.length - a.length).join('|')})\\b`,
  'g',
);

const FILLER = new Set(['', 'the', 'on', 'with', 'and', 'grip']);

const singular = (word: string) => word.replace(/(ss|ch|sh)es$|([^s])s$/, '$1$2');

/** The words of a name as written, in lower case and the singular, without punctuation. */
export const wordsOf = (name: string) =>
  name
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}+]+/u)
    .filter(Boolean)
    .map(singular);

/** The words of a name that carry meaning, each in its standard spelling. */
export const termsOf = (name: string) =>
  wordsOf(name)
    .join(' ')
    .replace(ANY_SPELLING, (spelling) => TERM_FOR.get(spelling) ?? spelling)
    .split(' ')
    .filter((term) => !FILLER.has(term));

/**
 * A name's movement, equipment and modifiers, in no order. Two names mean the same exercise only
 * when every term agrees, so a word that we don't know never matches.
 */
export function meaningOf(terms: readonly string[]): string {
  const distinct = new Set(terms);
  if (distinct.has('smith')) distinct.delete('machine');
  if (distinct.has('smith') || distinct.has('ez')) distinct.delete('barbell');
  return [...distinct].sort().join(' ');
}
