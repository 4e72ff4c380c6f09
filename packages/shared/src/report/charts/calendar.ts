import { daysBetween, formatDay, mondayOf, shiftDay, WEEKDAY_NAMES, weekdayOf } from '../../dates';
import { markup, type Content } from '../markup';
import { keptTogether, TEXT_AREA, type Block } from '../pages';
import type { DayRange } from '../sources';
import { daysIn } from './periods';

export type DayKind = 'lifting' | 'cardio' | 'rest';
type KindOf = (day: string) => DayKind;

const MOST_DAYS_IN_A_ROW = 35;
const MOST_DAYS_IN_A_GRID = 366;
export const MOST_CALENDAR_YEARS = 7;

const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 28;
const GRID_ROW = 12;

const daysOf = (range: DayRange) =>
  Array.from({ length: daysIn(range) }, (_, index) => shiftDay(range.from, index));

const tile = (kind: DayKind, x: number, y: number, width: number, height = width) =>
  markup`<rect class="${kind}" x="${x}" y="${y}" width="${width - 2}" height="${height - 2}" rx="${height / 6}"/>`;

const drawing = (height: number, marks: Content): Block => ({
  gap: 8,
  height,
  content: markup`<svg role="img" aria-label="Calendar of training days" width="${TEXT_AREA.width}" height="${height}">${marks}</svg>`,
});

export const calendarKey = (kind: DayKind, label: string) =>
  markup`<span class="key"><svg width="10" height="10">${tile(kind, 0, 0, 12)}</svg>${label}</span>`;

function rowOfDays(range: DayRange, kindOf: KindOf): Block {
  const step = Math.min(32, TEXT_AREA.width / daysIn(range));
  const marks = daysOf(range).map((day, index) => {
    const middle = (index + 0.5) * step - 1;
    return markup`<text x="${middle}" y="10" text-anchor="middle">${formatDay(day, 'EEEEE')}</text>
      ${tile(kindOf(day), index * step, LABEL_HEIGHT, step)}
      <text class="date" x="${middle}" y="${LABEL_HEIGHT + step / 2 + 2.5}" text-anchor="middle">${formatDay(day, 'd')}</text>`;
  });
  return drawing(Math.ceil(LABEL_HEIGHT + step), marks);
}

/** A column for each week, counted from the week of `origin`. */
function gridOfWeeks(range: DayRange, kindOf: KindOf, origin: string, days: number): Block {
  const step = (TEXT_AREA.width - LABEL_WIDTH) / (Math.ceil(days / 7) + 1);
  const firstMonday = mondayOf(origin);
  const x = (day: string) => LABEL_WIDTH + Math.floor(daysBetween(firstMonday, day) / 7) * step;
  const y = (weekday: number) => LABEL_HEIGHT + (weekday - 1) * GRID_ROW;

  const shown = daysOf(range);
  const months = shown
    .filter((day) => day.endsWith('-01') && x(day) < TEXT_AREA.width - LABEL_WIDTH)
    .map((day, index) => {
      const pattern = index === 0 || day.endsWith('-01-01') ? 'MMM ’yy' : 'MMM';
      return markup`<text x="${x(day)}" y="10">${formatDay(day, pattern)}</text>`;
    });
  const weekdays = WEEKDAY_NAMES.map(
    (name, index) =>
      index % 2 === 0 &&
      markup`<text y="${y(index + 1) + GRID_ROW / 2 + 2.5}">${name.slice(0, 3)}</text>`,
  );
  const tiles = shown.map((day) => tile(kindOf(day), x(day), y(weekdayOf(day)), step, GRID_ROW));
  return drawing(Math.ceil(y(8)), [months, weekdays, tiles]);
}

/** The parts of a range that fall in each calendar year. */
export function yearsOf({ from, to }: DayRange): DayRange[] {
  const [first, last] = [Number(from.slice(0, 4)), Number(to.slice(0, 4))];
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    from: index ? `${first + index}-01-01` : from,
    to: first + index < last ? `${first + index}-12-31` : to,
  }));
}

/** A tile for each day: a month in a row, a year in a grid, or a grid for each latest year. */
export function calendar(range: DayRange, kindOf: KindOf): Block[] {
  const days = daysIn(range);
  if (days <= MOST_DAYS_IN_A_ROW) return [rowOfDays(range, kindOf)];
  if (days <= MOST_DAYS_IN_A_GRID) return [gridOfWeeks(range, kindOf, range.from, days)];
  const years = yearsOf(range)
    .slice(-MOST_CALENDAR_YEARS)
    .map((year) =>
      gridOfWeeks(year, kindOf, `${year.from.slice(0, 4)}-01-01`, MOST_DAYS_IN_A_GRID),
    );
  return keptTogether(years);
}
