import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, weight, type Profile } from '@midfoot/shared';
import { useForm } from 'react-hook-form';
import { typedNumber } from '@/components';

const answersSchema = profileSchema
  .pick({ displayName: true, level: true, disciplines: true, goals: true, units: true })
  .extend({ bodyWeight: typedNumber() })
  .transform(({ bodyWeight, ...answers }) => ({
    ...answers,
    bodyWeight: bodyWeight && weight.toStored(bodyWeight, answers.units),
  }))
  .refine(
    ({ bodyWeight }) =>
      bodyWeight !== 0 && profileSchema.shape.bodyWeight.safeParse(bodyWeight).success,
    {
      path: ['bodyWeight'],
      error: 'Enter your body weight, or leave this empty.',
    },
  );

/** The questions behind a profile, for onboarding and for editing it later. */
export function useProfileForm(profile?: Profile) {
  return useForm({
    resolver: zodResolver(answersSchema),
    mode: 'onTouched',
    defaultValues: {
      displayName: profile?.displayName ?? '',
      level: profile?.level ?? 'beginner',
      disciplines: profile?.disciplines ?? [],
      goals: profile?.goals ?? [],
      units: profile?.units ?? 'kg',
      bodyWeight: '',
    },
  });
}

export type ProfileControl = ReturnType<typeof useProfileForm>['control'];
