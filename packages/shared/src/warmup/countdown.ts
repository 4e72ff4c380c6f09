import type { WarmupStep } from '../contracts';
import { totalSeconds } from './steps';

/** It holds its end time and counts nothing, so it is right after any time in the background. */
export interface Countdown {
  steps: readonly WarmupStep[];
  endsAtMs: number;
  pausedAtMs?: number;
}

export const startCountdown = (steps: readonly WarmupStep[], nowMs: number): Countdown => ({
  steps,
  endsAtMs: nowMs + totalSeconds(steps) * 1000,
});

/** Whole seconds, rounded up so that 0 shows only at the end. */
export const secondsUntil = (endsAtMs: number, nowMs: number) =>
  Math.max(0, Math.ceil((endsAtMs - nowMs) / 1000));

export const countdownLeft = ({ steps, endsAtMs, pausedAtMs }: Countdown, nowMs: number) =>
  Math.min(totalSeconds(steps), secondsUntil(endsAtMs, pausedAtMs ?? nowMs));

/** The step that is under way with this much of the whole left, or nothing at the end. */
export function stepAt(steps: readonly WarmupStep[], secondsLeft: number) {
  let after = totalSeconds(steps);
  for (const [index, step] of steps.entries()) {
    after -= step.seconds;
    if (secondsLeft > after) return { index, step, secondsLeft: secondsLeft - after };
  }
  return undefined;
}

export function togglePause({ steps, endsAtMs, pausedAtMs }: Countdown, nowMs: number): Countdown {
  return pausedAtMs === undefined
    ? { steps, endsAtMs, pausedAtMs: nowMs }
    : { steps, endsAtMs: endsAtMs + nowMs - pausedAtMs };
}

export function skipStep(countdown: Countdown, nowMs: number): Countdown {
  const left = countdownLeft(countdown, nowMs);
  const after = left - (stepAt(countdown.steps, left)?.secondsLeft ?? 0);
  return { ...countdown, endsAtMs: (countdown.pausedAtMs ?? nowMs) + after * 1000 };
}
