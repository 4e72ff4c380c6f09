import { createProviderAi, readAiSettings } from '@midfoot/api/ai-provider';
import { SAMPLE_BRIEFS } from '../../dev/sample-briefs';
import { startProvider } from '../support/loopback-provider';

/** Calls one method of the real adapter against a loopback provider. */
export async function call(
  method,
  {
    replies = [],
    env = {},
    input = SAMPLE_BRIEFS[method],
    signal = AbortSignal.timeout(60_000),
  } = {},
) {
  const provider = await startProvider(...replies);
  const ai = createProviderAi(readAiSettings({ ...provider.env, ...env }));
  const outcome = await ai[method](input, signal).then(
    (answer) => ({ answer }),
    (error) => ({ error }),
  );
  provider.close();
  const requests = provider.requests.map((sent) => ({ ...sent, body: JSON.parse(sent.raw) }));
  return { ...outcome, requests, request: requests[0] };
}

export function promptOf({ raw }) {
  const [system, user] = JSON.parse(raw).messages;
  const [facts, ...pictures] =
    typeof user.content === 'string' ? [{ text: user.content }] : user.content;
  return {
    instructions: system.content,
    facts: JSON.parse(facts.text),
    pictures: pictures.map((picture) => picture.image_url.url),
  };
}
