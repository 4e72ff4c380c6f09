import { useSyncExternalStore } from 'react';

function watchClock(listener: () => void) {
  const timer = setInterval(listener, 200);
  return () => clearInterval(timer);
}

/** A figure read off the clock, such as whole seconds left. It redraws only when that changes. */
export const useClock = (read: (nowMs: number) => number) =>
  useSyncExternalStore(watchClock, () => read(Date.now()));
