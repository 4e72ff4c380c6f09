import { daysBetween, mondayOf, shiftDay, weekdayOf } from '@midfoot/shared';
import { chanceFrom, type Chance } from './chance';

/** One past day of the made-up lifter's life. */
export interface DiaryDay {
  date: string;
  weekday: number;
  yearsIn: number;
  /** Blocks and holidays are counted back from today, so that every history ends in full swing. */
  weeksAgo: number;
  chance: Chance;
}

const HOLIDAY_WEEKS = [17, 35];

/** The days up to yesterday, less two weeks of holiday a year. */
export function diaryDays(years: number, seed: number, today: string): DiaryDay[] {
  const count = Math.round(years * 365.25);
  const thisSunday = shiftDay(mondayOf(today), 6);
  return Array.from({ length: count }, (_, index) => {
    const date = shiftDay(today, index - count);
    return {
      date,
      weekday: weekdayOf(date),
      yearsIn: index / 365.25,
      weeksAgo: Math.floor(daysBetween(date, thisSunday) / 7),
      chance: chanceFrom(`${seed} ${date}`),
    };
  }).filter((day) => !HOLIDAY_WEEKS.includes(day.weeksAgo % 52));
}

/** An instant on a day, by the hour in UTC. */
export const atHour = (date: string, hour: number) =>
  new Date(Date.parse(date) + Math.round(hour * 60) * 60_000).toISOString();
