import { countOf, reviewDraft, tickFilledSets, type WorkoutDraft } from '@midfoot/shared';
import { choose, confirmUnlikely } from '@/components';
import { getUnits } from '@/sync';

const MOST_LINES = 5;

const inLines = (lines: readonly string[]) =>
  lines.length > MOST_LINES ? `${lines.slice(0, MOST_LINES).join('\n')}\n…` : lines.join('\n');

/** Asks about whatever is doubtful. Gives the draft to save, or nothing if the lifter went back. */
export async function settleDraft(draft: WorkoutDraft): Promise<WorkoutDraft | undefined> {
  const { problems, unticked, unlikely } = reviewDraft(draft, getUnits());
  if (problems.length) {
    return choose({
      title: `Check ${countOf(problems.length, 'set')}`,
      message: inLines(problems),
      choices: [{ value: undefined, label: 'Back to the workout', kind: 'primary' }],
    });
  }
  if (unticked.length) {
    const answer = await choose({
      title: `${countOf(unticked.length, 'set has', 'sets have')} numbers but no tick`,
      message: inLines(unticked),
      choices: [
        { value: 'tick', label: 'Count as done', kind: 'primary' },
        { value: 'keep', label: 'Save as not done' },
      ],
    });
    if (answer === 'tick') return settleDraft(tickFilledSets(draft));
    if (!answer) return undefined;
  }
  return !unlikely.length || (await confirmUnlikely(inLines(unlikely))) ? draft : undefined;
}
