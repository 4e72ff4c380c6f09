import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, IconButton } from '@/components';

export function PasswordField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof FormField<Values, Parsed>>,
) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what you type' : 'Show what you type'}
          tone="faint"
          size={20}
          repeatable
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
