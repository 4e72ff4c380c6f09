// Tries the AI_* and SPEECH_* settings on all six methods, with a made-up lifter.
import { AiError, checkedPlan, type AiClient } from '@midfoot/api/ai';
import { createProviderAi, readAiSettings } from '@midfoot/api/ai-provider';
import { COACH_LIMIT_MS } from '@midfoot/shared';
import { SAMPLE_BRIEFS as samples } from '../dev/sample-briefs';

const trials = (
  ai: AiClient,
): Record<keyof AiClient, (signal: AbortSignal) => Promise<string>> => ({
  analyzeLift: async (signal) => (await ai.analyzeLift(samples.analyzeLift, signal)).summary,
  chat: (signal) => ai.chat(samples.chat, signal),
  comparePair: (signal) => ai.comparePair(samples.comparePair, signal),
  photoFeedback: (signal) => ai.photoFeedback(samples.photoFeedback, signal),
  generatePlan: async (signal) => (await checkedPlan(ai, samples.generatePlan, signal)).rationale,
  voiceover: async (signal) => {
    const audio = await ai.voiceover(samples.voiceover, signal);
    return audio
      ? `${audio.length} bytes of MP3`
      : 'No speech service is set, so the app will read the text aloud.';
  },
});

function report(error: unknown, prefix = '') {
  const detail = error instanceof AiError && error.detail ? ` (${error.detail})` : '';
  console.log(`${prefix}${error instanceof Error ? error.message : error}${detail}\n`);
  process.exitCode = 1;
}

async function checkAll() {
  const ai = createProviderAi(readAiSettings(process.env));
  for (const [method, trial] of Object.entries(trials(ai))) {
    const startedAt = performance.now();
    const took = () => `${((performance.now() - startedAt) / 1000).toFixed(1)} s`;
    await trial(AbortSignal.timeout(COACH_LIMIT_MS)).then(
      (answer) => console.log(`ok ${method}, ${took()}\n${answer}\n`),
      (error: unknown) => report(error, `FAILED ${method}, ${took()}\n`),
    );
  }
}

await checkAll().catch(report);
