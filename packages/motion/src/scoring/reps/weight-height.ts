import { deviation } from 'd3-array';
import { placeOf, type Figure } from '../body/figures';
import type { Pose } from '../body/pose';
import { fillGaps, isSeen, mean, median, orElse, smooth } from '../series';
import type { Pattern } from './patterns';

const PLATE_SHARE = 0.75;
/** Under this correlation with the body, the tracked plate is not the one being lifted. */
const LEAST_AGREEMENT = 0.6;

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
  const pull = PLATE_SHARE * (deviation(alongside) ?? NaN);
  return body.map(
    (height, step) =>
      height + orElse(pull * ((plateScores[step] ?? NaN) - (bodyScores[step] ?? NaN)), 0),
  );
}

/** The height of the weight at every step, in cm from an arbitrary level. */
export function weightHeights(poses: readonly Pose[], { heights, carrier }: Pattern): number[] {
  const pxPerCm = median(poses.map((pose) => pose.pxPerCm));
  const figures: Figure[] = carrier
    ? [...heights, (pose) => -placeOf(pose, carrier).y / pxPerCm]
    : heights;
  const series = figures.map((figure) => fillGaps(poses.map(figure)));
  const body = poses.map((_, step) => mean(series.map((values) => values[step] ?? NaN)));
  return smooth(
    ledByPlate(
      body,
      poses.map(({ plate }) => -plate.y),
    ),
    0.07,
  );
}
