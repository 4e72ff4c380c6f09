import { createAnthropic } from '@ai-sdk/anthropic';
import { createGoogleGenerativeAI } from '@ai-sdk/google';
import { createOpenAI } from '@ai-sdk/openai';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { defaultSettingsMiddleware, wrapLanguageModel } from 'ai';
import type { AiSettings } from './ai-settings';

/** Given no key, the SDK would take a vendor's from the environment and send it to this address. */
export const connection = (baseURL: string, apiKey = 'none') => ({ baseURL, apiKey });

export function languageModel(settings: AiSettings) {
  const provider = connection(settings.AI_BASE_URL, settings.AI_API_KEY);
  switch (settings.AI_PROVIDER) {
    case 'openai-compatible':
      return createOpenAICompatible({
        ...provider,
        name: 'compatible',
        supportsStructuredOutputs: settings.AI_JSON_SCHEMA,
      }).chatModel(settings.AI_MODEL);
    case 'openai':
      // The default Responses API stores requests. Other providers reject the `store` flag.
      return wrapLanguageModel({
        model: createOpenAI(provider).chat(settings.AI_MODEL),
        middleware: defaultSettingsMiddleware({
          settings: { providerOptions: { openai: { store: false } } },
        }),
      });
    case 'anthropic':
      return createAnthropic(provider).messages(settings.AI_MODEL);
    case 'google':
      return createGoogleGenerativeAI(provider).chat(settings.AI_MODEL);
  }
}
