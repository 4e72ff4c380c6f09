import type { PointEvent, PointSource } from '../contracts';
import { dayNumber } from '../dates';

const LOGGING_SOURCES: readonly PointSource[] = ['workout', 'cardio', 'bodyEntry'];

const keepsStreak = (event: PointEvent) => LOGGING_SOURCES.includes(event.source);

// Both take the events as `derivePointEvents` orders them, and stop as soon as they know.

/** The log that first made a streak this many days long. */
export function firstStreakOf(days: number, events: readonly PointEvent[]): PointEvent | undefined {
  let lastDay = -Infinity;
  let length = 0;
  return events.find((event) => {
    if (!keepsStreak(event)) return false;
    const day = dayNumber(event.date);
    if (day !== lastDay) length = day === lastDay + 1 ? length + 1 : 1;
    lastDay = day;
    return length >= days;
  });
}

/** Days in a row with a log. A streak that reached yesterday is alive until today ends. */
export function currentStreak(events: readonly PointEvent[], today: string): number {
  let earliestDay = dayNumber(today);
  let length = 0;
  for (let index = events.length - 1; index >= 0; index--) {
    const event = events[index];
    if (!event || !keepsStreak(event) || event.date > today) continue;
    const day = dayNumber(event.date);
    if (day < earliestDay - 1) break;
    if (day < earliestDay || length === 0) length += 1;
    earliestDay = day;
  }
  return length;
}
