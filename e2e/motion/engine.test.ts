import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { startMotionEngine, VideoError } from '@midfoot/motion';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { drawnClip } from '../../dev/drawn-lifter';
import { ensureModel } from '../../packages/motion/tools/ensure-model';
import { copyOf, PHONE_COPIES } from '../support/clip-copies';
import { processesUnder, runningProcesses } from '../support/processes-under';
import { testCard } from './test-card';

const [squat, nobody] = await Promise.all([drawnClip({ lift: 'squat', reps: 1 }), testCard()]);
const longSet = await copyOf(squat, '-c copy', '-stream_loop 13');
ensureModel();
const engine = startMotionEngine({ processes: 1 });
afterAll(() => engine.close());
const measured = await engine.measure(squat, 'squat');

const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 20 });
const expectToEnd = (processes) =>
  eventually(() =>
    expect(
      runningProcesses().filter(({ pid }) => processes.some((own) => own.pid === pid)),
    ).toEqual([]),
  );

test('a measured clip comes with its replay and untagged pictures', async () => {
  expect(measured.measurement.reps).toHaveLength(1);
  expect(measured.replay.fps).toBe(30);
  expect(measured.keyFrames.length).toBeGreaterThanOrEqual(4);
  for (const picture of [measured.thumbnail, ...measured.keyFrames]) {
    const { format, width, height, exif } = await sharp(picture).metadata();
    expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
    expect(width / height).toBeCloseTo(3 / 4);
  }
});

test('a mirrored copy measures the same', async () => {
  const { measurement, replay } = await engine.measure(await PHONE_COPIES.mirrored(squat), 'squat');
  expect(measurement.reps).toHaveLength(1);
  expect(Math.abs(measurement.score - measured.measurement.score)).toBeLessThanOrEqual(3);
  expect(replay.barPath[0].at[0]).toBeCloseTo(1 - measured.replay.barPath[0].at[0]);
});

test('the command prints a line per file, and the same figures on any number of cores', () => {
  const { stdout, status } = spawnSync(
    'npm',
    ['run', '-s', 'measure', '--', '--lift', 'squat', squat, nobody, 'package.json'],
    { encoding: 'utf8' },
  );
  const [lift, noLift, noVideo, ...rest] = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lift).toEqual(JSON.parse(JSON.stringify({ file: squat, ...measured.measurement })));
  expect(noLift).toMatchObject({ file: nobody, view: null, score: null, reps: [] });
  expect(noVideo).toMatchObject({ reps: [], error: 'This file is not an mp4 or mov video.' });
  expect({ rest, status }).toEqual({ rest: [], status: 1 });
});

test('a bad file is a VideoError, and a missing model is named', async () => {
  await expect(engine.measure('package.json', 'squat')).rejects.toBeInstanceOf(VideoError);
  expect(() => startMotionEngine({ modelFile: 'other.onnx' })).toThrow(
    'no pose model at other.onnx',
  );
});

describe.runIf(process.platform === 'linux')('child processes', () => {
  const decoders = () => processesUnder(process.pid).filter(({ name }) => name === 'ffmpeg');

  test('give way to the server, and stop when a clip is abandoned', async () => {
    const giveUp = new AbortController();
    const measuring = engine.measure(longSet, 'squat', giveUp.signal);
    await eventually(() => expect(decoders()).toHaveLength(1));
    for (const { niceness } of processesUnder(process.pid)) expect(niceness).toBeGreaterThan(0);
    giveUp.abort(new Error('Out of time'));
    await expect(measuring).rejects.toThrow('Out of time');
    await expectToEnd(decoders());
  });

  test.each([
    ['runs the model', 1],
    ['holds the frames', 0],
  ])('are replaced when the one that %s dies', async (_role, place) => {
    const { pid } = processesUnder(process.pid).filter(({ name }) => name !== 'esbuild')[place];
    const measuring = engine.measure(nobody, 'squat');
    process.kill(pid, 'SIGKILL');
    expect((await measuring).keyFrames).toHaveLength(6);
  });

  test('end when their parent is killed', async () => {
    const script = `
      const { startMotionEngine } = await import('@midfoot/motion');
      await startMotionEngine({ processes: 1 }).measure(process.argv[1], 'squat');
      console.log('warm');`;
    const parent = spawn(process.execPath, [
      '--import',
      'tsx',
      '--input-type=module',
      '-e',
      script,
      nobody,
    ]);
    await once(parent.stdout, 'data');
    const children = processesUnder(parent.pid);
    expect(children.length).toBeGreaterThanOrEqual(2);
    parent.kill('SIGKILL');
    await expectToEnd(children);
  });

  test('end when the engine is closed', async () => {
    const children = processesUnder(process.pid);
    await engine.close();
    await expectToEnd(children);
    await expect(engine.measure(squat, 'squat')).rejects.toThrow('closed');
  });
});
