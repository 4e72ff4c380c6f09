import { z } from 'zod';
import { daySchema, idSchema, optional, requiredTextSchema } from './fields';
import { planSchema, type Plan } from './planning';
import { EQUIPMENT } from './training-log';

export const CHAT_MAX_LENGTH = 1000;

/** How long the server waits for a reply, a comparison, photo feedback or a plan. */
export const COACH_LIMIT_MS = 90_000;

export interface ChatMessage {
  id: string;
  updatedAt: string;
  analysisId: string;
  role: 'user' | 'coach';
  text: string;
  createdAt: string;
}

/** Sending the same `id` again answers with the same reply, and adds nothing to the thread. */
export const newChatMessageSchema = z.object({
  id: optional(idSchema),
  text: requiredTextSchema(CHAT_MAX_LENGTH, 'Type a question.'),
});
export type NewChatMessage = z.infer<typeof newChatMessageSchema>;

/** Two analyses, or two progress photos, in either order. */
export const recordPairSchema = z
  .object({ leftId: idSchema, rightId: idSchema })
  .refine(({ leftId, rightId }) => leftId !== rightId, 'Pick two different ones to compare.');
export type RecordPair = z.infer<typeof recordPairSchema>;

export const newComparisonSchema = recordPairSchema.safeExtend({
  id: idSchema,
  kind: z.enum(['video', 'photo']),
});
export type NewComparison = z.infer<typeof newComparisonSchema>;

export interface Comparison extends NewComparison {
  updatedAt: string;
  feedback: string;
  createdAt: string;
}

export const PLAN_DAYS = { min: 2, max: 6 } as const;

const planDaysMessage = `Choose ${PLAN_DAYS.min} to ${PLAN_DAYS.max} days a week.`;

export const planRequestSchema = z.object({
  goal: planSchema.shape.goal,
  daysPerWeek: z
    .int(planDaysMessage)
    .min(PLAN_DAYS.min, planDaysMessage)
    .max(PLAN_DAYS.max, planDaysMessage),
  /** Bodyweight exercises are always allowed, so this may be empty. */
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length),
  /** The lifter's own day, from which their recent training is counted. */
  date: optional(daySchema),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

/** A generated plan. The server keeps nothing: the app saves it as a Plan if the lifter wants it. */
export interface PlanPreview extends Pick<Plan, 'goal' | 'daysPerWeek' | 'days'> {
  /** Why the plan is built this way, and how to progress on it. */
  rationale: string;
}
