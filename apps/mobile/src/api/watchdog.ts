const WAKING_MS = 2000;

/** Aborts after a silence; `extend` starts the wait again. */
export function watchdog(silenceMs: number) {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = () => clearTimeout(timer);
  const abort = () => controller.abort();
  // In two steps: a locked phone goes on uploading, and fires its overdue timers as it wakes.
  const extend = () => {
    stop();
    timer = setTimeout(() => (timer = setTimeout(abort, WAKING_MS)), silenceMs - WAKING_MS);
  };
  extend();
  return { signal: controller.signal, extend, abort, stop };
}
