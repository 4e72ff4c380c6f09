import { liftKey } from '@midfoot/shared';
import { withOwnExercises, type Logs, type NewExercise } from '@midfoot/shared/csv';
import { v5 } from 'uuid';
import { newId } from '@/platform/ids';
import { pace } from '@/platform/pace';
import {
  deleteRecord,
  deleteRecords,
  getRecord,
  getRecords,
  savedOnDevice,
  saveRecord,
  saveRecords,
  type Unstamped,
} from '@/sync';
import type { ChosenExport } from './choose-export';
import { entryCount } from './logs';

const LOG_TYPES = ['workout', 'cardioEntry', 'bodyEntry'] as const;

/** Each save makes open screens work their figures out again, so saves are few. */
const MOST_SAVES = 20;
const FEWEST_PER_SAVE = 100;

export interface ImportPlan {
  source: string;
  logs: Logs;
  newExercises: NewExercise[];
}

/** Made from the name, so that two devices importing one file add the exercise once. */
function exerciseId(name: string): string {
  const id = v5(liftKey(name), v5.URL);
  const wasRenamed = getRecord('customExercise', id);
  return wasRenamed ? newId() : id;
}

export async function saveImport(
  file: ChosenExport,
  { source, logs, newExercises }: ImportPlan,
  onProgress: (share: number) => void,
): Promise<void> {
  const importId = file.id;
  const pause = pace(onProgress);
  const perSave = Math.max(FEWEST_PER_SAVE, Math.ceil(entryCount(logs) / MOST_SAVES));
  let saved = 0;

  async function saveAll<Type extends (typeof LOG_TYPES)[number]>(
    type: Type,
    entries: readonly Unstamped<Type>[],
  ) {
    for (let start = 0; start < entries.length; start += perSave) {
      await pause(saved / entryCount(logs));
      const batch = entries.slice(start, start + perSave).map((entry) => ({ importId, ...entry }));
      saveRecords(type, batch);
      await savedOnDevice();
      saved += batch.length;
    }
  }

  // First, so that an import which is cut short can still be undone.
  saveRecord('historyImport', {
    id: importId,
    source,
    fileName: file.name.slice(0, 255),
    createdAt: new Date().toISOString(),
  });
  saveRecords(
    'customExercise',
    newExercises.map((exercise) => ({ ...exercise, id: exerciseId(exercise.name), importId })),
  );
  const workouts = withOwnExercises(logs.workouts, getRecords('customExercise'));
  await saveAll(
    'workout',
    workouts.map((workout) => ({ ...workout, asImported: true })),
  );
  await saveAll('cardioEntry', logs.cardio);
  await saveAll('bodyEntry', logs.body);
}

/** Removes what an import brought in. Its exercises stay for as long as something else uses them. */
export function undoImport(importId: string): void {
  const idsOf = (records: readonly { id: string }[]) => records.map(({ id }) => id);
  for (const type of LOG_TYPES) {
    deleteRecords(type, idsOf(getRecords(type).filter((entry) => entry.importId === importId)));
  }
  deleteRecord('historyImport', importId);

  const users = [...getRecords('workout'), ...getRecords('plan').flatMap(({ days }) => days)];
  const inUse = new Set(
    users.flatMap(({ exercises }) => exercises.map(({ name }) => liftKey(name))),
  );
  const leftOver = getRecords('customExercise').filter(
    (exercise) =>
      exercise.importId &&
      !getRecord('historyImport', exercise.importId) &&
      !inUse.has(liftKey(exercise.name)),
  );
  deleteRecords('customExercise', idsOf(leftOver));
}
