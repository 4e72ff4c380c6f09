import {
  asWarmupLift,
  countdownLeft,
  countOf,
  findExercise,
  LIFT_LABELS,
  totalSeconds,
  WARMUP_LIFTS,
  warmupFor,
  weekdayOf,
  type WarmupLift,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import {
  Banner,
  Button,
  Chips,
  Column,
  liftOption,
  Row,
  Rows,
  Scroll,
  Section,
} from '@/components';
import { useScheduledDay } from '@/features/plans/plan-actions';
import { useClock } from '@/platform/clock';
import { useToday } from '@/platform/today';
import { useDeviceValue, useRecords } from '@/sync';
import { runningWarmup, showCountdown, startWarmup, type RunningWarmup } from './running-warmup';
import { hintFor } from './step-hints';

const LIFT_OPTIONS = WARMUP_LIFTS.map(liftOption);

function ResumeWarmup({ lift, countdown }: RunningWarmup) {
  const left = useClock((nowMs) => countdownLeft(countdown, nowMs));
  if (!left) return null;
  return (
    <Banner
      tone="accent"
      icon="timer-outline"
      title={`${LIFT_LABELS[lift]} warm-up ${countdown.pausedAtMs ? 'paused' : 'under way'}`}
      action={{ label: 'Resume', onPress: showCountdown }}
    />
  );
}

/** The first compound lift on today's schedule. */
function useTodaysLift() {
  const exercises = useScheduledDay(weekdayOf(useToday()))?.day?.exercises ?? [];
  return exercises.map(({ name }) => asWarmupLift(findExercise(name)?.liftType)).find(Boolean);
}

export function WarmupView() {
  const [chosen, setChosen] = useState<WarmupLift>();
  const todaysLift = useTodaysLift();
  const running = useDeviceValue(runningWarmup);
  const lift = chosen ?? todaysLift ?? 'squat';
  const steps = warmupFor(lift, useRecords('warmupRoutine'));
  return (
    <Scroll>
      <Column>
        {running && <ResumeWarmup {...running} />}
        <Chips label="Lift" hideLabel options={LIFT_OPTIONS} value={lift} onChange={setChosen} />
        <Button icon="play" label="Start 5-minute warm-up" onPress={() => startWarmup(lift)} />
      </Column>
      <Section
        title={`${countOf(steps.length, 'step')} · ${totalSeconds(steps)} seconds`}
        action={
          <Button
            compact
            kind="plain"
            label="Edit steps"
            onPress={() => router.push(`/warmup/${lift}`)}
          />
        }
      >
        <Rows>
          {steps.map(({ name, seconds }, index) => (
            <Row key={index} title={name} detail={hintFor(name)} value={`${seconds} s`} />
          ))}
        </Rows>
      </Section>
    </Scroll>
  );
}
