import { randomUUID } from 'node:crypto';
import type { SessionGrant } from '@midfoot/shared';
import { ApiClient } from '../../dev/api-client';

export * from '../../dev/api-client';

export const TEST_PASSWORD = 'chalk and iron';

/** A new account, which has no profile yet. */
export async function signUp(url: string, email = `${randomUUID()}@example.com`) {
  const credentials = { email, password: TEST_PASSWORD };
  const grant = await new ApiClient(url).ok<SessionGrant>('POST', '/auth/signup', credentials);
  return Object.assign(new ApiClient(url, grant.token), credentials, grant);
}

export type Lifter = Awaited<ReturnType<typeof signUp>>;
