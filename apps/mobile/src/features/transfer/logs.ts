import { countOf, listOf } from '@midfoot/shared';
import type { Logs } from '@midfoot/shared/csv';
import { useRecords } from '@/sync';

export const LOG_KINDS = ['workouts', 'cardio', 'body'] as const;

export const ENTRY_NOUNS: Record<keyof Logs, [one: string, many: string]> = {
  workouts: ['workout', 'workouts'],
  cardio: ['cardio session', 'cardio sessions'],
  body: ['body entry', 'body entries'],
};

export function useLogs(): Logs {
  const workouts = useRecords('workout');
  const cardio = useRecords('cardioEntry');
  const body = useRecords('bodyEntry');
  return { workouts, cardio, body };
}

export const entryCount = ({ workouts, cardio, body }: Logs) =>
  workouts.length + cardio.length + body.length;

export const kindsIn = (logs: Logs) => LOG_KINDS.filter((kind) => logs[kind].length);

/** "129 workouts and 1 cardio session". */
export const describeLogs = (logs: Logs) =>
  listOf(kindsIn(logs).map((kind) => countOf(logs[kind].length, ...ENTRY_NOUNS[kind])));
