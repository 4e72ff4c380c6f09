import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { corner, space, themedStyles, type StateTone } from '@/theme';
import type { Action } from './banner';
import { Button } from './button';
import { FadeIn } from './fade-in';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Toast {
  message: string;
  icon?: IconName;
  tone?: StateTone;
  action?: Action;
}

type ShownToast = Toast & { id: number; until: number };

const useToasts = create<{ toasts: ShownToast[] }>(() => ({ toasts: [] }));

const dismiss = (id: number) =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown.id !== id) }));

let lastId = 0;

/** Passing news. One with an action, such as Undo, stays longer. */
export function toast(message: string, details: Omit<Toast, 'message'> = {}): void {
  const shown = {
    ...details,
    message,
    id: ++lastId,
    until: Date.now() + (details.action ? 8000 : 3500),
  };
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts.slice(-1), shown] }));
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastUndo = (message: string, undo: () => void) =>
  toast(message, { action: { label: 'Undo', onPress: undo } });

export const clearToasts = () => useToasts.setState({ toasts: [] });

function ToastCard({ id, until, message, icon, tone, action }: ShownToast) {
  const styles = useStyles();
  useEffect(() => {
    const timer = setTimeout(() => dismiss(id), until - Date.now());
    return () => clearTimeout(timer);
  }, [id, until]);
  return (
    <FadeIn role="status" style={[styles.toast, !action && styles.untouchable]}>
      {icon && <Icon name={icon} tone={tone} />}
      <Text kind="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          kind="plain"
          label={action.label}
          onPress={() => {
            dismiss(id);
            action.onPress();
          }}
        />
      )}
    </FadeIn>
  );
}

/** Floats at the bottom of the screen's content, clear of its footer and the tab bar. */
export function Toasts() {
  const styles = useStyles();
  const { toasts } = useToasts();
  return (
    <View style={styles.stack}>
      {toasts.map((shown) => (
        <ToastCard key={shown.id} {...shown} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.dialog,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
}));
