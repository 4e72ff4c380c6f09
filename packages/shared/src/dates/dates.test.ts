import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  describeDay,
  formatClock,
  formatDay,
  lastOfMonth,
  localDay,
  mondayOf,
  shiftDay,
  weekdayOf,
} from '.';

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Asia/Kolkata'])('in %s', (zone) => {
  it('keeps a day the same day', () => {
    vi.stubEnv('TZ', zone);
    expect(formatDay('2023-06-12')).toBe('12 Jun 2023');
    expect(weekdayOf('2023-06-12')).toBe(1);
    expect(mondayOf('2023-06-18')).toBe('2023-06-12');
    expect(describeDay('2023-06-12', '2023-06-13')).toBe('Yesterday');
  });

  it('counts days across a clock change and a leap day', () => {
    vi.stubEnv('TZ', zone);
    expect(shiftDay('2023-03-15', -6)).toBe('2023-03-09');
    expect(lastOfMonth('2024-02-10')).toBe('2024-02-29');
    expect(lastOfMonth('2024-12-31')).toBe('2024-12-31');
  });
});

it('puts a log at 00:55 in Kolkata on that day', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  expect(localDay(new Date('2023-12-18T00:55:00+05:30'))).toBe('2023-12-18');
});

it('never writes 60 seconds', () => {
  expect([59.6, 125, 3725].map(formatClock)).toEqual(['1:00', '2:05', '1:02:05']);
});
