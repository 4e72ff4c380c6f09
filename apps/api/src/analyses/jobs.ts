import { defineJob } from '../jobs/job-kind';

interface RunKey {
  analysisId: string;
  retries?: number;
}

/** One pass of an analysis through the queue. Retry starts another. */
export type Run = RunKey & { userId: string };

/** Later tries only record that the work was given up, and go on until that has been stored. */
export const MOST_TRIES = 4;
const UNTIL_SETTLED = { retryLimit: 1_000_000, retryDelay: 1 };

export const ANALYSIS_LIMIT_SEC = 120;
export const PLAYBACK_LIMIT_SEC = 600;

/** In one worker. Their playback copies take turns, and their voiceovers need not wait for those. */
export const FINISHING_AT_ONCE = 3;

export const ANALYZE = defineJob<RunKey>({
  name: 'analyze',
  expireInSeconds: ANALYSIS_LIMIT_SEC + 10,
  ...UNTIL_SETTLED,
});

export const FINISH_MEDIA = defineJob<RunKey>({
  name: 'finish-media',
  expireInSeconds: FINISHING_AT_ONCE * PLAYBACK_LIMIT_SEC + 10,
  ...UNTIL_SETTLED,
});
