import {
  addSet,
  editSet,
  findRow,
  removeSet,
  rowName,
  type DraftSet,
  type SetAddress,
  type WorkoutDraft,
} from '@midfoot/shared';
import { Button, Chips, Column, Segmented, Sheet, Text, toastUndo } from '@/components';
import type { EditorControls } from './editor-controls';
import { filmSet } from './film-set';

const RPE_OPTIONS = [0, 5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10].map((value) => ({
  value,
  label: value ? String(value) : 'None',
}));

const SET_KINDS = [
  { value: 'work', label: 'Work set' },
  { value: 'warmup', label: 'Warm-up set' },
] as const;

interface SetOptionsSheetProps {
  draft: WorkoutDraft;
  at: SetAddress;
  controls: EditorControls;
  onClose: () => void;
}

export function SetOptionsSheet({ draft, at, controls, onClose }: SetOptionsSheetProps) {
  const found = findRow(draft, at);
  if (!found) return null;
  const { exercise, row } = found;
  const { edit, live } = controls;

  function change(changes: Partial<DraftSet>) {
    onClose();
    edit((current) => editSet(current, at, changes));
  }

  function film() {
    onClose();
    filmSet(exercise.name, row);
  }

  function remove() {
    const index = exercise.sets.indexOf(row.set);
    onClose();
    edit((current) => removeSet(current, at));
    toastUndo('Set removed', () =>
      edit((current) => addSet(current, exercise.key, row.set, index)),
    );
  }

  return (
    <Sheet title={`${exercise.name}, ${rowName(row)}`} onClose={onClose}>
      <Segmented
        label="Kind of set"
        options={SET_KINDS}
        value={row.set.warmup ? 'warmup' : 'work'}
        onChange={(kind) => change({ warmup: kind === 'warmup' })}
      />
      <Column gap="xs">
        <Chips
          label="Effort (RPE)"
          options={RPE_OPTIONS}
          value={row.set.rpe ?? 0}
          onChange={(rpe) => change({ rpe: rpe || undefined })}
        />
        <Text kind="small" tone="faint">
          10 is all that you had; 8 leaves two reps.
        </Text>
      </Column>
      <Column gap="sm">
        {live && (
          <Button kind="secondary" icon="videocam-outline" label="Film this set" onPress={film} />
        )}
        <Button kind="destructive" icon="trash-outline" label="Remove set" onPress={remove} />
      </Column>
    </Sheet>
  );
}
