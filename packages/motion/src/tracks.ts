// What watching a clip yields. Everything after this point is pure.
// Places are pixels of the upright decoded frame, with y pointing down.

export interface Point {
  x: number;
  y: number;
}

export interface Keypoint extends Point {
  /** The pose model's confidence, 0 to 1. */
  score: number;
}

export interface PoseFrame {
  atSec: number;
  /** In the order of `JOINTS`, unsmoothed. */
  joints: Keypoint[];
  /**
   * How far the middle of the back's outline stands out from a straight line, as a share of the
   * trunk's length; an arch is negative. Only in a deadlift's pull, from the side, while the lifter
   * is bent over and the outline is clear.
   */
  backBow?: number;
}

export interface PlateTrack {
  /** The plate's height in the picture, which stands for 45 cm. */
  diameterPx: number;
  centres: (Point & { atSec: number })[];
}

export interface Tracks {
  width: number;
  height: number;
  durationSec: number;
  /** One person, in time order. Spacing is uneven: sparse when still, dense at turnarounds. */
  poses: PoseFrame[];
  /** The near plate, where one could be followed. */
  plate: PlateTrack | null;
}
