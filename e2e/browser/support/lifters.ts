import { SINGLETON_ID, type Profile, type SessionGrant } from '@midfoot/shared';
import type { Page } from '@playwright/test';
import { ApiClient } from '../../../dev/api-client';
import { signUp, type Lifter } from '../../support/client';

/** A new account that has been through onboarding. */
export async function onboardedLifter(url: string, profile: Partial<Profile> = {}) {
  const lifter = await signUp(url);
  await lifter.push('profile', {
    id: SINGLETON_ID,
    updatedAt: new Date(0).toISOString(),
    displayName: 'Ada',
    level: 'intermediate',
    disciplines: ['Powerlifting'],
    goals: ['Get stronger'],
    units: 'kg',
    ...profile,
  });
  return lifter;
}

/** The same account on another device. */
export async function anotherSession({ url, email, password }: Lifter) {
  const { token } = await new ApiClient(url).ok<SessionGrant>('POST', '/auth/signin', {
    email,
    password,
  });
  return new ApiClient(url, token);
}

/** Stores the lifter's session in the browser, as signing in does, ahead of the first page load. */
export async function storeSession(
  page: Page,
  { token, userId, email }: Pick<Lifter, 'token' | 'userId' | 'email'>,
) {
  await page.addInitScript((session) => {
    if (window !== top || !location.host || sessionStorage.getItem('signed-in-once')) return;
    sessionStorage.setItem('signed-in-once', 'yes');
    localStorage.setItem('midfoot.session', session);
  }, JSON.stringify({ token, userId, email }));
}

export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
