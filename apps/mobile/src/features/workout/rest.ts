import { cachedValue, getPreferences, useAccountData, useDeviceValue } from '@/sync';

const USUAL_REST_SECONDS = 120;
const LONGEST_WARMUP_REST_SECONDS = 60;

export interface Rest {
  endsAtMs: number;
  seconds: number;
}

const rest = cachedValue<Rest>('rest');

export const useRest = () => useDeviceValue(rest);

const getRestSeconds = () => getPreferences().restSeconds ?? USUAL_REST_SECONDS;

/** 0 when the timer is off. */
export const useRestSeconds = () => useAccountData(getRestSeconds);

export const stopRest = () => rest.set(undefined);

export function startRest(afterWarmup: boolean): void {
  const seconds = Math.min(getRestSeconds(), afterWarmup ? LONGEST_WARMUP_REST_SECONDS : Infinity);
  rest.set(seconds ? { seconds, endsAtMs: Date.now() + seconds * 1000 } : undefined);
}

export function adjustRest(bySeconds: number): void {
  const current = rest.get();
  if (!current) return;
  const isOver = current.endsAtMs <= Date.now();
  const from = isOver ? { seconds: 0, endsAtMs: Date.now() } : current;
  rest.set({ seconds: from.seconds + bySeconds, endsAtMs: from.endsAtMs + bySeconds * 1000 });
}
