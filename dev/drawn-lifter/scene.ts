import { alongBar, PLATE_DIAMETER, PLATE_FROM_CENTRE, type Camera } from './camera';
import { figureLayers } from './figure';
import { penFor, type Layer, type Pen } from './pen';
import type { Skeleton } from './skeleton';
import { cos, plus, sin, type Vector } from './vectors';

const WALL = '#ece9e1';
const PANEL = '#e3dfd4';
const FLOOR = '#c9c3b5';
const SHADOW = '#b5ae9e';
const STEEL = '#8d949c';
const RUBBER = '#17191c';
const RUBBER_FACE = '#26292e';
const LIME = '#c6f135';

function plate(pen: Pen, at: Vector) {
  const radius = PLATE_DIAMETER / 2;
  const facing = Math.abs(cos(pen.degreesFromSide));
  const ring = (share: number, fill: string) =>
    pen.oval(at, radius * share * facing, radius * share, fill);
  const edge = (up: number) =>
    [plus(at, [0, up, 0]), 0.035 * Math.abs(sin(pen.degreesFromSide))] as const;
  // From the side a real lens makes the far plate smaller, and the near one covers it.
  if (facing > 0.9 && at[2] > 0) return '';
  return [
    pen.band([edge(radius), edge(-radius)], RUBBER),
    ring(1, RUBBER),
    ring(0.8, LIME),
    ring(0.76, RUBBER_FACE),
    ring(0.26, STEEL),
    ring(0.11, WALL),
  ].join('');
}

function barbell(pen: Pen, skeleton: Skeleton): Layer[] {
  const at = (metres: number) => alongBar(skeleton, metres);
  const shaft = (from: number, to: number, radius: number) =>
    pen.band(
      [from, to].map((metres) => [at(metres), radius]),
      STEEL,
    );
  const onBack = skeleton.posture.elbowToward[0] < 0 && skeleton.posture.wrist[2] > 0.15;
  return [
    { at: plus(at(0), [onBack ? -0.4 : 0.2, 0, 0]), svg: shaft(-0.8, 0.8, 0.014) },
    ...[PLATE_FROM_CENTRE, -PLATE_FROM_CENTRE].map((metres) => ({
      at: plus(at(2 * metres), [0.3, 0, 0]),
      svg: plate(pen, at(metres)),
    })),
  ];
}

function support({ band, limb }: Pen, { posture, left }: Skeleton) {
  const top = left.hip[1] - 0.13;
  const [front, back] = [
    left.hip[0] + 0.12,
    left.hip[0] - (posture.support === 'bench' ? 0.85 : 0.15),
  ];
  const post = (ahead: number) =>
    band(
      [0, top].map((up) => [[ahead, up, 0], 0.025]),
      STEEL,
    );
  const pad = (side: number) =>
    limb(
      [front, back].map((ahead) => [[ahead, top, side], 0.035]),
      RUBBER_FACE,
    );
  return [post(front - 0.06), post(back + 0.06), ...[-0.1, -0.05, 0, 0.05, 0.1].map(pad)].join('');
}

function room({ width, height, project }: Pen) {
  const horizon = project([0, 0.16, 0]).y;
  return [
    `<rect width="${width}" height="${height}" fill="${WALL}"/>`,
    `<rect y="${horizon - 150}" width="${width}" height="150" fill="${PANEL}"/>`,
    `<rect y="${horizon}" width="${width}" height="${height}" fill="${FLOOR}"/>`,
  ].join('');
}

function lifter(pen: Pen, skeleton: Skeleton) {
  const { emptyHanded, support: restsOn } = skeleton.posture;
  const layers = [...figureLayers(pen, skeleton), ...(emptyHanded ? [] : barbell(pen, skeleton))];
  const lying = restsOn === 'bench';
  return [
    pen.oval([lying ? -0.48 : 0.04, 0, 0], lying ? 0.8 : 0.48, 0.04, SHADOW),
    restsOn ? support(pen, skeleton) : '',
    ...layers.sort((a, b) => pen.nearness(a.at) - pen.nearness(b.at)).map(({ svg }) => svg),
  ].join('');
}

/** One frame as SVG. Without a skeleton the room is empty. */
export function sceneSvg(camera: Camera, skeleton?: Skeleton): string {
  const pen = penFor(camera);
  const size = `width="${camera.width}" height="${camera.height}"`;
  const shapes = room(pen) + (skeleton ? lifter(pen, skeleton) : '');
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`;
}
