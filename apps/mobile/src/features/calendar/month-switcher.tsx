import { firstOfMonth, formatDay, lastOfMonth, shiftDay } from '@midfoot/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chips, Icon, IconButton, Inline, Sheet, Text, Touchable } from '@/components';
import { space, TOUCH } from '@/theme';

interface MonthSwitcherProps {
  /** The month's first day. */
  month: string;
  /** The days that there is anything to see between. */
  span: { from: string; to: string };
  onChange: (month: string) => void;
}

const yearOf = (day: string) => Number(day.slice(0, 4));

export function MonthSwitcher({ month, span, onChange }: MonthSwitcherProps) {
  const [pickingYear, setPickingYear] = useState(false);
  const lastMonth = firstOfMonth(span.to);
  const yearCount = yearOf(span.to) - Math.min(yearOf(span.from), yearOf(month)) + 1;
  const years = Array.from({ length: yearCount }, (_, ago) => yearOf(span.to) - ago);
  const name = formatDay(month, 'MMMM yyyy');

  function pickYear(year: number) {
    const sameMonth = `${year}${month.slice(4)}`.padStart(month.length, '0');
    onChange(sameMonth > lastMonth ? lastMonth : sameMonth);
    setPickingYear(false);
  }

  return (
    <Inline justify="space-between">
      <IconButton
        repeatable
        icon="chevron-back"
        label="Previous month"
        onPress={() => onChange(firstOfMonth(shiftDay(month, -1)))}
      />
      <Touchable
        aria-label={`${name}, choose year`}
        onPress={() => setPickingYear(true)}
        style={styles.name}
      >
        <Text kind="heading" maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Icon name="chevron-down" size={14} tone="faint" />
      </Touchable>
      <IconButton
        repeatable
        icon="chevron-forward"
        label="Next month"
        disabled={month >= lastMonth}
        onPress={() => onChange(shiftDay(lastOfMonth(month), 1))}
      />
      {pickingYear && (
        <Sheet title="Go to year" onClose={() => setPickingYear(false)}>
          <Chips
            hideLabel
            label="Year"
            options={years.map((year) => ({ value: year, label: String(year) }))}
            value={yearOf(month)}
            onChange={pickYear}
          />
        </Sheet>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  name: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
