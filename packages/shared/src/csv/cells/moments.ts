import { monthNamed } from './months';
import { fold } from './text';

export type DayOrder = 'day-first' | 'month-first';

export interface Moment {
  /** The day as written, whatever this device's time zone. */
  day: string;
  /** `HH:mm` as written, if a time is. */
  clock?: string;
  /** A time without a zone is taken as this device's, and a day without a time as its noon. */
  instant: string;
}

const DAY_AND_MONTH = /^\D*(\d\d?) ?([./ -]) ?(\d\d?) ?\2 ?\d{2}/;

/** The order that a date such as 25/03/2024 gives away. Dates with dots put the day first. */
export function dayOrderIn(cell: string): DayOrder | undefined {
  const [, first, mark, second] = DAY_AND_MONTH.exec(cell) ?? [];
  if (Number(second) > 12) return 'month-first';
  return Number(first) > 12 || mark === '.' ? 'day-first' : undefined;
}

const CLOCK = /(\d\d?)[:h](\d\d)(?::(\d\d(?:\.\d+)?))?(?: ?(z|utc|gmt)?([+-]\d\d(?::?\d\d)?)?$)?/;
const DAYS_FROM_1900_TO_1970 = 25_569;
const pad = (value: number) => String(value).padStart(2, '0');

/** Spells out a spreadsheet's day number, a Unix time, 20240105, and the Nordic time 18.30. */
function spelledOut(cell: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(cell)) {
    const days = Number(cell.replace(',', '.')) - DAYS_FROM_1900_TO_1970;
    return new Date(Math.round(days * 86_400) * 1000)
      .toISOString()
      .slice(0, Number.isInteger(days) ? 10 : 19);
  }
  if (/^1\d{9}(\d{3})?$/.test(cell)) return new Date(Number(cell.padEnd(13, '0'))).toISOString();
  return cell
    .replace(/^(\d{4})(\d\d)(\d\d)(?!\d)/, '$1-$2-$3')
    .replace(
      /(\d{4}\D* )(\d\d?\.\d\d(?:\.\d\d)?)$/,
      (_, day, time) => day + time.replaceAll('.', ':'),
    );
}

function yearMonthDay(text: string, fileOrder: () => DayOrder): (number | undefined)[] {
  // Hevy writes "5 1月 2024" and "5 thg 1 2024" where months are numbered.
  const numbered = /(\d+) ?[月월]|th(?:an)?g ?(\d+)/.exec(text);
  const rest = numbered ? text.replace(numbered[0], ' ') : text;
  // The last such word, since a weekday before it can look like one: "mar. 5 janv.".
  const month = numbered
    ? Number(numbered[1] ?? numbered[2])
    : text
        .match(/\p{L}+/gu)
        ?.map(monthNamed)
        .filter(Boolean)
        .at(-1);
  const numbers = rest.match(/\d+/g)?.map(Number) ?? [];
  if (numbers.length !== (month ? 2 : 3)) return [];
  const [first = 0, second, third] = numbers;
  if (month) return first > 31 ? [first, month, second] : [second, month, first];
  if (first > 31) return numbers;
  const order = first === second ? 'day-first' : (dayOrderIn(text) ?? fileOrder());
  return order === 'day-first' ? [third, second, first] : [third, first, second];
}

function hourOf(hour: number, text: string): number {
  if (/(^|[^a-z])p\.? ?m\b|午後|下午|晚上|오후/.test(text)) return (hour % 12) + 12;
  return hour === 12 && /(^|[^a-z])a\.? ?m\b|午前|上午|오전/.test(text) ? 0 : hour;
}

/**
 * A date, with or without a time, as an app or a spreadsheet writes it. `fileOrder` is called only
 * for a date that could be read either way.
 */
export function readMoment(
  cell: string,
  fileOrder: (cell: string) => DayOrder,
): Moment | undefined {
  const text = fold(spelledOut(cell)).replace(/\s+/g, ' ');
  const [time = '', hours = 0, minutes = 0, seconds = 0, utc, offset] = CLOCK.exec(text) ?? [];
  const [written, month, date] = yearMonthDay(text.replace(time, ' '), () => fileOrder(cell));
  if (written === undefined || !month || !date) return undefined;

  const year = written < 100 ? 2000 + written : written;
  const [hour, minute, second] = [hourOf(Number(hours), text), Number(minutes), Number(seconds)];
  const isRealDay =
    date <= 31 && new Date(Date.UTC(year, month - 1, date)).getUTCMonth() === month - 1;
  if (!isRealDay || year < 1970 || year > 2099 || hour > 23 || minute > 59 || second >= 60)
    return undefined;

  const day = `${year}-${pad(month)}-${pad(date)}`;
  const zone = offset ? `${offset.slice(0, 3)}:${offset.slice(3).slice(-2) || '00'}` : utc && 'Z';
  // A spreadsheet adds midnight to a plain day.
  const clock = zone || hour || minute ? `${pad(hour)}:${pad(minute)}` : undefined;
  const start = Date.parse(`${day}T${clock ?? (time ? '00:00' : '12:00')}:00${zone ?? ''}`);
  if (Number.isNaN(start)) return undefined;
  return { day, clock, instant: new Date(start + Math.round(second * 1000)).toISOString() };
}
