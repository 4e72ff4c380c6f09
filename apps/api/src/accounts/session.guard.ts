import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import QuickLRU from 'quick-lru';
import { SYSTEM_DATABASE, type SystemDatabase } from '../database/database';
import { OPEN_ROUTE, type Caller, type GuardedRequest } from '../http/access';
import { sessionRefused } from '../http/api-error';
import { AUTH, RENEW_BELOW_MS, type Auth } from './auth';
import { sessions, users } from './tables';

const expiryQuery = (db: SystemDatabase) =>
  db
    .select({ expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(users.deletingSince)))
    .prepare('session_expiry');

/** Closes every route that is not marked `@Open()`, and is the only source of a user id. */
@Injectable()
export class SessionGuard implements CanActivate {
  // better-auth's full check costs more than the rest of a sync, so a token passes it once a day.
  // Whether its session still stands is asked of the database on every request.
  private readonly verified = new QuickLRU<string, Caller>({ maxSize: 10_000 });
  private readonly expiry: ReturnType<typeof expiryQuery>;

  constructor(
    @Inject(AUTH) private readonly auth: Auth,
    @Inject(Reflector) private readonly reflector: Reflector,
    @Inject(SYSTEM_DATABASE) db: SystemDatabase,
  ) {
    this.expiry = expiryQuery(db);
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(OPEN_ROUTE, context.getHandler())) return true;

    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const { authorization } = request.headers;
    if (!authorization) throw sessionRefused();
    const known = this.verified.get(authorization);
    request.caller =
      known && (await this.isFresh(known)) ? known : await this.verify(authorization);
    return true;
  }

  private async isFresh({ sessionId }: Caller): Promise<boolean> {
    const [session] = await this.expiry.execute({ sessionId });
    return session !== undefined && session.expiresAt.getTime() - Date.now() > RENEW_BELOW_MS;
  }

  private async verify(authorization: string): Promise<Caller> {
    this.verified.delete(authorization);
    const found = await this.auth.api.getSession({ headers: { authorization } });
    if (!found || found.user.deletingSince) throw sessionRefused();
    const caller = { userId: found.user.id, sessionId: found.session.id, authorization };
    this.verified.set(authorization, caller);
    return caller;
  }
}
