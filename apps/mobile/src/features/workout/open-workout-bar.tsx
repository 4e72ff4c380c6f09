import {
  describeDay,
  dotted,
  draftProgress,
  formatClock,
  secondsUntil,
  type WorkoutDraft,
} from '@midfoot/shared';
import { useIsFocused } from 'expo-router';
import { Column, Icon, Text, Touchable } from '@/components';
import { useClock } from '@/platform/clock';
import { useToday } from '@/platform/today';
import { useAccountData } from '@/sync';
import { space, themedStyles } from '@/theme';
import { openWorkout, showOpenWorkout } from './open-workout';
import { useRest } from './rest';
import { RestAlarm } from './rest-alarm';

function ResumeBar({ draft }: { draft: WorkoutDraft }) {
  const styles = useStyles();
  const today = useToday();
  const rest = useRest();
  const restLeft = useClock((nowMs) => secondsUntil(rest?.endsAtMs ?? 0, nowMs));
  const { done, total } = draftProgress(draft);
  return (
    <Touchable feedback="fill" onPress={showOpenWorkout} style={styles.bar}>
      <Icon name="barbell" tone="accent" />
      <Column gap="none" grow>
        <Text kind="label" numberOfLines={1}>
          {draft.title || 'Workout'} in progress
        </Text>
        <Text kind="small" tone="soft" tabular numberOfLines={1}>
          {dotted(
            draft.date < today && describeDay(draft.date, today),
            total ? `${done} of ${total} done` : 'No exercises yet',
            restLeft > 0 && `Rest ${formatClock(restLeft)}`,
          )}
        </Text>
      </Column>
      <Text kind="label" tone="accent">
        Resume
      </Text>
    </Touchable>
  );
}

/** The way back to the open workout from any tab. It also rings the rest timer, on any screen. */
export function OpenWorkoutBar() {
  const onScreen = useIsFocused();
  const draft = useAccountData(() => (onScreen ? openWorkout.get() : undefined));
  return (
    <>
      <RestAlarm />
      {draft && <ResumeBar draft={draft} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.tint.accent,
  },
}));
