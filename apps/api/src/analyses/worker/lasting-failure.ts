import { VideoError } from '@midfoot/motion';
import { AiError } from '../../ai';
import { ApiError, isSessionRefused } from '../../http/api-error';
import { OutOfTime } from './time-limit';

/** Why a step failed, for the lifter, or nothing if the server should just try the job again. */
export function lastingFailure(error: unknown): string | undefined {
  if (error instanceof OutOfTime || error instanceof AiError || error instanceof VideoError) {
    return error.message;
  }
  if (!(error instanceof ApiError) || isSessionRefused(error)) return undefined;
  return error.status === 404 ? 'The video has been deleted. Upload it again.' : error.message;
}
