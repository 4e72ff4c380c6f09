import type { RecordOf } from '@midfoot/shared';
import { useState } from 'react';
import { goBack, toastUndo } from '@/components';
import { deleteRecord, saveRecord, useRecord } from '@/sync';

/** A screen's record, and a way to delete it with Undo. It stays in view while the screen leaves. */
export function useDeletable<Type extends 'workout' | 'cardioEntry' | 'plan'>(
  type: Type,
  id: string,
  whenDeleted: string,
) {
  const stored = useRecord(type, id);
  const [lastSeen, setLastSeen] = useState<RecordOf[Type] | undefined>(stored);
  if (stored && stored !== lastSeen) setLastSeen(stored);

  function remove() {
    goBack();
    if (!stored) return;
    deleteRecord(type, id);
    toastUndo(whenDeleted, () => saveRecord(type, stored));
  }

  return [stored ?? lastSeen, remove] as const;
}
