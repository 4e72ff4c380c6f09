import { formatDay, localDay } from '@midfoot/shared';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform, Pressable, Text } from 'react-native';
import { corner, space, themedStyles, typeScale, usePalette } from '@/theme';
import type { DayPickerProps } from './day-picker-props';

export function DayPicker({ label, value, latest, onChange }: DayPickerProps) {
  const palette = usePalette();
  const styles = useStyles();
  const picker = {
    mode: 'date' as const,
    value: parseISO(value),
    maximumDate: latest ? parseISO(latest) : undefined,
    onValueChange: (_event: unknown, picked: Date) => onChange(localDay(picked)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={palette.accent}
        style={styles.compact}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${formatDay(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Text style={styles.text}>{formatDay(value, 'EEE d MMM yyyy')}</Text>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  compact: { alignSelf: 'flex-start', minHeight: 48 },
  field: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: corner.control,
    backgroundColor: palette.field,
  },
  pressed: { backgroundColor: palette.pressed },
  text: { ...typeScale.body, color: palette.ink },
}));
