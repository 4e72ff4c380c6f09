// The model can be confident and wrong. Anatomy gives it away.
import { clamp, most, orElse } from '../series';
import { trunkRise, usual } from './figures';
import { distance } from './geometry';
import {
  BONES,
  CLEAR,
  HIDDEN,
  jointIndex,
  jointOf,
  SIDES,
  type Bone,
  type Part,
  type Pose,
} from './pose';

export type BoneLengths = Record<'trunk' | 'thigh' | 'shank', number>;

const LONGEST = 1.3;
const SHORTEST_TRUNK = 0.75;

/** A bone never looks much longer than it is. From the side it cannot look much shorter either. */
export function withoutMisplacedJoints(pose: Pose, boneCm: BoneLengths, sideOn: boolean): Pose {
  const joints = [...pose.joints];
  for (const side of SIDES) {
    const cm = (bone: Bone) => {
      const [from, to] = BONES[bone].ends;
      return distance(jointOf(pose, side, from), jointOf(pose, side, to)) / pose.pxPerCm;
    };
    const trust = (part: Part, share: number) => {
      const joint = jointOf({ joints }, side, part);
      const score = joint.score * orElse(clamp(share, 0, 1), 1);
      joints[jointIndex(side, part)] = score >= CLEAR ? { ...joint, score } : HIDDEN;
    };
    if (cm('trunk') > LONGEST * boneCm.trunk) trust('shoulder', 0);
    if (cm('thigh') > LONGEST * boneCm.thigh) trust('knee', 0);
    if (cm('thigh') + cm('shank') > LONGEST * (boneCm.thigh + boneCm.shank)) trust('ankle', 0);
    if (!sideOn) continue;
    if (cm('trunk') < SHORTEST_TRUNK * boneCm.trunk) trust('shoulder', 0);
    // Thigh and shank are about equal, unless the knee has slid up to the hem of the shorts.
    trust('knee', (cm('thigh') / cm('shank') - 0.62) / 0.2);
    // A high phone sets the far leg higher in the picture, but the hidden far hip is drawn on the
    // near one. That makes the far thigh look more level than it is.
    const feet = SIDES.map((either) => jointOf(pose, either, 'ankle').y);
    const raisedCm = (most(feet) - jointOf(pose, side, 'ankle').y) / pose.pxPerCm;
    for (const part of ['knee', 'ankle'] as const) trust(part, (20 - raisedCm) / 14);
  }
  return { ...pose, joints };
}

/** Nobody sits up in the middle of a bench press: the model has slipped onto the spotter. */
export function withoutSpotter(poses: Pose[], lockouts: Pose[]): Pose[] {
  const lying = usual(lockouts, trunkRise);
  return poses.map((pose) => (trunkRise(pose) > lying + 22 ? { ...pose, joints: [] } : pose));
}
