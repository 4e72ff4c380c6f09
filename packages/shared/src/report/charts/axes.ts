import { scaleLinear } from 'd3-scale';
import { dayNumber, formatDay } from '../../dates';
import { formatNumber } from '../../units';
import { markup, type Content } from '../markup';
import type { DayRange } from '../sources';
import { periodFor, spansOf } from './periods';

export interface ChartFrame {
  label: string;
  range: DayRange;
  width: number;
  height: number;
}

export type Span = readonly [least: number, most: number];

const MARGIN = { top: 8, right: 6, bottom: 22, left: 38 };
const DATE_LABEL_WIDTH = 68;

/** One of an axis's values, in the same thousands or millions as its top one. */
function brief(value: number, top: number): string {
  if (value === 0) return '0';
  if (top >= 1e6) return `${formatNumber(value / 1e6, 2)}M`;
  return top >= 1e4 ? `${formatNumber(value / 1e3)}k` : formatNumber(value, 2);
}

/** A day's label is centred on it. That of a month or a year begins where it does. */
function dateLabels({ range, width, height }: ChartFrame, x: (day: string) => number) {
  const most = Math.floor((width - MARGIN.left) / DATE_LABEL_WIDTH);
  const period = periodFor(range, Math.max(most * 2, 14));
  const isDay = period.days <= 7;
  const room = isDay ? 16 : period.pattern.length * 6;
  const days = spansOf(period, range)
    .map(({ start }) => start)
    .filter((day) => day >= range.from && x(day) + room <= width);
  return days
    .filter((_, index) => index % Math.ceil(days.length / most) === 0)
    .map(
      (day) => markup`<path class="tick" d="M${x(day)} ${height - MARGIN.bottom}v5"/>
        <text x="${x(day)}" y="${height - 5}" text-anchor="${isDay ? 'middle' : 'start'}">${formatDay(day, period.pattern)}</text>`,
    );
}

/** A true time axis and a value axis that spans `values`, and the chart that they frame. */
export function axes(frame: ChartFrame, values: Span) {
  const { label, range, width, height } = frame;
  const [right, bottom] = [width - MARGIN.right, height - MARGIN.bottom];
  const tickCount = height > 160 ? 4 : 3;
  const days = [dayNumber(range.from), dayNumber(range.to) + 1];
  const time = scaleLinear(days, [MARGIN.left, right]).clamp(true);
  /** By default the middle of the day. */
  const x = (day: string, share = 0.5) => time(dayNumber(day) + share);
  const y = scaleLinear(values, [bottom, MARGIN.top]).nice(tickCount);

  const levels = y.ticks(tickCount).map(
    (value) => markup`<path class="grid" d="M${MARGIN.left} ${y(value)}H${right}"/>
      <text x="${MARGIN.left - 7}" y="${y(value) + 3.5}" text-anchor="end">${brief(value, values[1])}</text>`,
  );
  const draw = (marks: Content) =>
    markup`<svg role="img" aria-label="${label}" width="${width}" height="${height}">
      <path class="grid" d="M${MARGIN.left} ${bottom}H${right}"/>${levels}${dateLabels(frame, x)}${marks}
    </svg>`;
  return { x, y, draw };
}
