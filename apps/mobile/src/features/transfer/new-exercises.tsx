import { capitalize, countOf, listOf } from '@midfoot/shared';
import type { NewExercise } from '@midfoot/shared/csv';
import { useState } from 'react';
import { Button, Chips, MultiChips, Row, Section, Sheet, Text } from '@/components';
import { LOAD_OPTIONS, MUSCLE_OPTIONS } from '@/features/exercises/exercise-options';
import { ShortList } from './short-list';

interface NewExercisesProps {
  exercises: { exercise: NewExercise; setCount: number }[];
  onEdit: (exercise: NewExercise) => void;
}

export function NewExercises({ exercises, onEdit }: NewExercisesProps) {
  const [openName, setOpenName] = useState<string>();
  const open = exercises.find(({ exercise }) => exercise.name === openName)?.exercise;
  const close = () => setOpenName(undefined);
  if (!exercises.length) return null;

  return (
    <Section title={countOf(exercises.length, 'new exercise')}>
      <Text kind="small" tone="faint">
        Added as your own. Tap one to set what it trains.
      </Text>
      <ShortList
        items={exercises}
        renderRow={({ exercise: { name, muscleGroups }, setCount }) => (
          <Row
            key={name}
            title={name}
            detail={`${capitalize(listOf(muscleGroups)) || 'No muscle group yet'} · ${countOf(setCount, 'set')}`}
            onPress={() => setOpenName(name)}
          />
        )}
      />
      {open && (
        <Sheet title={open.name} onClose={close}>
          <MultiChips
            label="Main muscles"
            options={MUSCLE_OPTIONS}
            value={open.muscleGroups}
            onChange={(muscleGroups) => onEdit({ ...open, muscleGroups })}
          />
          <Chips
            label="A set is"
            options={LOAD_OPTIONS}
            value={open.loadKind}
            onChange={(loadKind) => onEdit({ ...open, loadKind })}
          />
          <Button label="Done" onPress={close} />
        </Sheet>
      )}
    </Section>
  );
}
