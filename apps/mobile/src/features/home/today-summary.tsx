import {
  countOf,
  datedWithin,
  describeSuggestion,
  formatDay,
  trainingTotals,
  weight,
  type DaySuggestion,
} from '@midfoot/shared';
import type { ReactNode } from 'react';
import { Column, Text } from '@/components';
import { StartTodayButton, useSuggestedWorkout } from '@/features/calendar/start-today';
import { useSuggestions } from '@/features/calendar/use-suggestions';
import { describePlanDay } from '@/features/plans/plan-days';
import { useRecords, useUnits } from '@/sync';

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
  const isRest = suggestion.rest || suggestion.scheduled?.rest;
  const shown = isRest ? undefined : workout;

  // A workout for many groups has a short name, so its reason lists them.
  const listsGroups = shown && !suggestion.scheduled && shown.label !== title;
  const why = listsGroups ? `${title} are due. ${reason}` : reason;
  const welcome = 'A first workout for every muscle group. Change it as you like.';

  return (
    <Words title={shown?.label ?? title} reason={isFirst && listsGroups ? welcome : why}>
      {shown?.exercises[0] && (
        <Text kind="small" tone="faint">
          {describePlanDay(shown)} · {shown.exercises[0].name} first
        </Text>
      )}
      {also && !isFirst && (
        <Text kind="small" tone="faint">
          <Text kind="label">{also.title}.</Text> {also.reason}
        </Text>
      )}
    </Words>
  );
}

export function TodaySummary() {
  const [today, tomorrow] = useSuggestions();
  return (
    <Column role="group" aria-label="Today" gap="lg">
      <Column gap="xs">
        <Text kind="caps" tone="accent">
          Today · {formatDay(today.date, 'EEE d MMM')}
        </Text>
        {today.trained ? (
          <Done date={today.date} tomorrow={tomorrow} />
        ) : (
          <Suggested suggestion={today} />
        )}
      </Column>
      <StartTodayButton suggestion={today} />
    </Column>
  );
}
