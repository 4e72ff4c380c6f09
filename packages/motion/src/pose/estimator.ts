import { readFile } from 'node:fs/promises';
import type { Keypoint, Point } from '../tracks';
import { type Frame, toRgb } from '../video/frame';
import { GRID_SIDE, type HeadName, INPUT_NAME, INPUT_SIDE } from './model';
import { type Person, readPeople } from './read-heads';

/** The square of a frame that the model is shown, by its centre. It may overhang the frame. */
export interface Crop extends Point {
  side: number;
  /** Show the model its mirror image. The answer is still in the frame's own terms. */
  mirrored?: boolean;
}

export type FindPeople = (frame: Frame, crop: Crop) => Promise<Person[]>;

const INPUT_PIXELS = INPUT_SIDE ** 2;

function cutOut(frame: Frame, { x, y, side, mirrored }: Crop): Float32Array {
  const across = mirrored ? -side : side;
  const rgb = toRgb(frame, {
    left: x - across / 2,
    top: y - side / 2,
    stepX: across / INPUT_SIDE,
    stepY: side / INPUT_SIDE,
    columns: INPUT_SIDE,
    rows: INPUT_SIDE,
  });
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
    x: crop.x + (x / GRID_SIDE - 0.5) * (crop.mirrored ? -crop.side : crop.side),
    y: crop.y + (y / GRID_SIDE - 0.5) * crop.side,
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
