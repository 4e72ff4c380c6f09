import { lightFormat } from 'date-fns/lightFormat';

// A day is `YYYY-MM-DD` text. Days are counted in UTC, where each has 24 hours, so that neither
// the machine's time zone nor a clock change can move one.

const DAY_MS = 86_400_000;

/** The calendar day on this device's clock. */
export const localDay = (instant: Date | number) => lightFormat(instant, 'yyyy-MM-dd');

/** Days since 1970-01-01. */
export const dayNumber = (day: string) => Date.parse(day) / DAY_MS;

export const dayFromNumber = (number: number) =>
  new Date(number * DAY_MS).toISOString().slice(0, 10);

export const shiftDay = (day: string, days: number) => dayFromNumber(dayNumber(day) + days);

export const daysBetween = (from: string, to: string) => dayNumber(to) - dayNumber(from);

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay() || 7;

export const mondayOf = (day: string) => shiftDay(day, 1 - weekdayOf(day));

export const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;

export const lastOfMonth = (day: string) =>
  shiftDay(firstOfMonth(shiftDay(firstOfMonth(day), 31)), -1);

/** Both ends are included. */
export const isWithin = (day: string, from: string, to: string) => day >= from && day <= to;

/** Sorts days, and instants in UTC, from the earliest. Far quicker than `localeCompare`. */
export const chronologically = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
