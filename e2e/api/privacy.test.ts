import { UserDatabase } from '@midfoot/api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ApiClient, startTestServer } from '../support';
import { rowsMentioning } from '../support/rows-mentioning';
import { fullAccount, OWNED_ID, PRIVATE_TEXT } from './full-account';
import { photoRecord, tombstone } from './samples';

let server, owner;
beforeAll(async () => {
  server = await startTestServer({ worker: false });
  owner = await fullAccount(server);
});
afterAll(() => server.close());

describe('every route', () => {
  const nameOf = ({ method, path }) => `${method} ${path}`;

  /** Calls a route with the owner's ids in its address, and in any field that it might read. */
  function aimAtOwner(client, { method, path }, query = '') {
    const { videoPath } = owner;
    const address = path.replace(
      /:(\w+)/g,
      (_, name) => ({ path: videoPath, type: 'workout' })[name] ?? OWNED_ID,
    );
    const body = {
      id: OWNED_ID,
      leftId: OWNED_ID,
      rightId: 'waiting',
      kind: 'video',
      videoPath,
      liftType: 'bench',
      text: 'Why?',
      records: [{ recordType: 'workout', ...tombstone(OWNED_ID) }],
    };
    return client.fetch(method, address + query, method === 'GET' ? undefined : body);
  }

  test('but three refuses a missing or made-up token, and one in the address', async () => {
    const { routes } = server.api;
    expect(
      routes
        .filter(({ open }) => open)
        .map(nameOf)
        .sort(),
    ).toEqual(['GET /health', 'POST /auth/signin', 'POST /auth/signup']);
    for (const route of routes.filter(({ open }) => !open)) {
      for (const client of [server.anonymous, new ApiClient(server.url, 'made.up')]) {
        const { status } = await aimAtOwner(
          client,
          route,
          `?token=${encodeURIComponent(owner.token)}`,
        );
        expect(status, nameOf(route)).toBe(401);
      }
    }
  });

  test("shows a stranger nothing of another lifter's, and changes none of it", async () => {
    const before = await rowsMentioning(server, owner);
    let stranger = await server.signUp();
    for (const route of server.api.routes) {
      const response = await aimAtOwner(stranger, route);
      const text = await response.text();
      for (const secret of [PRIVATE_TEXT, owner.userId, owner.email]) {
        expect(text, nameOf(route)).not.toContain(secret);
      }
      expect(response.status, nameOf(route)).toBeLessThan(500);
      if (/:(?!type)/.test(route.path)) expect(response.status, nameOf(route)).toBe(404);
      // Some routes end the caller's own session.
      if ((await stranger.call('GET', '/records')).status === 401) stranger = await server.signUp();
    }
    expect(await rowsMentioning(server, owner)).toEqual(before);
  });

  test('is closed to pages of another origin', async () => {
    const { headers } = await owner.fetch('GET', '/records', undefined, {
      origin: 'http://127.0.0.1:1',
    });
    expect(headers.get('access-control-allow-origin')).toBeNull();
  });
});

test("a record cannot name another lifter's file", async () => {
  const stranger = await server.signUp();
  expect(await stranger.push('progressPhoto', photoRecord('p', owner.photo.path))).toEqual({
    accepted: [],
    rejected: [{ id: 'p', message: 'That file does not exist.' }],
  });
});

describe('every table', () => {
  const tables = () =>
    server.query(`
      select relname as name, relrowsecurity as secured, exists (
        select from pg_constraint
        where conrelid = pg_class.oid and confrelid = 'users'::regclass and confdeltype = 'c'
      ) as owned
      from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' order by 1`);

  const runAs = ({ userId }, text) =>
    server.api.app.get(UserDatabase).write(userId, ({ tx }) => tx.$client.query(text));

  test('is under row-level security, and goes with its account unless it has none', async () => {
    const namesWithout = async (trait) =>
      (await tables()).flatMap((table) => (table[trait] ? [] : table.name));
    expect(await namesWithout('secured')).toEqual([]);
    expect(await namesWithout('owned')).toEqual([
      'attempts',
      'challenge_tallies',
      'users',
      'verifications',
    ]);
  });

  test("hides other lifters' rows from a query that forgets its filter", async () => {
    const before = await rowsMentioning(server, owner);
    const stranger = await server.signUp();
    for (const { name, owned } of await tables()) {
      const { rows } = await runAs(stranger, `select * from ${name}`);
      expect(JSON.stringify(rows), name).not.toContain(owner.userId);
      if (owned) await runAs(stranger, `delete from ${name}`);
    }
    expect(await rowsMentioning(server, owner)).toEqual(before);
    expect(JSON.stringify((await runAs(owner, 'select * from records')).rows)).toContain(
      PRIVATE_TEXT,
    );

    const planted = `insert into media (path, user_id, format, bytes) values ('x', '${owner.userId}', 'pdf', 1)`;
    await expect(runAs(stranger, planted)).rejects.toThrow('row-level security');
    await expect(runAs(stranger, 'select data from pgboss.job')).rejects.toThrow(
      'permission denied',
    );
  });
});
