import { describe, expect, it } from 'vitest';
import {
  credentialsSchema,
  describeInvalid,
  goalSchema,
  scoreBand,
  stampAfter,
  VIDEO_LIMITS,
  videoLengthProblem,
  videoSizeProblem,
} from '.';

const goal = { id: 'g1', updatedAt: '2027-01-08T10:00:00+05:30', text: 'Squat 140', done: false };

describe('records', () => {
  it('rewrites instants in UTC, and takes null for a missing field', () => {
    expect(goalSchema.parse({ ...goal, doneAt: null })).toEqual({
      ...goal,
      updatedAt: '2027-01-08T04:30:00.000Z',
    });
  });

  it('names an unknown field', () => {
    expect(describeInvalid(goalSchema.safeParse({ ...goal, points: 5 }).error)).toContain('points');
  });

  it('keeps whole emoji and drops what cannot be stored', () => {
    expect(goalSchema.parse({ ...goal, text: 'Lift 💪\0\ud83d' }).text).toBe('Lift 💪');
  });

  it('stamps an edit after the version it replaces, whatever the clock says', () => {
    expect(stampAfter('2030-01-01T00:00:00.000Z', 0)).toBe('2030-01-01T00:00:00.001Z');
  });
});

it('ignores case and stray spaces in an email', () => {
  expect(
    credentialsSchema.parse({ email: ' Ada@Example.COM ', password: 'long enough' }).email,
  ).toBe('ada@example.com');
});

it('bands scores at 50, 75 and 90', () => {
  expect([49, 50, 74, 75, 89, 90].map(scoreBand)).toEqual([
    'poor',
    'fair',
    'fair',
    'good',
    'good',
    'excellent',
  ]);
});

describe('video limits', () => {
  it('passes 3.0 s and 60.0 s, judged to a tenth', () => {
    expect([2.96, 3, 60, 60.04].map(videoLengthProblem)).toEqual([null, null, null, null]);
    expect(videoLengthProblem(2.9)).toContain('2.9 s long');
    expect(videoLengthProblem(90)).toContain('90 s long; the limit is 60 s');
  });

  it('passes 200 MB and not a byte more', () => {
    expect(videoSizeProblem(VIDEO_LIMITS.maxBytes)).toBeNull();
    expect(videoSizeProblem(VIDEO_LIMITS.maxBytes + 1)).toContain('200.1 MB');
  });
});
