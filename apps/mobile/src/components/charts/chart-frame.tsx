import type { ScaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { font, typeScale, usePalette } from '@/theme';
import { axisFigure, PLOT, VALUE_TICKS } from './geometry';

interface ChartFrameProps extends Pick<ViewProps, 'onLayout'> {
  /** The chart in a sentence, for screen readers. */
  summary: string;
  width: number;
  y: ScaleLinear<number, number>;
  dateTicks: readonly { x: number; label: string }[];
  /** Follows a finger across the plot. */
  onTouch: (x: number) => void;
  children: ReactNode;
}

/** The gridlines, axis labels and touch handling that the charts share. */
export function ChartFrame({
  summary,
  width,
  y,
  dateTicks,
  onTouch,
  onLayout,
  children,
}: ChartFrameProps) {
  const palette = usePalette();
  const follow = (event: GestureResponderEvent) => onTouch(event.nativeEvent.locationX);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      onStartShouldSetResponder={() => width > 0}
      onResponderGrant={follow}
      onResponderMove={follow}
    >
      <View style={styles.drawing}>
        {width > 0 && (
          <Svg width={width} height={PLOT.height}>
            <G fill={palette.faint} fontFamily={font.regular} fontSize={typeScale.tiny.fontSize}>
              {y.ticks(VALUE_TICKS).map((tick) => (
                <G key={tick} transform={`translate(0 ${y(tick)})`}>
                  <Line x1={PLOT.left} x2={width} stroke={palette.line} />
                  <SvgText x={PLOT.left - 8} y={4} textAnchor="end">
                    {axisFigure(tick)}
                  </SvgText>
                </G>
              ))}
              {dateTicks.map(({ x, label }) => (
                <SvgText key={x} x={x} y={PLOT.height - 4} textAnchor="middle">
                  {label}
                </SvgText>
              ))}
            </G>
            {children}
          </Svg>
        )}
      </View>
    </View>
  );
}

// Touches pass through the drawing, so their place is always measured from the frame.
const styles = StyleSheet.create({ drawing: { height: PLOT.height, pointerEvents: 'none' } });
