import {
  extractJsonMiddleware,
  generateText,
  NoObjectGeneratedError,
  Output,
  wrapLanguageModel,
  type UserModelMessage,
} from 'ai';
import { z } from 'zod';
import { AiError } from '../ai-error';
import type { Prompt } from '../prompts/prompt';
import { tidyText } from '../tidy-text';
import type { AiSettings } from './ai-settings';
import { unfinished } from './failures';
import { languageModel } from './language-model';

const MAX_PICTURES = 6;
const MAX_REPLY_LENGTH = 4000;

const SECOND_ASK = '\n\nYour last answer did not match the schema. Send the JSON object alone.';

/** The model finished by itself, but with prose or the wrong shape. */
const isMalformed = (error: unknown) =>
  NoObjectGeneratedError.isInstance(error) && error.finishReason === 'stop';

/** The two ways to put a prompt to the operator's model: for prose, and for a checked object. */
export function createAsker(settings: AiSettings) {
  const model = languageModel(settings);
  const jsonModel = wrapLanguageModel({ model, middleware: extractJsonMiddleware() });

  function callFor({ facts, pictures = [] }: Prompt, abortSignal: AbortSignal) {
    const message: UserModelMessage = {
      role: 'user',
      content: [
        { type: 'text', text: JSON.stringify(facts) },
        ...pictures
          .slice(0, settings.AI_PICTURES ? MAX_PICTURES : 0)
          .map((image) => ({ type: 'image' as const, image, mediaType: 'image/jpeg' })),
      ],
    };
    return { messages: [message], maxOutputTokens: settings.AI_MAX_OUTPUT_TOKENS, abortSignal };
  }

  async function forText(prompt: Prompt, signal: AbortSignal): Promise<string> {
    const reply = await generateText({
      ...callFor(prompt, signal),
      model,
      system: prompt.instructions,
    });
    // A refusal's words and a cut-off answer both arrive as ordinary text.
    if (reply.finishReason !== 'stop') throw unfinished(reply.finishReason);
    const text = tidyText(reply.text, MAX_REPLY_LENGTH);
    if (!text) throw new AiError('invalid', 'empty reply');
    return text;
  }

  function forObject<Shape>(prompt: Prompt, schema: z.ZodType<Shape>, signal: AbortSignal) {
    // Several servers silently ignore `response_format`, so the prompt repeats the schema.
    const system = `${prompt.instructions}\n\nAnswer with one JSON object that matches this schema:\n${JSON.stringify(z.toJSONSchema(schema))}`;
    const ask = async (reminder = '') => {
      const reply = await generateText({
        ...callFor(prompt, signal),
        model: jsonModel,
        system: system + reminder,
        output: Output.object({ schema }),
      });
      if (reply.finishReason !== 'stop') throw unfinished(reply.finishReason);
      return reply.output;
    };
    return ask().catch((error: unknown) => {
      if (isMalformed(error)) return ask(SECOND_ASK);
      throw error;
    });
  }

  return { forText, forObject };
}
