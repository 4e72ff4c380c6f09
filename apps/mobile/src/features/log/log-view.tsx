import { formatDay, isWorkout, mergeLog, searchLog, type LogEntry } from '@midfoot/shared';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState, GroupHeading, List, TextField } from '@/components';
import { useRecords } from '@/sync';
import { space } from '@/theme';
import { CardioCard, WorkoutCard } from './log-cards';
import { StartActions } from './start-actions';

const ENTRIES_WORTH_SEARCHING = 8;

const monthOf = (entry: LogEntry | undefined) => entry?.date.slice(0, 7);

function Entry({ entry, opensMonth }: { entry: LogEntry; opensMonth: boolean }) {
  return (
    <Column>
      {opensMonth && (
        <GroupHeading style={styles.month}>{formatDay(entry.date, 'MMMM yyyy')}</GroupHeading>
      )}
      {isWorkout(entry) ? <WorkoutCard workout={entry} /> : <CardioCard entry={entry} />}
    </Column>
  );
}

function NothingLogged() {
  return (
    <EmptyState
      icon="barbell-outline"
      title="Your log starts here"
      message="Workouts and cardio are saved on this device first, so they need no signal."
    >
      <Button
        kind="plain"
        label="Import from Strong, Hevy or FitNotes"
        onPress={() => router.push('/settings/import')}
      />
    </EmptyState>
  );
}

export function LogView() {
  const [query, setQuery] = useState('');
  const log = mergeLog(useRecords('workout'), useRecords('cardioEntry'));
  const entries = searchLog(log, useDeferredValue(query));
  return (
    <List
      items={entries}
      keyOf={(entry) => `${isWorkout(entry) ? 'workout' : 'cardio'}/${entry.id}`}
      renderItem={(entry, index) => (
        <Entry entry={entry} opensMonth={monthOf(entry) !== monthOf(entries[index - 1])} />
      )}
      header={
        <>
          <StartActions />
          {(log.length >= ENTRIES_WORTH_SEARCHING || query !== '') && (
            <TextField
              label="Search the log"
              hideLabel
              icon="search"
              placeholder="Search the log"
              autoCorrect={false}
              enterKeyHint="search"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
      empty={
        log.length ? (
          <EmptyState
            icon="search"
            title="No match"
            message="Try an exercise or a workout’s name."
          />
        ) : (
          <NothingLogged />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ month: { paddingTop: space.md } });
