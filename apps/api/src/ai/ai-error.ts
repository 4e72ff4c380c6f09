const MESSAGES = {
  refused: 'The AI coach declined to answer this.',
  invalid: 'The AI coach gave an answer that could not be used. Try again.',
  busy: 'The AI coach is busy. Try again in a minute.',
  unavailable: 'The AI coach could not be reached. Try again shortly.',
  rejected: "The AI provider rejected the request. This server's AI settings may be wrong.",
  'timed-out': 'The AI coach took too long to answer. Try again.',
};

export type AiFailure = keyof typeof MESSAGES;

/**
 * Safe to log and to show. It never has a `cause`, because the SDK's errors carry the whole
 * request, pictures included.
 */
export class AiError extends Error {
  override readonly name = 'AiError';

  constructor(
    readonly failure: AiFailure,
    /** For the operator: an error's name, an HTTP status or a finish reason. */
    readonly detail?: string,
  ) {
    super(MESSAGES[failure]);
  }

  /** The log keeps an error's code. */
  get code(): string {
    return this.detail ? `${this.failure}: ${this.detail}` : this.failure;
  }
}
