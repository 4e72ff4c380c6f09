import {
  addExercises,
  moveExercise,
  type RecordSet,
  type SetAddress,
  type WorkoutDraft,
} from '@midfoot/shared';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { BelowFold, Button, Column, EmptyState, Inline, ReorderButton, Screen } from '@/components';
import { pickExercises } from '@/features/exercises/pick-exercises';
import type { EditorControls, FieldAddress } from './editor-controls';
import { ExerciseBlock } from './exercise-block';
import { KeypadBar } from './keypad-bar';
import { trainingLog } from './open-workout';
import { SetOptionsSheet } from './set-options-sheet';

const EXERCISES_IN_VIEW = 3;
/** In a shorter window, the keypad's bar and the footer together would hide the sets. */
const ROOM_FOR_TWO_BARS = 700;

interface WorkoutEditorProps extends Pick<EditorControls, 'edit' | 'live' | 'onTick'> {
  draft: WorkoutDraft;
  records?: readonly RecordSet[];
  title: string;
  actions: ReactNode;
  above: ReactNode;
  below?: ReactNode;
  footer?: ReactNode;
}

/** The screen on which a workout is logged, and later edited. */
export function WorkoutEditor(props: WorkoutEditorProps) {
  const { draft, edit, live, onTick, records, title, actions, above, below, footer } = props;
  const [field, selectField] = useState<FieldAddress>();
  const [optionsFor, showSetOptions] = useState<SetAddress>();
  const isShort = useWindowDimensions().height < ROOM_FOR_TWO_BARS;
  const controls: EditorControls = { edit, live, onTick, selectField, showSetOptions };

  const add = () =>
    pickExercises({
      onPick: (names) => edit((current) => addExercises(current, names, trainingLog())),
    });

  return (
    <Screen
      title={title}
      width="form"
      actions={actions}
      footer={
        (field || footer) && (
          <Column>
            {!(field && isShort) && footer}
            {field && <KeypadBar draft={draft} at={field} controls={controls} />}
          </Column>
        )
      }
    >
      {above}
      {draft.exercises.map((exercise, index) => (
        <BelowFold key={exercise.key} when={index >= EXERCISES_IN_VIEW}>
          <ExerciseBlock
            exercise={exercise}
            index={index}
            recordKey={records?.find(({ exerciseKey }) => exerciseKey === exercise.key)?.setKey}
            controls={controls}
          />
        </BelowFold>
      ))}
      {draft.exercises.length ? (
        <Inline wrap>
          <Button grow kind="secondary" icon="add" label="Add exercise" onPress={add} />
          <ReorderButton
            subject="exercises"
            items={draft.exercises}
            onMove={(from, to) => edit((current) => moveExercise(current, from, to))}
          />
        </Inline>
      ) : (
        <EmptyState
          icon="barbell-outline"
          title="What are you training?"
          message="Add an exercise, then tick off each set as you go."
          action={{ label: 'Add exercise', onPress: add }}
        />
      )}
      {below}
      {optionsFor && (
        <SetOptionsSheet
          draft={draft}
          at={optionsFor}
          controls={controls}
          onClose={() => showSetOptions(undefined)}
        />
      )}
    </Screen>
  );
}
