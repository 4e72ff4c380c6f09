// Drawn sets, and the things that real filming does to their tracks.
import { scoreTracks, type Keypoint, type Tracks } from '@midfoot/motion';
import { JOINTS, type Joint, type LiftType, type Measurement } from '@midfoot/shared';
import { drawnTracks, type DrawnSet } from '../../dev/drawn-lifter';

export const LIFTS = ['squat', 'bench', 'deadlift', 'ohp', 'row'] as const;
export const VIEWS = ['side', 'oblique', 'front', 'rear'] as const;

/** At about the rate that real clips are sampled, with no plate to hide a joint. */
export const bareTracks = (set: DrawnSet): Tracks => ({ ...drawnTracks(set, 8), plate: null });

export const measure = (set: DrawnSet & { lift: LiftType }) =>
  scoreTracks(bareTracks(set), set.lift);

export const checkOf = ({ checks }: Measurement, id: string) =>
  checks.find((check) => check.id === id)!;

export const faultsOf = ({ checks }: Measurement) =>
  checks.filter(({ pointsLost }) => pointsLost > 0).map(({ id }) => id);

export const withJoints = (
  tracks: Tracks,
  change: (joint: Keypoint & { name: Joint; atSec: number }) => Partial<Keypoint> | false,
): Tracks => ({
  ...tracks,
  poses: tracks.poses.map(({ atSec, joints, backBow }) => ({
    atSec,
    backBow,
    joints: joints.map((joint, index) => ({
      ...joint,
      ...change({ ...joint, name: JOINTS[index]!, atSec }),
    })),
  })),
});

export const trimmed = (tracks: Tracks, fromSec: number, toSec: number): Tracks => ({
  ...tracks,
  durationSec: toSec - fromSec,
  poses: tracks.poses
    .filter(({ atSec }) => atSec >= fromSec && atSec <= toSec)
    .map((pose) => ({ ...pose, atSec: pose.atSec - fromSec })),
});

/** A swaying phone, and about 2 cm of jitter in every joint. */
export const handheld = (tracks: Tracks) =>
  withJoints(tracks, ({ x, y, atSec }) => ({
    x: x + 45 * Math.sin(0.6 * atSec) + 6 * Math.sin(997 * atSec + 31 * y),
    y: y + 35 * Math.sin(0.8 * atSec) + 6 * Math.sin(787 * atSec + 37 * x),
  }));
