import { formatDay, type DatedValue } from '@midfoot/shared';
import { Rect } from 'react-native-svg';
import { usePalette } from '@/theme';
import { useWidth } from '../use-width';
import { ChartFrame } from './chart-frame';
import { nearestTo, PLOT, valueScale } from './geometry';

interface WeekChartProps {
  label: string;
  /** A total for each week, dated by its Monday. */
  weeks: readonly DatedValue[];
  /** The Monday of the week that is lit. */
  selected: string;
  onSelect: (monday: string) => void;
  /** From a stored value to the axis's unit. */
  toAxis: (value: number) => number;
  describe: (value: number) => string;
}

const WEEKS_PER_LABEL = 3;

export function WeekChart({ label, weeks, selected, onSelect, toAxis, describe }: WeekChartProps) {
  const palette = usePalette();
  const [width, onLayout] = useWidth();

  const y = valueScale([0, ...weeks.map(({ value }) => toAxis(value))]);
  const step = (width - PLOT.left) / weeks.length;
  const barWidth = Math.min(step * 0.72, 32);
  const bars = weeks.map(({ date, value }, index) => ({
    date,
    label: formatDay(date, 'd MMM'),
    spoken: describe(value),
    x: PLOT.left + step * (index + 0.5),
    // A week off keeps a sliver, so that it can be seen to be lit.
    height: Math.max(2, PLOT.bottom - y(toAxis(value))),
  }));

  return (
    <ChartFrame
      summary={`${label}: ${bars.map((bar) => `${bar.label}, ${bar.spoken}`).join('; ')}`}
      dateTicks={bars.filter((_, index) => index % WEEKS_PER_LABEL === 1)}
      onTouch={(x) => onSelect(nearestTo(x, bars).date)}
      {...{ width, y, onLayout }}
    >
      {bars.map(({ date, x, height }) => (
        <Rect
          key={date}
          x={x - barWidth / 2}
          y={PLOT.bottom - height}
          width={barWidth}
          height={height}
          rx={Math.min(4, height / 2)}
          fill={date === selected ? palette.accent : palette.edge}
        />
      ))}
    </ChartFrame>
  );
}
