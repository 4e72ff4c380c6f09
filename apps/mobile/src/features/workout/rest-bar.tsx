import { formatClock, secondsUntil } from '@midfoot/shared';
import { useKeepAwake } from 'expo-keep-awake';
import { Button, Column, Inline, ProgressBar, Text } from '@/components';
import { useClock } from '@/platform/clock';
import { adjustRest, stopRest, type Rest } from './rest';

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
