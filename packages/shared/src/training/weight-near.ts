import type { BodyEntry } from '../contracts';
import { daysBetween, shiftDay } from '../dates';
import { bodySeries } from './body';
import { datedWithin, type DatedValue } from './series';

const NEAR_DAYS = 7;

/** The days on which a weigh-in still speaks for `day`. */
export const daysNear = (day: string) => ({
  from: shiftDay(day, -NEAR_DAYS),
  to: shiftDay(day, NEAR_DAYS),
});

/** The weigh-in closest to a day, in kg, if there is one within a week. */
export function bodyWeightNear(entries: readonly BodyEntry[], day: string): number | undefined {
  const { from, to } = daysNear(day);
  const gap = ({ date }: DatedValue) => Math.abs(daysBetween(date, day));
  return bodySeries(datedWithin(entries, from, to), 'weight').sort((a, b) => gap(a) - gap(b))[0]
    ?.value;
}
