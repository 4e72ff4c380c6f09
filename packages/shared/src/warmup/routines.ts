import { findExercise } from '../catalogue';
import {
  fixedId,
  latestEdit,
  type LiftType,
  type WarmupRoutine,
  type WarmupStep,
} from '../contracts';

export type WarmupLift = Exclude<LiftType, 'other'>;

const steps = (secondsByName: Record<string, number>): WarmupStep[] =>
  Object.entries(secondsByName).map(([name, seconds]) => ({ name, seconds }));

/** Each raises the pulse, opens the joints that the lift needs, and ends on the bar. */
export const STANDARD_WARMUPS: Record<WarmupLift, WarmupStep[]> = {
  squat: steps({
    'Jumping Jack': 45,
    'Leg Swing': 40,
    'Ankle Rock': 30,
    'Deep Squat Hold': 40,
    'Glute Bridge': 40,
    'Bodyweight Squat': 45,
    'Empty-Bar Squat': 60,
  }),
  bench: steps({
    'Jumping Jack': 45,
    'Arm Circle': 30,
    'Thoracic Extension': 40,
    'Band Pull-Apart': 45,
    'Band External Rotation': 40,
    'Push-Up': 40,
    'Empty-Bar Bench Press': 60,
  }),
  deadlift: steps({
    'March in Place': 45,
    'Cat-Cow': 40,
    'Leg Swing': 30,
    'Glute Bridge': 40,
    'Bird Dog': 40,
    'Hip Hinge Drill': 45,
    'Light Deadlift': 60,
  }),
  ohp: steps({
    'Jumping Jack': 45,
    'Arm Circle': 30,
    'Thoracic Extension': 40,
    'Wall Slide': 45,
    'Band Pull-Apart': 40,
    'Dead Bug': 40,
    'Empty-Bar Press': 60,
  }),
  row: steps({
    'March in Place': 45,
    'Cat-Cow': 40,
    'Arm Circle': 30,
    'Band Pull-Apart': 45,
    'Bird Dog': 40,
    'Hip Hinge Drill': 40,
    'Empty-Bar Row': 60,
  }),
};

export const WARMUP_LIFTS = ['squat', 'bench', 'deadlift', 'ohp', 'row'] as const;

export const asWarmupLift = (lift: string | undefined): WarmupLift | undefined =>
  WARMUP_LIFTS.find((candidate) => candidate === lift);

/** The lifter's own steps for a lift, or else the standard ones. */
export function warmupFor(lift: WarmupLift, saved: readonly WarmupRoutine[]): WarmupStep[] {
  const own = saved.filter(
    (routine) => routine.lift === lift || findExercise(routine.lift)?.liftType === lift,
  );
  return latestEdit(own)?.steps ?? STANDARD_WARMUPS[lift];
}

export const warmupRoutine = (
  lift: WarmupLift,
  chosen: readonly WarmupStep[],
): Omit<WarmupRoutine, 'updatedAt'> => ({
  id: fixedId('warmupRoutine', WARMUP_LIFTS.indexOf(lift)),
  lift,
  steps: chosen.map(({ name, seconds }) => ({ name, seconds })),
});
