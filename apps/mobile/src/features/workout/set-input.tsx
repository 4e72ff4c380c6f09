import { fieldText, readField, type FieldValue, type SetField } from '@midfoot/shared';
import { useState } from 'react';
import { CellInput, type CellInputProps } from '@/components';
import { useUnits } from '@/sync';

interface SetInputProps extends Omit<CellInputProps, 'value' | 'onChange'> {
  field: SetField;
  value: FieldValue | undefined;
  offered: number | undefined;
  onChange: (value: FieldValue | undefined) => void;
}

export function SetInput({ field, value, offered, onChange, onBlur, ...cell }: SetInputProps) {
  const units = useUnits();
  // Written back from its number, "102," would lose its comma before the next digit came.
  const [typed, setTyped] = useState<string>();
  const showsTyped = typed !== undefined && readField(field, typed, units) === value;
  return (
    <CellInput
      value={showsTyped ? typed : fieldText(field, value, units)}
      placeholder={fieldText(field, offered, units) || (field === 'seconds' ? 'sec' : undefined)}
      inputMode={field === 'weightKg' ? 'decimal' : 'numeric'}
      maxLength={10}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readField(field, text, units));
      }}
      onBlur={(event) => {
        setTyped(undefined);
        onBlur?.(event);
      }}
      {...cell}
    />
  );
}
