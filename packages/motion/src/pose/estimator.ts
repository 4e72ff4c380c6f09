import { readFile } from 'node:fs/promises';
import type { Keypoint, Point } from '../tracks';
import { type Frame, type Grid, placeOn, toRgb } from '../video/frame';
import { GRID_SIDE, type HeadName, INPUT_NAME, INPUT_SIDE } from './model';
import { type Person, readPeople } from './read-heads';

/** The square of a frame that the model is shown, by its centre. It may overhang the frame. */
export interface Crop extends Point {
  side: number;
  /** How far the crop's top leans to the right, in radians. */
  tilt?: number;
  /** Show the model its mirror image. The answer is still in the frame's own terms. */
  mirrored?: boolean;
}

export type FindPeople = (frame: Frame, crop: Crop, signal?: AbortSignal) => Promise<Person[]>;

const INPUT_PIXELS = INPUT_SIDE ** 2;
const CELL_PIXELS = INPUT_SIDE / GRID_SIDE;

/** The model's pixels, as places in the frame. */
function gridOf({ x, y, side, tilt = 0, mirrored }: Crop): Grid {
  const step = side / INPUT_SIDE;
  const down = { x: -Math.sin(tilt) * step, y: Math.cos(tilt) * step };
  const across = mirrored ? { x: -down.y, y: down.x } : { x: down.y, y: -down.x };
  return { centre: { x, y }, across, down, columns: INPUT_SIDE, rows: INPUT_SIDE };
}

function cutOut(frame: Frame, crop: Crop): Float32Array {
  const rgb = toRgb(frame, gridOf(crop));
  const input = new Float32Array(rgb.length);
  for (let colour = 0; colour < 3; colour++) {
    for (let pixel = 0; pixel < INPUT_PIXELS; pixel++) {
      input[colour * INPUT_PIXELS + pixel] = (rgb[pixel * 3 + colour] ?? 0) / 127.5 - 1;
    }
  }
  return input;
}

/** After the nose, joints come in left and right pairs. */
const oppositeJoint = (joint: number) => (joint === 0 ? 0 : joint + (joint % 2 ? 1 : -1));

function placeInFrame({ centre, joints }: Person, crop: Crop): Person {
  const place = ({ x, y, score }: Keypoint) => ({
    ...placeOn(gridOf(crop), x * CELL_PIXELS, y * CELL_PIXELS),
    score,
  });
  const named = crop.mirrored ? joints.map((own, at) => joints[oppositeJoint(at)] ?? own) : joints;
  return { centre: place(centre), joints: named.map(place) };
}

/** Loads the model on one thread: several processes outrun as many threads in one. */
export async function loadPoseModel(modelFile: string): Promise<FindPeople> {
  // Later releases of the runtime report usage unless this is set before they load.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(await readFile(modelFile), {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
  });
  return async (frame, crop) => {
    const picture = new Tensor(cutOut(frame, crop), [1, 3, INPUT_SIDE, INPUT_SIDE]);
    const outputs = await session.run({ [INPUT_NAME]: picture });
    const head = (name: HeadName) => {
      const values = outputs[name]?.data;
      if (values instanceof Float32Array) return values;
      throw new Error(`The pose model ${modelFile} has no float output named "${name}".`);
    };
    return readPeople({
      centres: head('centres'),
      heatmaps: head('heatmaps'),
      guesses: head('guesses'),
      offsets: head('offsets'),
    }).map((person) => placeInFrame(person, crop));
  };
}
