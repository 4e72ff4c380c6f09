import { formatDay, formatNumber } from '@midfoot/shared';
import { scaleLinear, scaleUtc } from 'd3-scale';

export const PLOT = { height: 176, top: 10, bottom: 152, left: 36, right: 8 } as const;

export const VALUE_TICKS = 3;

const LETTER_WIDTH = 6.5;
const WIDEST_DATE_LABEL = 40;
const ROOM_PER_DATE_TICK = 64;

/** Places values between round figures. A near-flat series is not blown up into a cliff. */
export function valueScale(values: readonly number[], ceiling = Infinity) {
  const least = Math.min(...values);
  const most = Math.max(...values);
  const slack = Math.max(0, Math.max(2, most * 0.02) - (most - least)) / 2;
  const domain = [Math.max(0, least - slack), Math.min(ceiling, most + slack)];
  return scaleLinear<number>(domain, [PLOT.bottom, PLOT.top]).nice(VALUE_TICKS);
}

export const axisFigure = (value: number) =>
  value >= 1000 ? `${formatNumber(value / 1000, 2)}k` : formatNumber(value, 2);

/** Places days by the time between them, with ticks on round dates. */
export function timeAxis(from: string, to: string, width: number) {
  const scale = scaleUtc([Date.parse(from), Date.parse(to)], [PLOT.left, width - PLOT.right]);
  const xOf = (day: string) => scale(Date.parse(day));
  const days = scale
    .ticks(Math.round(width / ROOM_PER_DATE_TICK))
    .map((tick) => tick.toISOString().slice(0, 10));
  const byMonth = days.every((day) => day.endsWith('-01'));
  const patternFor = (day: string) =>
    !byMonth ? 'd MMM' : day.endsWith('-01-01') ? 'yyyy' : 'MMM';
  const stride = Math.ceil(
    (days.length * WIDEST_DATE_LABEL) / Math.max(1, width - PLOT.left - PLOT.right),
  );
  const ticks = days
    .filter((_, index) => index % stride === 0)
    .map((day) => ({ x: xOf(day), label: formatDay(day, patternFor(day)) }))
    .filter(({ x, label }) => x + (label.length * LETTER_WIDTH) / 2 < width);
  return { xOf, ticks };
}

export interface Spot {
  x: number;
  y: number;
}

export const linePath = (spots: readonly Spot[]) =>
  spots.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

/** Any number of dots as one path, so that ten years of them cost one element. */
export function dotsPath(spots: readonly Spot[], radius: number): string {
  const half = (across: number) => `a${radius} ${radius} 0 1 0 ${across} 0`;
  const circle = half(radius * 2) + half(-radius * 2);
  return spots.map(({ x, y }) => `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${circle}`).join('');
}

export const nearestTo = <Item extends { x: number }>(x: number, items: readonly Item[]) =>
  items.reduce((best, item) => (Math.abs(item.x - x) <= Math.abs(best.x - x) ? item : best));
