export const NEEDS_CONNECTION = 'Needs connection';

/** A request that the server refused or, with status 0, that never reached it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const unreachable = () => new ApiError(0, 'unreachable', NEEDS_CONNECTION);

export const isUnreachable = (error: unknown) => error instanceof ApiError && error.status === 0;

export const messageOf = (error: unknown) =>
  error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
