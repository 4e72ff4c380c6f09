import { useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme';

/** What every text input shares: the theme's colours, and knowing whether it has the focus. */
export function useInput({ onFocus, onBlur }: TextInputProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const shared: TextInputProps = {
    placeholderTextColor: palette.faint,
    // Android paints this behind selected text as it is, where iOS thins it.
    selectionColor: Platform.OS === 'android' ? palette.selection : palette.accent,
    cursorColor: palette.accent,
    selectionHandleColor: palette.accent,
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
