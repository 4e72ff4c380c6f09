import { readFileSync } from 'node:fs';
import { startMotionEngine } from '@midfoot/motion';
import { JOINTS } from '@midfoot/shared';
import { afterAll, describe, expect, test } from 'vitest';
import { drawnClip, drawnTracks } from '../../dev/drawn-lifter';
import { mean, spread } from '../../packages/motion/src/scoring/series';
import { nearestTo } from '../../packages/motion/src/video/frame';
import { ensureModel } from '../../packages/motion/tools/ensure-model';
import { copyOf, H264 } from '../support/clip-copies';
import { labelledClips } from '../support/labelled-clips';

ensureModel();
const engine = startMotionEngine({ processes: 2 });
afterAll(() => engine.close());

const SQUAT = { lift: 'squat', reps: 1 };
const squat = await drawnClip(SQUAT);
const onlooker = await copyOf(await drawnClip({ ...SQUAT, style: 'bodyweight' }), '-frames:v 1');

const scene = (sources, graph) =>
  copyOf(sources, `-filter_complex ${graph} ${H264} -preset ultrafast`);

/** How far across the picture the lifter's hip was, whenever it was seen. */
const hipPlaces = ({ poses }) =>
  poses.flatMap(({ joints }) => joints[JOINTS.indexOf('rightHip')]?.[0] ?? []);

function fromTheirMiddle(places) {
  const middle = [0, 1].map((axis) => mean(places.map((place) => place[axis])));
  return places.map((place) => place.map((value, axis) => value - middle[axis]));
}

describe('the lifter', () => {
  test('is the one who lifts, not a larger onlooker', async () => {
    const clip = await scene(
      [squat, onlooker],
      '[0]scale=-2:560,pad=iw:720:0:100:gray[far];[1][far]hstack',
    );
    const { measurement, replay } = await engine.measure(clip, 'squat');
    expect(measurement.reps).toHaveLength(1);
    expect(Math.min(...hipPlaces(replay))).toBeGreaterThan(0.56);
  });

  test('is not their reflection', async () => {
    const clip = await scene(
      squat,
      'split[near][glass];[glass]hflip,scale=-2:540,pad=iw:720:0:90:gray[far];[near][far]hstack',
    );
    const { measurement, replay } = await engine.measure(clip, 'squat');
    expect(measurement.reps).toHaveLength(1);
    expect(Math.max(...hipPlaces(replay))).toBeLessThan(0.56);
  });

  test('is followed by a swaying camera, which gives no bar path', async () => {
    const clip = await scene(
      squat,
      'drawgrid=w=130:h=170:t=3:c=gray,pad=680:800:70:40:gray,crop=540:720:70+50*sin(2*t):40+40*cos(1.5*t)',
    );
    const { measurement, replay } = await engine.measure(clip, 'squat');
    expect(measurement.reps).toMatchObject([{ speedMps: null }]);
    expect(replay.barPath).toBeNull();
  });
});

describe('the plate', () => {
  test('is tracked to within a centimetre of where it was drawn', async () => {
    const { width, height, plate } = drawnTracks(SQUAT);
    const { replay } = await engine.measure(squat, 'squat');
    expect(replay.barPath.length).toBeGreaterThan(40);
    for (const { atSec, at } of replay.barPath) {
      const { x, y } = nearestTo(plate.centres, atSec);
      expect(Math.hypot(at[0] * width - x, at[1] * height - y)).toBeLessThan(plate.diameterPx / 45);
    }
  });

  test('is not one that hangs on the wall', async () => {
    const clip = await scene(
      await drawnClip({ ...SQUAT, style: 'bodyweight' }),
      "color=black:160x160:d=0.01,format=rgba,geq=r=20:g=20:b=20:a='255*lt(hypot(X-80,Y-80),76)'[plate];[0][plate]overlay=310:90",
    );
    const { measurement, replay } = await engine.measure(clip, 'squat');
    expect(measurement.reps).toHaveLength(1);
    expect(replay.barPath).toBeNull();
  });

  const annotated = labelledClips().find(({ file }) => file === 'squat-05.mp4');

  test.runIf(annotated)("averages under 1.5 cm from a real clip's annotated path", async () => {
    const rows = readFileSync(annotated.path.replace('.mp4', '.bar-path.txt'), 'utf8')
      .trim()
      .split('\n');
    const { replay } = await engine.measure(annotated.path, 'squat');
    const tracked = fromTheirMiddle(replay.barPath.map(({ at: [x, y] }) => [x * 1080, y * 1920]));
    const marked = fromTheirMiddle(
      replay.barPath.map(({ atSec }) => rows[Math.round(atSec * 60)].split(',').map(Number)),
    );
    // The annotation marks the end of the sleeve, which is nearer the lens and so moves further.
    const nearer = spread(marked.map(([, y]) => y)) / spread(tracked.map(([, y]) => y));
    const gaps = tracked.map(([x, y], at) =>
      Math.hypot(x - marked[at][0] / nearer, y - marked[at][1] / nearer),
    );
    expect(nearer).toBeCloseTo(1.25, 1);
    const pxPerCm = 364 / 45;
    expect(mean(gaps) / pxPerCm).toBeLessThan(1.5);
  });
});
