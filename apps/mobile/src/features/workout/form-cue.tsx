import { topCue, type LiftType } from '@midfoot/shared';
import { router } from 'expo-router';
import { Icon, Text, Touchable } from '@/components';
import { useRecords } from '@/sync';
import { corner, space, themedStyles, TOUCH } from '@/theme';

/** What the lift's latest form check said to think about. */
export function FormCue({ liftType }: { liftType: LiftType }) {
  const styles = useStyles();
  const cue = topCue(useRecords('formAnalysis'), liftType);
  if (!cue) return null;
  return (
    <Touchable
      aria-label={`Cue from your form check: ${cue.text}`}
      feedback="fill"
      onPress={() => router.push(`/analysis/${cue.analysisId}`)}
      style={styles.cue}
    >
      <Icon name="bulb-outline" size={18} tone="accent" />
      <Text kind="small" style={styles.text}>
        {cue.text}
      </Text>
      <Icon name="chevron-forward" size={16} tone="faint" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  cue: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    backgroundColor: palette.card,
  },
  text: { flex: 1 },
}));
