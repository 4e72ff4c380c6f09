import type { CardioEntry, WorkoutSet } from '../../contracts';
import { formatMinutes } from '../../dates';
import { type BodyMetric, bodyQuantity, isUnlikelyBodyValue } from '../../training';
import { capitalize, countOf, distance, weight } from '../../units';
import type { Row } from './row';

// Each of these queries a value that looks like a slip, and says whether its row stays.

export function keepsSet(row: Row, name: string, { weightKg, reps }: WorkoutSet): boolean {
  if (weightKg > 600) {
    return row.keepsUnlikely(
      `${name}: ${weight.format(weightKg, 'kg')} (${weight.format(weightKg, 'lb')}).`,
    );
  }
  return reps <= 500 || row.keepsUnlikely(`${name}: ${countOf(reps, 'rep')}.`);
}

export function keepsCardio(row: Row, { type, durationMin, distanceKm = 0 }: CardioEntry): boolean {
  if (durationMin <= 1440 && distanceKm <= 400) return true;
  return row.keepsUnlikely(
    `${capitalize(type)}: ${distance.format(distanceKm, 'kg')} in ${formatMinutes(durationMin)}.`,
  );
}

export const keepsBodyValue = (row: Row, metric: BodyMetric, value: number) =>
  !isUnlikelyBodyValue(metric, value) ||
  row.keepsUnlikely(`${capitalize(metric)}: ${bodyQuantity(metric).format(value, 'kg')}.`);
