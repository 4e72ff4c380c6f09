import {
  CARDIO_TYPES,
  cardioEntrySchema,
  daySchema,
  distance,
  formatClock,
  parseMinutes,
  parseWholeNumber,
  textSchema,
  WORKOUT_LIMITS,
  type CardioEntry,
  type Units,
} from '@midfoot/shared';
import { z } from 'zod';
import { typedNumber } from '@/components';

const fits = (field: 'durationMin' | 'distanceKm' | 'avgHr') => (value: number | undefined) =>
  cardioEntrySchema.shape[field].safeParse(value).success;

const TOO_LARGE = 'This number is too large.';
const NO_DURATION = 'Enter how long it took.';

/** From typed text to stored values. A figure that still reads as it was shown keeps its value. */
export function cardioFormSchema(units: Units, saved?: CardioEntry) {
  const toMinutes = (typed: number) =>
    saved && formatClock(saved.durationMin * 60) === formatClock(typed * 60)
      ? saved.durationMin
      : typed;
  const toKm = (typed: number | undefined) =>
    saved?.distanceKm !== undefined && distance.shown(saved.distanceKm, units) === typed
      ? saved.distanceKm
      : typed && distance.toStored(typed, units);

  return z.object({
    type: z.enum(CARDIO_TYPES),
    date: daySchema,
    durationMin: typedNumber(parseMinutes)
      .pipe(z.number(NO_DURATION))
      .transform(toMinutes)
      .refine((minutes) => minutes > 0 || minutes === saved?.durationMin, NO_DURATION)
      .refine(fits('durationMin'), TOO_LARGE),
    distanceKm: typedNumber().transform(toKm).refine(fits('distanceKm'), TOO_LARGE),
    avgHr: typedNumber(parseWholeNumber).refine(fits('avgHr'), 'Enter a heart rate, such as 145.'),
    notes: textSchema(WORKOUT_LIMITS.noteLength).transform((text) => text.trim() || undefined),
  });
}

type CardioTyped = z.input<ReturnType<typeof cardioFormSchema>>;

export function cardioAsTyped(
  entry: Pick<CardioEntry, 'type' | 'date'> & Partial<CardioEntry>,
  units: Units,
): CardioTyped {
  const { type, date, durationMin, distanceKm, avgHr, notes = '' } = entry;
  return {
    type,
    date,
    durationMin: durationMin === undefined ? '' : formatClock(durationMin * 60),
    distanceKm: distanceKm === undefined ? '' : String(distance.shown(distanceKm, units)),
    avgHr: String(avgHr ?? ''),
    notes,
  };
}
