import {
  BODY_METRICS,
  bodyQuantity,
  bodyValue,
  capitalize,
  isUnlikelyBodyValue,
  listOf,
  STARTING_WEIGHT_ID,
  type BodyEntry,
  type BodyMetric,
} from '@midfoot/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import {
  Button,
  confirmUnlikely,
  DayField,
  FormField,
  goBack,
  IconButton,
  Inline,
  Screen,
  Section,
  useDiscardGuard,
} from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { newId } from '@/platform/ids';
import { useToday } from '@/platform/today';
import { useUnits } from '@/sync';
import { deleteBodyEntry, saveBodyEntry, useBodyEntries } from './body-entries';
import { useBodyForm } from './body-form';

const SITE_PAIRS = [
  ['chest', 'waist'],
  ['hips', 'arm'],
  ['thigh', 'neck'],
] as const;

function BodyEntryForm({ entry, others }: { entry?: BodyEntry; others: readonly BodyEntry[] }) {
  const units = useUnits();
  const today = useToday();
  const [id] = useState(() => entry?.id ?? newId());
  const { control, handleSubmit, formState } = useBodyForm(entry, units, today);
  const markSaved = useDiscardGuard(formState.isDirty);

  function lastValue(metric: BodyMetric, until: string) {
    const last = others.find((other) => other.date <= until && bodyValue(other, metric));
    return last && bodyValue(last, metric);
  }

  function leave() {
    markSaved();
    goBack();
  }

  const save = handleSubmit(async (answers) => {
    const unlikely = BODY_METRICS.flatMap((metric) => {
      const value = bodyValue(answers, metric);
      const isNew = value && value !== (entry && bodyValue(entry, metric));
      return isNew && isUnlikelyBodyValue(metric, value, lastValue(metric, answers.date))
        ? `${bodyQuantity(metric).format(value, units)} for your ${metric}`
        : [];
    });
    if (unlikely.length && !(await confirmUnlikely(`You entered ${listOf(unlikely)}.`))) return;
    saveBodyEntry({ ...entry, ...answers, id });
    leave();
  });

  const field = (metric: BodyMetric) => {
    const quantity = bodyQuantity(metric);
    const last = entry ? undefined : lastValue(metric, today);
    return (
      <FormField
        key={metric}
        control={control}
        name={`readings.${metric}`}
        rechecks="readings.weight"
        label={capitalize(metric)}
        hint={last ? `Last: ${quantity.format(last, units)}` : undefined}
        suffix={quantity.unit(units)}
        inputMode="decimal"
        autoFocus={metric === 'weight' && !entry}
        grow={metric !== 'weight'}
        onSubmitEditing={save}
      />
    );
  };

  return (
    <Screen
      title={entry ? 'Edit entry' : 'New body entry'}
      width="form"
      footer={<Button label="Save" onPress={save} />}
      actions={
        entry && (
          <IconButton
            icon="trash-outline"
            label="Delete entry"
            onPress={() => {
              deleteBodyEntry(entry);
              leave();
            }}
          />
        )
      }
    >
      {field('weight')}
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange }, fieldState }) => (
          <DayField
            label="Date"
            latest={today}
            problem={fieldState.error?.message}
            {...{ value, onChange }}
          />
        )}
      />
      {id !== STARTING_WEIGHT_ID && (
        <Section title="Measurements">
          {SITE_PAIRS.map((pair) => (
            <Inline key={pair[0]} gap="md" align="flex-start">
              {pair.map(field)}
            </Inline>
          ))}
        </Section>
      )}
    </Screen>
  );
}

export function BodyEntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The form edits the entry as it was on opening, and outlives it while sliding away.
  const [entries] = useState(useBodyEntries());
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry && id !== 'new') return <NotFoundScreen what="entry" />;
  return <BodyEntryForm entry={entry} others={entries.filter((other) => other !== entry)} />;
}
