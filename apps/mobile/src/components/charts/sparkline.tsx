import { dayNumber, type DatedValue } from '@midfoot/shared';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import { linePath, valueScale } from './geometry';

const SIZE = { width: 56, height: 24 };

/** The shape of a series, small enough for a row. The row's text carries the figures. */
export function Sparkline({ series }: { series: readonly DatedValue[] }) {
  const palette = usePalette();
  const [first] = series;
  const last = series.at(-1);
  if (!first || !last || first === last) return null;

  const x = scaleLinear([dayNumber(first.date), dayNumber(last.date)], [1, SIZE.width - 1]);
  const y = valueScale(series.map(({ value }) => value)).range([SIZE.height - 1, 1]);
  const path = linePath(series.map(({ date, value }) => ({ x: x(dayNumber(date)), y: y(value) })));
  return (
    <View aria-hidden>
      <Svg {...SIZE}>
        <Path
          d={path}
          fill="none"
          stroke={palette.faint}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
