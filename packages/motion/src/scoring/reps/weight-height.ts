import { deviation } from 'd3-array';
import { placeOf } from '../body/figures';
import type { Pose } from '../body/pose';
import { around, clamp, fillGaps, isSeen, mean, median, orElse, smooth, stepsIn } from '../series';
import type { Pattern } from './patterns';

const MOST_JITTER_CM = 8;
/** Of the plate's travel, which being nearer the lens enlarges. */
const LEAST_BODY_SHARE = 0.5;
/** Under this correlation with the body, the tracked plate is not the one being lifted. */
const LEAST_AGREEMENT = 0.45;

/** The plate is far steadier than any joint, so it leads wherever it was tracked. */
function ledByPlate(body: number[], plate: number[]): number[] {
  const alongside = body.map((height, step) => (isSeen(plate[step] ?? NaN) ? height : NaN));
  const standardised = (values: number[]) => {
    const [centre, width] = [mean(values), deviation(values) ?? NaN];
    return values.map((value) => (value - centre) / width);
  };
  const [bodyScores, plateScores] = [standardised(alongside), standardised(plate)];
  const agreement = mean(bodyScores.map((score, step) => score * (plateScores[step] ?? NaN)));
  if (!(agreement >= LEAST_AGREEMENT)) return body;
  // Joints lost behind the plate move too little, so the plate also sets a least size.
  const size = Math.max(deviation(alongside) ?? 0, LEAST_BODY_SHARE * (deviation(plate) ?? 0));
  const centre = mean(alongside);
  return body.map((height, step) => orElse(centre + size * (plateScores[step] ?? NaN), height));
}

/**
 * Takes the jitter out of a body-relative height with a joint's height in the picture. Only their
 * brief, small differences count, so a camera that pans or a lifter who walks off adds nothing.
 */
function steadiedBy(body: number[], inPicture: number[]): number[] {
  const offsets = body.map((height, step) => (inPicture[step] ?? NaN) - height);
  return body.map((height, step) => {
    const jitter = (offsets[step] ?? NaN) - median(around(offsets, step, stepsIn(0.5)));
    return height + clamp(orElse(jitter, 0), -MOST_JITTER_CM, MOST_JITTER_CM) / 2;
  });
}

/** The height of the weight at every step, in cm from an arbitrary level. */
export function weightHeights(poses: readonly Pose[], { heights, carrier }: Pattern): number[] {
  const series = heights.map((figure) => fillGaps(poses.map(figure)));
  const body = poses.map((_, step) => mean(series.map((values) => values[step] ?? NaN)));
  const pxPerCm = median(poses.map((pose) => pose.pxPerCm));
  const steady = carrier
    ? steadiedBy(
        body,
        poses.map((pose) => -placeOf(pose, carrier).y / pxPerCm),
      )
    : body;
  const plate = poses.map((pose) => -pose.plate.y / pxPerCm);
  return smooth(ledByPlate(steady, plate), 0.07);
}
