import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { usePalette } from '@/theme';

/** What every text input shares: the theme's colours, and knowing whether it has the focus. */
export function useInput({ onFocus, onBlur }: TextInputProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const shared: TextInputProps = {
    placeholderTextColor: palette.faint,
    selectionColor: palette.accent,
    onFocus: (event) => {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setFocused(false);
      onBlur?.(event);
    },
  };
  return { focused, shared };
}
