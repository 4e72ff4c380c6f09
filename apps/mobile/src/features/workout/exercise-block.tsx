import {
  addSet,
  dotted,
  editExercise,
  findExercise,
  setRows,
  WORKOUT_LIMITS,
  type DraftExercise,
} from '@midfoot/shared';
import { View } from 'react-native';
import { Button, Column, IconButton, Inline, Text, TextField } from '@/components';
import type { EditorControls } from './editor-controls';
import { showExerciseMenu } from './exercise-menu';
import { filmSet } from './film-set';
import { FormCue } from './form-cue';
import { SetHeadings, useHasRpeColumn } from './set-columns';
import { SetLine } from './set-line';

interface ExerciseBlockProps {
  exercise: DraftExercise;
  index: number;
  /** The key of its set that is a PR. */
  recordKey?: number;
  controls: EditorControls;
}

export function ExerciseBlock({ exercise, index, recordKey, controls }: ExerciseBlockProps) {
  const { key, name, notes, loadKind, measure, prescription, previousNotes } = exercise;
  const { edit, live } = controls;
  const hasRpeColumn = useHasRpeColumn();
  const liftType = live ? findExercise(name)?.liftType : undefined;
  const rows = setRows(exercise);
  // Sets that were passed over, such as warm-ups, are not what comes next.
  const next = rows[rows.map(({ set }) => set.done).lastIndexOf(true) + 1];
  const filmed = next ?? rows.at(-1);
  const reminder = dotted(
    prescription && `Plan: ${prescription}${/^[\d\s–-]+$/.test(prescription) ? ' reps' : ''}`,
    live && previousNotes && `Last note: ${previousNotes}`,
  );

  return (
    <Column gap="sm" role="group" aria-label={name}>
      <Inline>
        <Column gap="none" grow>
          <Text role="heading" aria-level={2} kind="heading">
            {name}
          </Text>
          {reminder ? (
            <Text kind="small" tone="faint" numberOfLines={2}>
              {reminder}
            </Text>
          ) : null}
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          tone="soft"
          label={`Options for ${name}`}
          onPress={() => showExerciseMenu(exercise, index, controls)}
        />
      </Inline>
      {liftType && <FormCue liftType={liftType} />}
      {notes !== undefined && (
        <TextField
          label={`Note on ${name}`}
          hideLabel
          placeholder="Seat height, grip, how it felt"
          multiline
          maxLength={WORKOUT_LIMITS.noteLength}
          value={notes}
          onChangeText={(text) =>
            edit((draft) => editExercise(draft, key, () => ({ notes: text })))
          }
        />
      )}
      <View>
        <SetHeadings loadKind={loadKind} measure={measure} />
        {rows.map((row) => (
          <SetLine
            key={row.set.key}
            {...row}
            exerciseKey={key}
            loadKind={loadKind}
            isNext={row === next}
            isRecord={row.set.key === recordKey}
            hasRpeColumn={hasRpeColumn}
            controls={controls}
          />
        ))}
      </View>
      <Inline wrap>
        <Button
          compact
          grow
          repeatable
          kind="secondary"
          icon="add"
          label="Add set"
          onPress={() => edit((draft) => addSet(draft, key))}
        />
        {liftType && filmed && (
          <Button
            compact
            grow
            kind="secondary"
            icon="videocam-outline"
            label="Film this set"
            onPress={() => filmSet(name, filmed)}
          />
        )}
      </Inline>
    </Column>
  );
}
