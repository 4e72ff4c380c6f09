import type { Point } from '../tracks';
import type { Frame } from '../video/frame';
import { bestPlace, edgesAround, facePattern, match, placeInFrame } from '../video/edges';

const MAP_SIDE = 200;
const SEARCH = { x: 16, y: 16 };
/** With fewer edges than this, as before a plain wall, there is nothing to go by. */
const FEWEST_EDGES = 40;

/** How many pixels the room slid between two frames, leaving out what is the lifter. */
export function cameraShift(from: Frame, to: Frame, isLifter: (place: Point) => boolean): Point {
  const centre = { x: from.width / 2, y: from.height / 2 };
  const step = Math.max(from.width, from.height) / MAP_SIDE;
  const reach = { x: centre.x / step, y: centre.y / step };
  const before = edgesAround(from, centre, step, reach);
  const room = facePattern(before, { x: 0, y: 0 }, reach).filter(
    (point) => !isLifter(placeInFrame(before, point)),
  );
  if (room.length < FEWEST_EDGES) return { x: 0, y: 0 };
  const after = edgesAround(to, centre, step, reach);
  // Along a straight skirting board every shift fits alike, so standing still is favoured.
  const { x, y } = bestPlace(
    SEARCH,
    (right, down) => match(after, room, right, down) - 0.01 * Math.hypot(right, down),
  );
  return { x: x * step, y: y * step };
}
