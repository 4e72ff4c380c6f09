import { z } from 'zod';
import { idSchema, instantSchema, optional, recordSchema, requiredTextSchema } from './fields';
import { exerciseNameSchema } from './training-log';

export const PLAN_LIMITS = { days: 7, exercisesPerDay: 40, sets: 50 } as const;

const SETS_RANGE = `Use 1 to ${PLAN_LIMITS.sets} sets.`;

export const planExerciseSchema = z.strictObject({
  name: exerciseNameSchema,
  sets: z.int(SETS_RANGE).min(1, SETS_RANGE).max(PLAN_LIMITS.sets, SETS_RANGE),
  /** As a coach would write it: "5", "8-12", "30 s". */
  reps: requiredTextSchema(40, 'Say how many reps.'),
});
export type PlanExercise = z.infer<typeof planExerciseSchema>;

export const planDayLabelSchema = requiredTextSchema(60, 'Name the day.');

const planDaySchema = z.strictObject({
  label: planDayLabelSchema,
  exercises: z.array(planExerciseSchema).max(PLAN_LIMITS.exercisesPerDay),
});
export type PlanDay = z.infer<typeof planDaySchema>;

export const planSchema = recordSchema({
  goal: requiredTextSchema(200, 'Say what the plan is for.'),
  daysPerWeek: z.int().min(1).max(7),
  days: z.array(planDaySchema).max(PLAN_LIMITS.days),
  createdAt: instantSchema,
});
export type Plan = z.infer<typeof planSchema>;

export const scheduleDaySchema = recordSchema({
  /** 1 is Monday. */
  weekday: z.int().min(1).max(7),
  planId: optional(idSchema),
  planDayLabel: optional(planDayLabelSchema),
  rest: z.boolean(),
});
export type ScheduleDay = z.infer<typeof scheduleDaySchema>;

export const WARMUP_SECONDS = 300;
export const MOST_WARMUP_STEPS = 30;

export const warmupStepSchema = z.strictObject({
  name: requiredTextSchema(120, 'Name the step.'),
  seconds: z.int().min(1).max(WARMUP_SECONDS),
});
export type WarmupStep = z.infer<typeof warmupStepSchema>;

export const warmupRoutineSchema = recordSchema({
  lift: requiredTextSchema(120),
  steps: z
    .array(warmupStepSchema)
    .max(MOST_WARMUP_STEPS)
    .refine(
      (steps) => steps.reduce((total, step) => total + step.seconds, 0) === WARMUP_SECONDS,
      `The steps must total exactly ${WARMUP_SECONDS} seconds.`,
    ),
});
export type WarmupRoutine = z.infer<typeof warmupRoutineSchema>;
