import type { Movement } from './set';
import { ARM, BODY, type Posture } from './skeleton';
import type { Moment } from './timeline';
import { asin, cos, leaned, mix, sin } from './vectors';

const MIDFOOT = 0.06;

/** Rises from 0 to 1 and back while `value` runs from `from` to `to`. */
const swell = (value: number, from = 0, to = 1) =>
  value <= from || value >= to ? 0 : sin((180 * (value - from)) / (to - from));

/** How folded the legs are, 1 to 0. They open fastest near the top, where that gains least height. */
const foldAt = (height: number) => 1 - asin(height) / 90;

/** The trunk lean that puts the shoulders this far ahead of the ankles. */
const leanToReach = (ahead: number, shank: number, thigh: number) =>
  asin((ahead - BODY.shank * sin(shank) + BODY.thigh * sin(thigh)) / BODY.trunk);

function squatArms({ height, style }: Moment, trunk: number) {
  if (style === 'bodyweight') {
    const wrist = leaned([0, -ARM, 0.03], -mix(88, 12, height ** 2));
    return { wrist, elbowToward: [-1, -1, 0], emptyHanded: true } as const;
  }
  return style === 'frontSquat'
    ? { wrist: leaned([0.13, 0.06, 0.06], trunk), elbowToward: leaned([1, -0.6, 0], trunk) }
    : { wrist: leaned([-0.06, -0.03, 0.2], trunk), elbowToward: leaned([-0.35, -1, 0], trunk) };
}

function squat(moment: Moment): Posture {
  const { height, lifting, style, fault } = moment;
  const depth = mix(0.33 * fault('softLockout'), 1 - 0.5 * fault('shortRange'), foldAt(height));
  const shoot = lifting ? fault('hipsFirst') * swell(height, 0, 0.85) : 0;
  const kneeTravel = style === 'lowBar' ? 22 : style === 'frontSquat' ? 42 : 33;
  const thigh = 102 * depth;
  const shank = kneeTravel * sin(90 * depth) * (1 - 0.8 * shoot);
  const shoulderLead = (style === 'bodyweight' ? 0.12 : 0) * depth;
  const drift = 0.32 * fault('barForward') * depth + 0.03 * shoot;
  const trunk = leanToReach(MIDFOOT - 0.02 + shoulderLead + drift, shank, thigh);
  const halfStance = style === 'wideStance' ? 0.36 : 0.2;
  const kneesOut = style === 'wideStance' ? 0.31 : 0.24;
  return {
    shank,
    thigh,
    trunk,
    halfStance,
    halfKnees: mix((halfStance + BODY.halfHips) / 2, kneesOut - 0.15 * fault('kneesCave'), depth),
    shift: 0.15 * fault('sideShift') * depth,
    ...squatArms(moment, trunk),
  };
}

function bench({ height, lifting, style, fault }: Moment): Posture {
  const up = mix(0.55 * fault('shortRange'), 1 - 0.24 * fault('softLockout'), height);
  const thigh = 86 - (lifting ? 18 * fault('hipsUp') * swell(height) : 0);
  const chest = style === 'arch' ? 0.19 : 0.13;
  const grip = style === 'closeGrip' ? 0.02 : 0.15;
  const finish = 0.3 * fault('finishForward');
  const lockout = Math.sqrt(ARM ** 2 - grip ** 2 - finish ** 2);
  return {
    shank: 5,
    thigh,
    // The shoulders stay on the bench when the hips leave it.
    trunk: -90 - asin((BODY.thigh * (cos(thigh) - cos(86))) / BODY.trunk),
    wrist: [mix(0.17 - 0.19 * fault('barForward'), finish, up), mix(chest, lockout, up), grip],
    elbowToward: [0.5 + fault('barForward'), -0.8, style === 'closeGrip' ? 0.3 : 0.55],
    lag: lifting ? 0.16 * fault('uneven') * swell(height) : 0,
    backBulge: style === 'arch' ? -0.06 : -0.01,
    halfStance: 0.3,
    halfKnees: 0.24,
    support: 'bench',
  };
}

function deadlift({ height, lifting, style, fault }: Moment): Posture {
  const hitch = lifting ? 0.4 * fault('hitch') * swell(height, 0.65, 0.9) : 0;
  const down = mix(0.3 * fault('softLockout'), 1, foldAt(height)) + hitch;
  const shoot = lifting ? fault('hipsFirst') * swell(height, 0, 0.7) : 0;
  const start =
    style === 'sumo'
      ? { shank: 12, thigh: 83, trunk: 52 }
      : style === 'romanian'
        ? { shank: 0, thigh: 32, trunk: 70 }
        : { shank: 14, thigh: 73, trunk: 63 };
  const sound = {
    shank: start.shank * down ** 2 + 8 * fault('softLockout') * height,
    thigh: start.thigh * down,
    trunk: start.trunk * sin(90 * down) - 32 * fault('leanBack') * Math.min(1, 1.8 * height ** 8),
  };
  // When the legs straighten early, the shoulders stay as low as they would have been.
  const shank = sound.shank * (1 - shoot);
  const thigh = sound.thigh - 48 * shoot;
  const hipLead = BODY.thigh * (cos(thigh) - cos(sound.thigh));
  const trunk = shoot ? 90 - asin(cos(sound.trunk) - hipLead / BODY.trunk) : sound.trunk;
  const shoulder = BODY.shank * sin(shank) - BODY.thigh * sin(thigh) + BODY.trunk * sin(trunk);
  const bar = MIDFOOT + mix(0.03, 0.06, height) + 0.24 * fault('barForward') * (1 - height ** 3);
  const arm = ARM * (1 - 0.1 * fault('bentArms') * Math.min(1, 5 * height));
  return {
    shank,
    thigh,
    trunk,
    wrist: leaned([0, -arm, 0.02], -asin((bar - shoulder) / (arm + BODY.hand))),
    elbowToward: [-1, 0, 0.2],
    lag: -0.13 * fault('uneven') * swell(height),
    backBulge: 0.12 * fault('roundedBack') * Math.min(1, 2 * down),
    ...(style === 'sumo' && { halfStance: 0.42, halfKnees: mix(0.26, 0.36, down) }),
  };
}

function ohp({ height, lifting, style, fault }: Moment): Posture {
  const up = mix(0.55 * fault('shortRange'), 1 - 0.22 * fault('softLockout'), height);
  const dip = lifting && style === 'pushPress' ? 22 * swell(height, 0, 0.3) : 0;
  const finish = 0.3 * fault('finishForward');
  const ahead = mix(0.14, finish, up) + 0.32 * fault('barForward') * swell(height);
  return {
    shank: dip,
    thigh: style === 'seated' ? 86 : dip,
    trunk: -(4 + 30 * fault('leanBack')) * swell(height, -0.2, 1.1),
    wrist: [ahead, mix(0.04, Math.sqrt(ARM ** 2 - 0.01 - finish ** 2), up), 0.1],
    elbowToward: [0.8, -1, 0.25 + 0.4 * up],
    lag: lifting ? 0.16 * fault('uneven') * swell(height) : 0,
    ...(style === 'seated' && { support: 'seat', halfStance: 0.24, halfKnees: 0.22 }),
  };
}

function row({ height, throughSet, style, fault }: Moment): Posture {
  const up = mix(0.26 * fault('softLockout'), 1 - 0.7 * fault('shortRange'), height);
  const hinge = style === 'pendlay' ? 85 : style === 'yates' ? 42 : 66;
  const trunk = hinge - 36 * fault('trunkSwing') * height - 30 * fault('creepingUp') * throughSet;
  const bend = 1 + fault('legDrive') * mix(0.6, -0.5, height);
  const [ahead, top] = leaned([0.12, -0.22, 0], trunk);
  return {
    shank: 8 * bend,
    thigh: 32 * bend,
    trunk,
    wrist: [mix(-0.04, ahead, up), mix(-ARM, top, up), 0.07],
    elbowToward: [-1, 0.6, 0.4],
    lag: 0.14 * fault('uneven') * height,
  };
}

function curl({ height }: Moment): Posture {
  const [ahead, up] = leaned([0, -BODY.forearm, 0], -mix(12, 140, height));
  return {
    shank: 0,
    thigh: 0,
    trunk: 0,
    wrist: [ahead, up - BODY.upperArm, 0.03],
    elbowToward: [-1, -1, 0],
  };
}

const wave = ({ height }: Moment): Posture => ({
  shank: 0,
  thigh: 0,
  trunk: 0,
  wrist: [0.1, mix(0.15, 0.5, height), mix(0.35, 0.1, height)],
  elbowToward: [0, -1, 1],
  lag: 3,
  emptyHanded: true,
});

const STANDING: Posture = {
  shank: 0,
  thigh: 0,
  trunk: 0,
  wrist: [0.02, -ARM, 0.03],
  elbowToward: [-1, 0, 0],
  emptyHanded: true,
};

const walk = ({ atSec }: Moment): Posture => ({
  ...STANDING,
  walked: 0.5 * atSec - 1,
  stride: 18 * sin(240 * atSec),
});

export const POSTURES: Record<Movement, (moment: Moment) => Posture> = {
  squat,
  bench,
  deadlift,
  ohp,
  row,
  curl,
  wave,
  walk,
};

/** Before the set and after it, given the posture in which its reps begin. */
export function restingPosture(lift: Movement, start: Posture): Posture {
  if (lift === 'squat') return { ...start, shank: 22, thigh: 38, trunk: 15, walked: 0.5 };
  return lift === 'bench' ? { ...start, wrist: [0.35, 0.12, 0] } : STANDING;
}
