import { weight, type Units } from '@midfoot/shared';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { font, usePalette } from '@/theme';

const HEIGHT = 132;
const LEAST_WIDTH = 340;
const SLEEVE_START = 84;
const GAP = 3;
const MOST_DRAWN = 24;

function placePlates(perSide: readonly number[], units: Units) {
  let x = SLEEVE_START + GAP;
  const plates = perSide.slice(0, MOST_DRAWN).map((label) => {
    const size = Math.sqrt(Math.min(1, weight.toStored(label, units) / 20));
    const plate = { label, x, width: 28 + 12 * size, height: 30 + (HEIGHT - 30) * size };
    x += plate.width + GAP;
    return plate;
  });
  return { plates, end: x };
}

const centred = (x: number, width: number, height: number) => ({
  x,
  y: (HEIGHT - height) / 2,
  width,
  height,
});

/** One end of the bar, with its plates in the order that they go on. */
export function LoadedBar({ perSide, units }: { perSide: readonly number[]; units: Units }) {
  const palette = usePalette();
  const { plates, end } = placePlates(perSide, units);
  const length = Math.max(LEAST_WIDTH, end + 24);
  return (
    <View aria-hidden style={{ height: HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${length} ${HEIGHT}`}>
        <Rect {...centred(0, SLEEVE_START, 12)} fill={palette.edge} />
        <Rect
          {...centred(SLEEVE_START - 4, length - SLEEVE_START, 20)}
          rx={4}
          fill={palette.edge}
        />
        <Rect {...centred(SLEEVE_START - 14, 14, 40)} rx={4} fill={palette.faint} />
        {plates.map(({ label, x, width, height }) => (
          <G key={x}>
            <Rect {...centred(x, width, height)} rx={7} fill={palette.accent} />
            <Text
              x={x + width / 2}
              y={HEIGHT / 2 + 5}
              textAnchor="middle"
              fontFamily={font.bold}
              fontSize={String(label).length > 3 ? 12 : 15}
              fill={palette.onFill}
            >
              {label}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
