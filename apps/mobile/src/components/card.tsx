import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, themedStyles } from '@/theme';
import { Column, Inline } from './layout';
import { GroupHeading } from './text';
import { Touchable } from './touchable';

interface CardProps {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => unknown;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, ...rest }: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable feedback="fill" onPress={onPress} style={[styles.card, style]} {...rest} />
  ) : (
    <View style={[styles.card, style]} {...rest} />
  );
}

interface SectionProps {
  title: string;
  /** A compact button at the end of the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Column role="group" aria-label={title}>
      <Inline>
        <GroupHeading style={styles.title}>{title}</GroupHeading>
        {action && <View style={styles.action}>{action}</View>}
      </Inline>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  title: { flex: 1 },
  // The button keeps its full touch height without making the heading taller.
  action: { marginVertical: -space.md },
}));
