import { BODY_SITES, type BodyEntry, type Profile } from '../contracts';
import { chronologically } from '../dates';
import { bodyLength, weight } from '../units';
import { byDate, type DatedValue } from './series';

export const BODY_METRICS = ['weight', ...BODY_SITES] as const;
export type BodyMetric = (typeof BODY_METRICS)[number];

export const bodyQuantity = (metric: BodyMetric) => (metric === 'weight' ? weight : bodyLength);

/** In kg or cm. */
export const bodyValue = (
  entry: Pick<BodyEntry, 'weightKg' | 'measurements'>,
  metric: BodyMetric,
) =>
  metric === 'weight'
    ? entry.weightKg
    : entry.measurements.find((measurement) => measurement.site === metric)?.cm;

export const STARTING_WEIGHT_ID = 'starting-weight';

/** The entries, then the weight given at onboarding as one more. That one earns no points. */
export function withStartingWeight(
  entries: readonly BodyEntry[],
  profile: Pick<Profile, 'bodyWeight' | 'bodyWeightOn' | 'createdAt'> = {},
): readonly BodyEntry[] {
  const { bodyWeight: weightKg, createdAt: updatedAt = '' } = profile;
  const date = profile.bodyWeightOn ?? updatedAt.slice(0, 10);
  if (!weightKg || !date) return entries;
  return [...entries, { id: STARTING_WEIGHT_ID, updatedAt, date, weightKg, measurements: [] }];
}

/** One value a day, from the earliest. Of two on a day, the one saved last stands. */
export function bodySeries(entries: readonly BodyEntry[], metric: BodyMetric): DatedValue[] {
  const ordered = [...entries].sort(
    (a, b) =>
      byDate(a, b) || chronologically(a.updatedAt, b.updatedAt) || chronologically(a.id, b.id),
  );
  const values = new Map<string, number>();
  for (const entry of ordered) {
    const value = bodyValue(entry, metric);
    if (value !== undefined) values.set(entry.date, value);
  }
  return Array.from(values, ([date, value]) => ({ date, value }));
}

const LIKELY_RANGES: Record<BodyMetric, [least: number, most: number]> = {
  weight: [30, 250],
  chest: [60, 180],
  waist: [50, 180],
  hips: [60, 180],
  arm: [18, 65],
  thigh: [30, 100],
  neck: [25, 60],
};
const LIKELY_CHANGE = 0.25;

/** Whether a reading, in kg or cm, looks like a slip or the wrong unit and is worth a question. */
export function isUnlikelyBodyValue(metric: BodyMetric, value: number, previous?: number): boolean {
  if (previous !== undefined) return Math.abs(value - previous) > previous * LIKELY_CHANGE;
  const [least, most] = LIKELY_RANGES[metric];
  return value < least || value > most;
}
