import { daysBetween, firstOfMonth, mondayOf, shiftDay } from '../../dates';
import type { DayRange } from '../sources';

export interface Period {
  name: string;
  /** The most days that one can have. */
  days: number;
  startOf(day: string): string;
  /** How an axis writes its first day. */
  pattern: string;
}

const YEAR: Period = {
  name: 'year',
  days: 366,
  startOf: (day) => `${day.slice(0, 4)}-01-01`,
  pattern: 'yyyy',
};

const SHORTER: Period[] = [
  { name: 'day', days: 1, startOf: (day) => day, pattern: 'd MMM' },
  { name: 'week', days: 7, startOf: mondayOf, pattern: 'd MMM' },
  { name: 'month', days: 31, startOf: firstOfMonth, pattern: 'MMM yyyy' },
];

export const daysIn = ({ from, to }: DayRange) => daysBetween(from, to) + 1;

/** The shortest period that cuts the range into about `most` parts or fewer. */
export const periodFor = (range: DayRange, most: number) =>
  SHORTER.find(({ days }) => daysIn(range) / days <= most) ?? YEAR;

/** Each period that the range touches. The first may start before it, and the last end after it. */
export function spansOf({ startOf, days }: Period, { from, to }: DayRange) {
  const spans: { start: string; next: string }[] = [];
  for (let start = startOf(from); start <= to;) {
    const next = startOf(shiftDay(start, days));
    spans.push({ start, next });
    start = next;
  }
  return spans;
}

/** A total for each day, week, month or year, whichever gives no more than about `most`. */
export function periodTotals<Item extends { date: string }>(
  items: readonly Item[],
  range: DayRange,
  amountOf: (item: Item) => number,
  most = 62,
) {
  const period = periodFor(range, most);
  const sums = new Map<string, number>();
  for (const item of items) {
    const start = period.startOf(item.date);
    sums.set(start, (sums.get(start) ?? 0) + amountOf(item));
  }
  const totals = spansOf(period, range).map((span) => ({
    ...span,
    value: sums.get(span.start) ?? 0,
  }));
  return { per: period.name, totals, highest: Math.max(0, ...sums.values()) };
}

export type PeriodTotals = ReturnType<typeof periodTotals>;
