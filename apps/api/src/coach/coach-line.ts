import { COACH_LIMIT_MS } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { AI_CLIENT, AiError, type AiClient, type AiFailure } from '../ai';
import { AiAllowance } from '../ai-usage/ai-allowance';
import { UserDatabase } from '../database/user-database';
import { ApiError } from '../http/api-error';
import { LOG, type Log } from '../log';

const STATUSES: Record<AiFailure, number> = {
  refused: 422,
  invalid: 502,
  rejected: 502,
  busy: 503,
  unavailable: 503,
  'timed-out': 504,
};

/** How a route asks the AI: within the lifter's allowance, under a time limit, failing as HTTP. */
@Injectable()
export class CoachLine {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(AiAllowance) private readonly allowance: AiAllowance,
    @Inject(AI_CLIENT) private readonly ai: AiClient,
    @Inject(LOG) private readonly log: Log,
  ) {}

  async ask<Answer>(
    userId: string,
    question: (ai: AiClient, signal: AbortSignal) => Promise<Answer>,
  ): Promise<Answer> {
    await this.database.write(userId, (scope) => this.allowance.spend(scope));
    try {
      return await question(this.ai, AbortSignal.timeout(COACH_LIMIT_MS));
    } catch (err) {
      if (!(err instanceof AiError)) throw err;
      this.log.warn({ err }, 'An AI request failed');
      throw new ApiError(STATUSES[err.failure], `ai-${err.failure}`, err.message);
    }
  }
}
