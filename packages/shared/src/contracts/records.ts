import type { z } from 'zod';
import type { FormAnalysis } from './analysis';
import type { ChatMessage, Comparison } from './coaching';
import { planSchema, scheduleDaySchema, warmupRoutineSchema } from './planning';
import { preferencesSchema, profileSchema } from './profile';
import { goalSchema, progressPhotoSchema } from './progress';
import { reportSchema } from './report';
import type { Badge, PersonalRecord, PointEvent } from './rewards';
import {
  bodyEntrySchema,
  cardioEntrySchema,
  customExerciseSchema,
  historyImportSchema,
  workoutSchema,
} from './training-log';

/** The records that a client writes. */
export const CLIENT_RECORD_SCHEMAS = {
  profile: profileSchema,
  preferences: preferencesSchema,
  workout: workoutSchema,
  cardioEntry: cardioEntrySchema,
  bodyEntry: bodyEntrySchema,
  customExercise: customExerciseSchema,
  historyImport: historyImportSchema,
  goal: goalSchema,
  plan: planSchema,
  scheduleDay: scheduleDaySchema,
  warmupRoutine: warmupRoutineSchema,
  progressPhoto: progressPhotoSchema,
  report: reportSchema,
};
export type ClientRecordType = keyof typeof CLIENT_RECORD_SCHEMAS;

/** The records that only the server creates. A client may delete an analysis or a comparison. */
interface ServerRecords {
  formAnalysis: FormAnalysis;
  chatMessage: ChatMessage;
  comparison: Comparison;
  personalRecord: PersonalRecord;
  pointEvent: PointEvent;
  badge: Badge;
}

export type RecordOf = ServerRecords & {
  [Type in ClientRecordType]: z.infer<(typeof CLIENT_RECORD_SCHEMAS)[Type]>;
};
export type RecordType = keyof RecordOf;

export const RECORD_TYPES: readonly RecordType[] = [
  ...(Object.keys(CLIENT_RECORD_SCHEMAS) as ClientRecordType[]),
  'formAnalysis',
  'chatMessage',
  'comparison',
  'personalRecord',
  'pointEvent',
  'badge',
];

/** What is left of a deleted record. */
export interface Tombstone {
  id: string;
  updatedAt: string;
  deleted: true;
}

/** A record or a tombstone on the routes that carry every type at once. */
export interface WireRecord {
  recordType: RecordType;
  id: string;
  updatedAt: string;
  deleted?: boolean;
}

export const SYNC_LIMITS = {
  recordsPerPush: 1000,
  recordBytes: 256 * 1024,
  requestBytes: 8 * 1024 ** 2,
} as const;

export interface PushAnswer {
  /** Settled for good. A record that lost to a later edit is here too: the pull brings the winner. */
  accepted: string[];
  rejected: { id: string; message: string }[];
}

export interface PullAnswer<Item = WireRecord> {
  records: Item[];
  cursor: number;
  more: boolean;
  /** The account's newest cursor, from which a first download shows its progress. */
  head: number;
}

/** The time for an edit: now, or just after the version it replaces if the clock is behind that. */
export function stampAfter(replacedAt: string | undefined, nowMs: number): string {
  return new Date(replacedAt ? Math.max(nowMs, Date.parse(replacedAt) + 1) : nowMs).toISOString();
}
