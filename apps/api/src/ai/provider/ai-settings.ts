import { z } from 'zod';
import { SetupError } from '../../settings';

const PROVIDER_KINDS = ['openai-compatible', 'openai', 'anthropic', 'google'] as const;

const address = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const aiSettingsSchema = z
  .object({
    AI_PROVIDER: z.enum(PROVIDER_KINDS, `must be one of ${PROVIDER_KINDS.join(', ')}`),
    // Always required: without one, the SDK would fall back to a vendor's own host.
    AI_BASE_URL: address,
    AI_MODEL: z.string('must name a model'),
    AI_API_KEY: z.string().optional(),
    AI_PICTURES: z.stringbool('must be true or false').default(true),
    AI_JSON_SCHEMA: z.stringbool('must be true or false').default(true),
    AI_MAX_OUTPUT_TOKENS: z.coerce
      .number('must be a positive whole number')
      .int()
      .positive()
      .default(8000),
    SPEECH_BASE_URL: address.optional(),
    SPEECH_MODEL: z.string().optional(),
    SPEECH_VOICE: z.string().optional(),
    SPEECH_API_KEY: z.string().optional(),
  })
  .refine(
    (env) =>
      new Set([env.SPEECH_BASE_URL, env.SPEECH_MODEL, env.SPEECH_VOICE].map(Boolean)).size === 1,
    {
      path: ['SPEECH_BASE_URL'],
      error: 'goes with SPEECH_MODEL and SPEECH_VOICE: set all or none',
    },
  );

export type AiSettings = z.infer<typeof aiSettingsSchema>;

/** Throws one line that names every setting which is missing or wrong. */
export function readAiSettings(env: Record<string, string | undefined>): AiSettings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = aiSettingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new SetupError(`${problems.join('; ')}. See docs/ai-provider.md.`);
}
