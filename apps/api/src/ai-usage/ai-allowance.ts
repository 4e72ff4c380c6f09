import { countOf } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { WriteScope } from '../database/user-database';
import { ApiError } from '../http/api-error';
import { SETTINGS, type Settings } from '../settings';
import { aiUsage } from './tables';

const HOUR_MS = 3_600_000;

function limitReached(limit: number, waitMs: number): ApiError {
  const wait = countOf(Math.ceil(waitMs / HOUR_MS), 'hour');
  const message = `You have used the day's ${countOf(limit, 'AI request')}. Try again in ${wait}.`;
  return new ApiError(429, 'ai-limit', message, { 'Retry-After': `${Math.ceil(waitMs / 1000)}` });
}

/** Protects the operator's bill. A lifter's day of requests starts at their first. */
@Injectable()
export class AiAllowance {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /** Counts one request, or throws a 429. */
  async spend({ userId, tx }: WriteScope): Promise<void> {
    const now = Date.now();
    const [stored] = await tx.select().from(aiUsage).where(eq(aiUsage.userId, userId));
    const { requests, resetsAt } =
      stored && stored.resetsAt.getTime() > now
        ? stored
        : { requests: 0, resetsAt: new Date(now + 24 * HOUR_MS) };

    const limit = this.settings.aiRequestsPerDay;
    if (requests >= limit) throw limitReached(limit, resetsAt.getTime() - now);
    const usage = { userId, requests: requests + 1, resetsAt };
    await tx
      .insert(aiUsage)
      .values(usage)
      .onConflictDoUpdate({ target: aiUsage.userId, set: usage });
  }
}
