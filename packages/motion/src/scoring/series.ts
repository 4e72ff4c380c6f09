// Throughout scoring, NaN means "not seen". It passes through arithmetic, fails every comparison,
// and is left out of these statistics.
import * as d3 from 'd3-array';

/** Uneven samples are put on an even grid of this many steps a second. */
export const STEPS_PER_SEC = 30;

export const stepsIn = (seconds: number) => Math.round(seconds * STEPS_PER_SEC);

export const isSeen = (value: number) => !Number.isNaN(value);
export const orElse = (value: number, fallback: number) => (isSeen(value) ? value : fallback);
export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

export const mean = (values: readonly number[]) => d3.mean(values) ?? NaN;
export const quantile = (values: readonly number[], share: number) =>
  d3.quantile(values, share) ?? NaN;
export const median = (values: readonly number[]) => quantile(values, 0.5);
export const most = (values: readonly number[]) => d3.max(values) ?? NaN;
export const least = (values: readonly number[]) => d3.min(values) ?? NaN;

/** How far apart the values lie, leaving out the odd stray. */
export const spread = (values: readonly number[]) => quantile(values, 0.9) - quantile(values, 0.1);

export const around = <T>(items: readonly T[], index: number, reach: number) =>
  items.slice(Math.max(0, index - reach), index + reach + 1);

export const smooth = (values: readonly number[], reachSec: number) =>
  values.map((_, index) => mean(around(values, index, stepsIn(reachSec))));

/**
 * A curve through samples in time order, level beyond its ends. It is a monotone cubic: it rounds
 * a turnaround as a body does, and never overshoots a sample.
 */
export function curveThrough(times: readonly number[], values: readonly number[]) {
  const time = (index: number) => times[index] ?? NaN;
  const value = (index: number) => values[index] ?? NaN;
  const chord = (from: number) => (value(from + 1) - value(from)) / (time(from + 1) - time(from));
  const slope = (index: number) => {
    const [before, after] = [
      orElse(chord(index - 1), chord(index)),
      orElse(chord(index), chord(index - 1)),
    ];
    if (before * after <= 0) return 0;
    const steepest = 3 * Math.min(Math.abs(before), Math.abs(after));
    return clamp((before + after) / 2, -steepest, steepest);
  };
  return (at: number): number => {
    const from = d3.bisectRight(times, at) - 1;
    if (from < 0 || from === times.length - 1) return value(Math.max(0, from));
    const width = time(from + 1) - time(from);
    const t = (at - time(from)) / width;
    const bend = (1 - t) * (slope(from) - chord(from)) - t * (slope(from + 1) - chord(from));
    return value(from) + width * t * (chord(from) + (1 - t) * bend);
  };
}

export function fillGaps(values: readonly number[]): number[] {
  const steps = values.flatMap((value, step) => (isSeen(value) ? [step] : []));
  const curve = curveThrough(steps, values.filter(isSeen));
  return values.map((value, step) => (isSeen(value) ? value : curve(step)));
}
