export class OutOfTime extends Error {
  constructor(seconds: number) {
    super(`This took longer than ${seconds} seconds. Try again.`);
  }
}

/**
 * Gives `work` one signal, for the time limit and for a shutdown. Either ends the wait at once,
 * since not every step takes a signal: a download from the media store can stall too.
 */
export async function withinLimit<Result>(
  seconds: number,
  shutdown: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  shutdown.throwIfAborted();
  const limit = new AbortController();
  const signal = AbortSignal.any([shutdown, limit.signal]);
  const clock = setTimeout(() => limit.abort(new OutOfTime(seconds)), seconds * 1000);
  try {
    return await new Promise((resolve, reject) => {
      signal.onabort = () => reject(signal.reason);
      work(signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(clock);
    signal.onabort = null;
  }
}
