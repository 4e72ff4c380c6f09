import { useState } from 'react';
import { corner, font, space, usePalette } from '@/theme';
import type { DayPickerProps } from './day-picker-props';

export function DayPicker({ label, value, latest = '2100-12-31', onChange }: DayPickerProps) {
  const palette = usePalette();
  // A date is invalid while it is half typed, so the field holds it until it is whole.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="date"
      required
      aria-label={label}
      min="1970-01-01"
      max={latest}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.validity.valid ? undefined : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setTyped(undefined)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: corner.control,
        outlineColor: typed === undefined ? palette.accent : palette.bad,
        background: palette.field,
        color: palette.ink,
        font: `16px ${font.regular}`,
      }}
    />
  );
}
