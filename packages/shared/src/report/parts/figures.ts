import { formatMinutes } from '../../dates';
import { markup, type Content } from '../markup';
import { TEXT_AREA, type Block } from '../pages';

export const NO_VALUE = '–';

export interface Figure {
  label: string;
  value?: string;
  unit?: string;
  remark?: string | false;
  tone?: 'gold';
}

const figure = (size: 'hero' | 'figure', { label, value, unit, remark, tone }: Figure) =>
  markup`<p class="caps clip">${label}</p>
    <p class="${size} clip ${tone}">${value ?? NO_VALUE} <small>${unit}</small></p>
    <p class="clip soft">${remark}</p>`;

/** From 100 hours on, the minutes would not fit a column. */
export const totalTime = (minutes: number) =>
  formatMinutes(minutes < 100 * 60 ? minutes : Math.round(minutes / 60) * 60);

const COLUMN_GAP = 28;

export const columnWidth = (count: number) => (TEXT_AREA.width + COLUMN_GAP) / count - COLUMN_GAP;

/** Cells in equal columns, with a block for each row of them. */
export function grid(columns: number, height: number, cells: readonly Content[]): Block[] {
  return Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => {
    const cellAt = (_: unknown, column: number) =>
      markup`<div>${cells[row * columns + column]}</div>`;
    const content = markup`<div class="columns">${Array.from({ length: columns }, cellAt)}</div>`;
    return { gap: 16, height, content };
  });
}

export const hero = (main: Figure): Block => ({
  gap: 22,
  height: main.remark ? 98 : 80,
  content: figure('hero', main),
});

export const stats = (figures: readonly Figure[]) =>
  grid(
    4,
    figures.some(({ remark }) => remark) ? 66 : 48,
    figures.map((one) => figure('figure', one)),
  );

/** A JPEG, whole, in a frame of a fixed size. */
export function picture(base64: string | undefined, alt: string, width: number, height: number) {
  const size = markup`style="width:${width}px;height:${height}px"`;
  return base64
    ? markup`<img class="picture" ${size} alt="${alt}" src="data:image/jpeg;base64,${base64}">`
    : markup`<small class="picture" ${size}>No picture</small>`;
}
