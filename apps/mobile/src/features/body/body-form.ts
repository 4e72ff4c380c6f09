import { zodResolver } from '@hookform/resolvers/zod';
import {
  BODY_METRICS,
  BODY_SITES,
  bodyEntrySchema,
  bodyQuantity,
  bodyValue,
  type BodyEntry,
  type BodyMetric,
  type Units,
} from '@midfoot/shared';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { typedNumber } from '@/components';

const reading = typedNumber().pipe(
  z
    .number()
    .positive('Enter more than 0, or leave this empty.')
    .max(1000, 'Enter 1000 or less.')
    .optional(),
);

const answersSchema = z
  .object({ date: bodyEntrySchema.shape.date, readings: z.record(z.enum(BODY_METRICS), reading) })
  .refine(({ readings }) => Object.values(readings).some(Boolean), {
    path: ['readings', 'weight'],
    error: 'Enter your weight or a measurement.',
  });

function shownValue(entry: BodyEntry | undefined, metric: BodyMetric, units: Units) {
  const stored = entry && bodyValue(entry, metric);
  return stored && bodyQuantity(metric).shown(stored, units);
}

export function useBodyForm(entry: BodyEntry | undefined, units: Units, today: string) {
  const schema = answersSchema.transform(({ date, readings }) => {
    // A value left as it was shown keeps its stored one, which may have more digits.
    const stored = (metric: BodyMetric) =>
      entry && readings[metric] === shownValue(entry, metric, units)
        ? bodyValue(entry, metric)
        : readings[metric] && bodyQuantity(metric).toStored(readings[metric], units);
    const measurements = BODY_SITES.flatMap((site) => {
      const cm = stored(site);
      return cm ? { site, cm } : [];
    });
    return { date, weightKg: stored('weight'), measurements };
  });

  return useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      date: entry?.date ?? today,
      readings: Object.fromEntries(
        BODY_METRICS.map((metric) => [metric, String(shownValue(entry, metric, units) ?? '')]),
      ),
    },
  });
}
