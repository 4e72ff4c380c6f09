import type { LiftType } from '@midfoot/shared';
import type { DrawnSet, Fault, Movement, Style } from './set';

type Lift = Movement & LiftType;
type LiftSet = DrawnSet & { lift: Lift };

const SEEN_FROM_FRONT: Fault[] = ['kneesCave', 'sideShift', 'uneven'];
const NEED_TWO_REPS: Fault[] = ['shortRange', 'erratic', 'creepingUp'];

const faulty = (
  lift: Lift,
  faultOfCheck: Record<string, Fault>,
): (LiftSet & { checkId: string })[] =>
  Object.entries<Fault>({ control: 'dropped', consistency: 'erratic', ...faultOfCheck }).map(
    ([checkId, fault]) => ({
      lift,
      checkId,
      view: SEEN_FROM_FRONT.includes(fault) ? 'front' : 'side',
      faults: { [fault]: 1 },
      reps: NEED_TWO_REPS.includes(fault) ? 2 : 1,
    }),
  );

/** For every check of every lift, a set that should fail it. */
export const FAULTY_SETS = [
  faulty('squat', {
    depth: 'shortRange',
    'hips-first': 'hipsFirst',
    balance: 'barForward',
    lockout: 'softLockout',
    'knees-cave': 'kneesCave',
    'side-shift': 'sideShift',
  }),
  faulty('bench', {
    depth: 'shortRange',
    lockout: 'softLockout',
    forearms: 'barForward',
    finish: 'finishForward',
    'hips-down': 'hipsUp',
    even: 'uneven',
  }),
  faulty('deadlift', {
    'back-rounding': 'roundedBack',
    'hips-first': 'hipsFirst',
    'bar-close': 'barForward',
    'straight-arms': 'bentArms',
    lockout: 'softLockout',
    'lean-back': 'leanBack',
    control: 'hitch',
    even: 'uneven',
  }),
  faulty('ohp', {
    lockout: 'softLockout',
    depth: 'shortRange',
    finish: 'finishForward',
    'lean-back': 'leanBack',
    'bar-close': 'barForward',
    even: 'uneven',
  }),
  faulty('row', {
    'trunk-swing': 'trunkSwing',
    'hinge-held': 'creepingUp',
    'leg-drive': 'legDrive',
    'full-pull': 'shortRange',
    'full-stretch': 'softLockout',
    even: 'uneven',
  }),
].flat();

const styled = (lift: Lift, ...styles: Style[]): LiftSet[] =>
  [...styles, 'paused' as const, 'grind' as const].map((style) => ({ lift, style }));

/** Sound ways to do each lift, which should fail no check. */
export const STYLED_SETS = [
  styled('squat', 'lowBar', 'frontSquat', 'wideStance', 'bodyweight'),
  styled('bench', 'arch', 'closeGrip'),
  styled('deadlift', 'sumo', 'romanian'),
  styled('ohp', 'seated', 'pushPress'),
  styled('row', 'pendlay', 'yates'),
].flat();
