import { WEEKDAY_NAMES, weekdayOf } from '@midfoot/shared';
import { useWindowDimensions, View } from 'react-native';
import { Card, Inline, Text, Touchable } from '@/components';
import { corner, space, themedStyles, TOUCH } from '@/theme';
import { speakDay, type CalendarDay } from './calendar-days';
import { DayFace, DayLegend } from './day-face';

interface MonthGridProps {
  /** The month's first day. */
  month: string;
  days: readonly CalendarDay[];
  selected?: string;
  onSelect: (date: string) => void;
}

export function MonthGrid({ month, days, selected, onSelect }: MonthGridProps) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < 7 * TOUCH + 2 * (space.lg + space.sm);
  const blanks = WEEKDAY_NAMES.slice(0, weekdayOf(month) - 1);
  return (
    <Card style={[styles.card, isNarrow && styles.edgeToEdge]}>
      <Inline aria-hidden gap="none">
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} kind="tiny" tone="faint" centered style={styles.column}>
            {name[0]}
          </Text>
        ))}
      </Inline>
      <Inline wrap gap="none">
        {blanks.map((name) => (
          <View key={name} style={styles.column} />
        ))}
        {days.map((day) => (
          <Touchable
            key={day.date}
            aria-label={speakDay(day)}
            onPress={() => onSelect(day.date)}
            style={[styles.column, styles.day, day.date === selected && styles.selected]}
          >
            <DayFace {...day} />
          </Touchable>
        ))}
      </Inline>
      <DayLegend />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { paddingHorizontal: space.sm },
  // On the smallest phones the page's margins would leave the days too narrow for a thumb.
  edgeToEdge: { marginHorizontal: -space.lg, paddingHorizontal: space.xs },
  // Just under a seventh, so that rounding never wraps a row early.
  column: { width: '14.28%' },
  day: {
    padding: 1,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: corner.control + 3,
  },
  selected: { borderColor: palette.ink },
}));
