import {
  changeOver,
  changePerWeek,
  datedWithin,
  trendOf,
  type DatedValue,
  type Quantity,
} from '@midfoot/shared';
import type { ReactNode } from 'react';
import { Column, Hero, Inline, NO_FIGURE, Stat, Stats } from '@/components';
import { TimeChart, useRange } from '@/components/charts';
import { useUnits } from '@/sync';

interface BodyTrendProps {
  label: string;
  series: readonly DatedValue[];
  quantity: Quantity;
  action: ReactNode;
}

export function BodyTrend({ label, series, quantity, action }: BodyTrendProps) {
  const units = useUnits();
  const range = useRange(series);
  const points = datedWithin(series, range.from, range.to);
  const trend = trendOf(series);

  const figure = (point?: DatedValue) => (point ? quantity.figure(point.value, units) : NO_FIGURE);
  const difference = (stored: number | null, decimals: number) =>
    stored === null ? NO_FIGURE : quantity.change(stored, units, decimals);

  return (
    <Column gap="lg">
      <Inline wrap justify="space-between" align="flex-end">
        <Hero label={label} {...figure(series.at(-1))} />
        {action}
      </Inline>
      {series.length > 0 && (
        <>
          <TimeChart
            label={label}
            series={series}
            range={range}
            trend={trend}
            toAxis={(value) => quantity.fromStored(value, units)}
            describe={({ value }) => quantity.format(value, units)}
          />
          <Stats>
            <Stat label="Trend" {...figure(trend.at(-1))} />
            <Stat label="Change" {...difference(changeOver(points), 1)} />
            <Stat label="Per week" {...difference(changePerWeek(points), 2)} />
          </Stats>
        </>
      )}
    </Column>
  );
}
