import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, usePalette } from '@/theme';
import type { Action } from './banner';
import { Button } from './button';
import { FadeIn } from './fade-in';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <Column style={styles.middle}>
      <Icon name={icon} size={38} tone="faint" />
      <Column gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} kind="heading" centered>
          {title}
        </Text>
        <Text tone="soft" centered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

/** A spinner that waits a moment, so that a quick load shows nothing at all. */
export function Loading({ label }: { label: string }) {
  const palette = usePalette();
  return (
    <FadeIn delayMs={120} style={styles.middle}>
      <ActivityIndicator aria-label={label} color={palette.accent} />
      <Text aria-hidden kind="small" tone="faint">
        {label}
      </Text>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
  },
  words: { maxWidth: 300 },
  action: { minWidth: 200, marginTop: space.sm },
});
