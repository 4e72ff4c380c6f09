import { MARK } from '@midfoot/shared';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import { Inline } from './layout';
import { Text } from './text';

export function Mark({ size }: { size: number }) {
  const { accent } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G
        fill="none"
        stroke={accent}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={MARK.letter} />
        <Circle {...MARK.plate} />
      </G>
    </Svg>
  );
}

export function Wordmark() {
  return (
    <Inline>
      <Mark size={28} />
      <Text kind="title">Midfoot</Text>
    </Inline>
  );
}
