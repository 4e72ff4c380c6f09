import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { pageWidth, space } from '@/theme';

// On a phone a chart fills a card that fills the page, so it can be drawn in the first frame.
function expectedWidth() {
  const { width } = Dimensions.get('window');
  return width <= pageWidth.form ? width - 4 * space.lg : 0;
}

/** A chart's width, which is 0 while unknown, and the `onLayout` that measures it. */
export function useChartWidth() {
  const [width, setWidth] = useState(expectedWidth);
  // In a browser a covered screen measures 0, which is no reason to redraw it.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width) setWidth(layout.width);
  };
  return [width, onLayout] as const;
}
