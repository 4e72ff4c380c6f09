// The pose model has no point between shoulder and hip, so a rounded back is read from its outline:
// the arc beside the trunk that follows an edge best.
import { range } from 'd3-array';
import { along, middleOf } from './follow/likeness';
import { distance } from './scoring/body/geometry';
import type { Keypoint } from './tracks';
import { clarityOf, edgesOn, match, type Pattern } from './video/edges';
import type { Frame } from './video/frame';

/** Lengths here are pixels of a map on which the trunk lies level and is this long. */
const TRUNK = 60;
const HALF_ARC = 24;
/** How far the arc's ends may lie from the line through hip and shoulder. */
const DEPTHS = range(5, 20);
const MAP_DEPTH = 18;
/** Just inside the true outline there is plain shirt or skin. Inside clutter there is more clutter. */
const INSIDE = 5;

const SURE_JOINT = 0.4;
/** The sine of the least lean: nearer upright, the shoulder blades stand out instead. */
const LEAST_LEAN = 0.7;
const CLEAR_OUTLINE = 0.55;

function arcPattern(bow: number, rise: number): Pattern {
  return range(-HALF_ARC, HALF_ARC + 1, 2).map((x) => {
    const share = x / HALF_ARC;
    const slope = Math.atan((rise - 2 * bow * share) / HALF_ARC);
    const y = Math.round(rise * share + bow * (1 - share ** 2)) | 0;
    return { x, y, cos: -Math.cos(2 * slope), sin: -Math.sin(2 * slope) };
  });
}

const ARCS = range(-4, 12, 0.5).flatMap((bow) =>
  range(-6, 7).map((rise) => ({ bow, pattern: arcPattern(bow, rise) })),
);

function edgesOverBack(frame: Frame, hip: Keypoint, shoulder: Keypoint) {
  const across = { x: (shoulder.x - hip.x) / TRUNK, y: (shoulder.y - hip.y) / TRUNK };
  const outward = { x: across.y * Math.sign(across.x), y: -Math.abs(across.x) };
  // A little toward the shoulder, to leave out the curve of the buttocks.
  const { x, y } = along(hip, shoulder, 0.55);
  return edgesOn(frame, {
    centre: { x: x + outward.x * MAP_DEPTH, y: y + outward.y * MAP_DEPTH },
    across,
    down: outward,
    columns: 2 * HALF_ARC + 3,
    rows: 2 * MAP_DEPTH + 3,
  });
}

/** See `PoseFrame.backBow`. For a side view. */
export function measureBackBow(frame: Frame, joints: Keypoint[]): number | undefined {
  const [hip, shoulder] = [middleOf(joints, 'hip'), middleOf(joints, 'shoulder')];
  const lean = Math.abs(shoulder.x - hip.x) / distance(hip, shoulder);
  if (Math.min(hip.score, shoulder.score) < SURE_JOINT || !(lean >= LEAST_LEAN)) return undefined;

  const edges = edgesOverBack(frame, hip, shoulder);
  let best = { fit: 0, bow: 0, clarity: 0 };
  for (const { bow, pattern } of ARCS) {
    for (const depth of DEPTHS) {
      const y = depth - MAP_DEPTH;
      if (match(edges, pattern, 0, y) <= best.fit) continue;
      const clarity = clarityOf(edges, pattern, { x: 0, y });
      const fit = clarity - 0.3 * clarityOf(edges, pattern, { x: 0, y: y - INSIDE });
      if (fit > best.fit) best = { fit, bow, clarity };
    }
  }
  return best.clarity >= CLEAR_OUTLINE ? best.bow / TRUNK : undefined;
}
