import type { Units } from '../contracts';
import { LOAD_STEP } from '../plates';
import { weight } from '../units';

const RUNGS = [
  { share: 0.4, reps: 5 },
  { share: 0.6, reps: 3 },
  { share: 0.8, reps: 2 },
];
const EMPTY_BAR_REPS = 10;

/** Warm-up sets that climb to a working weight. `bar` is in `units`, and 0 without a barbell. */
export function rampTo(workKg: number, units: Units, bar = 0) {
  const work = weight.shown(workKg, units);
  const step = LOAD_STEP[units];
  const rungs = [
    { load: bar, reps: EMPTY_BAR_REPS },
    ...RUNGS.map(({ share, reps }) => ({
      load: bar + Math.max(0, Math.round((work * share - bar) / step)) * step,
      reps,
    })),
  ];
  return rungs
    .filter(({ load }, index) => load > (rungs[index - 1]?.load ?? 0) && load < work)
    .map(({ load, reps }) => ({ warmup: true, weightKg: weight.toStored(load, units), reps }));
}
