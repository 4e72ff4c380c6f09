import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptic } from '@/platform/haptics';
import { Icon } from './icon';
import { Column } from './layout';
import { useRowStyles } from './rows';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckRowProps {
  title: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** `radio` for one choice among several. */
  role?: 'checkbox' | 'radio';
  control?: ReactNode;
}

/** A row that can be ticked, for use inside `Rows`. */
export function CheckRow({
  title,
  detail,
  checked,
  onChange,
  role = 'checkbox',
  control,
}: CheckRowProps) {
  const styles = useRowStyles();
  const tick = role === 'radio' ? 'radio-button-on' : 'checkmark-circle';
  return (
    <View style={styles.line}>
      <Touchable
        role={role}
        aria-checked={checked}
        feedback="fill"
        repeatable
        onPress={() => {
          haptic('select');
          onChange(!checked);
        }}
        style={styles.row}
      >
        <Icon
          name={checked ? tick : 'ellipse-outline'}
          size={24}
          tone={checked ? 'accent' : 'faint'}
        />
        <Column gap="none" grow>
          <Text kind={role === 'radio' ? 'strong' : 'body'}>{title}</Text>
          {detail ? (
            <Text kind="small" tone="faint">
              {detail}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}
