import type { CardioEntry, CardioType, Units } from '../contracts';
import { formatClock, formatMinutes } from '../dates';
import { countOf, distance, weight } from '../units';
import type { SetNumbers } from './draft';

const MOST = { weightKg: 350, reps: 100, seconds: 3600 };

/** A slipped digit multiplies a weight; training never does from one time to the next. */
const isLeap = (weightKg: number, usualKg: number) =>
  usualKg > 0 && weightKg >= usualKg * 4 && weightKg - usualKg > 60;

/** Why a set looks like a typing slip, if it does. `usualKg` is the weight that was on offer. */
export function unlikelySet(
  { weightKg = 0, reps = 0, seconds = 0 }: SetNumbers,
  units: Units,
  usualKg = 0,
): string | undefined {
  const load = weight.format(weightKg, units);
  if (weightKg > Math.max(MOST.weightKg, usualKg * 1.25)) return `${load} is a very heavy set.`;
  if (isLeap(weightKg, usualKg))
    return `${load} is far more than ${weight.format(usualKg, units)}.`;
  if (reps > MOST.reps) return `${countOf(reps, 'rep')} is a very long set.`;
  if (seconds > MOST.seconds) return `${formatClock(seconds)} is a very long set.`;
  return undefined;
}

const FASTEST_KM_PER_HOUR: Record<CardioType, number> = {
  run: 26,
  bike: 60,
  row: 24,
  walk: 12,
  other: 80,
};
const LONGEST_MINUTES = 12 * 60;
const HEART_RATE = { least: 40, most: 220 };

/** Why a cardio entry looks like a typing slip, if it does. */
export function unlikelyCardio(
  entry: Pick<CardioEntry, 'type' | 'durationMin' | 'distanceKm' | 'avgHr'>,
  units: Units,
): string | undefined {
  const { type, durationMin, distanceKm = 0, avgHr } = entry;
  if (durationMin > LONGEST_MINUTES) return `${formatMinutes(durationMin)} is a very long session.`;
  if (distanceKm > (FASTEST_KM_PER_HOUR[type] * durationMin) / 60) {
    return `${distance.format(distanceKm, units)} in ${formatClock(durationMin * 60)} is very fast.`;
  }
  if (avgHr !== undefined && (avgHr < HEART_RATE.least || avgHr > HEART_RATE.most)) {
    return `${avgHr} bpm is an unusual heart rate.`;
  }
  return undefined;
}
