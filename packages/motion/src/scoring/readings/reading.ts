import { greatest, least } from 'd3-array';
import type { Figure } from '../body/figures';
import type { Pose } from '../body/pose';
import type { SeenRep, SeenSet } from '../seen-set';
import { around, isSeen, mean, median, quantile, stepsIn } from '../series';

/** A figure for one rep, and the moment that shows it. */
export interface Reading {
  value: number;
  atSec: number;
  /** Read from the plate, so no doubt about a joint touches it. */
  fromPlate?: boolean;
}

export type Reader = (rep: SeenRep, set: SeenSet) => Reading;

export const UNSEEN: Reading = { value: NaN, atSec: NaN };

const LEAST_SHARE_SEEN = 0.5;
/** Either side of a moment. A fault has to outlast a single frame of the pose track. */
const HELD = stepsIn(0.15);

function readingsOf(poses: Pose[], figure: Figure): Reading[] {
  const readings = poses
    .map((pose) => ({ value: figure(pose), atSec: pose.atSec }))
    .filter(({ value }) => isSeen(value));
  return readings.length >= LEAST_SHARE_SEEN * poses.length ? readings : [];
}

const valuesOf = (readings: Reading[]) => readings.map(({ value }) => value);

/** The figure over a phase: the mean of the middle half of its values. */
export function typical(poses: Pose[], figure: Figure): Reading {
  const readings = readingsOf(poses, figure);
  const value = mean(
    [0.25, 0.375, 0.5, 0.625, 0.75].map((share) => quantile(valuesOf(readings), share)),
  );
  const nearest = least(readings, (reading) => Math.abs(reading.value - value));
  return nearest ? { ...nearest, value } : UNSEEN;
}

/** The highest that the figure held during a phase. */
export function highest(poses: Pose[], figure: Figure): Reading {
  const readings = readingsOf(poses, figure);
  const held = readings.map(({ atSec }, index) => ({
    atSec,
    value: median(valuesOf(around(readings, index, HELD))),
  }));
  return greatest(held, ({ value }) => value) ?? UNSEEN;
}

export function lowest(poses: Pose[], figure: Figure): Reading {
  const { value, atSec } = highest(poses, (pose) => -figure(pose));
  return { value: -value, atSec };
}

/** How far a reading goes past a baseline, or 0 if it does not. */
export const beyond = ({ value, atSec }: Reading, baseline = 0): Reading => ({
  value: Math.max(0, value - baseline),
  atSec,
});

export const firstSeen = (...readings: Reading[]) =>
  readings.find(({ value }) => isSeen(value)) ?? UNSEEN;
