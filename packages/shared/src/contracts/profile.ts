import { z } from 'zod';
import {
  daySchema,
  idSchema,
  instantSchema,
  optional,
  recordSchema,
  requiredTextSchema,
} from './fields';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

/** `lb` also means miles and inches. */
const UNIT_SYSTEMS = ['kg', 'lb'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

/** The id of a record that an account has one of, so that every device edits the same one. */
export const SINGLETON_ID = '00000000-0000-4000-8000-000000000000';

const displayNameSchema = requiredTextSchema(30, 'Use at least 2 characters.').min(
  2,
  'Use at least 2 characters.',
);

export const profileSchema = recordSchema({
  displayName: displayNameSchema,
  level: z.enum(LEVELS),
  disciplines: z.array(requiredTextSchema(40)).max(20),
  goals: z.array(requiredTextSchema(120)).max(20),
  units: z.enum(UNIT_SYSTEMS),
  /** In kg, as given at onboarding. */
  bodyWeight: optional(z.number().nonnegative().max(1000)),
  /** The lifter's own day when that weight was given. */
  bodyWeightOn: optional(daySchema),
  createdAt: optional(instantSchema),
  /** The server fills in `uid` and `points`, whatever a client sends. */
  uid: optional(idSchema),
  points: optional(z.int()),
});
export type Profile = z.infer<typeof profileSchema>;

/** A bar and its plates, in the plates' own unit. Without `pairs` there are as many as needed. */
const plateKitSchema = z.strictObject({
  bar: z.number().nonnegative().max(500),
  plates: z
    .array(
      z.strictObject({
        weight: z.number().positive().max(200),
        pairs: optional(z.int().min(0).max(50)),
      }),
    )
    .max(20),
});
export type PlateKit = z.infer<typeof plateKitSchema>;

export const preferencesSchema = recordSchema({
  restSeconds: optional(z.int().min(0).max(3600)),
  kgPlates: optional(plateKitSchema),
  lbPlates: optional(plateKitSchema),
  /** When the lifter read what is sent to the AI provider, and went on. */
  aiNoticeAcceptedAt: optional(instantSchema),
});
export type Preferences = z.infer<typeof preferencesSchema>;
