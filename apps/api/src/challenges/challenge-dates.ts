import { findChallenge, isWithin, shiftDay, type Challenge } from '@midfoot/shared';
import { ApiError, notFound } from '../http/api-error';

// Anywhere on Earth, a lifter's day is within one day of UTC's.
const utcDay = (offset = 0) => shiftDay(new Date().toISOString().slice(0, 10), offset);

/** The day that the lifter's device gives, unless its clock is plainly wrong. */
export const liftersDay = (claimed?: string) =>
  claimed && isWithin(claimed, utcDay(-1), utcDay(1)) ? claimed : utcDay();

export function begunChallenge(id: string): Challenge {
  const challenge = findChallenge(id);
  if (!challenge || challenge.startDate > utcDay(1)) throw notFound('challenge');
  return challenge;
}

export function runningChallenge(id: string): Challenge {
  const challenge = begunChallenge(id);
  if (challenge.endDate < utcDay(-1))
    throw new ApiError(409, 'challenge-ended', 'This challenge has ended.');
  return challenge;
}
