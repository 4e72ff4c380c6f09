import { createParamDecorator, SetMetadata } from '@nestjs/common';
import type { Request } from 'express';
import { sessionRefused } from './api-error';

export interface Caller {
  userId: string;
  sessionId: string;
  /** The request's Authorization header. */
  authorization: string;
}

export type GuardedRequest = Request & { caller?: Caller };

export const OPEN_ROUTE = Symbol('open');

/** Lets a route be called without a session. Every other route is closed. */
export const Open = () => SetMetadata(OPEN_ROUTE, true);

const fromCaller = (pick: (caller: Caller) => unknown) =>
  createParamDecorator((_, context) => {
    const { caller } = context.switchToHttp().getRequest<GuardedRequest>();
    if (!caller) throw sessionRefused();
    return pick(caller);
  });

export const UserId = fromCaller((caller) => caller.userId);
export const SignedIn = fromCaller((caller) => caller);
