import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { DayPicker } from '@/platform/day-picker';
import type { DayPickerProps } from '@/platform/day-picker-props';
import { useSpokenAlert } from '@/platform/spoken-alert';
import { corner, font, space, themedStyles } from '@/theme';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useInput } from './use-input';

interface LabelProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  problem?: string;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** A control with its label above, and its problem or hint below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  problem,
  grow,
  children,
}: LabelProps & { children: ReactNode }) {
  useSpokenAlert(problem);
  return (
    <Column grow={grow} style={{ gap: 6 }}>
      {!hideLabel && (
        <Text kind="label" tone="soft">
          {label}
        </Text>
      )}
      {children}
      {problem ? (
        <Text role="alert" aria-live="polite" kind="small" tone="bad">
          {problem}
        </Text>
      ) : null}
      {hint && !problem ? (
        <Text kind="small" tone="faint">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export interface TextFieldProps extends LabelProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A unit or an icon button at the end of the field. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  problem,
  grow,
  icon,
  suffix,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { focused, shared } = useInput({ onFocus, onBlur });
  return (
    <Labelled {...{ label, hideLabel, hint, problem, grow }}>
      <View style={[styles.box, focused && styles.focused, !!problem && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} tone="faint" />
          </View>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={1.6}
          {...shared}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {typeof suffix === 'string' ? (
          <Text tone="faint" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </Labelled>
  );
}

export function DayField({ value, latest, onChange, ...field }: LabelProps & DayPickerProps) {
  return (
    <Labelled {...field}>
      <DayPicker label={field.label} value={value} latest={latest} onChange={onChange} />
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    color: palette.ink,
    fontFamily: font.regular,
    fontSize: 16,
    // The box's border shows the focus, in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 160, paddingVertical: space.md, textAlignVertical: 'top' },
  icon: { paddingLeft: space.md },
  unit: { paddingRight: space.md },
}));
