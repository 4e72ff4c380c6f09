import type { Units } from '../contracts';
import { formatChange, formatNumber, roundTo } from './wording';

/** A quantity that is stored in metric units, unrounded, and shown in the lifter's own. */
export interface Quantity {
  unit(units: Units): string;
  /** From the lifter's unit to the stored one. */
  toStored(value: number, units: Units): number;
  /** From the stored unit to the lifter's, unrounded. */
  fromStored(stored: number, units: Units): number;
  /** In the lifter's unit, rounded as it is shown. */
  shown(stored: number, units: Units, decimals?: number): number;
  /** With its unit: "102.5 kg". */
  format(stored: number, units: Units, decimals?: number): string;
  /** The same with number and unit apart, for a big figure. */
  figure(stored: number, units: Units, decimals?: number): { value: string; unit: string };
  /** A difference as such a figure, with its sign. */
  change(stored: number, units: Units, decimals?: number): { value: string; unit: string };
}

function quantity(
  names: Record<Units, string>,
  metricPerImperial: number,
  decimalsFor: (value: number) => number,
): Quantity {
  const factor = (units: Units) => (units === 'lb' ? metricPerImperial : 1);
  const fromStored: Quantity['fromStored'] = (stored, units) => stored / factor(units);
  const shown: Quantity['shown'] = (stored, units, decimals) => {
    const value = fromStored(stored, units);
    return roundTo(value, decimals ?? decimalsFor(value));
  };
  return {
    unit: (units) => names[units],
    toStored: (value, units) => value * factor(units),
    fromStored,
    shown,
    format: (stored, units, decimals) =>
      `${formatNumber(shown(stored, units, decimals), 3)} ${names[units]}`,
    figure: (stored, units, decimals) => ({
      value: formatNumber(shown(stored, units, decimals), 3),
      unit: names[units],
    }),
    change: (stored, units, decimals) => ({
      value: formatChange(fromStored(stored, units), decimals),
      unit: names[units],
    }),
  };
}

// Small plates make loads such as 61.25, which must not read as 61.3.
const isQuarterStep = (value: number) => Math.abs(value * 4 - Math.round(value * 4)) < 1e-3;

export const weight = quantity({ kg: 'kg', lb: 'lb' }, 0.45359237, (value) =>
  isQuarterStep(value) ? 2 : 1,
);
export const distance = quantity({ kg: 'km', lb: 'mi' }, 1.609344, () => 2);
export const bodyLength = quantity({ kg: 'cm', lb: 'in' }, 2.54, () => 1);

const withDecimal = ({ value, unit }: ReturnType<Quantity['figure']>) => ({
  value: value.includes('.') ? value : `${value}.0`,
  unit,
});

/** An estimated 1RM is no load on a bar: it always has one decimal, so a column of them lines up. */
export const oneRepMax = {
  figure: (kg: number, units: Units) => withDecimal(weight.figure(kg, units, 1)),
  change: (kg: number, units: Units) => withDecimal(weight.change(kg, units, 1)),
  format(kg: number, units: Units): string {
    const { value, unit } = oneRepMax.figure(kg, units);
    return `${value} ${unit}`;
  },
};
