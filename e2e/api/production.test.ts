import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readSettings, startApi } from '@midfoot/api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { drawnClip } from '../../dev/drawn-lifter';
import { standInAi } from '../../dev/stand-in';
import { createTestStorage, signUp, spawnCommand, uploadForm } from '../support';
import { REVIEW, startProvider } from '../support/loopback-provider';
import { HEIC, PATIENCE, PDF, pdfOf } from './samples';

const DIST = 'apps/api/dist';
const SCRIPT = '/entry-0123456789abcdef0123456789abcdef.js';
const OTHER_ORIGIN = 'http://127.0.0.1:8081';

let storage, provider, env, server, lifter;
beforeAll(async () => {
  await promisify(execFile)('npm', ['run', 'build:api']);
  [storage, provider] = await Promise.all([createTestStorage(), startProvider()]);
  const WEB_DIR = join(storage.mediaDir, 'web');
  await mkdir(WEB_DIR);
  await writeFile(join(WEB_DIR, 'index.html'), '<title>Midfoot</title>');
  await writeFile(join(WEB_DIR, SCRIPT), 'lift();'.repeat(1000));
  env = {
    ...storage.env,
    ...provider.env,
    WEB_DIR,
    CORS_ORIGINS: `${OTHER_ORIGIN}/`,
  };
  // The kernel then refuses to write past a few megabytes, as it does on a full disk.
  const script = `ulimit -f 8192 && exec node ${DIST}/api-and-worker.js`;
  server = await spawnCommand(['sh', '-c', script], env, /is taking jobs/);
  lifter = await signUp(server.url);
});
afterAll(async () => {
  await server.stop();
  await Promise.all([storage.drop(), provider.close()]);
});

describe('the built server', () => {
  test('holds nothing from dev/', async () => {
    const files = await Promise.all(
      (await readdir(DIST)).map((name) => readFile(join(DIST, name))),
    );
    const folders = files.join('\n').match(/(?<=^\/\/ )\w+(?=\/\S+\.ts$)/gm);
    expect([...new Set(folders)].sort()).toEqual(['apps', 'packages']);
  });

  test('measures a clip, has the provider review it, and converts a HEIC', async () => {
    const { path } = await lifter.upload(await drawnClip({ lift: 'squat', reps: 1 }));
    await lifter.ok('POST', '/analyses', { id: 'squat', videoPath: path, liftType: 'squat' });
    await expect
      .poll(() => lifter.ok('GET', '/analyses/squat'), PATIENCE)
      .toMatchObject({ status: 'done', scoreSource: 'measured', summary: REVIEW.summary });
    expect((await lifter.upload(HEIC)).path).toMatch(/\.jpg$/);
  });

  test('says so when the disk is full, keeps no part of the file, and carries on', async () => {
    const sender = await signUp(server.url);
    expect(await sender.call('POST', '/media', await uploadForm(pdfOf(12)))).toMatchObject({
      status: 507,
      body: { code: 'disk-full' },
    });
    expect((await storage.filesOnDisk()).join()).not.toContain(sender.userId);
    await sender.upload(PDF);
  });

  test.each([
    ['AI_PROVIDER must be one of', () => ({ AI_PROVIDER: '' })],
    ['ffmpeg is not on PATH', () => ({ PATH: storage.mediaDir })],
    [
      'PostgreSQL at DATABASE_URL cannot be used',
      () => ({ DATABASE_URL: `${env.DATABASE_URL}_none` }),
    ],
    ['Port \\d+ is in use', () => ({ PORT: new URL(server.url).port })],
  ])('refuses to start, in one line: %s', async (line, fault) => {
    await expect(
      spawnCommand([process.execPath, `${DIST}/api.js`], { ...env, ...fault() }, /is listening/),
    ).rejects.toThrow(new RegExp(`^Exited with 1: ${line}.*\\n$`));
  });
});

describe('the web app', () => {
  const get = (path, headers) => fetch(server.url + path, { headers });
  const navigate = (path) => get(path, { accept: 'text/html' });

  test('is the page for any address outside the API', async () => {
    for (const path of ['/', '/analysis/1?at=2.5']) {
      const page = await navigate(path);
      expect(await page.text()).toContain('Midfoot');
      expect(page.headers.get('cache-control')).toBe('no-cache');
      expect(page.headers.get('content-security-policy')).toContain("media-src 'self' blob:");
    }
    expect((await fetch(server.url, { method: 'HEAD' })).status).toBe(200);
    expect((await navigate('/records')).status).toBe(401);
    expect((await get('/missing.js')).status).toBe(404);
  });

  test('has its hashed files compressed and cached for good', async () => {
    const { headers } = await get(SCRIPT, { 'accept-encoding': 'gzip' });
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test('may also be served from a listed origin', async () => {
    const { headers } = await get('/health', { origin: OTHER_ORIGIN });
    expect(headers.get('access-control-allow-origin')).toBe(OTHER_ORIGIN);
  });
});

test('each missing or wrong setting gets a line that names it', () => {
  expect(() => readSettings({ DATABASE_URL: 'localhost', AUTH_SECRET: '', PORT: 'http' })).toThrow(
    /^DATABASE_URL must look .+\nAUTH_SECRET is not set.+\nMEDIA_DIR is not set.+\nPORT must be .+$/,
  );
});

test('several servers can start at once on an empty database', async () => {
  const empty = await createTestStorage();
  const parts = { settings: readSettings(empty.env), ai: standInAi };
  const apis = await Promise.all([1, 2, 3, 4].map(() => startApi(parts)));
  for (const api of apis) {
    expect((await fetch(`http://127.0.0.1:${api.port}/health`)).status).toBe(200);
    await api.close();
  }
  await empty.drop();
});
