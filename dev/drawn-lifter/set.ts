import type { CameraView } from '@midfoot/shared';

/** `curl` stands for an unlisted lift; `wave` and `walk` for a person who is not lifting. */
export type Movement = 'squat' | 'bench' | 'deadlift' | 'ohp' | 'row' | 'curl' | 'wave' | 'walk';

export type Fault =
  | 'shortRange'
  | 'softLockout'
  | 'hipsFirst'
  | 'barForward'
  | 'finishForward'
  | 'leanBack'
  | 'kneesCave'
  | 'sideShift'
  | 'uneven'
  | 'hipsUp'
  | 'bentArms'
  | 'hitch'
  | 'roundedBack'
  | 'trunkSwing'
  | 'creepingUp'
  | 'legDrive'
  | 'dropped'
  | 'erratic';

export type Style =
  | 'lowBar'
  | 'frontSquat'
  | 'bodyweight'
  | 'wideStance'
  | 'sumo'
  | 'romanian'
  | 'arch'
  | 'closeGrip'
  | 'seated'
  | 'pushPress'
  | 'pendlay'
  | 'yates'
  | 'paused'
  | 'grind';

export interface DrawnSet {
  lift: Movement;
  /** Three unless given. */
  reps?: number;
  /** From the side unless given. */
  view?: CameraView;
  style?: Style;
  /** How much of each fault: 1 is plain to any coach. */
  faults?: Partial<Record<Fault, number>>;
  /** The reps that show the faults, counted from 1. All of them unless given. */
  faultReps?: number[];
  /** Also shows the lifter getting into position, and out of it afterwards. */
  setUp?: boolean;
  /** Holds the last position until the clip is this long. */
  durationSec?: number;
}
