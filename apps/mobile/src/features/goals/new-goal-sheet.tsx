import { zodResolver } from '@hookform/resolvers/zod';
import { goalSchema, POINT_RULES } from '@midfoot/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, confirmDiscard, FormField, Sheet } from '@/components';
import { newId } from '@/platform/ids';
import { saveRecord, useUnits } from '@/sync';

const EXAMPLES = { kg: 'Bench 100 kg', lb: 'Bench 225 lb' };

const resolver = zodResolver(goalSchema.pick({ text: true }));

const addGoal = (id: string, text: string) =>
  saveRecord('goal', { id, text, done: false, createdAt: new Date().toISOString() });

export function NewGoalSheet({ onClose }: { onClose: () => void }) {
  const units = useUnits();
  const [id] = useState(newId);
  const { control, handleSubmit, getValues } = useForm({ resolver, defaultValues: { text: '' } });

  const save = handleSubmit(({ text }) => {
    addGoal(id, text);
    onClose();
  });

  async function dismiss() {
    if (!getValues('text').trim() || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title="New goal" onClose={dismiss}>
      <FormField
        control={control}
        name="text"
        label="Goal"
        placeholder={EXAMPLES[units]}
        hint={`Ticking it off earns ${POINT_RULES.goal.points} points.`}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Button label="Save goal" onPress={save} />
    </Sheet>
  );
}
