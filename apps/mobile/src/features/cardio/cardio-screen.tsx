import { zodResolver } from '@hookform/resolvers/zod';
import {
  CARDIO_TYPES,
  daySchema,
  distance,
  formatMinutes,
  formatPace,
  POINT_RULES,
  unlikelyCardio,
  type CardioEntry,
} from '@midfoot/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import {
  Button,
  Column,
  confirmUnlikely,
  DayField,
  FormField,
  goBack,
  Hero,
  IconButton,
  Inline,
  Screen,
  Segmented,
  toast,
  useDiscardGuard,
  wordOption,
} from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useDeletable } from '@/features/shell/use-deletable';
import { newId } from '@/platform/ids';
import { useToday } from '@/platform/today';
import { saveRecord, useRecords, useUnits } from '@/sync';
import { cardioAsTyped, cardioFormSchema } from './cardio-form';

const TYPE_OPTIONS = CARDIO_TYPES.map(wordOption);

/** Shows how a duration was read: 27.30 is 27 min 18 s, and 1:05 is not an hour. */
function spelledOut(minutes: number) {
  const seconds = Math.round(minutes * 60);
  const whole = formatMinutes(Math.floor(seconds / 60));
  return seconds % 60 ? `${whole} ${seconds % 60} s` : whole;
}

interface CardioFormProps {
  saved?: CardioEntry;
  /** The day of a new entry. */
  date?: string;
  /** The type of a new entry, in place of the last one logged. */
  type?: CardioEntry['type'];
  onDelete: () => void;
}

function CardioForm({ saved, date, type, onDelete }: CardioFormProps) {
  const units = useUnits();
  const today = useToday();
  const usualType = useRecords('cardioEntry')[0]?.type ?? 'run';
  const [id] = useState(newId);
  const schema = cardioFormSchema(units, saved);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(schema),
    defaultValues: cardioAsTyped(saved ?? { type: type ?? usualType, date: date ?? today }, units),
  });
  const allowLeaving = useDiscardGuard(isDirty);
  const typed = useWatch({ control });
  const entered = schema.safeParse(typed).data;
  const [pace = '–', ...paceUnit] = (entered && formatPace(entered, units))?.split(' ') ?? [];

  const save = handleSubmit(async (fields) => {
    const doubt = unlikelyCardio(fields, units);
    if (doubt && !(await confirmUnlikely(doubt))) return;
    saveRecord('cardioEntry', { id, ...saved, ...fields });
    const news = saved ? 'Cardio saved' : `Cardio logged: +${POINT_RULES.cardio.points} points`;
    toast(news, { icon: 'checkmark-circle', tone: 'good' });
    allowLeaving();
    goBack();
  });

  function remove() {
    allowLeaving();
    onDelete();
  }

  return (
    <Screen
      title={saved ? 'Edit cardio' : 'Log cardio'}
      width="form"
      actions={saved && <IconButton icon="trash-outline" label="Delete cardio" onPress={remove} />}
      footer={<Button label="Save cardio" onPress={save} />}
    >
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <Segmented label="Type" options={TYPE_OPTIONS} {...{ value, onChange }} />
        )}
      />
      <Hero
        label={typed.type === 'bike' ? 'Speed' : 'Pace'}
        value={pace}
        unit={paceUnit.join(' ')}
      />
      <Column gap="lg">
        <Inline gap="md" align="flex-start">
          <FormField
            grow
            control={control}
            name="durationMin"
            label="Duration"
            hint={entered ? spelledOut(entered.durationMin) : '45, 24:30 or 1:05:00'}
            suffix="min"
            keyboardType="numbers-and-punctuation"
          />
          <FormField
            grow
            control={control}
            name="distanceKm"
            label="Distance"
            placeholder="Optional"
            suffix={distance.unit(units)}
            inputMode="decimal"
          />
        </Inline>
        <FormField
          control={control}
          name="avgHr"
          label="Average heart rate"
          placeholder="Optional"
          suffix="bpm"
          inputMode="numeric"
        />
        <Controller
          control={control}
          name="date"
          render={({ field: { value, onChange } }) => (
            <DayField label="Date" latest={today} {...{ value, onChange }} />
          )}
        />
        <FormField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      </Column>
    </Screen>
  );
}

export function CardioScreen() {
  const { id, date, type } = useLocalSearchParams<{ id: string; date?: string; type?: string }>();
  const [saved, remove] = useDeletable('cardioEntry', id, 'Cardio deleted');
  if (!saved && id !== 'new') return <NotFoundScreen what="entry" />;
  return (
    <CardioForm
      saved={saved}
      date={daySchema.safeParse(date).data}
      type={CARDIO_TYPES.find((known) => known === type)}
      onDelete={remove}
    />
  );
}
