import { formatNumber } from '../../units';
import { markup, type Content } from '../markup';
import { heightOf, keptTogether, TEXT_AREA, type Block } from '../pages';

export const LINE_HEIGHT = 18;

// Generous widths at 13 px, so that text gets a line too many sooner than one too few.
function widthOf(character: string): number {
  if (/[\s.,:;·'!()ijlrtf]/.test(character)) return 4.2;
  if (/[mwMW@%]/.test(character)) return 13;
  if (/[a-z]/.test(character)) return 7.6;
  if (/\d/.test(character)) return 8;
  return character < '\u1100' ? 9.6 : 17;
}
const RAGGED_EDGE = 0.92;

/** Text that wraps in a column, and its height. Past `mostLines` it ends in an ellipsis. */
export function wrapped(text: string, columnWidth: number, mostLines: number, tone = '') {
  const width = [...text].reduce((total, character) => total + widthOf(character), 0);
  const lines = Math.min(mostLines, Math.ceil(width / (columnWidth * RAGGED_EDGE)));
  return {
    height: lines * LINE_HEIGHT,
    content: markup`<p class="wrap ${tone}" style="-webkit-line-clamp:${lines}">${text}</p>`,
  };
}

export const chapterAnchor = (number: number) => `chapter-${number}`;

export const chapterOpening = (number: number, title: string, about: string): Block => ({
  gap: 48,
  height: 76,
  keepWithNext: true,
  content: markup`<div class="opening" id="${chapterAnchor(number)}">
    <p class="caps accent">Chapter ${number}</p>
    <div class="line"><h2 class="grow">${title}</h2><small>${about}</small></div>
  </div>`,
});

export const noData: Block = {
  gap: 14,
  height: 48,
  content: markup`<p class="empty">No data in range</p>`,
};

const SHORT_SECTION = TEXT_AREA.height / 3;

const wholeIfShort = (blocks: readonly Block[]) =>
  heightOf(blocks) < SHORT_SECTION ? keptTogether(blocks) : blocks;

/** A heading and its blocks, or "No data in range" if there are none. */
export const section = (title: string, aside: Content, blocks: readonly Block[]): Block[] => [
  {
    gap: 30,
    height: 24,
    keepWithNext: true,
    content: markup`<div class="line"><h3 class="grow">${title}</h3><small class="line">${blocks.length > 0 && aside}</small></div>`,
  },
  ...(blocks.length ? wholeIfShort(blocks) : [noData]),
];

export const note = (text: string): Block => ({
  gap: 12,
  ...wrapped(text, TEXT_AREA.width, 4, 'soft'),
});

/** Says what a list leaves out, if it does: "The latest 20 of 312". */
export const shownOf = (which: string, shown: readonly unknown[], all: readonly unknown[]) =>
  shown.length < all.length && `The ${which} ${shown.length} of ${formatNumber(all.length)}`;

/** The end of a list that runs from the earliest, newest first. */
export const latest = <Item>(items: readonly Item[], most: number) => items.slice(-most).reverse();
