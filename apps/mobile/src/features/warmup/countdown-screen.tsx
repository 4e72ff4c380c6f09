import {
  countdownLeft,
  formatClock,
  LIFT_LABELS,
  skipStep,
  stepAt,
  togglePause,
  totalSeconds,
} from '@midfoot/shared';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  goBack,
  Inline,
  ProgressBar,
  Screen,
  Text,
} from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useClock } from '@/platform/clock';
import { haptic } from '@/platform/haptics';
import { useDeviceValue } from '@/sync';
import { changeCountdown, runningWarmup, type RunningWarmup } from './running-warmup';
import { hintFor } from './step-hints';
import { StepRing } from './step-ring';

const COMPLETE = 'Warm-up complete';

function Controls({ paused }: { paused: boolean }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Inline wrap>
      <Button
        grow
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        repeatable
        onPress={() => changeCountdown(togglePause)}
      />
      <Button
        grow
        kind="secondary"
        icon="play-skip-forward"
        label="Skip step"
        repeatable
        onPress={() => changeCountdown(skipStep)}
      />
    </Inline>
  );
}

function Warmup({ lift, countdown }: RunningWarmup) {
  const { steps, endsAtMs } = countdown;
  const paused = countdown.pausedAtMs !== undefined;
  const left = useClock((nowMs) => countdownLeft(countdown, nowMs));
  const now = stepAt(steps, left);
  const announcement = now ? `Step ${now.index + 1}: ${now.step.name}` : COMPLETE;

  useEffect(() => {
    haptic(announcement === COMPLETE ? 'success' : 'timeUp');
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  const next = now && steps[now.index + 1];
  return (
    <Screen
      title={`${LIFT_LABELS[lift]} warm-up`}
      width="form"
      footer={now && <Controls paused={paused} />}
    >
      {now ? (
        <>
          <Column gap="sm">
            <Inline justify="space-between">
              <Text kind="label" tone="soft">
                Step {now.index + 1} of {steps.length}
              </Text>
              <Text kind="label" tone="soft" tabular>
                {formatClock(left)} left
              </Text>
            </Inline>
            <ProgressBar label="Warm-up" share={1 - left / totalSeconds(steps)} />
          </Column>
          <Column gap="xl" align="center" justify="center" style={{ flexGrow: 1 }}>
            <StepRing
              key={`${now.index}/${endsAtMs}`}
              seconds={now.step.seconds}
              secondsLeft={now.secondsLeft}
              paused={paused}
            />
            <Column gap="xs">
              <Text role="heading" aria-level={2} kind="display" centered>
                {now.step.name}
              </Text>
              <Text tone="soft" centered>
                {hintFor(now.step.name)}
              </Text>
            </Column>
          </Column>
          <Text tone="faint" centered>
            {next ? `Next: ${next.name}, ${next.seconds} s` : 'Last step'}
          </Text>
        </>
      ) : (
        <EmptyState
          icon="checkmark-circle"
          title={COMPLETE}
          message="Now build up to your working weight in a few lighter sets."
          action={{ label: 'Done', onPress: goBack }}
        />
      )}
    </Screen>
  );
}

export function CountdownScreen() {
  const running = useDeviceValue(runningWarmup);
  return running ? <Warmup {...running} /> : <NotFoundScreen what="warm-up" />;
}
