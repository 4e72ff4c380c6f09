import { stampAfter, type FormAnalysis } from '@midfoot/shared';
import { isClientType, type PushedEdit } from './pushed-edit';
import type { StoredVersion } from './record-rows';

type Ticks = Extract<PushedEdit, { action: 'tick' }>;

// The server also edits an analysis, so ticks compete only with other ticks.
function tickCues(analysis: FormAnalysis, { cues, updatedAt }: Ticks): FormAnalysis {
  const ticks = new Map(cues.map(({ text, checked }) => [text, checked]));
  return {
    ...analysis,
    cues: analysis.cues.map((cue) => ({ ...cue, checked: ticks.get(cue.text) ?? cue.checked })),
    cuesTickedAt: updatedAt,
    updatedAt: stampAfter(analysis.updatedAt, Date.parse(updatedAt)),
  };
}

/** The version that stands after an edit. It is `stored` itself if the edit loses. */
export function settleEdit(edit: PushedEdit, stored?: StoredVersion): StoredVersion | undefined {
  const { type, id, updatedAt } = edit;

  if (edit.action === 'tick') {
    const analysis = stored?.data && 'cues' in stored.data ? stored.data : undefined;
    if (!analysis || updatedAt <= (analysis.cuesTickedAt ?? '')) return stored;
    const data = tickCues(analysis, edit);
    return { type, id, updatedAt: data.updatedAt, data };
  }

  // Nor may the server's own later edit bring back what the lifter deleted.
  if (!isClientType(type) && stored?.data) {
    return { type, id, updatedAt: stampAfter(stored.updatedAt, Date.parse(updatedAt)), data: null };
  }

  if (stored && updatedAt <= stored.updatedAt) return stored;
  return { type, id, updatedAt, data: edit.action === 'write' ? edit.record : null };
}
