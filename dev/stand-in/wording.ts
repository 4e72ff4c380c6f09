import { listOf, type CheckTrend, type MeasurementChange } from '@midfoot/shared';

type Sentence = string | false | null | undefined;

export const paragraph = (...sentences: Sentence[]) => sentences.filter(Boolean).join(' ');

export const signed = (...paragraphs: Sentence[]) =>
  [...paragraphs, '(From the stand-in coach, not an AI.)'].filter(Boolean).join('\n\n');

export const sentence = (text: string) => (/[.!?]$/.test(text) ? text : `${text}.`);

export const titlesOf = (checks: { title: string }[]) =>
  listOf(checks.map(({ title }) => `“${title}”`));

export const repsNamed = (reps: number[]) =>
  `${reps.length === 1 ? 'rep' : 'reps'} ${listOf(reps.map(String))}`;

const TRENDS: [CheckTrend, string][] = [
  ['improved', 'Improved'],
  ['slipped', 'Slipped'],
  ['same', 'Unchanged'],
];

export const describeChange = ({ checks, notCompared }: MeasurementChange) =>
  paragraph(
    ...TRENDS.map(([trend, label]) => {
      const changed = checks.filter((check) => check.trend === trend);
      return changed.length > 0 && `${label}: ${titlesOf(changed)}.`;
    }),
    notCompared.length > 0 && `Seen in only one of the clips: ${titlesOf(notCompared)}.`,
  );
