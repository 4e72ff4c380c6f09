import type { Layer, Pen } from './pen';
import type { Side, Skeleton } from './skeleton';
import { between, cos, leaned, mix, plus, sin, type Vector } from './vectors';

const LIT = { skin: '#d99a6c', shirt: '#2f6f73', shorts: '#23272e', shoe: '#30353d' };
const SHADED = { skin: '#bd7f55', shirt: '#255a5e', shorts: '#16191e', shoe: '#1f2329' };
const HAIR = '#2a1d17';
const WHITE = '#fbfaf6';

type Palette = typeof LIT;

function leg({ limb, band }: Pen, { hip, knee, ankle }: Side, colours: Palette) {
  const seat = plus(between(hip, knee, 0.04), [-0.03, -0.035, 0]);
  const toeOut = Math.sign(ankle[2]) * 0.05;
  const [heel, toe] = [plus(ankle, [-0.03, -0.03, 0]), plus(ankle, [0.16, -0.045, toeOut])];
  const sole = (at: Vector, ahead: number) => [[at[0] + ahead, 0.012, at[2]], 0.013] as const;
  // prettier-ignore
  return [
    limb([[knee, 0.056], [between(knee, ankle, 0.3), 0.06], [ankle, 0.033]], colours.skin),
    limb([[hip, 0.088], [between(hip, knee, 0.5), 0.08], [knee, 0.057]], colours.skin),
    band([[hip, 0.09], [between(hip, knee, 0.56), 0.086]], colours.shorts),
    limb([[hip, 0.09], [seat, 0.095], [between(hip, knee, 0.36), 0.08]], colours.shorts),
    band([[between(knee, ankle, 0.8), 0.042], [ankle, 0.036]], WHITE),
    limb([[heel, 0.046], [between(heel, toe, 0.4), 0.044], [toe, 0.03]], colours.shoe),
    limb([sole(heel, -0.03), sole(toe, 0.02)], WHITE),
  ].join('');
}

function arm({ limb, band, dot }: Pen, { shoulder, elbow, wrist, hand }: Side, colours: Palette) {
  // prettier-ignore
  return [
    limb([[shoulder, 0.052], [between(shoulder, elbow, 0.55), 0.052], [elbow, 0.04]], colours.skin),
    band([[shoulder, 0.064], [between(shoulder, elbow, 0.45), 0.058]], SHADED.shirt),
    dot(shoulder, 0.064, SHADED.shirt),
    limb([[elbow, 0.04], [between(elbow, wrist, 0.3), 0.042], [wrist, 0.026]], colours.skin),
    limb([[wrist, 0.026], [hand, 0.038]], colours.skin),
  ].join('');
}

function torso(pen: Pen, { left, right, head, posture }: Skeleton) {
  const hips = between(left.hip, right.hip, 0.5);
  const neck = between(left.shoulder, right.shoulder, 0.5);
  const seen = (deep: number, wide: number) =>
    Math.hypot(deep * cos(pen.degreesFromSide), wide * sin(pen.degreesFromSide));
  const shirt = Array.from({ length: 22 }, (_, step) => {
    const up = mix(0.1, 1.13, step / 21);
    const chest = (1 - cos(Math.max(0, up - 0.2) * 290)) / 2;
    const yoke = Math.sqrt(1 - (Math.max(0, up - 0.9) / 0.245) ** 2);
    const bulge = leaned([-(posture.backBulge ?? 0) * sin(180 * up), 0, 0], posture.trunk);
    const radius = seen(mix(0.102, 0.122, chest), mix(0.158, 0.195, chest)) * yoke;
    return [plus(between(hips, neck, up), bulge), radius] as const;
  });
  // prettier-ignore
  return [
    pen.limb([[neck, 0.055], [head, 0.048]], SHADED.skin),
    pen.band([[between(hips, neck, -0.1), seen(0.06, 0.18)], [between(hips, neck, 0.15), seen(0.1, 0.16)]], LIT.shorts),
    pen.band(shirt, LIT.shirt),
  ].join('');
}

function face(pen: Pen, { head, headLean, nose, left, right }: Skeleton) {
  const on = (offset: Vector) => plus(head, leaned(offset, headLean));
  const shows = (at: Vector) => pen.nearness(at) > pen.nearness(head) - 0.02;
  const line = (from: Vector, to: Vector, radius: number, fill: string) =>
    shows(on(from)) ? pen.limb([[on(from), radius], [on(to), radius]], fill) : ''; // prettier-ignore
  const hair = pen.dot(on([-0.012, 0.028, 0]), 0.098, HAIR);
  // prettier-ignore
  const skin = pen.limb([[on([0.018, -0.002, 0]), 0.08], [on([0.04, -0.062, 0]), 0.052]], LIT.skin);
  return [
    shows(nose) ? hair + skin + pen.dot(nose, 0.015, SHADED.skin) : skin + hair,
    line([0.06, 0.082, -0.035], [0.0, 0.09, 0.035], 0.034, HAIR),
    ...[left, right].flatMap(({ ear, eye }) => [
      shows(ear) ? pen.oval(ear, 0.016, 0.022, SHADED.skin) : '',
      shows(eye) ? pen.dot(eye, 0.009, HAIR) : '',
    ]),
    ...[1, -1].map((side) => line([0.06, 0.034, side * 0.052], [0.086, 0.032, side * 0.022], 0.004, HAIR)), // prettier-ignore
    line([0.068, -0.062, -0.022], [0.086, -0.062, 0.022], 0.004, '#8c4a36'),
  ].join('');
}

/** The lifter, as layers to be painted from far to near. */
export function figureLayers(pen: Pen, skeleton: Skeleton): Layer[] {
  const { left, right } = skeleton;
  const centre = between(between(left.hip, right.hip, 0.5), skeleton.head, 0.3);
  const sideOn = Math.abs(pen.degreesFromSide) < 60;
  return [
    { at: centre, svg: torso(pen, skeleton) + face(pen, skeleton) },
    ...[left, right].flatMap((side) => {
      const colours = sideOn && side === left ? SHADED : LIT;
      const outside: Vector = [
        sideOn ? centre[0] : Math.max(centre[0], side.hand[0]) + 0.01,
        0,
        side === left ? 0.5 : -0.5,
      ];
      return [
        {
          at: [sideOn ? centre[0] : side.knee[0] - 0.1, 0, side.hip[2]] as const,
          svg: leg(pen, side, colours),
        },
        { at: outside, svg: arm(pen, side, colours) },
      ];
    }),
  ];
}
