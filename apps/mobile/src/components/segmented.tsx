import { View } from 'react-native';
import { haptic } from '@/platform/haptics';
import { corner, space, themedStyles, TOUCH } from '@/theme';
import type { Option } from './options';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between up to five views. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            repeatable
            onPress={() => {
              haptic('select');
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.face, selected && styles.thumb]}>
              <Text
                kind="label"
                tone={selected ? 'ink' : 'soft'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: corner.control, backgroundColor: palette.field },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH,
    padding: 3,
    borderRadius: corner.control,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.control - 2,
  },
  thumb: { backgroundColor: palette.thumb },
}));
