import { sizeOf, unitNamed } from './unit-names';

/** Seconds from "1:05:00", "2:30" (minutes and seconds), "2h 18m" or "1 Std. 5 Min.", or NaN. */
export function readDuration(cell: string): number {
  const text = cell.replace(/(\d),(\d)/g, '$1.$2');
  if (/^\d+(:[0-5]?\d){1,2}(\.\d+)?$/.test(text)) {
    return text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  }
  let seconds = 0;
  const unread = text.replace(/([\d.]+)\s*(\p{L}+)[.,\s]*/gu, (_, amount: string, word: string) => {
    const unit = unitNamed(word);
    seconds += Number(amount) * (sizeOf(unit === 'm' ? 'min' : unit, 'time') ?? NaN);
    return '';
  });
  return unread ? NaN : seconds;
}
