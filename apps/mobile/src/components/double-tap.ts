// Judged by place and not by control: the first tap often closes a screen or a dialog, and the
// second would land on whatever was underneath.

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

interface Tap {
  pageX: number;
  pageY: number;
  /** When the finger fell, in ms, however late a busy app hears of it. A click has `timeStamp`. */
  timestamp?: number;
  timeStamp?: number;
  /** A browser's own count of clicks in a row. */
  detail?: number;
}

let first: Tap | undefined;

const timeOf = (tap: Tap) => tap.timestamp ?? tap.timeStamp ?? NaN;

export function noteFirstTap(tap: Tap): void {
  first = tap;
}

export const isSecondTap = (tap: Tap) =>
  first !== undefined &&
  (tap.detail ?? 2) > 1 &&
  timeOf(tap) - timeOf(first) < WITHIN_MS &&
  Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < WITHIN_POINTS;
