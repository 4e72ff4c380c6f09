import { localDay } from '@midfoot/shared';
import { useSyncExternalStore } from 'react';
import { onForeground } from './foreground';

export const today = () => localDay(Date.now());

function watchClock(listener: () => void) {
  const timer = setInterval(listener, 60_000);
  const stop = onForeground(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** The lifter's calendar day, which moves on at midnight while the app is open. */
export const useToday = () => useSyncExternalStore(watchClock, today);

const thisMinute = () => Math.floor(Date.now() / 60_000) * 60_000;

/** The time in milliseconds, to the minute. */
export const useMinute = () => useSyncExternalStore(watchClock, thisMinute);
