import type { Keypoint, Point } from '../../tracks';

/** The paired joints, in the order of `JOINTS`. */
export const PARTS = ['eye', 'ear', 'shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;
export type Part = (typeof PARTS)[number];

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** The lifter at one step of the even grid. */
export interface Pose {
  atSec: number;
  /** In the order of `JOINTS`. */
  joints: Keypoint[];
  plate: Point;
  /** The picture's scale at the lifter, taking them to be of average size. */
  pxPerCm: number;
}

export const HIDDEN: Keypoint = { x: NaN, y: NaN, score: 0 };
/** From this confidence a joint may be judged. */
export const CLEAR = 0.3;

/** Joint to joint, in an adult about 175 cm tall. */
export const BONES = {
  trunk: { ends: ['shoulder', 'hip'], cm: 52 },
  thigh: { ends: ['hip', 'knee'], cm: 42 },
  shank: { ends: ['knee', 'ankle'], cm: 41 },
  upperArm: { ends: ['shoulder', 'elbow'], cm: 30 },
  forearm: { ends: ['elbow', 'wrist'], cm: 27 },
} as const;
export type Bone = keyof typeof BONES;

export const jointIndex = (side: Side, part: Part) =>
  1 + 2 * PARTS.indexOf(part) + SIDES.indexOf(side);

export const jointOf = (pose: Pick<Pose, 'joints'>, side: Side, part: Part) =>
  pose.joints[jointIndex(side, part)] ?? HIDDEN;
