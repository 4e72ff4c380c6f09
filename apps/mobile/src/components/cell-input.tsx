import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { corner, font, themedStyles, TOUCH } from '@/theme';
import { useInput } from './use-input';

export interface CellInputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** For screen readers: the eye has the column's heading. */
  label: string;
  width: number;
  invalid?: boolean;
  /** Drops the fill, for a value that is settled. */
  quiet?: boolean;
}

// On Android a centred one-line field keeps every drag that starts on it, so the page cannot scroll.
const LETS_PAGE_SCROLL = Platform.select<TextInputProps>({
  android: { multiline: true, submitBehavior: 'blurAndSubmit', textAlignVertical: 'center' },
});

/** A small centred field in a table. Its row shows the problem. */
export function CellInput({
  label,
  width,
  invalid,
  quiet,
  onFocus,
  onBlur,
  ...input
}: CellInputProps) {
  const styles = useStyles();
  const { focused, shared } = useInput({ onFocus, onBlur });
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={1.15}
      autoComplete="off"
      selectTextOnFocus
      {...LETS_PAGE_SCROLL}
      {...shared}
      style={[
        styles.cell,
        { width },
        quiet && styles.quiet,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
      {...input}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    height: TOUCH,
    // Android clips the digits of a short field that has any padding of its own.
    padding: 0,
    includeFontPadding: false,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: palette.field,
    color: palette.ink,
    fontFamily: font.semibold,
    fontSize: 16,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  quiet: { backgroundColor: 'transparent' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.bad },
}));
