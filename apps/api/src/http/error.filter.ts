import { SYNC_LIMITS, type ErrorBody } from '@midfoot/shared';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import type { Log } from '../log';
import { ApiError, invalid, notFound } from './api-error';

/** The status that Nest or an Express middleware gave its own refusal. */
function frameworkStatus(error: unknown): unknown {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'expose' in error && 'status' in error && error.status;
}

function refusalFor(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  switch (frameworkStatus(error)) {
    case 400:
    case 415:
      return invalid('The request is malformed. Send valid JSON in UTF-8, to a valid address.');
    case 404:
      return notFound('address');
    case 413: {
      const limit = SYNC_LIMITS.requestBytes / 1024 ** 2;
      return new ApiError(413, 'too-large', `This request is over the limit of ${limit} MB.`);
    }
  }
}

function failureFor(error: unknown): ApiError {
  const code = error instanceof Error && 'code' in error && error.code;
  return code === 'ENOSPC' || code === 'EDQUOT' || code === 'EFBIG'
    ? new ApiError(507, 'disk-full', 'The server is out of storage space. Try again later.')
    : new ApiError(500, 'server-error', 'The server could not finish that. Try again shortly.');
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(err: unknown, host: ArgumentsHost): void {
    const refusal = refusalFor(err);
    if (!refusal) this.log.error({ err }, 'Request failed');

    const response = host.switchToHttp().getResponse<Response<ErrorBody>>();
    if (response.headersSent) return void response.destroy();
    const { status, headers, code, message } = refusal ?? failureFor(err);
    response.status(status).set(headers).json({ code, message });
  }
}
