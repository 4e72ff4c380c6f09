import { formatClock } from '@midfoot/shared';
import { useState } from 'react';
import { Chips, IconButton, Sheet, Text } from '@/components';
import { savePreferences } from '@/sync';
import { useRestSeconds } from './rest';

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
