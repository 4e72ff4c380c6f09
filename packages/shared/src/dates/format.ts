import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween } from './days';

/** Indexed by weekday less one. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** Writes a day by a date-fns pattern. The result is the same in every time zone. */
export const formatDay = (day: string, pattern = 'd MMM yyyy') => format(parseISO(day), pattern);

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday", "Mon 12 Jun", or with the year when it is not this one. */
export function describeDay(day: string, today: string): string {
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  return NEAR_DAYS[daysBetween(today, day)] ?? formatDay(day, sameYear ? 'EEE d MMM' : undefined);
}

/** "2:05", or "1:02:05" from an hour on. */
export function formatClock(totalSeconds: number): string {
  const whole = Math.max(0, Math.round(totalSeconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const seconds = String(whole % 60).padStart(2, '0');
  return hours
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** "45 min" or "1 h 5 min". */
export function formatMinutes(totalMinutes: number): string {
  const whole = Math.round(totalMinutes);
  if (whole < 60) return `${whole} min`;
  const hours = `${Math.floor(whole / 60)} h`;
  return whole % 60 ? `${hours} ${whole % 60} min` : hours;
}

/** "3 Feb – 4 Mar 2027". The year is written once where both days share it. */
export function formatDayRange(from: string, to: string): string {
  if (from === to) return formatDay(to);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, sameYear ? 'd MMM' : undefined)} – ${formatDay(to)}`;
}
