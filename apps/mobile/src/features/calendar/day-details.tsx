import { describeDay, describeSuggestion, isRestDay, type DaySuggestion } from '@midfoot/shared';
import { router } from 'expo-router';
import { Button, Inline, Row, Rows, Section, Text } from '@/components';
import { CardioCard, WorkoutCard } from '@/features/log/log-cards';
import { startWorkout } from '@/features/workout/open-workout';
import { useToday } from '@/platform/today';
import type { CalendarDay } from './calendar-days';
import { StartTodayButton } from './start-today';

function SuggestionRows({ suggestion }: { suggestion: DaySuggestion }) {
  const { title, reason, also } = describeSuggestion(suggestion);
  return (
    <Rows>
      <Row icon={isRestDay(suggestion) ? 'moon' : 'barbell'} title={title} detail={reason} />
      {also && <Row icon="body" title={also.title} detail={also.reason} />}
    </Rows>
  );
}

/** A day's logs and suggestion, with the ways to add to it. */
export function DayDetails({ date, isToday, workouts, cardio, suggestion }: CalendarDay) {
  const today = useToday();
  const isEmpty = !workouts.length && !cardio.length && !suggestion;
  return (
    <Section title={describeDay(date, today)}>
      {workouts.map((workout) => (
        <WorkoutCard key={workout.id} workout={workout} />
      ))}
      {cardio.map((entry) => (
        <CardioCard key={entry.id} entry={entry} />
      ))}
      {suggestion && <SuggestionRows suggestion={suggestion} />}
      {suggestion && isToday && <StartTodayButton suggestion={suggestion} />}
      {isEmpty && (
        <Text tone="soft">
          {date < today ? 'Nothing was logged on this day.' : 'Suggestions reach a week ahead.'}
        </Text>
      )}
      {date < today && (
        <Inline wrap>
          <Button
            grow
            kind="secondary"
            label="Add workout"
            onPress={() => startWorkout({ date })}
          />
          <Button
            grow
            kind="secondary"
            label="Add cardio"
            onPress={() => router.push(`/cardio/new?date=${date}`)}
          />
        </Inline>
      )}
    </Section>
  );
}
