import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DEMO_LOGIN } from '../../dev/demo/seed';

test.each([
  ['web', 'web'],
  ['ios', 'native'],
  ['android', 'native'],
])('the exported %s app holds nothing from dev/', async (platform, build) => {
  const folder = `apps/mobile/dist/${build}/_expo/static/js/${platform}`;
  const files = await Promise.all(
    (await readdir(folder)).map((name) => readFile(join(folder, name))),
  );
  const bundle = Buffer.concat(files);
  const phrases = ['Upload your first lift', DEMO_LOGIN.email, DEMO_LOGIN.password, 'stand-in'];
  expect(phrases.filter((phrase) => bundle.includes(phrase))).toEqual(['Upload your first lift']);
});
