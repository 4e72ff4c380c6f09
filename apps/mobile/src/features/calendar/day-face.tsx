import { isRestDay, type DaySuggestion, type MuscleGroup } from '@midfoot/shared';
import { View } from 'react-native';
import { Icon, Inline, Text } from '@/components';
import { corner, themedStyles, usePalette } from '@/theme';
import type { CalendarDay } from './calendar-days';

/** A day takes the next shade from each of these numbers of sets. */
const SHADE_STEPS = [1, 10, 16, 20];

const SHORT_NAMES: Record<MuscleGroup, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Delts',
  biceps: 'Arms',
  triceps: 'Arms',
  core: 'Core',
  legs: 'Legs',
};

function shortName(groups: readonly MuscleGroup[]): string {
  const names = new Set(groups.map((group) => SHORT_NAMES[group]));
  if (names.size > 1) return groups.includes('legs') ? 'Full' : 'Upper';
  return [...names][0] ?? 'Any';
}

function SuggestionMark(suggestion: DaySuggestion) {
  const styles = useStyles();
  const { groups, scheduled } = suggestion;
  if (isRestDay(suggestion)) return <Icon name="moon" size={11} tone="faint" />;
  if (scheduled) return <Icon name="barbell" size={13} tone="accent" />;
  return (
    <Text
      kind="tiny"
      tone={groups[0] ? 'accent' : 'faint'}
      maxFontSizeMultiplier={1}
      style={styles.word}
    >
      {shortName(groups)}
    </Text>
  );
}

/** A day's square: shaded by its sets, marked for cardio, or outlined around its suggestion. */
export function DayFace({ date, isToday, sets, cardio, suggestion }: CalendarDay) {
  const styles = useStyles();
  const palette = usePalette();
  const shade = palette.shades[SHADE_STEPS.filter((step) => sets >= step).length - 1];
  const ahead = shade ? undefined : suggestion;
  const tone = shade ? 'onShade' : isToday ? 'accent' : 'soft';
  return (
    <View
      style={[
        styles.face,
        cardio.length > 0 && styles.cardio,
        ahead && styles.suggested,
        ahead && isToday && styles.today,
        shade !== undefined && { backgroundColor: shade },
      ]}
    >
      <Text kind="label" tone={tone} maxFontSizeMultiplier={1.2}>
        {Number(date.slice(8))}
      </Text>
      <Inline gap="none" style={styles.mark}>
        {sets > 0 && <Icon name="checkmark" size={13} tone={tone} />}
        {cardio.length > 0 ? (
          <Icon name="pulse" size={13} tone={tone} />
        ) : (
          ahead && <SuggestionMark {...ahead} />
        )}
      </Inline>
    </View>
  );
}

export function DayLegend() {
  const styles = useStyles();
  const palette = usePalette();
  const keys = {
    'More sets': palette.shades.map((shade) => (
      <View key={shade} style={[styles.swatch, { backgroundColor: shade }]} />
    )),
    Cardio: <Icon name="pulse" size={13} />,
    Planned: <Icon name="barbell" size={13} tone="accent" />,
    Rest: <Icon name="moon" size={11} tone="faint" />,
  };
  return (
    <Inline aria-hidden wrap gap="md" justify="center">
      {Object.entries(keys).map(([meaning, key]) => (
        <Inline key={meaning} gap="xs">
          {key}
          <Text kind="tiny" tone="faint">
            {meaning}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  face: {
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  cardio: { backgroundColor: palette.field },
  suggested: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.edge },
  today: { borderStyle: 'solid', borderColor: palette.accent },
  mark: { height: 14 },
  word: { fontSize: 10 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
}));
