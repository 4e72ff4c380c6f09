import type { MeasuredClip, Point } from '@midfoot/motion';
import { least } from 'd3-array';
import { drawnBarTravel, drawnTracks, type DrawnSet } from '../../dev/drawn-lifter';
import { hipAngle, kneeAngle } from '../../packages/motion/src/scoring/body/figures';

function anglesOf(joints: Point[] = []) {
  const pose = {
    atSec: 0,
    pxPerCm: 1,
    plate: { x: NaN, y: NaN },
    joints: joints.map((joint) => ({ ...joint, score: 1 })),
  };
  return { knee: kneeAngle(pose), hip: hipAngle(pose) };
}

const nearest = <T extends { atSec: number }>(poses: T[], atSec: number) =>
  least(poses, (pose) => Math.abs(pose.atSec - atSec));

/** How far a drawn clip's measurement lies from what was drawn, for each rep that showed the figure. */
export function drawnErrors(set: DrawnSet, { measurement, replay }: MeasuredClip) {
  const { poses } = drawnTracks(set);
  const atTurns = measurement.reps.map(({ turnSec }) => ({
    drawn: anglesOf(nearest(poses, turnSec)?.joints),
    seen: anglesOf(
      nearest(replay.poses, turnSec)?.joints.map((joint) => ({
        x: (joint?.[0] ?? NaN) * replay.width,
        y: (joint?.[1] ?? NaN) * replay.height,
      })),
    ),
  }));
  const sizes = (errors: number[]) => errors.map(Math.abs).filter(Number.isFinite);
  return {
    kneeDegrees: sizes(atTurns.map(({ drawn, seen }) => seen.knee - drawn.knee)),
    hipDegrees: sizes(atTurns.map(({ drawn, seen }) => seen.hip - drawn.hip)),
    speedMps: sizes(
      drawnBarTravel(set).map(
        ({ speedMps }, rep) => (measurement.reps[rep]?.speedMps ?? NaN) - speedMps,
      ),
    ),
  };
}
