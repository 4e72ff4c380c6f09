import { z } from 'zod';
import { idSchema, optional, requiredTextSchema } from './fields';

export const CHAT_MAX_LENGTH = 1000;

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

/** `leftId` and `rightId` name two analyses, or two progress photos. */
export const newComparisonSchema = z.object({
  id: idSchema,
  kind: z.enum(['video', 'photo']),
  leftId: idSchema,
  rightId: idSchema,
});
export type NewComparison = z.infer<typeof newComparisonSchema>;

export interface Comparison extends NewComparison {
  updatedAt: string;
  feedback: string;
  createdAt: string;
}
