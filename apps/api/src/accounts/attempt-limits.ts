import { createHmac } from 'node:crypto';
import { countOf } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { SYSTEM_DATABASE, type SystemDatabase } from '../database/database';
import { ApiError } from '../http/api-error';
import { SETTINGS, type Settings } from '../settings';
import { attempts } from './tables';

const WINDOW_SEC = 15 * 60;

function tooManyAttempts({ msBeforeNext }: RateLimiterRes): ApiError {
  const wait = countOf(Math.ceil(msBeforeNext / 60_000), 'minute');
  return new ApiError(429, 'too-many-attempts', `Too many attempts. Try again in ${wait}.`, {
    'Retry-After': String(Math.ceil(msBeforeNext / 1000)),
  });
}

/** Counts password attempts in PostgreSQL, so that every API process shares one count. */
@Injectable()
export class AttemptLimits {
  private readonly byAddress: RateLimiterPostgres;
  // The tight limit is on the pair, so that a stranger's guesses do not lock the owner out.
  private readonly byPair: RateLimiterPostgres;
  private readonly byAccount: RateLimiterPostgres;

  constructor(
    @Inject(SYSTEM_DATABASE) db: SystemDatabase,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {
    const limiter = (keyPrefix: string, points: number) =>
      new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'pool',
        tableName: getTableName(attempts),
        tableCreated: true,
        clearExpiredByTimeout: false,
        duration: WINDOW_SEC,
        keyPrefix,
        points,
      });
    this.byAddress = limiter('address', 3000);
    this.byPair = limiter('pair', 10);
    this.byAccount = limiter('account', 100);
  }

  countSignUp(address: string): Promise<void> {
    return this.count(this.byAddress, address);
  }

  /** Runs a password check unless too many have failed. One that passes clears the count. */
  async guess<Result>(account: string, address: string, check: () => Promise<Result>) {
    const pair = `${account} ${address}`;
    await this.count(this.byAddress, address);
    await this.count(this.byPair, pair);
    await this.count(this.byAccount, account);
    const result = await check();
    await this.byPair.delete(this.disguise(pair));
    await this.byAccount.delete(this.disguise(account));
    return result;
  }

  private async count(limiter: RateLimiterPostgres, subject: string): Promise<void> {
    await limiter.consume(this.disguise(subject)).catch((refusal: unknown) => {
      throw refusal instanceof RateLimiterRes ? tooManyAttempts(refusal) : refusal;
    });
  }

  private disguise(subject: string): string {
    return createHmac('sha256', this.settings.authSecret)
      .update(`attempt ${subject}`)
      .digest('hex');
  }
}
