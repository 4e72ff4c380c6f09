import { formatDay, formatNumber, mondayOf, shiftDay, type DatedValue } from '@midfoot/shared';
import { useState } from 'react';
import { Rect } from 'react-native-svg';
import { usePalette } from '@/theme';
import { Stat } from '../figures';
import { Column } from '../layout';
import { ChartFrame } from './chart-frame';
import { nearestTo, PLOT, valueScale } from './geometry';
import { useChartWidth } from './use-chart-width';

const WEEKS = 12;
const WEEKS_PER_LABEL = 3;
const NEAR_WEEKS = ['this week', 'last week'];

export const firstChartedMonday = (today: string) => shiftDay(mondayOf(today), -7 * (WEEKS - 1));

interface WeekChartProps {
  label: string;
  /** A total in `unit` for each week up to this one, dated by its Monday. */
  weeks: readonly DatedValue[];
  unit?: string;
  decimals?: number;
}

/** Weekly totals as bars. The figure above them is the touched week's, or else this week's. */
export function WeekChart({ label, weeks, unit = '', decimals = 0 }: WeekChartProps) {
  const palette = usePalette();
  const [width, onLayout] = useChartWidth();
  const [litWeeksAgo, setLitWeeksAgo] = useState(0);

  const y = valueScale([0, ...weeks.map(({ value }) => value)]);
  const step = (width - PLOT.left) / weeks.length;
  const barWidth = Math.min(step * 0.72, 32);
  const bars = weeks.map(({ date, value }, index) => ({
    weeksAgo: weeks.length - 1 - index,
    label: formatDay(date, 'd MMM'),
    total: formatNumber(value, decimals),
    x: PLOT.left + step * (index + 0.5),
    // A week off keeps a sliver, so that it can be seen to be lit.
    height: Math.max(2, PLOT.bottom - y(value)),
  }));
  const lit = bars.find(({ weeksAgo }) => weeksAgo === litWeeksAgo);
  if (!lit) return null;

  const litName = NEAR_WEEKS[litWeeksAgo] ?? `in the week of ${lit.label}`;
  return (
    <Column>
      <Stat label={`${label} ${litName}`} value={lit.total} unit={unit} />
      <ChartFrame
        summary={`${label} by week: ${bars.map((bar) => `${bar.label}, ${bar.total} ${unit}`).join('; ')}`}
        dateTicks={bars.filter((_, index) => index % WEEKS_PER_LABEL === 1)}
        onTouch={(x) => setLitWeeksAgo(nearestTo(x, bars).weeksAgo)}
        {...{ width, y, onLayout }}
      >
        {bars.map(({ weeksAgo, x, height }) => (
          <Rect
            key={weeksAgo}
            x={x - barWidth / 2}
            y={PLOT.bottom - height}
            width={barWidth}
            height={height}
            rx={Math.min(4, height / 2)}
            fill={weeksAgo === litWeeksAgo ? palette.accent : palette.bar}
          />
        ))}
      </ChartFrame>
    </Column>
  );
}
