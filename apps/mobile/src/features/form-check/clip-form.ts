import { zodResolver } from '@hookform/resolvers/zod';
import {
  LIFT_TYPES,
  newAnalysisSchema,
  parseNumber,
  parseWholeNumber,
  weight,
  type Units,
} from '@midfoot/shared';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { typedNumber } from '@/components';
import { useRecords } from '@/sync';

export type ClipParams = Partial<Record<'lift' | 'loadKg' | 'reps' | 'from', string>>;

const { shape } = newAnalysisSchema;

/** The lift, weight and reps of a new check, starting from a link's values or the last lift checked. */
export function useClipForm(params: ClipParams, units: Units) {
  const [latest] = useRecords('formAnalysis');
  const givenKg = parseNumber(params.loadKg ?? '').value;
  const givenLoad = givenKg === undefined ? undefined : weight.shown(givenKg, units);

  // A weight that was shown rounded, and left alone, keeps its exact value.
  const toKg = (load: number | undefined) =>
    load === givenLoad ? givenKg : load && weight.toStored(load, units);

  return useForm({
    resolver: zodResolver(
      z.object({
        liftType: shape.liftType,
        loadKg: typedNumber()
          .transform(toKg)
          .refine((kg) => shape.loadKg.safeParse(kg).success, 'That is too heavy to be right.'),
        reps: typedNumber(parseWholeNumber).refine(
          (reps) => shape.reps.safeParse(reps).success,
          'That is too many for one clip.',
        ),
      }),
    ),
    defaultValues: {
      liftType: LIFT_TYPES.find((lift) => lift === params.lift) ?? latest?.liftType ?? 'squat',
      loadKg: String(givenLoad ?? ''),
      reps: params.reps ?? '',
    },
  });
}
