import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH } from '@/theme';
import { IconButton } from './button';
import { goBack } from './leaving';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  /** A tab has a large title and no way back. */
  tab?: boolean;
  /** Icon buttons, and one compact button at most. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, tab, actions, onBack = goBack }: ScreenHeaderProps) {
  return (
    <View style={[styles.bar, tab && styles.tabBar]}>
      {!tab && (
        <View style={[styles.side, styles.start]}>
          <IconButton icon="chevron-back" size={26} label="Go back" onPress={onBack} />
        </View>
      )}
      <Text
        role="heading"
        aria-level={1}
        kind={tab ? 'display' : 'heading'}
        numberOfLines={1}
        maxFontSizeMultiplier={tab ? 1 : 1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{actions || <View style={styles.noAction} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  tabBar: { minHeight: 64, paddingLeft: space.lg },
  title: { flexShrink: 1 },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  // With one icon or none at the end, both sides are as wide, and so the title is centred.
  start: { paddingRight: space.sm },
  end: { justifyContent: 'flex-end' },
  noAction: { width: TOUCH },
});
