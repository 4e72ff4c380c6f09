import { describeSet, type LoadKind, type WorkoutSet } from '@midfoot/shared';
import { View } from 'react-native';
import { Icon, Tag, Text, Touchable } from '@/components';
import { useUnits } from '@/sync';
import { corner, themedStyles, TOUCH, type Tone } from '@/theme';
import { columnStyles } from './set-columns';

interface CellProps {
  label: string;
  onPress: () => unknown;
}

interface TextCellProps extends CellProps {
  text: string | number;
  caption?: string;
  tone: Tone;
}

export function TextCell({ label, text, caption, tone, onPress }: TextCellProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={caption ? `${label} ${caption}` : label}
      feedback="fill"
      onPress={onPress}
      style={styles.cell}
    >
      <Text kind="strong" tone={tone} maxFontSizeMultiplier={1.15}>
        {text}
      </Text>
      {caption ? (
        <Text kind="tiny" tone="soft" maxFontSizeMultiplier={1.15}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface PreviousCellProps {
  previous?: WorkoutSet;
  loadKind: LoadKind;
  /** A PR takes the place of the numbers that it beat. */
  isRecord: boolean;
  onCopy: (previous: WorkoutSet) => void;
}

export function PreviousCell({ previous, loadKind, isRecord, onCopy }: PreviousCellProps) {
  const styles = useStyles();
  const units = useUnits();
  const style = [styles.cell, columnStyles.previous];
  if (isRecord || !previous) {
    return (
      <View style={style}>
        {isRecord ? (
          <Tag tone="gold" icon="trophy" label="PR" />
        ) : (
          <Text aria-hidden tone="faint">
            –
          </Text>
        )}
      </View>
    );
  }
  const numbers = describeSet(previous, loadKind, units, true);
  return (
    <Touchable
      aria-label={`Use last time's ${numbers}`}
      feedback="fill"
      onPress={() => onCopy(previous)}
      style={style}
    >
      <Text kind="small" tone="soft" centered numberOfLines={2} maxFontSizeMultiplier={1.15}>
        {numbers}
      </Text>
    </Touchable>
  );
}

export function TickCell(props: CellProps & { done: boolean; isNext: boolean }) {
  const { label, done, isNext, onPress } = props;
  const styles = useStyles();
  const waitingTone = isNext ? 'accent' : 'faint';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={done}
      onPress={onPress}
      style={[styles.cell, styles.tick, isNext && styles.next, done && styles.done]}
    >
      <Icon name="checkmark" size={22} tone={done ? 'onFill' : waitingTone} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    minWidth: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  tick: { borderWidth: 1, borderColor: palette.field, backgroundColor: palette.field },
  next: { borderColor: palette.accent },
  done: { borderColor: palette.good, backgroundColor: palette.good },
}));
