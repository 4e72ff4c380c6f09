import { chronologically, dayNumber, daysBetween, isWithin, mondayOf, shiftDay } from '../dates';

interface Dated {
  date: string;
}

export interface DatedValue extends Dated {
  value: number;
}

export const byDate = (a: Dated, b: Dated) => chronologically(a.date, b.date);

/** The items dated in a range, both ends included. */
export const datedWithin = <Item extends Dated>(items: readonly Item[], from: string, to: string) =>
  items.filter((item) => isWithin(item.date, from, to));

/** A total for every week that the range touches, dated by its Monday. A week off is a 0. */
export function weeklyTotals<Item extends Dated>(
  items: readonly Item[],
  from: string,
  to: string,
  amountOf: (item: Item) => number,
): DatedValue[] {
  const firstMonday = mondayOf(from);
  const weekOf = (day: string) => Math.floor(daysBetween(firstMonday, day) / 7);
  const weeks = Array.from({ length: weekOf(to) + 1 }, (_, week) => ({
    date: shiftDay(firstMonday, week * 7),
    value: 0,
  }));
  for (const item of datedWithin(items, from, to)) {
    const week = weeks[weekOf(item.date)];
    if (week) week.value += amountOf(item);
  }
  return weeks;
}

const TREND_DAYS = 10;

/**
 * A moving average of a series that runs from the earliest. A reading weighs by the time since the
 * last one, so daily readings are smoothed and one after a long gap is believed.
 */
export function trendOf(series: readonly DatedValue[]): DatedValue[] {
  let trend = 0;
  let lastDay = -Infinity;
  return series.map(({ date, value }) => {
    const day = dayNumber(date);
    trend += (value - trend) * (1 - Math.exp((lastDay - day) / TREND_DAYS));
    lastDay = day;
    return { date, value: trend };
  });
}

/** From the first value of a series to its last. `null` with fewer than two. */
export function changeOver(series: readonly DatedValue[]): number | null {
  const [first] = series;
  const last = series.at(-1);
  return first && last && first !== last ? last.value - first.value : null;
}

/** The least-squares slope, per week. `null` when the series spans under a week. */
export function changePerWeek(series: readonly DatedValue[]): number | null {
  const points = series.map(({ date, value }) => ({ day: dayNumber(date), value }));
  if ((points.at(-1)?.day ?? 0) - (points[0]?.day ?? 0) < 7) return null;
  const meanDay = points.reduce((total, { day }) => total + day, 0) / points.length;
  const rise = points.reduce((total, { day, value }) => total + (day - meanDay) * value, 0);
  const spread = points.reduce((total, { day }) => total + (day - meanDay) ** 2, 0);
  return (rise / spread) * 7;
}
