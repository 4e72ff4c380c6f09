import { View } from 'react-native';
import { haptic } from '@/platform/haptics';
import { corner, space, themedStyles, TOUCH } from '@/theme';
import { Labelled } from './fields';
import type { Option } from './options';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({ label, selected = false, role = 'button', disabled, onPress }: ChipProps) {
  const styles = useStyles();
  const isChoice = role !== 'button';
  return (
    <Touchable
      role={role}
      aria-checked={isChoice ? selected : undefined}
      repeatable={isChoice}
      disabled={disabled}
      onPress={() => {
        haptic('select');
        onPress();
      }}
      style={styles.touch}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text kind="label" tone={selected ? 'accent' : 'soft'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value, Chosen> {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  problem?: string;
  options: readonly Option<Value>[];
  value: Chosen | undefined;
  onChange: (value: Chosen) => void;
}

/** One choice among several. */
export function Chips<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: ChipsProps<Value, Value>) {
  const styles = useStyles();
  return (
    <Labelled {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

/** Any number of choices. */
export function MultiChips<Value extends string | number>({
  options,
  value = [],
  onChange,
  ...field
}: ChipsProps<Value, Value[]>) {
  const styles = useStyles();
  const toggled = (item: Value) =>
    value.includes(item) ? value.filter((other) => other !== item) : [...value, item];
  return (
    <Labelled {...field}>
      <View role="group" aria-label={field.label} style={styles.group}>
        {options.map(({ value: item, label }) => (
          <Chip
            key={item}
            role="checkbox"
            label={label}
            selected={value.includes(item)}
            onPress={() => onChange(toggled(item))}
          />
        ))}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  touch: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: corner.sheet,
  },
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.tint.accent },
}));
