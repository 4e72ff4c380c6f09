import type { RiskLevel } from '@midfoot/shared';
import type { ChatBrief, LiftBrief, PhotoPair, PlanBrief, PlanDraft, VideoPair } from './briefs';

export interface LiftReview {
  liftSeen: boolean;
  /** The AI's own estimate, used only where too little could be measured. */
  score: number;
  summary: string;
  suggestions: string[];
  /** What only the pictures show. */
  observations: { text: string; risk: RiskLevel }[];
  voiceoverText: string;
}

/**
 * The only way to the AI provider. Code owns the numbers and hands them in; the AI owns the words.
 * A method that fails rejects with an `AiError`, and does so at once when its signal aborts.
 */
export interface AiClient {
  analyzeLift(brief: LiftBrief, signal: AbortSignal): Promise<LiftReview>;
  chat(brief: ChatBrief, signal: AbortSignal): Promise<string>;
  comparePair(pair: VideoPair | PhotoPair, signal: AbortSignal): Promise<string>;
  photoFeedback(pair: PhotoPair, signal: AbortSignal): Promise<string>;
  generatePlan(brief: PlanBrief, signal: AbortSignal): Promise<PlanDraft>;
  /** An MP3, or `null` where there is no speech service: the app then reads the text aloud. */
  voiceover(text: string, signal: AbortSignal): Promise<Uint8Array | null>;
}

export const AI_CLIENT = Symbol('AiClient');
