import { daysBetween, shiftDay } from '@midfoot/shared';
import { useState } from 'react';
import { useToday } from '@/platform/today';

const MONTH = 30;
const RANGES = [
  { value: MONTH, label: '1M' },
  { value: 91, label: '3M' },
  { value: 182, label: '6M' },
  { value: 365, label: '1Y' },
  { value: Infinity, label: 'All' },
];

const ENOUGH_FOR_A_SHAPE = 20;

/**
 * A chart's days, and the props of the `Segmented` that picks them. It starts on the shortest range
 * that holds enough of the series, which runs from the earliest.
 */
export function useRange(series: readonly { date: string }[]) {
  const today = useToday();
  const [picked, setPicked] = useState<number>();

  const latest = series.at(-1)?.date ?? today;
  // After a flight west, the latest log can be dated tomorrow.
  const to = latest > today ? latest : today;
  const daysSince = (point?: { date: string }) => daysBetween(point?.date ?? to, to) + 1;
  const needed = daysSince(series.at(-ENOUGH_FOR_A_SHAPE) ?? series[0]);
  const value = picked ?? RANGES.find((range) => range.value >= needed)?.value ?? Infinity;
  const days = value === Infinity ? Math.max(MONTH, daysSince(series[0])) : value;

  return {
    from: shiftDay(to, 1 - days),
    to,
    picker: { label: 'Range', options: RANGES, value, onChange: setPicked },
  };
}

export type ChartRange = ReturnType<typeof useRange>;
