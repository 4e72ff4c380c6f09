import { range, sort, sum } from 'd3-array';
import { clamp, isSeen, mean } from './series';

/** 0 at the limit and 1 from the major mark. It starts gently, since near the limit lies noise. */
export const severityOf = (value: number, limit: number, major: number) =>
  clamp((value - limit) / (major - limit), 0, 1) ** 1.3;

/** Worst first. One rep that alone was seen does not speak for a whole set. */
function seenOf(severities: number[]): number[] {
  const seen = severities.filter(isSeen).sort((a, b) => b - a);
  return seen.length === 1 && severities.length > 2 ? [...seen, 0] : seen;
}

/** The worse half of the reps, and one more when they split evenly: "most reps". */
export function worseMajority(severities: number[]): number[] {
  const seen = seenOf(severities);
  return seen.slice(0, Math.floor(seen.length / 2) + 1);
}

/** A fault on most reps costs nearly as much as on all of them. On one rep of many it costs little. */
export const setSeverity = (severities: number[]) =>
  0.85 * mean(worseMajority(severities)) + 0.15 * mean(seenOf(severities));

/** Each fault takes its share of what the others leave, so no number of them goes below 0. */
export const scoreAfter = (penalties: number[]) =>
  Math.round(penalties.reduce((score, penalty) => score * (1 - penalty / 100), 100));

/** Whole points for each penalty, adding up to all that was lost. */
export function shareOutPoints(penalties: number[]): number[] {
  const lost = 100 - scoreAfter(penalties);
  const exact = penalties.map((penalty) => (lost === 0 ? 0 : (lost * penalty) / sum(penalties)));
  const byRemainder = sort(range(exact.length), (index) => -((exact[index] ?? 0) % 1));
  const roundedUp = byRemainder.slice(0, lost - sum(exact, Math.floor));
  return exact.map((points, index) => Math.floor(points) + (roundedUp.includes(index) ? 1 : 0));
}
