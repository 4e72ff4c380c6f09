import {
  capitalize,
  countOf,
  liftKey,
  MUSCLE_GROUPS,
  searchExercises,
  type Exercise,
  type MuscleGroup,
} from '@midfoot/shared';
import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Chip, EmptyState, goBack, List, Screen, TextField } from '@/components';
import { useRecords } from '@/sync';
import { space } from '@/theme';
import { CustomExerciseSheet } from './custom-exercise-sheet';
import { ExerciseRow } from './exercise-row';
import { usePickRequest, type PickRequest } from './pick-exercises';

const RECENT_WORKOUTS = 20;

interface MuscleFilterProps {
  value: MuscleGroup | undefined;
  onChange: (group: MuscleGroup | undefined) => void;
}

function MuscleFilter({ value, onChange }: MuscleFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {MUSCLE_GROUPS.map((group) => (
        <Chip
          key={group}
          role="checkbox"
          label={capitalize(group)}
          selected={group === value}
          onPress={() => onChange(group === value ? undefined : group)}
        />
      ))}
    </ScrollView>
  );
}

function ExercisePicker({ single, onPick }: PickRequest) {
  const custom = useRecords('customExercise');
  const workouts = useRecords('workout');
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<MuscleGroup>();
  const [picked, setPicked] = useState<string[]>([]);
  const [editing, setEditing] = useState<Pick<Exercise, 'name' | 'customId'>>();
  const answered = useRef(false);

  const recent = workouts
    .slice(0, RECENT_WORKOUTS)
    .flatMap(({ exercises }) => exercises.map(({ name }) => name));
  const recentLifts = new Set(recent.map(liftKey));
  const found = searchExercises(query, { custom, recent }).filter(
    ({ muscleGroups }) => !group || muscleGroups.includes(group),
  );
  const sectionOf = (exercise: Exercise | undefined) =>
    exercise && (recentLifts.has(liftKey(exercise.name)) ? 'Recent' : 'A to Z');

  function finish(names: string[]) {
    // The rows still take taps while the screen slides away.
    if (answered.current) return;
    answered.current = true;
    onPick(names);
    goBack();
  }

  function pick(name: string, on: boolean) {
    if (single) return on ? finish([name]) : undefined;
    setPicked((names) => [...names.filter((other) => other !== name), ...(on ? [name] : [])]);
  }

  function closeSheet(saved?: string | null) {
    setEditing(undefined);
    if (saved === undefined) return;
    if (saved && !editing?.customId) pick(saved, true);
    else setPicked(picked.flatMap((name) => (name === editing?.name ? (saved ?? []) : name)));
  }

  const create = () => setEditing({ name: capitalize(query.trim()) });

  return (
    <Screen
      title={single ? 'Replace with' : 'Exercises'}
      width="form"
      scroll={false}
      actions={
        <Button compact kind="plain" label="New" aria-label="New exercise" onPress={create} />
      }
      pinned={
        <>
          <TextField
            label="Search exercises"
            hideLabel
            icon="search"
            placeholder="Search exercises"
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint="search"
            maxLength={120}
            value={query}
            onChangeText={setQuery}
          />
          <MuscleFilter value={group} onChange={setGroup} />
        </>
      }
      footer={
        picked.length > 0 && (
          <Button
            label={`Add ${countOf(picked.length, 'exercise')}`}
            onPress={() => finish(picked)}
          />
        )
      }
    >
      <List
        // A new search starts at its best match, not where the last one was scrolled to.
        key={`${group}/${query !== ''}`}
        gap="none"
        items={found}
        keyOf={({ name, customId }) => customId ?? name}
        renderItem={(exercise, index) => {
          const section = sectionOf(exercise);
          return (
            <ExerciseRow
              exercise={exercise}
              heading={query || section === sectionOf(found[index - 1]) ? undefined : section}
              picked={picked.includes(exercise.name)}
              onPick={pick}
              onEdit={setEditing}
            />
          );
        }}
        empty={
          <EmptyState
            icon="search"
            title={group ? `No match under ${group}` : 'No match'}
            message="Try another word, or add it as your own exercise."
            action={{ label: 'Create exercise', onPress: create }}
          />
        }
      />
      {editing && (
        <CustomExerciseSheet
          exercise={custom.find(({ id }) => id === editing.customId)}
          name={editing.name}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function ExercisePickerScreen() {
  const { request } = usePickRequest();
  // After a reload, nothing is waiting for the answer.
  return request ? <ExercisePicker {...request} /> : <Redirect href="/train" />;
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
