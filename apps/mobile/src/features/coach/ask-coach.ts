import { COACH_LIMIT_MS } from '@midfoot/shared';
import { api } from '@/api';
import { syncNow } from '@/sync';

/** Posts to an AI route. The coach reads the server's records, so this phone's edits go first. */
export async function askCoach<Answer>(path: string, body: object): Promise<Answer> {
  await syncNow();
  return api('POST', path, { body, timeoutMs: COACH_LIMIT_MS + 10_000 });
}
