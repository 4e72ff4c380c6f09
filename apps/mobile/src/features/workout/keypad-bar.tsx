import {
  enterValue,
  fieldText,
  findRow,
  LOAD_STEP,
  rowCount,
  rowWeightKg,
  weight,
  type WorkoutDraft,
} from '@midfoot/shared';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, IconButton, Inline, Sheet, Stepper } from '@/components';
import { PlateCalculator } from '@/features/plates/plate-calculator';
import { useUnits } from '@/sync';
import { space } from '@/theme';
import type { EditorControls, FieldAddress } from './editor-controls';

interface KeypadBarProps {
  draft: WorkoutDraft;
  at: FieldAddress;
  controls: EditorControls;
}

/** Sits on the keypad while a set's field is in use: steps, the plate calculator, and a way out. */
export function KeypadBar({ draft, at, controls: { edit, selectField } }: KeypadBarProps) {
  const units = useUnits();
  const [showsPlates, setShowsPlates] = useState(false);

  useEffect(() => {
    if (showsPlates) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => selectField(undefined));
    return () => subscription.remove();
  }, [showsPlates, selectField]);

  const row = findRow(draft, at)?.row;
  if (!row) return null;
  const isWeight = at.field === 'weightKg';
  const { size, unit } = {
    weightKg: { size: LOAD_STEP[units], unit: weight.unit(units) },
    reps: { size: 1, unit: 'rep' },
    seconds: { size: 5, unit: 's' },
  }[at.field];
  const shown = isWeight ? weight.shown(rowWeightKg(row) ?? 0, units) : (rowCount(row) ?? 0);

  function enter(value: number) {
    const stored = isWeight ? weight.toStored(value, units) : value;
    edit((current) => enterValue(current, at, at.field, stored));
  }

  function close() {
    Keyboard.dismiss();
    selectField(undefined);
  }

  return (
    <Inline gap="none" justify="space-between" style={styles.bar}>
      <Stepper
        value={`${size} ${unit}`}
        down={{ label: `Take off ${size} ${unit}` }}
        up={{ label: `Add ${size} ${unit}` }}
        onStep={(direction) => enter(Math.max(0, shown + direction * size))}
      />
      {isWeight && (
        <Button
          compact
          kind="secondary"
          label="Plate calculator"
          style={styles.plates}
          onPress={() => {
            setShowsPlates(true);
            Keyboard.dismiss();
          }}
        />
      )}
      <IconButton icon="chevron-down" label="Hide keypad" onPress={close} />
      {showsPlates && (
        <Sheet title="Plate calculator" onClose={close}>
          <PlateCalculator
            initialTarget={fieldText('weightKg', rowWeightKg(row) || undefined, units)}
            onUse={(total) => {
              enter(total);
              close();
            }}
          />
        </Sheet>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ bar: { margin: -space.sm }, plates: { flexShrink: 1 } });
