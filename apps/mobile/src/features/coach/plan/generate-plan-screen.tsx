import type { PlanPreview } from '@midfoot/shared';
import { useState } from 'react';
import { draftValue, useDeviceValue } from '@/sync';
import { PlanRequestForm } from './plan-request-form';
import { PlanReview } from './plan-review';

/** Kept until it is saved or changed, so that leaving the screen does not cost another wait. */
const unsavedPlan = draftValue<PlanPreview>('generated-plan');

export function GeneratePlanScreen() {
  // A saved plan stays in view while the next screen opens.
  const [saved, setSaved] = useState<PlanPreview>();
  const preview = useDeviceValue(unsavedPlan) ?? saved;
  if (!preview) return <PlanRequestForm onGenerated={unsavedPlan.set} />;
  return (
    <PlanReview
      preview={preview}
      onStartAgain={() => unsavedPlan.set(undefined)}
      onSaved={() => {
        setSaved(preview);
        unsavedPlan.set(undefined);
      }}
    />
  );
}
