import { JOINTS } from '@midfoot/shared';
import { bisectLeft, range } from 'd3-array';
import type { Keypoint, Point, Tracks } from '../../tracks';
import {
  around,
  curveThrough,
  fillGaps,
  median,
  quantile,
  STEPS_PER_SEC,
  stepsIn,
} from '../series';
import { withoutJumps, withSteadySides, type Sighting } from './clean-up';
import { distance } from './geometry';
import { BONES, CLEAR, HIDDEN, jointOf, SIDES, type Pose } from './pose';

/** Under this confidence a joint is noise. */
const GUESSED = 0.15;

/** Of a plate's radius. A joint nearer the rim than this is half in sight. */
const COVERED_SHARE = 0.85;
const JITTER_CM = 7;
const LONGEST_GAP_SEC = 0.7;
/** The model pins a joint that has left the picture to its edge. */
const EDGE_SHARE = 0.012;

/** The tracks, cleaned and put on an even grid. */
export interface Footage {
  /** With the model's guesses at covered joints: good enough to count reps by. */
  guessed: Pose[];
  /** Only joints in plain sight: what technique is judged by. */
  seen: Pose[];
  plateDiameterPx: number;
  /** From the frames in which the outline of the back was clear. */
  backBows: { atSec: number; cm: number }[];
}

function pathThrough(sightings: readonly Sighting[]): (atSec: number) => Keypoint {
  const times = sightings.map(({ atSec }) => atSec);
  const curveOf = (field: keyof Keypoint) =>
    curveThrough(
      times,
      sightings.map((sighting) => sighting[field]),
    );
  const [x, y, score] = [curveOf('x'), curveOf('y'), curveOf('score')];
  return (atSec) => {
    const next = bisectLeft(times, atSec);
    const [since, until] = [
      atSec - (times[next - 1] ?? -Infinity),
      (times[next] ?? Infinity) - atSec,
    ];
    const known = since + until <= LONGEST_GAP_SEC || Math.min(since, until) < 1 / STEPS_PER_SEC;
    return known ? { x: x(atSec), y: y(atSec), score: score(atSec) } : HIDDEN;
  };
}

/** A bone that points at the lens looks short, so the longer-looking ones give the scale. */
function scaleOf(pose: Pick<Pose, 'joints'>): number {
  const scales = Object.values(BONES).flatMap(({ ends, cm }) =>
    SIDES.map((side) => {
      const [from, to] = [jointOf(pose, side, ends[0]), jointOf(pose, side, ends[1])];
      return Math.min(from.score, to.score) >= CLEAR ? distance(from, to) / cm : NaN;
    }),
  );
  return quantile(scales, 0.7);
}

/** Steady through a rep, yet following a lifter who walks away from the phone. */
function scaleOverTime({ poses, durationSec }: Tracks) {
  const sampled = curveThrough(
    poses.map(({ atSec }) => atSec),
    fillGaps(poses.map(scaleOf)),
  );
  const times = range(0, durationSec, 0.2);
  const scales = times.map(sampled);
  return curveThrough(
    times,
    scales.map((_, index) => quantile(around(scales, index, 15), 0.7)),
  );
}

export function footageOf(tracks: Tracks): Footage {
  const { width, height, plate } = tracks;
  const frames = withSteadySides(tracks.poses);
  const scaleAt = scaleOverTime(tracks);
  const jitterPx = JITTER_CM * median(frames.map(({ atSec }) => scaleAt(atSec)));
  const paths = JOINTS.map((_, joint) => {
    const sightings = frames.map(({ atSec, joints }) => ({ atSec, ...(joints[joint] ?? HIDDEN) }));
    return pathThrough(
      withoutJumps(
        sightings.filter(({ score }) => score >= GUESSED),
        jitterPx,
      ),
    );
  });
  const plateAt = pathThrough(plate?.centres.map((centre) => ({ ...centre, score: 1 })) ?? []);
  const plateDiameterPx = plate?.diameterPx ?? NaN;

  const guessed = range(stepsIn(frames.at(-1)?.atSec ?? 0) + 1).map((step): Pose => {
    const atSec = step / STEPS_PER_SEC;
    const joints = paths.map((path) => path(atSec));
    return { atSec, joints, plate: plateAt(atSec), pxPerCm: scaleAt(atSec) };
  });

  const edge = EDGE_SHARE * Math.max(width, height);
  const inPicture = ({ x, y }: Point) => Math.min(x, y, width - x, height - y) > edge;
  const seen = guessed.map((pose) => ({
    ...pose,
    joints: pose.joints.map((joint) => {
      // The model stays confident about a joint behind a plate.
      const covered = distance(joint, pose.plate) < (COVERED_SHARE * plateDiameterPx) / 2;
      return joint.score >= CLEAR && inPicture(joint) && !covered ? joint : HIDDEN;
    }),
  }));
  const backBows = frames.flatMap(({ atSec, backBow }) =>
    backBow === undefined ? [] : { atSec, cm: backBow * BONES.trunk.cm },
  );
  return { guessed, seen, plateDiameterPx, backBows };
}
