// A phone's print engine can neither number pages nor be trusted to keep a row whole, and no script
// runs to measure anything. So every block states its height, and the pages are filled here.
import type { Markup } from './markup';

/** In CSS pixels. With its margins and footer, it fits both A4 and US Letter. */
export const TEXT_AREA = { width: 664, height: 920 } as const;

/** A piece of a page that is never split. */
export interface Block {
  height: number;
  /** The space above it, except at the top of a page. */
  gap: number;
  content: Markup;
  /** It is never the last on a page. */
  keepWithNext?: boolean;
  /** Comes first when this block starts a page: a table's headings. */
  reprise?: Block;
}

export interface Page {
  blocks: Block[];
  filled: number;
}

export const heightOf = (pieces: readonly { gap?: number; height: number }[]) =>
  pieces.reduce((total, { gap = 0, height }) => total + gap + height, 0);

export const keptTogether = (blocks: readonly Block[]): Block[] =>
  blocks.map((block, index) => ({ ...block, keepWithNext: index < blocks.length - 1 }));

const fits = (blocks: readonly Block[], page: Page) =>
  page.filled + heightOf(blocks) <= TEXT_AREA.height;

function place(block: Block, page: Page): void {
  const placed = page.blocks.length ? block : { ...block, gap: 0 };
  page.blocks.push(placed);
  page.filled += heightOf([placed]);
}

/** A chapter starts a new page, unless all of it fits or that would leave a page nearly blank. */
export function fillPages(chapters: readonly (readonly Block[])[]): Page[] {
  const pages: Page[] = [];
  const turn = () => {
    const blank: Page = { blocks: [], filled: 0 };
    pages.push(blank);
    return blank;
  };

  let page = turn();
  for (const blocks of chapters) {
    if (!fits(blocks, page) && page.filled > TEXT_AREA.height / 4) page = turn();
    blocks.forEach((block, index) => {
      const rest = blocks.slice(index);
      const together = rest.slice(0, rest.findIndex((next) => !next.keepWithNext) + 1);
      if (!fits(together, page)) {
        page = turn();
        if (block.reprise) place(block.reprise, page);
      }
      place(block, page);
    });
  }
  return pages;
}
