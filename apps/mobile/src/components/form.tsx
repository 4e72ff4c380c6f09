import { parseNumber, type Typed } from '@midfoot/shared';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { TextField, type TextFieldProps } from './fields';

interface FormFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Another field whose problem typing here can solve. */
  rechecks?: FieldPath<Values>;
}

/** A text field of a react-hook-form form, with the schema's message beside it. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  rechecks,
  ...rest
}: FormFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: rechecks } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
      {...rest}
    />
  );
}

/** The schema of a number field: the typed text in, a number or (when blank) `undefined` out. */
export const typedNumber = (parse: (text: string) => Typed = parseNumber) =>
  z.string().transform((text, context) => {
    const { value, problem } = parse(text);
    if (problem) context.addIssue({ code: 'custom', message: problem });
    return value;
  });
