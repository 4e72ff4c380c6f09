import { createOpenAI } from '@ai-sdk/openai';
import { experimental_generateSpeech as generateSpeech } from 'ai';
import type { AiClient } from '../ai-client';
import { AiError } from '../ai-error';
import { tidyText } from '../tidy-text';
import type { AiSettings } from './ai-settings';
import { connection } from './language-model';

/** OpenAI's limit, which its client does not check. */
const MAX_SPEECH_LENGTH = 4096;

/** An ID3 tag or a frame's sync bits. The SDK takes any 200 as audio, a proxy's HTML included. */
function isMp3(bytes: Uint8Array): boolean {
  const [first, second = 0] = bytes;
  return (
    Buffer.from(bytes.subarray(0, 3)).toString() === 'ID3' || (first === 0xff && second >= 0xe0)
  );
}

export function createVoiceover(settings: AiSettings): AiClient['voiceover'] {
  const { SPEECH_BASE_URL, SPEECH_API_KEY, SPEECH_MODEL, SPEECH_VOICE } = settings;
  if (!SPEECH_BASE_URL || !SPEECH_MODEL) return async () => null;
  const model = createOpenAI(connection(SPEECH_BASE_URL, SPEECH_API_KEY)).speech(SPEECH_MODEL);

  return async (text, abortSignal) => {
    const { audio } = await generateSpeech({
      model,
      text: tidyText(text, MAX_SPEECH_LENGTH),
      voice: SPEECH_VOICE,
      outputFormat: 'mp3',
      abortSignal,
    });
    if (!isMp3(audio.uint8Array)) throw new AiError('rejected', 'the answer was not an MP3');
    return audio.uint8Array;
  };
}
