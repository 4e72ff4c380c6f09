import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from '@/platform/reduced-motion';

const ROOM_ABOVE = 240;

/** Scrolls an answer into view when it is laid out, but only one that was just `asked` for. */
export function useReveal(asked: boolean) {
  const page = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (asked) page.current?.scrollTo({ y: Math.max(0, layout.y - ROOM_ABOVE), animated });
  }
  return [page, reveal] as const;
}
