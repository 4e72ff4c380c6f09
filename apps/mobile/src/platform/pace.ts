const LONGEST_STRETCH_MS = 25;

/** For long work to await often: now and then it reports the share done and lets the screen draw. */
export function pace(onProgress: (share: number) => void): (share: number) => Promise<void> {
  let resumedAt = -Infinity;
  return async (share) => {
    if (performance.now() - resumedAt < LONGEST_STRETCH_MS) return;
    onProgress(share);
    await new Promise((resume) => setTimeout(resume));
    resumedAt = performance.now();
  };
}

/** Lets a spinner show before work that cannot be paced. */
export const letScreenDraw = () => new Promise((resume) => setTimeout(resume, 30));
