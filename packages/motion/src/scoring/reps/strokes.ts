import { pairs } from 'd3-array';
import { clamp, most, stepsIn } from '../series';

/** One unbroken move of a height in cm, up or down. Times are steps of the grid. */
export interface Stroke {
  /** When movement begins and ends, to a fraction of a step. */
  start: number;
  end: number;
  /** The steps at which the signal rests before and after, and its level there. */
  fromStep: number;
  toStep: number;
  from: number;
  to: number;
}

export const travelOf = ({ from, to }: Stroke) => Math.abs(to - from);

/** The steps of the alternating peaks and troughs that lie at least `least` apart. */
function turningSteps(signal: readonly number[], least: number): number[] {
  const level = (step: number) => signal[step] ?? NaN;
  const turns: number[] = [];
  let [peak, trough, heading] = [0, 0, 0];
  signal.forEach((value, step) => {
    if (value > level(peak)) peak = step;
    if (value < level(trough)) trough = step;
    if (heading <= 0 && value - level(trough) >= least) {
      turns.push(trough);
      [heading, peak] = [1, step];
    } else if (heading >= 0 && level(peak) - value >= least) {
      turns.push(peak);
      [heading, trough] = [-1, step];
    }
  });
  return heading === 0 ? [] : [...turns, heading > 0 ? peak : trough];
}

const NOISE_CM = 2.5;
const PAUSE = stepsIn(0.5);
const LONGEST_STALL = stepsIn(1.5);

/**
 * Where a move comes to rest, given its progress from its middle (0) towards its far end (1).
 * That is the first pause near the end, since the very extreme may be a fidget seconds later.
 * Further from the end, a standstill has to outlast the sticking point of a grind.
 */
function settle(progress: readonly number[], halfCm: number) {
  const furthest = (step: number, within: number) => most(progress.slice(step, step + within));
  const still = progress.findIndex(
    (done, step) =>
      done >= 0.3 && furthest(step, done >= 0.8 ? PAUSE : LONGEST_STALL) - done < 0.06,
  );
  const level = furthest(still, PAUSE);
  const rest = progress.indexOf(level, still);
  const passing = (share: number) => {
    const after = progress.findIndex((done) => done >= share * level);
    const [low = NaN, high = NaN] = [progress[after - 1], progress[after]];
    return after === 0 ? 0 : after - (high - share * level) / (high - low);
  };
  // The last creep is lost in noise. A body that brakes evenly takes as long over its last stretch
  // as over the three such stretches before it.
  const stretch = clamp(NOISE_CM / Math.abs(halfCm), 0.1, 0.2);
  return { rest, stop: clamp(2 * passing(1 - stretch) - passing(1 - 4 * stretch), 0, rest) };
}

/** The move between two steps at which the signal is at opposite extremes. */
export function strokeBetween(signal: readonly number[], first: number, last: number): Stroke {
  const level = (step: number) => signal[step] ?? NaN;
  const [centre, half] = [(level(first) + level(last)) / 2, (level(last) - level(first)) / 2];
  const progress = signal.slice(first, last + 1).map((value) => (value - centre) / half);
  const leaves = progress.findLastIndex((done) => done <= -0.5);
  const middle = progress.findIndex((done, step) => step > leaves && done >= 0);
  const after = settle(progress.slice(middle), half);
  const before = settle(
    progress
      .slice(0, middle + 1)
      .map((done) => -done)
      .reverse(),
    half,
  );
  const at = first + middle;
  const [fromStep, toStep] = [at - before.rest, at + after.rest];
  return {
    start: at - before.stop,
    end: at + after.stop,
    fromStep,
    toStep,
    from: level(fromStep),
    to: level(toStep),
  };
}

/** Every move of at least `least`, ups and downs in turn. */
export const strokesIn = (signal: readonly number[], least: number): Stroke[] =>
  pairs(turningSteps(signal, least), (first, last) => strokeBetween(signal, first, last));
