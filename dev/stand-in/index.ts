import type { AiClient } from '@midfoot/api/ai';
import { answerQuestion } from './chat';
import { describePhotos, describeVideos } from './pairs';
import { draftPlan } from './plan';
import { reviewLift } from './review';
import { speak } from './voice';

/** Fixed sentences around the real figures, so that Midfoot runs with no AI provider. */
export const standInAi: AiClient = {
  analyzeLift: async (brief) => reviewLift(brief),
  chat: async (brief) => answerQuestion(brief),
  comparePair: async (pair) =>
    pair.kind === 'video' ? describeVideos(pair) : describePhotos(pair),
  photoFeedback: async (pair) => describePhotos(pair),
  generatePlan: async (brief) => draftPlan(brief),
  voiceover: speak,
};
