import { liftOf, PLAN_LIMITS } from '@midfoot/shared';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  CellInput,
  Column,
  Divider,
  FormField,
  IconButton,
  Inline,
  ReorderButton,
  Text,
} from '@/components';
import { pickExercises } from '@/features/exercises/pick-exercises';
import { getRecords } from '@/sync';
import { TOUCH } from '@/theme';
import type { PlanControl } from './plan-form';

const WIDTH = { sets: 48, reps: 84 };

const usualPrescription = (name: string) => ({
  name,
  sets: '3',
  reps: liftOf(name, getRecords('customExercise')).loadKind === 'timed' ? '30 s' : '8-12',
});

interface PrescriptionRowProps {
  control: PlanControl;
  path: `days.${number}.exercises.${number}`;
  name: string;
  onRemove: () => void;
}

function PrescriptionRow({ control, path, name, onRemove }: PrescriptionRowProps) {
  const sets = useController({ control, name: `${path}.sets` });
  const reps = useController({ control, name: `${path}.reps` });
  const problem = (sets.fieldState.error ?? reps.fieldState.error)?.message;
  return (
    <Column gap="xs">
      <Inline gap="xs">
        <Text style={styles.name}>{name}</Text>
        <CellInput
          label={`Sets of ${name}`}
          width={WIDTH.sets}
          inputMode="numeric"
          invalid={sets.fieldState.invalid}
          value={sets.field.value}
          onChangeText={sets.field.onChange}
        />
        <CellInput
          label={`Reps of ${name}`}
          width={WIDTH.reps}
          keyboardType="numbers-and-punctuation"
          invalid={reps.fieldState.invalid}
          value={reps.field.value}
          onChangeText={reps.field.onChange}
        />
        <IconButton
          icon="remove-circle-outline"
          tone="faint"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      </Inline>
      {problem ? (
        <Text role="alert" kind="small" tone="bad">
          {problem}
        </Text>
      ) : null}
    </Column>
  );
}

interface PlanDayEditorProps {
  control: PlanControl;
  index: number;
  /** Left out for a plan's only day. */
  onRemove?: () => void;
}

export function PlanDayEditor({ control, index, onRemove }: PlanDayEditorProps) {
  const title = `day ${index + 1}`;
  const { fields, append, remove, move } = useFieldArray({
    control,
    name: `days.${index}.exercises`,
  });
  const room = PLAN_LIMITS.exercisesPerDay - fields.length;
  const add = () =>
    pickExercises({
      onPick: (names) =>
        append(names.slice(0, room).map(usualPrescription), { shouldFocus: false }),
    });

  return (
    <Column role="group" aria-label={title}>
      <Divider />
      <FormField
        control={control}
        name={`days.${index}.label`}
        label={`Name of ${title}`}
        selectTextOnFocus
        suffix={
          onRemove && (
            <IconButton
              icon="trash-outline"
              tone="soft"
              label={`Remove ${title}`}
              onPress={onRemove}
            />
          )
        }
      />
      {fields.length > 0 && (
        <Column gap="sm">
          <Inline aria-hidden gap="xs" justify="flex-end" style={styles.headings}>
            {Object.entries(WIDTH).map(([heading, width]) => (
              <Text key={heading} kind="caps" tone="faint" centered style={{ minWidth: width }}>
                {heading}
              </Text>
            ))}
          </Inline>
          {fields.map(({ id, name }, at) => (
            <PrescriptionRow
              key={id}
              control={control}
              path={`days.${index}.exercises.${at}`}
              name={name}
              onRemove={() => remove(at)}
            />
          ))}
        </Column>
      )}
      <Inline wrap>
        <Button
          grow
          kind="secondary"
          icon="add"
          label="Add exercise"
          disabled={room === 0}
          onPress={add}
        />
        <ReorderButton
          subject="exercises"
          items={fields.map(({ id, name }) => ({ key: id, name }))}
          onMove={move}
        />
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, headings: { paddingRight: TOUCH + 4 } });
