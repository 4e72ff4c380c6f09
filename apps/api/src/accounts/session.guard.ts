import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { OPEN_ROUTE, type GuardedRequest } from '../http/access';
import { sessionRefused } from '../http/api-error';
import { AUTH, type Auth } from './auth';

/** Closes every route that is not marked `@Open()`, and is the only source of a user id. */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    @Inject(AUTH) private readonly auth: Auth,
    @Inject(Reflector) private readonly reflector: Reflector,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(OPEN_ROUTE, context.getHandler())) return true;

    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const { authorization } = request.headers;
    if (!authorization) throw sessionRefused();
    const found = await this.auth.api.getSession({ headers: { authorization } });
    if (!found || found.user.deletingSince) throw sessionRefused();

    request.caller = { userId: found.user.id, sessionId: found.session.id, authorization };
    return true;
  }
}
