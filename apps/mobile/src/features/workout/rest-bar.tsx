import { formatClock, secondsUntil } from '@midfoot/shared';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { Button, Chips, Column, IconButton, Inline, ProgressBar, Sheet, Text } from '@/components';
import { useClock } from '@/platform/clock';
import { savePreferences } from '@/sync';
import { adjustRest, stopRest, useRestSeconds, type Rest } from './rest';

const STEP_SECONDS = 15;

export function RestBar({ rest: { endsAtMs, seconds } }: { rest: Rest }) {
  // A phone that dozed off could not buzz when the time is up.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const left = useClock((nowMs) => secondsUntil(endsAtMs, nowMs));
  const isOver = left === 0;
  return (
    <Column gap="sm">
      <ProgressBar label="Rest left" share={left / seconds} height={3} />
      <Inline gap="xs">
        <Column gap="none" grow accessible role="timer">
          <Text kind="caps" tone="faint" numberOfLines={1}>
            {isOver ? 'Rest over' : 'Rest'}
          </Text>
          <Text kind="title" tone={isOver ? 'good' : 'accent'} tabular>
            {isOver ? 'Go' : formatClock(left)}
          </Text>
        </Column>
        <Button
          compact
          repeatable
          kind="secondary"
          label={`−${STEP_SECONDS}`}
          aria-label={`Rest ${STEP_SECONDS} seconds less`}
          disabled={isOver}
          onPress={() => adjustRest(-STEP_SECONDS)}
        />
        <Button
          compact
          repeatable
          kind="secondary"
          label={`+${STEP_SECONDS}`}
          aria-label={`Rest ${STEP_SECONDS} seconds more`}
          onPress={() => adjustRest(STEP_SECONDS)}
        />
        <Button compact kind="secondary" label={isOver ? 'Hide' : 'Skip'} onPress={stopRest} />
      </Inline>
    </Column>
  );
}

const REST_OPTIONS = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300].map((value) => ({
  value,
  label: value ? formatClock(value) : 'Off',
}));

export function RestLengthButton() {
  const [open, setOpen] = useState(false);
  const restSeconds = useRestSeconds();
  return (
    <>
      <IconButton icon="timer-outline" label="Set the rest timer" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Rest timer" onClose={() => setOpen(false)}>
          <Text tone="soft">It starts when you tick a set. A warm-up gets a minute at most.</Text>
          <Chips
            label="Rest between sets"
            hideLabel
            options={REST_OPTIONS}
            value={restSeconds}
            onChange={(seconds) => {
              savePreferences({ restSeconds: seconds });
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
