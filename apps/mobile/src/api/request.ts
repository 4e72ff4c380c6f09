import type { ErrorBody, StoredMedia } from '@midfoot/shared';
import type { UploadRequest } from '@/platform/file-types';
import { useOnline } from '@/platform/network';
import { uploadFile } from '@/platform/upload';
import { apiUrl } from './address';
import { ApiError, unreachable } from './errors';
import { endSession, useSession } from './session';
import { watchdog } from './watchdog';

const PATIENCE_MS = 30_000;

interface Target {
  url: string;
  headers: Record<string, string>;
}

/** A path's address, with the header that signs the request. */
export function signedTarget(path: string): Target {
  const token = useSession.getState().session?.token;
  return { url: apiUrl(path), headers: token ? { Authorization: `Bearer ${token}` } : {} };
}

function readAnswer<Answer>(status: number, body: string): Answer {
  let answer: unknown;
  try {
    answer = JSON.parse(body || '{}');
  } catch {
    // Not the API's answer: a proxy with no server behind it, or a Wi-Fi sign-in page.
    throw status === 413
      ? new ApiError(status, 'too-large', 'This is too large to send.')
      : unreachable();
  }
  if (status < 300) return answer as Answer;
  const { code = 'error', message = `The server answered ${status}.` } =
    answer as Partial<ErrorBody>;
  throw new ApiError(status, code, message);
}

async function exchange<Answer>(
  path: string,
  send: (target: Target) => Promise<{ status: number; body: string }>,
): Promise<Answer> {
  if (!useOnline.getState()) throw unreachable();
  const { session } = useSession.getState();
  const { status, body } = await send(signedTarget(path)).catch(() => {
    throw unreachable();
  });
  // An answer meant for one account must never reach the next.
  const current = useSession.getState().session;
  if (current && current !== session) throw new ApiError(401, 'signed-out', 'You were signed out.');
  if (status === 401 && current) await endSession('refused');
  return readAnswer(status, body);
}

/** Calls the API with JSON. Throws an `ApiError` whose message can be shown as it is. */
export function api<Answer = void>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  { body, timeoutMs = PATIENCE_MS }: { body?: unknown; timeoutMs?: number } = {},
): Promise<Answer> {
  const { signal, stop } = watchdog(timeoutMs);
  return exchange<Answer>(path, async ({ url, headers }) => {
    const response = await fetch(url, {
      method,
      signal,
      headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: body ? JSON.stringify(body) : undefined,
    });
    return { status: response.status, body: await response.text() };
  }).finally(stop);
}

/** Uploads a file from this device. A slow upload may take any time, but a stalled one fails. */
export function uploadMedia(
  uri: string,
  { onProgress, signal }: Pick<UploadRequest, 'onProgress' | 'signal'> = {},
): Promise<StoredMedia> {
  const stall = watchdog(2 * PATIENCE_MS);
  signal?.addEventListener('abort', stall.abort);
  return exchange<StoredMedia>('/media', (target) =>
    uploadFile(uri, {
      ...target,
      signal: stall.signal,
      onProgress: (share) => {
        stall.extend();
        onProgress?.(share);
      },
    }),
  ).finally(stall.stop);
}
