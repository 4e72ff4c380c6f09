import type { FormAnalysis, LiftType } from '@midfoot/shared';
import { useMutation } from '@tanstack/react-query';
import { askCoach } from '@/features/coach';
import { receiveRecord } from '@/sync';

/** Measures the stored clip again, as the given lift. */
export const useRerun = (id: string) =>
  useMutation({
    mutationFn: (liftType: LiftType) =>
      askCoach<FormAnalysis>(`/analyses/${id}/retry`, { liftType }),
    onSuccess: (analysis) => receiveRecord('formAnalysis', analysis),
  });
