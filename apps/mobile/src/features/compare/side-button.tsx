import { StyleSheet } from 'react-native';
import { Column, Icon, Inline, Text, Touchable } from '@/components';
import { space, TOUCH } from '@/theme';

interface SideButtonProps {
  /** What a screen reader says first. */
  action: string;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** Names one side of a pair, and opens the choice of another. */
export function SideButton({ action, title, detail, onPress }: SideButtonProps) {
  return (
    <Touchable
      aria-label={`${action}: ${title} ${detail ?? ''}`}
      onPress={onPress}
      style={styles.button}
    >
      <Column gap="none" grow>
        <Inline gap="xs">
          <Text kind="strong" style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-down" size={14} tone="faint" />
        </Inline>
        {detail ? (
          <Text kind="small" tone="faint">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
});
