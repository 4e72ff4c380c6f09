import { storable } from '@midfoot/shared';

/** A model's prose, fit to store and show: no Markdown emphasis, and cut at a sentence if long. */
export function tidyText(raw: string, maxLength: number): string {
  const text = storable(raw)
    .replace(/\*\*|^#+ /gm, '')
    .trim();
  if (text.length <= maxLength) return text;
  const kept = text.slice(0, maxLength);
  return storable(/^.*[.!?](?=\s)/s.exec(kept)?.[0] ?? kept);
}
