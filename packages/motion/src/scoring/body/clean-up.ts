// Undoes the pose model's two habits: trading left for right, and throwing a joint for a frame.
import type { Keypoint, PoseFrame } from '../../tracks';
import { around, median, most, orElse } from '../series';
import { distance } from './geometry';
import { jointIndex, jointOf, PARTS } from './pose';

export interface Sighting extends Keypoint {
  atSec: number;
}

const NEIGHBOURS = 4;

/** Puts each pair of joints the same way round as in the frames about it. */
export function withSteadySides(frames: readonly PoseFrame[]): PoseFrame[] {
  const steadied = frames.map((frame) => ({ ...frame, joints: [...frame.joints] }));
  for (const part of PARTS) {
    const gaps = frames.map(
      (frame) => jointOf(frame, 'left', part).x - jointOf(frame, 'right', part).x,
    );
    steadied.forEach((frame, index) => {
      const [left, right] = [jointOf(frame, 'left', part), jointOf(frame, 'right', part)];
      if ((left.x - right.x) * median(around(gaps, index, NEIGHBOURS)) >= 0) return;
      frame.joints[jointIndex('left', part)] = right;
      frame.joints[jointIndex('right', part)] = left;
    });
  }
  return steadied;
}

/**
 * Drops a sighting that leaves its neighbours' line by more than the speed on either side could
 * carry it. A real turnaround is approached faster than it is rounded, so it stays.
 */
export function withoutJumps(sightings: readonly Sighting[], jitterPx: number): Sighting[] {
  const speed = (a?: Sighting, b?: Sighting) =>
    a && b ? distance(a, b) / (b.atSec - a.atSec) : NaN;
  return sightings.filter((here, index) => {
    const [before, after] = [sightings[index - 1], sightings[index + 1]];
    if (!before || !after) return true;
    const [sinceSec, untilSec] = [here.atSec - before.atSec, after.atSec - here.atSec];
    const share = sinceSec / (sinceSec + untilSec);
    const expected = {
      x: before.x + (after.x - before.x) * share,
      y: before.y + (after.y - before.y) * share,
    };
    const carried = most([
      speed(sightings[index - 2], before) * sinceSec,
      speed(after, sightings[index + 2]) * untilSec,
    ]);
    return distance(here, expected) <= jitterPx + orElse(carried, 0);
  });
}
