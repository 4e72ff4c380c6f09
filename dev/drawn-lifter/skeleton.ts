import { dot, leaned, minus, plus, sin, times, unit, type Vector } from './vectors';

/** A lifter 1.78 m tall. */
export const BODY = {
  ankleHeight: 0.08,
  shank: 0.43,
  thigh: 0.43,
  trunk: 0.52,
  upperArm: 0.3,
  forearm: 0.27,
  hand: 0.06,
  halfHips: 0.1,
  halfShoulders: 0.19,
};
export const ARM = BODY.upperArm + BODY.forearm;

/** Angles are degrees from upright; lengths are metres. */
export interface Posture {
  /** The knee ahead of the ankle. */
  shank: number;
  /** The hip behind the knee. */
  thigh: number;
  /** The shoulder ahead of the hip. */
  trunk: number;
  /** The left wrist from its shoulder. The right mirrors it. */
  wrist: Vector;
  /** Which way the left elbow points. */
  elbowToward: Vector;
  halfStance?: number;
  halfKnees?: number;
  /** How far forward the lifter has walked, and the degrees by which the right leg leads. */
  walked?: number;
  stride?: number;
  /** The hips and all above them, moved to the left. */
  shift?: number;
  /** How far the right hand trails below the left. */
  lag?: number;
  /** How far the middle of the back bulges. An arch is negative. */
  backBulge?: number;
  emptyHanded?: boolean;
  support?: 'bench' | 'seat';
}

export type Side = Record<
  'ankle' | 'knee' | 'hip' | 'shoulder' | 'elbow' | 'wrist' | 'hand' | 'eye' | 'ear',
  Vector
>;

export interface Skeleton {
  posture: Posture;
  left: Side;
  right: Side;
  head: Vector;
  headLean: number;
  nose: Vector;
}

function armFrom(shoulder: Vector, toWrist: Vector, elbowToward: Vector) {
  const reach = Math.min(Math.hypot(...toWrist), ARM * 0.9995);
  const axis = unit(toWrist);
  const along = (BODY.upperArm ** 2 - BODY.forearm ** 2 + reach ** 2) / (2 * reach);
  const aside = unit(minus(elbowToward, times(axis, dot(elbowToward, axis))));
  const bend = times(aside, Math.sqrt(Math.max(0, BODY.upperArm ** 2 - along ** 2)));
  const elbow = plus(plus(shoulder, times(axis, along)), bend);
  const wrist = plus(shoulder, times(axis, reach));
  return { elbow, wrist, hand: plus(wrist, times(unit(minus(wrist, elbow)), BODY.hand)) };
}

/** The far end of a bone that leans forward and ends `left` of the centre line. */
function boneEnd(from: Vector, length: number, lean: number, left: number): Vector {
  const across = left - from[2];
  return plus(from, leaned([0, Math.sqrt(length ** 2 - across ** 2), across], lean));
}

export function skeletonOf(posture: Posture): Skeleton {
  const {
    halfStance = 0.15,
    halfKnees = 0.13,
    shift = 0,
    lag = 0,
    walked = 0,
    stride = 0,
  } = posture;
  // Standing lifters keep their gaze up; on a bench the head lies in line.
  const headLean = posture.trunk * (posture.support === 'bench' ? 1 : 0.55);

  const spine = (side: number) => {
    const swing = side * stride;
    const ankle: Vector = [
      walked - (BODY.shank + BODY.thigh) * sin(swing),
      BODY.ankleHeight,
      side * halfStance,
    ];
    const knee = boneEnd(ankle, BODY.shank, posture.shank + swing, side * halfKnees);
    const centredHip = boneEnd(knee, BODY.thigh, swing - posture.thigh, side * BODY.halfHips);
    const hip = plus(centredHip, [0, 0, shift]);
    const neck = plus([hip[0], hip[1], shift], leaned([0, BODY.trunk, 0], posture.trunk));
    const head = plus(neck, leaned([0.025, 0.2, 0], (headLean + posture.trunk) / 2));
    return { ankle, knee: plus(knee, [0, 0, shift / 2]), hip, neck, head };
  };

  const sideOf = (side: number): Side => {
    const { neck, head, ...leg } = spine(side);
    const mirrored = ([ahead, up, left]: Vector): Vector => [ahead, up, side * left];
    const shoulder = plus(neck, mirrored([0, 0, BODY.halfShoulders]));
    const toWrist = plus(mirrored(posture.wrist), [0, side < 0 ? -lag : 0, 0]);
    return {
      ...leg,
      shoulder,
      ...armFrom(shoulder, toWrist, mirrored(posture.elbowToward)),
      eye: plus(head, leaned(mirrored([0.072, 0.012, 0.036]), headLean)),
      ear: plus(head, leaned(mirrored([-0.012, -0.005, 0.085]), headLean)),
    };
  };

  const { head } = spine(1);
  const nose = plus(head, leaned([0.105, -0.022, 0], headLean));
  return { posture, left: sideOf(1), right: sideOf(-1), head, headLean, nose };
}
