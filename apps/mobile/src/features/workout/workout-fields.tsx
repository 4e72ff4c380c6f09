import { parseMinutes, WORKOUT_LIMITS, type Typed, type WorkoutDraft } from '@midfoot/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Column, DayField, Inline, TextField } from '@/components';
import { useToday } from '@/platform/today';
import type { EditDraft } from './open-workout';

function parseDuration(text: string): Typed {
  const typed = parseMinutes(text);
  return (typed.value ?? 0) > 24 * 60 ? { problem: 'That is more than a day.' } : typed;
}

/** A workout's name, day, length and notes. Each goes into the draft as it is typed. */
export function WorkoutFields({ draft, edit }: { draft: WorkoutDraft; edit: EditDraft }) {
  const today = useToday();
  const [minutesAtFirst] = useState(draft.durationMin);
  const [duration, setDuration] = useState(
    minutesAtFirst ? Math.max(1, minutesAtFirst).toFixed(0) : '',
  );
  const change = (changes: Partial<WorkoutDraft>) =>
    edit((current) => ({ ...current, ...changes }));

  function typeDuration(text: string) {
    const { value, problem } = parseDuration(text);
    setDuration(text);
    change({ durationMin: problem ? minutesAtFirst : value });
  }

  return (
    <Column gap="lg">
      <TextField
        label="Name"
        placeholder="Optional"
        maxLength={200}
        value={draft.title ?? ''}
        onChangeText={(title) => change({ title })}
      />
      <Inline gap="md" align="flex-start">
        <DayField
          grow
          label="Date"
          value={draft.date}
          latest={today}
          onChange={(date) => change({ date })}
        />
        <View style={{ width: 96 }}>
          <TextField
            label="Minutes"
            inputMode="numeric"
            value={duration}
            problem={parseDuration(duration).problem}
            onChangeText={typeDuration}
          />
        </View>
      </Inline>
      <TextField
        label="Notes"
        placeholder="Optional"
        multiline
        maxLength={WORKOUT_LIMITS.noteLength}
        value={draft.notes ?? ''}
        onChangeText={(notes) => change({ notes })}
      />
    </Column>
  );
}
