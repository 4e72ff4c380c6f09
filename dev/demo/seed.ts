import { localDay, type SessionGrant } from '@midfoot/shared';
import { ApiClient } from '../api-client';
import { seedFormChecks } from './form-checks';
import { generateHistory, historyRecords } from './history';

export const DEMO_LOGIN = { email: 'demo@example.com', password: 'midfoot-demo' };

async function signInOrUp(apiUrl: string): Promise<SessionGrant> {
  const visitor = new ApiClient(apiUrl);
  const { status, body } = await visitor.call<SessionGrant>('POST', '/auth/signin', DEMO_LOGIN);
  return status < 300 ? body : visitor.ok('POST', '/auth/signup', DEMO_LOGIN);
}

/**
 * Gives the demo account a year of training through the API, and returns its signed-in client.
 * Run again, it adds only what an interrupted run left out.
 */
export async function seedDemo(
  apiUrl: string,
  { formChecks = true, today = localDay(Date.now()) } = {},
) {
  const grant = await signInOrUp(apiUrl);
  const lifter = Object.assign(new ApiClient(apiUrl, grant.token), DEMO_LOGIN, grant);
  const history = generateHistory({ years: 1, seed: 1, today });
  // A year fits in one push, so the profile arrives with all of it or not at all.
  if (!(await lifter.list('profile')).length) await lifter.pushAll(historyRecords(history));
  if (formChecks) await seedFormChecks(lifter, history.workout);
  return lifter;
}
