import type { AiClient } from '../ai-client';
import { chatPrompt } from '../prompts/chat';
import { boundedReview, liftReviewPrompt, liftReviewSchema } from '../prompts/lift-review';
import {
  photoComparisonPrompt,
  photoFeedbackPrompt,
  videoComparisonPrompt,
} from '../prompts/pairs';
import { boundedDraft, planDraftSchema, planPrompt } from '../prompts/plan';
import type { AiSettings } from './ai-settings';
import { createAsker } from './ask';
import { toAiError } from './failures';
import { createVoiceover } from './speech';

type Method<Input, Answer> = (input: Input, signal: AbortSignal) => Promise<Answer>;

/** Lets nothing but an `AiError` out of a method. */
const sealed =
  <Input, Answer>(method: Method<Input, Answer>): Method<Input, Answer> =>
  (input, signal) =>
    method(input, signal).catch((error: unknown) => {
      throw toAiError(error, signal);
    });

/** The `AiClient` for whichever provider the operator has set. */
export function createProviderAi(settings: AiSettings): AiClient {
  // The SDK would write these straight to the console, on every call.
  globalThis.AI_SDK_LOG_WARNINGS = false;
  const ask = createAsker(settings);
  return {
    analyzeLift: sealed(async (brief, signal) => {
      const review = boundedReview(
        await ask.forObject(liftReviewPrompt(brief), liftReviewSchema, signal),
      );
      if (settings.AI_PICTURES && brief.keyFrames.length) return review;
      // A model that was shown nothing saw nothing, whatever it says.
      return { ...review, liftSeen: brief.lift.measurement.reps.length > 0, observations: [] };
    }),
    chat: sealed((brief, signal) => ask.forText(chatPrompt(brief), signal)),
    comparePair: sealed((pair, signal) =>
      ask.forText(
        pair.kind === 'video' ? videoComparisonPrompt(pair) : photoComparisonPrompt(pair),
        signal,
      ),
    ),
    photoFeedback: sealed((pair, signal) => ask.forText(photoFeedbackPrompt(pair), signal)),
    generatePlan: sealed(async (brief, signal) =>
      boundedDraft(await ask.forObject(planPrompt(brief), planDraftSchema, signal)),
    ),
    voiceover: sealed(createVoiceover(settings)),
  };
}
