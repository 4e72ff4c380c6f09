import { markup } from '../markup';
import { TEXT_AREA, type Block } from '../pages';
import type { DayRange } from '../sources';
import { axes } from './axes';
import type { PeriodTotals } from './periods';

const HEIGHT = 150;

/** Grey bars across the page, with the highest lit. Without any amount there is no chart. */
export function barChart(
  label: string,
  range: DayRange,
  { totals, highest }: PeriodTotals,
): Block[] {
  if (!highest) return [];
  const frame = { label, range, width: TEXT_AREA.width, height: HEIGHT };
  const { x, y, draw } = axes(frame, [0, highest]);
  const bars = totals.map(({ start, next, value }) => {
    const slot = x(next, 0) - x(start, 0);
    const width = Math.min(48, Math.max(1, slot * 0.74));
    const fill = value === highest ? 'leaf' : 'bar';
    return (
      value > 0 &&
      markup`<rect x="${x(start, 0) + (slot - width) / 2}" y="${y(value)}" width="${width}" height="${y(0) - y(value)}" rx="2" style="fill:var(--${fill})"/>`
    );
  });
  return [{ gap: 8, height: HEIGHT, content: draw(bars) }];
}
