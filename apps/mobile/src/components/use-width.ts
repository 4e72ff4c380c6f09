import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is `expected` until it is laid out, and the `onLayout` that measures it. */
export function useWidth(expected = 0) {
  const [width, setWidth] = useState(expected);
  // In a browser a covered screen measures 0, which is no reason to redraw it.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width) setWidth(layout.width);
  };
  return [width, onLayout] as const;
}
