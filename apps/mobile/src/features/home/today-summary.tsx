import {
  cardioTotals,
  countOf,
  datedWithin,
  describeDay,
  describeSuggestion,
  distance,
  dotted,
  formatDay,
  formatPace,
  isOnlyRunner,
  isRestDay,
  isRunner,
  mondayOf,
  trainingTotals,
  weight,
  type DaySuggestion,
} from '@midfoot/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Column, Inline, Text } from '@/components';
import { StartTodayButton, useSuggestedWorkout } from '@/features/calendar/start-today';
import { useSuggestions } from '@/features/calendar/use-suggestions';
import { CardioCard } from '@/features/log/log-cards';
import { describePlanDay } from '@/features/plans/plan-days';
import { useHasOpenWorkout } from '@/features/workout/open-workout';
import { useProfile, useRecords, useUnits } from '@/sync';

const LONGEST_HERO_TITLE = 16;

function Words({
  title,
  reason,
  children,
}: {
  title: string;
  reason: string;
  children?: ReactNode;
}) {
  return (
    <>
      <Text
        role="heading"
        aria-level={2}
        kind={title.length > LONGEST_HERO_TITLE ? 'display' : 'hero'}
      >
        {title}
      </Text>
      <Text tone="soft">{reason}</Text>
      {children}
    </>
  );
}

function Done({ date, tomorrow }: { date: string; tomorrow?: DaySuggestion }) {
  const units = useUnits();
  const workouts = datedWithin(useRecords('workout'), date, date);
  const { sets, volumeKg } = trainingTotals(workouts, useRecords('customExercise'));
  const lifted = volumeKg ? `, ${weight.format(volumeKg, units, 0)} lifted` : '';
  return (
    <Words title="Done for today" reason={`${countOf(sets, 'set')}${lifted}.`}>
      {tomorrow && (
        <Text kind="small" tone="faint">
          Tomorrow: {describeSuggestion(tomorrow).title}
        </Text>
      )}
    </Words>
  );
}

function Suggested({ suggestion }: { suggestion: DaySuggestion }) {
  const isFirst = useRecords('workout').length === 0;
  const workout = useSuggestedWorkout(suggestion);
  const { title, reason, also } = describeSuggestion(suggestion);
  const aside = also && !isFirst && (
    <Text kind="small" tone="faint">
      <Text kind="label" tone="soft">
        {also.title}.
      </Text>{' '}
      {also.reason}
    </Text>
  );
  if (!workout || isRestDay(suggestion)) return <Words {...{ title, reason }}>{aside}</Words>;

  const size = describePlanDay(workout);
  if (suggestion.scheduled)
    return (
      <Words title={title} reason={`Scheduled · ${size}`}>
        {aside}
      </Words>
    );

  // A workout for many groups has a short name, so its reason lists them.
  const why = workout.label === title ? reason : `${title} are due. ${reason}`;
  return (
    <Words title={workout.label} reason={`Suggested · ${size}`}>
      <Text kind="small" tone="faint">
        {isFirst ? 'One exercise for each muscle group, to start you off.' : why}
      </Text>
    </Words>
  );
}

/** The week's running leads, and the day's lifting is a line under it. */
function Running({ suggestion }: { suggestion: DaySuggestion }) {
  const { date, trained } = suggestion;
  const units = useUnits();
  const runs = useRecords('cardioEntry').filter(({ type }) => type === 'run');
  const week = datedWithin(runs, mondayOf(date), date);
  const { distanceKm } = cardioTotals(week);
  const total = distanceKm
    ? `${distance.format(distanceKm, units)} run`
    : countOf(week.length, 'run');
  const [last] = runs;
  const { title, also } = describeSuggestion(suggestion);
  const lifting = dotted(`For lifting: ${title.toLowerCase()}`, also?.title);
  return (
    <Words
      title={week.length ? `${total} this week` : 'Time for a run'}
      reason={
        last
          ? dotted(`Last run: ${describeDay(last.date, date)}`, formatPace(last, units) ?? false)
          : 'Log one to see your pace and weekly distance.'
      }
    >
      <Text kind="small" tone="faint">
        {trained ? 'Today’s lifting is done.' : lifting}
      </Text>
    </Words>
  );
}

function LogRunButton({ kind }: { kind: 'primary' | 'secondary' }) {
  const open = () => router.navigate('/cardio/new?type=run');
  return <Button grow kind={kind} label="Log a run" onPress={open} />;
}

export function TodaySummary() {
  const [today, tomorrow] = useSuggestions();
  const profile = useProfile();
  const isLifting = useHasOpenWorkout() || !!today.scheduled?.day;
  const runLeads = isOnlyRunner(profile) && !isLifting;
  const cardio = datedWithin(useRecords('cardioEntry'), today.date, today.date);
  const lifting = today.trained ? (
    <Done date={today.date} tomorrow={tomorrow} />
  ) : (
    <Suggested suggestion={today} />
  );
  return (
    <Column role="group" aria-label="Today" gap="lg">
      <Column gap="xs">
        <Text kind="caps" tone="accent">
          Today · {formatDay(today.date, 'EEE d MMM')}
        </Text>
        {runLeads ? <Running suggestion={today} /> : lifting}
      </Column>
      <Inline wrap>
        {runLeads && <LogRunButton kind="primary" />}
        <StartTodayButton grow secondary={runLeads} suggestion={today} />
        {!runLeads && isRunner(profile) && <LogRunButton kind="secondary" />}
      </Inline>
      {cardio.map((entry) => (
        <CardioCard key={entry.id} entry={entry} />
      ))}
    </Column>
  );
}
