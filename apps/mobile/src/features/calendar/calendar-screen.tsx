import {
  cardioTotals,
  describeSuggestion,
  distance,
  firstOfMonth,
  formatDay,
  lastOfMonth,
  trainingTotals,
  weight,
  type DaySuggestion,
} from '@midfoot/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  BelowFold,
  Button,
  Column,
  Row,
  Rows,
  Screen,
  Section,
  Stat,
  Stats,
  Text,
  TwoColumns,
} from '@/components';
import { useRecords, useUnits } from '@/sync';
import { useCalendarDays, type CalendarDay } from './calendar-days';
import { DayDetails } from './day-details';
import { MonthGrid } from './month-grid';
import { MonthSwitcher } from './month-switcher';
import { useSuggestions } from './use-suggestions';

function MonthTotals({ days }: { days: readonly CalendarDay[] }) {
  const units = useUnits();
  const custom = useRecords('customExercise');
  const { workouts, volumeKg } = trainingTotals(
    days.flatMap((day) => day.workouts),
    custom,
  );
  const { distanceKm } = cardioTotals(days.flatMap((day) => day.cardio));
  return (
    <Stats>
      <Stat label="Workouts" value={workouts} />
      <Stat label="Volume" {...weight.figure(volumeKg, units, 0)} />
      <Stat label="Cardio" {...distance.figure(distanceKm, units)} />
    </Stats>
  );
}

function WeekAhead({ suggestions }: { suggestions: readonly DaySuggestion[] }) {
  return (
    <Section title="The week ahead">
      <Rows>
        {suggestions.map((suggestion) => {
          const { title, also } = describeSuggestion(suggestion);
          const date = (
            <Column gap="none" align="center" style={styles.date}>
              <Text kind="caps" tone="faint">
                {formatDay(suggestion.date, 'EEE')}
              </Text>
              <Text kind="strong">{formatDay(suggestion.date, 'd')}</Text>
            </Column>
          );
          return <Row key={suggestion.date} leading={date} title={title} detail={also?.title} />;
        })}
      </Rows>
      <Text kind="small" tone="faint">
        Each day assumes that you follow the ones before it, and changes as you log.
      </Text>
    </Section>
  );
}

export function CalendarScreen() {
  const [{ date: today }, ...ahead] = useSuggestions();
  const firstLogs = [useRecords('workout').at(-1), useRecords('cardioEntry').at(-1)];
  const [from = today] = firstLogs.map((log) => log?.date).sort();
  const [month, setMonth] = useState(firstOfMonth(today));
  const [selected, setSelected] = useState(today);
  const days = useCalendarDays(month, lastOfMonth(month));
  const day = days.find(({ date }) => date === selected);

  function showToday() {
    setMonth(firstOfMonth(today));
    setSelected(today);
  }

  return (
    <Screen
      title="Calendar"
      width="dashboard"
      actions={!day?.isToday && <Button compact kind="plain" label="Today" onPress={showToday} />}
    >
      <TwoColumns>
        <Column gap="lg">
          <MonthSwitcher
            month={month}
            span={{ from, to: ahead.at(-1)?.date ?? today }}
            onChange={setMonth}
          />
          <MonthTotals days={days} />
          <MonthGrid month={month} days={days} selected={selected} onSelect={setSelected} />
        </Column>
        <>
          {day ? (
            <DayDetails {...day} />
          ) : (
            <Text tone="faint" centered>
              Pick a day to see its logs.
            </Text>
          )}
          <BelowFold>{month >= firstOfMonth(today) && <WeekAhead suggestions={ahead} />}</BelowFold>
        </>
      </TwoColumns>
    </Screen>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 36 } });
