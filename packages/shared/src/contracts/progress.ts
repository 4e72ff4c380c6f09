import { z } from 'zod';
import {
  daySchema,
  instantSchema,
  mediaPathSchema,
  optional,
  recordSchema,
  requiredTextSchema,
  textSchema,
} from './fields';

export const goalSchema = recordSchema({
  text: requiredTextSchema(120, 'Write the goal.'),
  done: z.boolean(),
  doneAt: optional(instantSchema),
  /** The lifter's own day at `doneAt`. */
  doneOn: optional(daySchema),
  createdAt: optional(instantSchema),
});
export type Goal = z.infer<typeof goalSchema>;

export const PHOTO_POSES = ['front', 'side', 'back'] as const;
export type PhotoPose = (typeof PHOTO_POSES)[number];

export const progressPhotoSchema = recordSchema({
  path: mediaPathSchema,
  thumbPath: optional(mediaPathSchema),
  pose: z.enum(PHOTO_POSES),
  takenAt: daySchema,
  aiFeedback: optional(textSchema(4000)),
});
export type ProgressPhoto = z.infer<typeof progressPhotoSchema>;

/** The answer to `POST /media`. A photo also gets a thumbnail. */
export interface StoredMedia {
  path: string;
  thumbPath?: string;
}
