import { StyleSheet } from 'react-native';
import { TOUCH } from '@/theme';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';

interface Step {
  label: string;
  disabled?: boolean;
}

interface StepperProps {
  value: string;
  down: Step;
  up: Step;
  onStep: (direction: -1 | 1) => void;
}

/** A value between a minus and a plus. */
export function Stepper({ value, down, up, onStep }: StepperProps) {
  return (
    <Inline gap="none">
      <IconButton icon="remove" repeatable onPress={() => onStep(-1)} {...down} />
      <Text
        kind="label"
        centered
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton icon="add" repeatable onPress={() => onStep(1)} {...up} />
    </Inline>
  );
}

const styles = StyleSheet.create({ value: { minWidth: TOUCH - 4 } });
