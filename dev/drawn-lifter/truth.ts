// The known answers for a drawn set, to hold measurements against.
import { skeletonAt } from './animation';
import { alongBar } from './camera';
import type { DrawnSet } from './set';
import { strokesOf } from './timeline';

/** How far and how fast the bar rises in each rep. */
export function drawnBarTravel(set: DrawnSet) {
  const barHeight = (atSec: number) => alongBar(skeletonAt(set, atSec), 0)[1];
  return strokesOf(set)
    .filter(({ from, to }) => to > from)
    .map(({ startSec, endSec }) => {
      const metres = barHeight(endSec) - barHeight(startSec);
      return { rangeCm: 100 * metres, speedMps: metres / (endSec - startSec) };
    });
}
