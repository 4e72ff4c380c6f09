import { useState } from 'react';
import { EmptyState, List, Rows, Screen, TextField } from '@/components';
import { useLiftHistories } from './lift-histories';
import { LiftRow } from './lift-row';

export function AllLiftsScreen() {
  const [query, setQuery] = useState('');
  const words = query.toLowerCase().split(/\s+/);
  const lifts = useLiftHistories().filter(({ name }) =>
    words.every((word) => name.toLowerCase().includes(word)),
  );
  return (
    <Screen
      title="Estimated 1RM"
      scroll={false}
      pinned={
        <TextField
          hideLabel
          label="Search your lifts"
          placeholder="Search your lifts"
          icon="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <List
        items={lifts}
        keyOf={(lift) => lift.key}
        gap="sm"
        renderItem={(lift) => (
          <Rows>
            <LiftRow lift={lift} />
          </Rows>
        )}
        empty={
          <EmptyState
            icon="search"
            title="No lift found"
            message="A lift is listed once it has a weighted set of 1 to 12 reps."
          />
        }
      />
    </Screen>
  );
}
