import { Dimensions } from 'react-native';
import { pageWidth, space } from '@/theme';
import { useWidth } from '../use-width';

// On a phone a chart fills a card that fills the page, so it can be drawn in the first frame.
function expectedWidth() {
  const { width } = Dimensions.get('window');
  return width <= pageWidth.form ? width - 4 * space.lg : 0;
}

/** A chart's width, which is 0 while unknown, and the `onLayout` that measures it. */
export const useChartWidth = () => useWidth(expectedWidth());
