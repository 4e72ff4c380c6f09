import * as Haptics from 'expo-haptics';

const CUES = {
  select: () => Haptics.selectionAsync(),
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  timeUp: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function haptic(cue: keyof typeof CUES): void {
  // A phone with no motor, or with haptics switched off, is no error.
  CUES[cue]().catch(() => {});
}
