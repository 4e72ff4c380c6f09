import type { Credentials, PasswordChange, SessionGrant } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { isAPIError } from 'better-auth/api';
import { and, eq, ne } from 'drizzle-orm';
import pLimit from 'p-limit';
import { SYSTEM_DATABASE, type SystemDatabase } from '../database/database';
import type { Caller } from '../http/access';
import { ApiError } from '../http/api-error';
import { AttemptLimits } from './attempt-limits';
import { AUTH, type Auth } from './auth';
import { sessions, users } from './tables';

const MOST_WAITING_HASHES = 1000;

const wrongCredentials = () => new ApiError(401, 'wrong-credentials', 'Wrong email or password.');

function grantOf(answer: { headers: Headers; response: { user: { id: string } } }): SessionGrant {
  const token = answer.headers.get('set-auth-token');
  if (!token) throw new Error('No session was opened.');
  return { token, userId: answer.response.user.id };
}

@Injectable()
export class AccountsService {
  // Hashing shares Node's four pool threads with file reads, which a burst would otherwise stall.
  private readonly hashing = pLimit(2);

  constructor(
    @Inject(AUTH) private readonly auth: Auth,
    @Inject(SYSTEM_DATABASE) private readonly db: SystemDatabase,
    @Inject(AttemptLimits) private readonly limits: AttemptLimits,
  ) {}

  async signUp({ email, password }: Credentials, address: string): Promise<SessionGrant> {
    await this.limits.countSignUp(address);
    const body = { email, password, name: '' };
    return this.inTurn(async () => {
      try {
        return grantOf(await this.auth.api.signUpEmail({ body, returnHeaders: true }));
      } catch (error) {
        // The loser of two racing sign-ups gets a general error, so the table is what to ask.
        if (!isAPIError(error) || !(await this.db.$count(users, eq(users.email, email))))
          throw error;
        throw new ApiError(409, 'email-taken', 'An account with this email already exists.');
      }
    });
  }

  signIn(body: Credentials, address: string): Promise<SessionGrant> {
    return this.checkPassword(body.email, address, async () => {
      const answer = await this.auth.api
        .signInEmail({ body, returnHeaders: true })
        .catch((error: unknown) => {
          throw isAPIError(error) && error.statusCode < 500 ? wrongCredentials() : error;
        });
      if (answer.response.user.deletingSince) throw wrongCredentials();
      return grantOf(answer);
    });
  }

  async signOut({ sessionId }: Caller): Promise<void> {
    await this.db.delete(sessions).where(eq(sessions.id, sessionId));
  }

  /** Ends every session but the caller's, whose token stays the same. */
  async changePassword(caller: Caller, body: PasswordChange, address: string): Promise<void> {
    const { userId, sessionId, authorization } = caller;
    await this.checkPassword(userId, address, () =>
      this.auth.api.changePassword({ body, headers: { authorization } }).catch((error: unknown) => {
        if (!isAPIError(error) || error.body?.code !== 'INVALID_PASSWORD') throw error;
        // Not a 401, which tells the app that its session has ended.
        throw new ApiError(403, 'wrong-password', 'That is not your current password.');
      }),
    );
    await this.db
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
  }

  private checkPassword<Result>(account: string, address: string, check: () => Promise<Result>) {
    return this.inTurn(() => this.limits.guess(account, address, check));
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.hashing.pendingCount >= MOST_WAITING_HASHES) {
      throw new ApiError(503, 'busy', 'Many people are signing in. Try again in a minute.');
    }
    return this.hashing(work);
  }
}
