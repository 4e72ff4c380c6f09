import { z } from 'zod';
import { idSchema, instantSchema, optional, recordSchema, requiredTextSchema } from './fields';
import { exerciseNameSchema } from './training-log';

const planExerciseSchema = z.strictObject({
  name: exerciseNameSchema,
  sets: z.int().min(1).max(50),
  /** As a coach would write it: "5", "8-12", "30 s". */
  reps: requiredTextSchema(40, 'Say how many reps.'),
});
export type PlanExercise = z.infer<typeof planExerciseSchema>;

const planDayLabelSchema = requiredTextSchema(60, 'Name the day.');

const planDaySchema = z.strictObject({
  label: planDayLabelSchema,
  exercises: z.array(planExerciseSchema).max(40),
});
export type PlanDay = z.infer<typeof planDaySchema>;

export const planSchema = recordSchema({
  goal: requiredTextSchema(200, 'Say what the plan is for.'),
  daysPerWeek: z.int().min(1).max(7),
  days: z.array(planDaySchema).max(7),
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

const warmupStepSchema = z.strictObject({
  name: requiredTextSchema(120, 'Name the step.'),
  seconds: z.int().min(1).max(WARMUP_SECONDS),
});
export type WarmupStep = z.infer<typeof warmupStepSchema>;

export const warmupRoutineSchema = recordSchema({
  lift: requiredTextSchema(120),
  steps: z
    .array(warmupStepSchema)
    .max(30)
    .refine(
      (steps) => steps.reduce((total, step) => total + step.seconds, 0) === WARMUP_SECONDS,
      `The steps must total exactly ${WARMUP_SECONDS} seconds.`,
    ),
});
export type WarmupRoutine = z.infer<typeof warmupRoutineSchema>;
