import type { PlanPreview } from '@midfoot/shared';
import { draftValue, useDeviceValue } from '@/sync';
import { PlanRequestForm } from './plan-request-form';
import { PlanReview } from './plan-review';

/** Kept until it is saved or changed, so that leaving the screen does not cost another wait. */
const unsavedPlan = draftValue<PlanPreview>('generated-plan');

export function GeneratePlanScreen() {
  const preview = useDeviceValue(unsavedPlan);
  return preview ? (
    <PlanReview preview={preview} onClose={() => unsavedPlan.set(undefined)} />
  ) : (
    <PlanRequestForm onGenerated={unsavedPlan.set} />
  );
}
