import {
  APICallError,
  NoObjectGeneratedError,
  RetryError,
  AISDKError,
  type FinishReason,
} from 'ai';
import { AiError } from '../ai-error';

export const unfinished = (reason: FinishReason | undefined) =>
  new AiError(reason === 'content-filter' ? 'refused' : 'invalid', `finish reason ${reason}`);

function callFailure({ statusCode, isRetryable }: APICallError): AiError {
  const detail = statusCode ? `HTTP ${statusCode}` : 'no answer';
  if (statusCode === 429) return new AiError('busy', detail);
  return new AiError(isRetryable ? 'unavailable' : 'rejected', detail);
}

/** Keeps only the kind of failure and its status: the SDK's errors hold the request and reply. */
export function toAiError(error: unknown, signal: AbortSignal): AiError {
  // An abort surfaces under several names, depending on what it interrupted.
  if (signal.aborted) return new AiError('timed-out');
  if (error instanceof AiError) return error;
  if (RetryError.isInstance(error)) return toAiError(error.lastError, signal);
  if (APICallError.isInstance(error)) return callFailure(error);
  if (NoObjectGeneratedError.isInstance(error)) return unfinished(error.finishReason);
  if (AISDKError.isInstance(error)) return new AiError('invalid', error.name);
  return new AiError('unavailable', error instanceof Error ? error.name : undefined);
}
