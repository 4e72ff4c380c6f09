import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space, themedStyles } from '@/theme';
import { IconButton } from './button';
import { FadeIn } from './fade-in';
import { Text } from './text';

export interface ModalCardProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The centred card over a scrim that sheets and dialogs share. */
export function ModalCard({
  title,
  onClose,
  children,
  above,
}: ModalCardProps & { above?: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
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
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        </FadeIn>
      </KeyboardAvoidingView>
      {above}
    </Modal>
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
}));
