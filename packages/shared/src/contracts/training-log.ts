import { z } from 'zod';
import {
  daySchema,
  idSchema,
  instantSchema,
  optional,
  recordSchema,
  requiredTextSchema,
  textSchema,
} from './fields';

export const MUSCLE_GROUPS = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'core',
  'legs',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'band',
  'pull-up bar',
  'bodyweight',
  'other',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

/** What a set's weight means. Only `weighted` sets make a one-rep max. */
const LOAD_KINDS = ['weighted', 'bodyweight', 'assisted', 'timed'] as const;
export type LoadKind = (typeof LOAD_KINDS)[number];

export const exerciseNameSchema = requiredTextSchema(120, 'Name the exercise.');

export const WORKOUT_LIMITS = { exercises: 100, setsPerExercise: 200, noteLength: 4000 } as const;

// The bounds only keep out nonsense: the screens query an unlikely value and then accept it.
const workoutSetSchema = z.strictObject({
  weightKg: z.number().nonnegative().max(1_000_000),
  reps: z.int().nonnegative().max(1_000_000),
  rpe: optional(z.number().min(0).max(10)),
  warmup: optional(z.boolean()),
  /** `false` for a set that was never ticked. Left out, the set is done. */
  done: optional(z.boolean()),
  seconds: optional(z.number().nonnegative().max(1_000_000)),
  distanceKm: optional(z.number().nonnegative().max(100_000)),
});
export type WorkoutSet = z.infer<typeof workoutSetSchema>;

const workoutExerciseSchema = z.strictObject({
  name: exerciseNameSchema,
  muscleGroups: z.array(requiredTextSchema(40)).max(12).default([]),
  sets: z.array(workoutSetSchema).max(WORKOUT_LIMITS.setsPerExercise),
  notes: optional(textSchema(WORKOUT_LIMITS.noteLength)),
});
export type WorkoutExercise = z.infer<typeof workoutExerciseSchema>;

/** Marks a record as imported history, which earns nothing, and names the import that undoes it. */
const importId = optional(idSchema);

export const workoutSchema = recordSchema({
  date: daySchema,
  startedAt: instantSchema,
  endedAt: optional(instantSchema),
  title: optional(textSchema(200)),
  notes: optional(textSchema(WORKOUT_LIMITS.noteLength)),
  exercises: z.array(workoutExerciseSchema).max(WORKOUT_LIMITS.exercises),
  importId,
  /** Not edited since its import, so a later export may add sets to it. */
  asImported: optional(z.boolean()),
});
export type Workout = z.infer<typeof workoutSchema>;

export const CARDIO_TYPES = ['run', 'bike', 'row', 'walk', 'other'] as const;
export type CardioType = (typeof CARDIO_TYPES)[number];

export const cardioEntrySchema = recordSchema({
  date: daySchema,
  type: z.enum(CARDIO_TYPES),
  durationMin: z.number().nonnegative().max(100_000),
  distanceKm: optional(z.number().nonnegative().max(100_000)),
  avgHr: optional(z.int().positive().max(1000)),
  notes: optional(textSchema(WORKOUT_LIMITS.noteLength)),
  importId,
});
export type CardioEntry = z.infer<typeof cardioEntrySchema>;

export const BODY_SITES = ['chest', 'waist', 'hips', 'arm', 'thigh', 'neck'] as const;

export const bodyEntrySchema = recordSchema({
  date: daySchema,
  weightKg: optional(z.number().positive().max(10_000)),
  measurements: z
    .array(z.strictObject({ site: z.enum(BODY_SITES), cm: z.number().positive().max(10_000) }))
    .max(BODY_SITES.length)
    .default([]),
  importId,
});
export type BodyEntry = z.infer<typeof bodyEntrySchema>;

export const customExerciseSchema = recordSchema({
  name: exerciseNameSchema,
  muscleGroups: z.array(z.enum(MUSCLE_GROUPS)).max(MUSCLE_GROUPS.length),
  equipment: z.enum(EQUIPMENT),
  loadKind: z.enum(LOAD_KINDS),
  importId,
});
export type CustomExercise = z.infer<typeof customExerciseSchema>;

/** One confirmed import. Its id is the `importId` of everything that it brought in. */
export const historyImportSchema = recordSchema({
  source: requiredTextSchema(40),
  fileName: textSchema(255),
  createdAt: instantSchema,
});
export type HistoryImport = z.infer<typeof historyImportSchema>;
