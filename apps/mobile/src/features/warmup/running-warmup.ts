import { startCountdown, warmupFor, type Countdown, type WarmupLift } from '@midfoot/shared';
import { router } from 'expo-router';
import { cachedValue, getRecords } from '@/sync';

export interface RunningWarmup {
  lift: WarmupLift;
  countdown: Countdown;
}

export const runningWarmup = cachedValue<RunningWarmup>('warmup');

export const showCountdown = () => router.push('/warmup/countdown');

export function startWarmup(lift: WarmupLift): void {
  const steps = warmupFor(lift, getRecords('warmupRoutine'));
  runningWarmup.set({ lift, countdown: startCountdown(steps, Date.now()) });
  showCountdown();
}

export function changeCountdown(change: (countdown: Countdown, nowMs: number) => Countdown): void {
  const running = runningWarmup.get();
  if (running) runningWarmup.set({ ...running, countdown: change(running.countdown, Date.now()) });
}
