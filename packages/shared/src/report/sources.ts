import type { Profile, RecordOf, ReportChoices, Units } from '../contracts';
import { chronologically } from '../dates';
import { datedWithin, deriveRewards, inTrainingOrder } from '../training';

export const REPORT_RECORD_TYPES = [
  'workout',
  'customExercise',
  'cardioEntry',
  'bodyEntry',
  'formAnalysis',
  'progressPhoto',
  'goal',
  'badge',
] as const;

/** All of the lifter's records, in any order: a PR or a trend depends on what came before. */
export type ReportRecords = {
  [Type in (typeof REPORT_RECORD_TYPES)[number]]?: readonly RecordOf[Type][];
};

export interface ReportInput extends ReportChoices {
  profile: Profile | undefined;
  records: ReportRecords;
  /** A stored JPEG in base64, or nothing if it cannot be had. */
  readPicture(path: string): Promise<string | undefined>;
}

// So that every device writes the same book from the same records.
const byId = <Item extends { id: string }>(items: readonly Item[] = []) =>
  [...items].sort((a, b) => chronologically(a.id, b.id));

/** What the chapters are written from. Outside `ever`, lists are in range and from the earliest. */
export function gatherSources({ fromDate: from, toDate: to, records, ...rest }: ReportInput) {
  const custom = byId(records.customExercise);
  const logs = {
    workouts: byId(records.workout),
    cardio: byId(records.cardioEntry),
    bodyEntries: byId(records.bodyEntry),
    analyses: byId(records.formAnalysis),
    goals: byId(records.goal),
    photos: byId(records.progressPhoto),
  };
  const rewards = deriveRewards({ ...logs, customExercises: custom }, records.badge);
  const inRange = <Item extends { date: string }>(items: readonly Item[]) =>
    datedWithin(items, from, to).sort((a, b) => chronologically(a.date, b.date));
  const units: Units = rest.profile?.units ?? 'kg';

  return {
    ...rest,
    from,
    to,
    units,
    custom,
    ever: { ...logs, ...rewards },
    workouts: inRange(logs.workouts).sort(inTrainingOrder),
    cardio: inRange(logs.cardio),
    analyses: inRange(logs.analyses).filter(({ status }) => status === 'done'),
    personalRecords: inRange(rewards.personalRecords),
    pointEvents: inRange(rewards.pointEvents),
  };
}

export type Sources = ReturnType<typeof gatherSources>;
export type DayRange = Pick<Sources, 'from' | 'to'>;
