import { MOST_WARMUP_STEPS, WARMUP_SECONDS, type WarmupStep } from '../contracts';
import { missingFrom } from '../planning';

export const STEP_SECONDS = { least: WARMUP_SECONDS / MOST_WARMUP_STEPS, usual: 30, nudge: 5 };

export const totalSeconds = (steps: readonly { seconds: number }[]) =>
  steps.reduce((total, step) => total + step.seconds, 0);

/**
 * Brings steps to exactly five minutes, a few seconds at a time, from the longest or to the
 * shortest. Steps of the lowest `priority` give way first, so a time just chosen stays as it is.
 */
export function balanceSteps<Step extends { seconds: number; priority: number }>(
  steps: readonly Step[],
): Step[] {
  const balanced = steps.map((step) => ({ ...step }));
  let over = totalSeconds(steps) - WARMUP_SECONDS;
  while (over !== 0) {
    const direction = Math.sign(over);
    const [step] = balanced
      .filter(({ seconds }) => direction < 0 || seconds > STEP_SECONDS.least)
      .sort((a, b) => a.priority - b.priority || direction * (b.seconds - a.seconds));
    if (!step) throw new RangeError(`A warm-up has 1 to ${MOST_WARMUP_STEPS} steps.`);
    const spare = direction > 0 ? step.seconds - STEP_SECONDS.least : Infinity;
    const moved = direction * Math.min(Math.abs(over), STEP_SECONDS.nudge, spare);
    step.seconds -= moved;
    over -= moved;
  }
  return balanced;
}

/** Adds drills ahead of the last step, which is the lift itself, and shortens the rest to fit. */
export function addDrills(
  steps: readonly WarmupStep[],
  drills: readonly { name: string }[],
): WarmupStep[] {
  const added = missingFrom(steps, drills)
    .slice(0, MOST_WARMUP_STEPS - steps.length)
    .map(({ name }) => ({ name, seconds: STEP_SECONDS.usual }));
  const all = [...steps.slice(0, -1), ...added, ...steps.slice(-1)];
  return balanceSteps(all.map((step) => ({ ...step, priority: 0 }))).map(({ name, seconds }) => ({
    name,
    seconds,
  }));
}
