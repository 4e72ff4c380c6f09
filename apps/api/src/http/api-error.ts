/** A refusal, answered as `{ code, message }`. The message is written for the lifter to read. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const invalid = (message: string) => new ApiError(400, 'invalid', message);

/** Also the answer for what belongs to someone else. */
export const notFound = (what: string) =>
  new ApiError(404, 'not-found', `That ${what} does not exist.`);

export const sessionRefused = () =>
  new ApiError(401, 'unauthorized', 'Sign in to continue.', { 'WWW-Authenticate': 'Bearer' });

/** In a job, this means that the account is being deleted. */
export const isSessionRefused = (error: unknown) =>
  error instanceof ApiError && error.code === 'unauthorized';
