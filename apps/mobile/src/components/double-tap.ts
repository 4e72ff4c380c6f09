// Judged by place and not by control: the first tap often closes a screen or a dialog, and the
// second would land on whatever was underneath.

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

interface Tap {
  pageX: number;
  pageY: number;
  /** A browser's own count of clicks in a row. */
  detail?: number;
}

let first = { pageX: 0, pageY: 0, at: -Infinity };

export function noteFirstTap({ pageX, pageY }: Tap): void {
  first = { pageX, pageY, at: performance.now() };
}

export const isSecondTap = ({ pageX, pageY, detail = 2 }: Tap) =>
  detail > 1 &&
  performance.now() - first.at < WITHIN_MS &&
  Math.hypot(pageX - first.pageX, pageY - first.pageY) < WITHIN_POINTS;
