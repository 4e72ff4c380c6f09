import { formatClock } from '@midfoot/shared';
import { useState } from 'react';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Text } from '@/components';
import { useReducedMotion } from '@/platform/reduced-motion';
import { usePalette } from '@/theme';

interface StepRingProps {
  seconds: number;
  secondsLeft: number;
  paused: boolean;
}

/** The ring only draws: the time is the caller's. */
export function StepRing({ seconds, secondsLeft, paused }: StepRingProps) {
  const palette = usePalette();
  const reduced = useReducedMotion();
  // The ring counts frames, which stop while the phone is locked, so a jump in time restarts it.
  const [clock, setClock] = useState({ startedAt: secondsLeft, lastSeen: secondsLeft });
  if (clock.lastSeen !== secondsLeft) {
    const jumped = clock.lastSeen - secondsLeft !== 1;
    setClock({ startedAt: jumped ? secondsLeft : clock.startedAt, lastSeen: secondsLeft });
  }
  return (
    <CountdownCircleTimer
      key={clock.startedAt}
      isPlaying={!paused}
      duration={seconds}
      initialRemainingTime={clock.startedAt}
      updateInterval={reduced ? 1 : 0}
      size={220}
      strokeWidth={14}
      colors={palette.accent as ColorFormat}
      trailColor={palette.field as ColorFormat}
    >
      {() => (
        <Text role="timer" kind="hero" tone={paused ? 'faint' : 'ink'} tabular>
          {formatClock(secondsLeft)}
        </Text>
      )}
    </CountdownCircleTimer>
  );
}
