import { zodResolver } from '@hookform/resolvers/zod';
import { customExerciseSchema, findExercise, type CustomExercise } from '@midfoot/shared';
import { Controller, useForm } from 'react-hook-form';
import { Button, Chips, confirmDiscard, FormField, MultiChips, Sheet } from '@/components';
import { newId } from '@/platform/ids';
import { getRecords } from '@/sync';
import { deleteCustomExercise, saveCustomExercise } from './custom-exercises';
import { EQUIPMENT_OPTIONS, LOAD_OPTIONS, MUSCLE_OPTIONS } from './exercise-options';

const formSchema = (ownId: string | undefined) =>
  customExerciseSchema
    .pick({ name: true, muscleGroups: true, equipment: true, loadKind: true })
    .superRefine(({ name }, context) => {
      const others = getRecords('customExercise').filter(({ id }) => id !== ownId);
      const twin = findExercise(name, others);
      if (!twin) return;
      context.addIssue({
        code: 'custom',
        path: ['name'],
        message: `${twin.name} is already listed.`,
      });
    });

interface CustomExerciseSheetProps {
  /** The exercise to edit. Without it, a new one starts from `name`. */
  exercise?: CustomExercise;
  name: string;
  /** With the name that it was saved under, `null` once deleted, or nothing when left alone. */
  onClose: (saved?: string | null) => void;
}

export function CustomExerciseSheet({ exercise, name, onClose }: CustomExerciseSheetProps) {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(formSchema(exercise?.id)),
    defaultValues: {
      name,
      muscleGroups: exercise?.muscleGroups ?? [],
      equipment: exercise?.equipment ?? 'other',
      loadKind: exercise?.loadKind ?? 'weighted',
    },
  });

  const save = handleSubmit((fields) => {
    saveCustomExercise({ id: newId(), ...exercise, ...fields });
    onClose(fields.name);
  });

  async function leave() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={exercise ? 'Edit exercise' : 'New exercise'}
      onClose={leave}
      footer={<Button label="Save exercise" onPress={save} />}
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <Controller
        control={control}
        name="muscleGroups"
        render={({ field: { value, onChange } }) => (
          <MultiChips label="Main muscles" options={MUSCLE_OPTIONS} {...{ value, onChange }} />
        )}
      />
      <Controller
        control={control}
        name="loadKind"
        render={({ field: { value, onChange } }) => (
          <Chips label="A set is" options={LOAD_OPTIONS} {...{ value, onChange }} />
        )}
      />
      <Controller
        control={control}
        name="equipment"
        render={({ field: { value, onChange } }) => (
          <Chips label="Equipment" options={EQUIPMENT_OPTIONS} {...{ value, onChange }} />
        )}
      />
      {exercise && (
        <Button
          kind="destructive"
          label="Delete exercise"
          onPress={() => {
            deleteCustomExercise(exercise);
            onClose(null);
          }}
        />
      )}
    </Sheet>
  );
}
