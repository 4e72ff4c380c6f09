import { useRef, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { space } from '@/theme';
import { useReducedMotion } from './reduced-motion';

/** Enough for a field's hint or problem. */
const ROOM_BELOW = space.xxl;

function revealFocusedField(scroll: ScrollView) {
  const frame = scroll.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !frame?.contains(field)) return;
  const covered =
    field.getBoundingClientRect().bottom + ROOM_BELOW - frame.getBoundingClientRect().bottom;
  if (covered > 0)
    scroll.scrollTo({ y: frame.scrollTop + covered, animated: !useReducedMotion.getState() });
}

/** Keeps its focused field in view when the keyboard, or a toolbar on it, takes some of its room. */
export function FormScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }) {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={() => scrollRef.current && revealFocusedField(scrollRef.current)}
      {...props}
    />
  );
}
