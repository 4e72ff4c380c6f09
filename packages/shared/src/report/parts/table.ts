import { markup, type Content } from '../markup';
import { heightOf, TEXT_AREA, type Block } from '../pages';
import { NO_VALUE } from './figures';
import { LINE_HEIGHT, wrapped } from './text';

/** A column of one-line cells. Figures stand to the right, which is the default. */
interface FixedColumn<Item> {
  title: string;
  width: number;
  align?: 'start' | 'end';
  cell(item: Item): Content;
}

/** The one column that takes the remaining width, and wraps its text. */
interface TextColumn<Item> {
  title: string;
  text(item: Item): string;
  /** Paragraphs under the text, in grey. */
  details?(item: Item): (string | undefined)[];
}

type Column<Item> = FixedColumn<Item> | TextColumn<Item>;

const CELL_GAP = 12;
const ROW_PADDING = { plain: 11, detailed: 15 };
const MOST_LINES = { text: 6, detail: 5 };

const cell = <Item>(column: Column<Item>, content: Content) =>
  'width' in column
    ? markup`<div class="${column.align ?? 'end'}" style="width:${column.width}px">${content}</div>`
    : markup`<div class="grow">${content}</div>`;

function fill<Item>(column: Column<Item>, item: Item, textWidth: number) {
  if ('width' in column)
    return {
      paragraphs: 1,
      height: LINE_HEIGHT,
      content: cell(column, column.cell(item) || NO_VALUE),
    };
  const details = column.details?.(item) ?? [];
  const paragraphs = [
    wrapped(column.text(item), textWidth, MOST_LINES.text),
    ...details.flatMap((text) =>
      text ? wrapped(text, textWidth, MOST_LINES.detail, 'faint') : [],
    ),
  ];
  const contents = paragraphs.map(({ content }) => content);
  return {
    paragraphs: paragraphs.length,
    height: heightOf(paragraphs),
    content: cell(column, contents),
  };
}

/** A block for the headings and one for each row. Without items there are no blocks. */
export function table<Item>(
  items: readonly Item[],
  columns: readonly Column<NoInfer<Item>>[],
): Block[] {
  if (!items.length) return [];
  const textWidth = columns.reduce<number>(
    (left, column) => ('width' in column ? left - column.width - CELL_GAP : left),
    TEXT_AREA.width,
  );
  const headings: Block = {
    gap: 6,
    height: 26,
    keepWithNext: true,
    content: markup`<div class="row caps">${columns.map((column) => cell(column, column.title))}</div>`,
  };
  const rows = items.map((item, index): Block => {
    const cells = columns.map((column) => fill(column, item, textWidth));
    const isDetailed = cells.some(({ paragraphs }) => paragraphs > 1);
    return {
      gap: 0,
      height:
        Math.max(...cells.map(({ height }) => height)) +
        ROW_PADDING[isDetailed ? 'detailed' : 'plain'],
      content: markup`<div class="row ${isDetailed && 'detailed'}">${cells.map(({ content }) => content)}</div>`,
      reprise: headings,
      // A slim row is never left alone on a page.
      keepWithNext: !isDetailed && items.length > 1 && (index === 0 || index === items.length - 2),
    };
  });
  return [headings, ...rows];
}
