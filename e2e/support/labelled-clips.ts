import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CameraView, LiftType } from '@midfoot/shared';

export interface LabelledClip {
  file: string;
  path: string;
  lift: LiftType | 'none';
  view: CameraView | null;
  /** These differ where a rep is cut off. */
  repsMin: number;
  repsMax: number;
  depth: 'below-parallel' | 'parallel' | 'above' | 'unclear' | null;
  /** The word that the clip's own authors gave it, such as "good". */
  authorLabel: string | null;
}

/** The clips listed in `labels.json` in the folder `CLIPS_DIR`. None without that setting. */
export function labelledClips(): LabelledClip[] {
  const folder = process.env.CLIPS_DIR;
  if (!folder) return [];
  const labels: LabelledClip[] = JSON.parse(readFileSync(join(folder, 'labels.json'), 'utf8'));
  return labels.map((label) => ({ ...label, path: join(folder, label.file) }));
}
