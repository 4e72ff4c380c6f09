import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ApiClient, startTestServer, TEST_PASSWORD } from '../support';

let server;
beforeAll(async () => {
  server = await startTestServer({ worker: false, env: { TRUSTED_PROXIES: '1' } });
});
afterAll(() => server.close());

const post = (path, body) => server.anonymous.call('POST', path, body);
const signIn = ({ email, password }) => post('/auth/signin', { email, password });
const secondPhone = async (lifter) => new ApiClient(server.url, (await signIn(lifter)).body.token);
const statusFor = async (client) => (await client.call('GET', '/records')).status;

describe('signing up and in', () => {
  test('an email ignores case and stray spaces', async () => {
    const lifter = await server.signUp('  Ada@Example.COM ');
    const { status, body } = await signIn({ email: 'ada@example.com\n', password: TEST_PASSWORD });
    expect(status).toBe(200);
    expect(body).toEqual({ token: expect.any(String), userId: lifter.userId });
  });

  test.each([
    [{ email: 'ada', password: 'long enough' }, 'email: Enter a valid email address.'],
    [{ email: 'b@example.com', password: '1234567' }, 'password: Use at least 8 characters.'],
    [undefined, expect.stringContaining('email')],
  ])('sign-up refuses %j', async (body, message) => {
    expect(await post('/auth/signup', body)).toEqual({
      status: 400,
      body: { code: 'invalid', message },
    });
  });

  test('of several racing sign-ups for one email, one wins', async () => {
    const body = { email: 'race@example.com', password: TEST_PASSWORD };
    const answers = await Promise.all([1, 2, 3].map(() => post('/auth/signup', body)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('a wrong password and an unknown email get the same 401', async () => {
    const { email } = await server.signUp();
    for (const attempt of [
      { email, password: 'short' },
      { email, password: 'x'.repeat(500) },
      { email: 'nobody@example.com', password: TEST_PASSWORD },
    ]) {
      expect(await signIn(attempt)).toEqual({
        status: 401,
        body: { code: 'wrong-credentials', message: 'Wrong email or password.' },
      });
    }
  });

  test('ten wrong passwords stop that address, and not the owner elsewhere', async () => {
    const { email, password } = await server.signUp();
    const fromElsewhere = (body) =>
      server.anonymous.fetch('POST', '/auth/signin', body, { 'x-forwarded-for': '127.0.0.2' });
    for (let guess = 0; guess < 10; guess++) {
      expect((await fromElsewhere({ email, password: `guess ${guess}` })).status).toBe(401);
    }
    const refused = await fromElsewhere({ email, password });
    expect(refused.status).toBe(429);
    expect((await refused.json()).message).toMatch(/Try again in 1[45] minutes/);
    expect((await signIn({ email, password })).status).toBe(200);
  });
});

describe('sessions', () => {
  test('signing out ends that session only', async () => {
    const lifter = await server.signUp();
    const other = await secondPhone(lifter);
    expect((await lifter.call('POST', '/auth/signout')).status).toBe(204);
    expect([await statusFor(lifter), await statusFor(other)]).toEqual([401, 200]);
  });

  test('a session lasts 60 days from its last use', async () => {
    const lifter = await server.signUp();
    const pass = (days) =>
      server.query(
        `update sessions set expires_at = expires_at - make_interval(days => $2) where user_id = $1`,
        [lifter.userId, days],
      );
    for (const [days, status] of [
      [59, 200],
      [59, 200],
      [61, 401],
    ]) {
      await pass(days);
      expect(await statusFor(lifter)).toBe(status);
    }
  });

  test('the token that the database holds opens no session', async () => {
    const lifter = await server.signUp();
    const [{ token }] = await server.query('select token from sessions where user_id = $1', [
      lifter.userId,
    ]);
    for (const stored of [token, `${token}.`, `${token}.${token}`]) {
      expect(await statusFor(new ApiClient(server.url, stored))).toBe(401);
    }
  });
});

describe('changing the password', () => {
  test('ends the other sessions and keeps this one', async () => {
    const lifter = await server.signUp();
    const other = await secondPhone(lifter);
    const change = { currentPassword: lifter.password, newPassword: 'a new one 🏋' };
    await lifter.ok('POST', '/account/password', change);

    expect([await statusFor(lifter), await statusFor(other)]).toEqual([200, 401]);
    expect((await signIn(lifter)).status).toBe(401);
    expect((await signIn({ ...lifter, password: change.newPassword })).status).toBe(200);
  });

  test('with a wrong current password is refused, and signs nobody out', async () => {
    const lifter = await server.signUp();
    const change = { currentPassword: 'not it', newPassword: 'a new password' };
    expect(await lifter.call('POST', '/account/password', change)).toMatchObject({
      status: 403,
      body: { code: 'wrong-password' },
    });
    expect(await statusFor(lifter)).toBe(200);
  });
});
