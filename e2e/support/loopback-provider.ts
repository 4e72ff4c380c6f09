import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ProviderRequest {
  url: string;
  headers: IncomingHttpHeaders;
  raw: string;
}

export type Reply = (response: ServerResponse, request: ProviderRequest) => void;

export const json =
  (body: unknown, status = 200, headers = {}): Reply =>
  (response) =>
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));

/** A reply in OpenAI's chat completions protocol. */
export const completion = (content: string | null, finishReason = 'stop', refusal?: string) =>
  json({
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', content, refusal } },
    ],
  });

export const MP3 = Buffer.from('ID3\x04\0\0\0\0\0\0');

export const REVIEW = {
  liftSeen: true,
  score: 55,
  summary: 'Short of depth.',
  suggestions: ['Sit lower.'],
  observations: [{ text: 'The bar has no collars.', risk: 'moderate' }],
  voiceoverText: 'Sit lower next time.',
};

export const PLAN = {
  days: ['A', 'B', 'C'].map((label) => ({
    label,
    exercises: [{ name: 'Goblet Squat', sets: 3, reps: '8' }],
  })),
  rationale: 'Squat often.',
};

export const PROSE = 'Depth cost you 32 points on rep 1.';

/** A well-behaved provider, which tells the six methods apart by what each asks for. */
export const goodReply: Reply = (response, request) => {
  if (request.url.endsWith('/audio/speech')) return response.end(MP3);
  const asked = [REVIEW, PLAN].find((shape) =>
    Object.keys(shape).every((key) => request.raw.includes(key)),
  );
  completion(asked ? JSON.stringify(asked) : PROSE)(response, request);
};

/** A provider on this machine that gives the replies in turn, and then repeats the last. */
export async function startProvider(...replies: Reply[]) {
  const requests: ProviderRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const request = {
      url: incoming.url ?? '',
      headers: incoming.headers,
      raw: await text(incoming),
    };
    const reply = replies[requests.length] ?? replies.at(-1) ?? goodReply;
    requests.push(request);
    reply(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  return {
    requests,
    env: {
      AI_PROVIDER: 'openai-compatible',
      AI_BASE_URL: url,
      AI_MODEL: 'test-model',
      AI_API_KEY: 'text-key',
      SPEECH_BASE_URL: url,
      SPEECH_MODEL: 'test-speech',
      SPEECH_VOICE: 'test-voice',
      SPEECH_API_KEY: 'speech-key',
    },
    close: () => server.close().closeAllConnections(),
  };
}
