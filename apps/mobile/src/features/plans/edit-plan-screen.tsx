import { zodResolver } from '@hookform/resolvers/zod';
import { PLAN_LIMITS, type Plan } from '@midfoot/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import {
  Button,
  Divider,
  FormField,
  goBack,
  Inline,
  ReorderButton,
  Screen,
  toast,
  toastUndo,
  useDiscardGuard,
} from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { newId } from '@/platform/ids';
import { useRecord } from '@/sync';
import { PlanDayEditor } from './plan-day-editor';
import { blankDay, planAsTyped, planFormSchema, savePlan } from './plan-form';

function PlanForm({ saved }: { saved?: Plan }) {
  const [id] = useState(() => saved?.id ?? newId());
  const {
    control,
    getValues,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(planFormSchema), defaultValues: planAsTyped(saved) });
  const { fields, append, insert, remove, move } = useFieldArray({ control, name: 'days' });
  const days = useWatch({ control, name: 'days' });
  const allowLeaving = useDiscardGuard(isDirty);

  const save = handleSubmit(
    (plan) => {
      savePlan(id, plan);
      allowLeaving();
      if (saved) goBack();
      else router.replace(`/plan/${id}`);
    },
    () => toast('Check the fields marked in red', { icon: 'alert-circle', tone: 'bad' }),
  );

  function removeDay(index: number) {
    const day = getValues(`days.${index}`);
    remove(index);
    toastUndo('Day removed', () => {
      if (getValues('days').length < PLAN_LIMITS.days) insert(index, day, { shouldFocus: false });
    });
  }

  return (
    <Screen
      title={saved ? 'Edit plan' : 'New plan'}
      width="form"
      actions={<Button compact label="Save" onPress={save} />}
    >
      <FormField control={control} name="goal" label="Goal" placeholder="Get stronger" />
      {fields.map((day, index) => (
        <PlanDayEditor
          // A nested field array cannot follow its day to another index, so it starts afresh.
          key={`${day.id}/${index}`}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => removeDay(index) : undefined}
        />
      ))}
      <Divider />
      <Inline wrap>
        <Button
          grow
          kind="secondary"
          icon="calendar-outline"
          label="Add day"
          disabled={fields.length >= PLAN_LIMITS.days}
          onPress={() => append(blankDay(days), { shouldFocus: false })}
        />
        <ReorderButton
          subject="days"
          items={fields.map((day, index) => ({ key: day.id, name: days[index]?.label ?? '' }))}
          onMove={move}
        />
      </Inline>
    </Screen>
  );
}

export function EditPlanScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const saved = useRecord('plan', id);
  return id && !saved ? <NotFoundScreen what="plan" /> : <PlanForm saved={saved} />;
}
