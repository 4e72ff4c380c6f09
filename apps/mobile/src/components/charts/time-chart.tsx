import { countOf, datedWithin, formatDay, type DatedValue } from '@midfoot/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Line, Path } from 'react-native-svg';
import { space, typeScale, usePalette } from '@/theme';
import { Card } from '../card';
import { Column } from '../layout';
import { Segmented } from '../segmented';
import { Text } from '../text';
import { ChartFrame } from './chart-frame';
import { dotsPath, linePath, nearestTo, PLOT, timeAxis, valueScale, type Spot } from './geometry';
import { useChartWidth } from './use-chart-width';
import type { ChartRange } from './use-range';

interface ChartPoint extends DatedValue {
  /** Drawn in gold. */
  isRecord?: boolean;
  /** Drawn hollow, and left out of the line. */
  estimated?: boolean;
}

interface TimeChartProps<Point> {
  label: string;
  /** From the earliest. */
  series: readonly Point[];
  range: ChartRange;
  /** With a trend, that is the line and the points lie around it. */
  trend?: readonly DatedValue[];
  /** From a stored value to the axis's unit. */
  toAxis?: (value: number) => number;
  /** The most that a value can be. */
  ceiling?: number;
  describe: (point: Point) => string;
}

const MOST_LARGE_DOTS = 40;

function Series({ spots, trend }: { spots: (Spot & { point: ChartPoint })[]; trend?: Spot[] }) {
  const palette = usePalette();
  const solid = spots.filter(({ point }) => !point.estimated);
  const line = trend ?? solid;
  const path = linePath(line);
  const isSparse = spots.length <= MOST_LARGE_DOTS;
  const marked = (mark: 'isRecord' | 'estimated') =>
    dotsPath(
      spots.filter(({ point }) => point[mark]),
      isSparse ? 4 : 2.5,
    );
  return (
    <>
      {line.length > 1 && (
        <Path
          d={`${path}V${PLOT.bottom}H${line[0]?.x}Z`}
          fill={palette.tint.accent}
          opacity={0.6}
        />
      )}
      {trend && <Path d={dotsPath(solid, isSparse ? 2.5 : 1.5)} fill={palette.faint} />}
      <Path d={path} fill="none" stroke={palette.accent} strokeWidth={2} strokeLinejoin="round" />
      {!trend && isSparse && !marked('isRecord') && (
        <Path d={dotsPath(solid, 3)} fill={palette.accent} />
      )}
      <Path d={marked('isRecord')} fill={palette.gold} />
      <Path d={marked('estimated')} fill={palette.card} stroke={palette.soft} strokeWidth={1.5} />
    </>
  );
}

/** Values on a true time axis. The line above it reads out the touched one, or else the latest. */
export function TimeChart<Point extends ChartPoint>({
  series,
  trend,
  ...rest
}: TimeChartProps<Point>) {
  const { from, to, picker } = rest.range;
  const points = datedWithin(series, from, to);
  const [first] = points;
  const last = points.at(-1);
  return (
    <Card>
      {first && last ? (
        <Plot
          {...rest}
          {...{ first, last }}
          series={points}
          trend={trend && datedWithin(trend, from, to)}
        />
      ) : (
        <Column justify="center" style={styles.empty}>
          <Text tone="faint" centered>
            Nothing in this range. Try a longer one.
          </Text>
        </Column>
      )}
      <Segmented {...picker} />
    </Card>
  );
}

function Plot<Point extends ChartPoint>({
  label,
  series: points,
  first,
  last,
  range,
  trend,
  toAxis = Number,
  ceiling,
  describe,
}: TimeChartProps<Point> & { first: Point; last: Point }) {
  const palette = usePalette();
  const [width, onLayout] = useChartWidth();
  const [touched, setTouched] = useState<Point>();

  const values = [...points, ...(trend ?? [])].map(({ value }) => toAxis(value));
  const y = valueScale(values, ceiling);
  const axis = timeAxis(range.from, range.to, width);
  const place = ({ date, value }: DatedValue) => ({ x: axis.xOf(date), y: y(toAxis(value)) });
  const spots = width ? points.map((point) => ({ ...place(point), point })) : [];

  const shown = touched && points.includes(touched) ? touched : last;
  const marker = place(shown);
  const spoken = (point: Point) => `${describe(point)} on ${formatDay(point.date)}`;
  const span = first === last ? spoken(last) : `from ${spoken(first)} to ${spoken(last)}`;

  return (
    <Column gap="sm">
      <Text kind="small" tone="faint" numberOfLines={1} maxFontSizeMultiplier={1.2} tabular>
        {formatDay(shown.date)} · <Text kind="label">{describe(shown)}</Text>
      </Text>
      <ChartFrame
        summary={`${label}: ${countOf(points.length, 'value')}, ${span}`}
        dateTicks={axis.ticks}
        onTouch={(x) => setTouched(nearestTo(x, spots).point)}
        {...{ width, y, onLayout }}
      >
        <Series spots={spots} trend={width ? trend?.map(place) : undefined} />
        {shown === touched && (
          <Line x1={marker.x} x2={marker.x} y1={PLOT.top} y2={PLOT.bottom} stroke={palette.faint} />
        )}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={4.5}
          fill={shown.estimated ? palette.card : palette.ink}
          stroke={palette.ink}
          strokeWidth={1.5}
        />
      </ChartFrame>
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { height: typeScale.small.lineHeight + space.sm + PLOT.height },
});
