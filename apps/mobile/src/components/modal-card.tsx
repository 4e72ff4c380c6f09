import type { ComponentType, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@/platform/form-scroll-view';
import type { LayerProps } from '@/platform/layers';
import { corner, space, themedStyles } from '@/theme';
import { IconButton } from './button';
import { isSecondTap } from './double-tap';
import { FadeIn } from './fade-in';
import { Text } from './text';

export interface ModalCardProps extends LayerProps {
  layer: ComponentType<LayerProps>;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/** The centred card over a scrim that sheets and dialogs share. */
export function ModalCard({ title, onClose, children, footer, layer: Layer }: ModalCardProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => isSecondTap(nativeEvent) || onClose()}
        />
        <FadeIn
          style={[styles.card, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" aria-level={2} kind="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
          </View>
          <FormScrollView
            tabIndex={footer ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, !!footer && styles.overFooter]}
          >
            {children}
          </FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </FadeIn>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: palette.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: corner.sheet,
    backgroundColor: palette.dialog,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.sm,
  },
  title: { flex: 1, paddingVertical: 10 },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  overFooter: { paddingBottom: space.xs },
  footer: { padding: space.lg, paddingTop: space.md },
}));
