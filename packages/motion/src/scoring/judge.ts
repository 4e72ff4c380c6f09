import { roundTo } from '@midfoot/shared';
import { setSeverity, severityOf } from './penalties';
import { UNSEEN, type Reading } from './readings/reading';
import type { Check } from './rubrics/rubric';
import type { SeenSet } from './seen-set';
import { isSeen } from './series';

/** This near either end of the clip, a rep may have been cut off rather than cut short. */
const CLIP_EDGE_SEC = 0.2;

/** A check, read on every rep of a set. */
export interface Verdict {
  check: Check;
  /** With the leeway for this view. */
  limit: number;
  reps: (Reading & { number: number; severity: number })[];
  seen: boolean;
  /** Out of 100, were this the only fault. */
  penalty: number;
}

export const asShown = (value: number, { unit }: Check) => roundTo(value, unit === 's' ? 2 : 0);

export function judge(check: Check, set: SeenSet): Verdict {
  const leeway = Math.sign(check.major - check.limit) * (check.leeway?.[set.view] ?? 0);
  const limit = check.limit + leeway;
  const reps = set.reps.map((rep, index) => {
    const reading = check.views.includes(set.view) ? check.read(rep, set) : UNSEEN;
    // A figure that rounds to the limit is shown as the limit, so it has to pass.
    const value = asShown(reading.value, check) === limit ? limit : reading.value;
    const severity = severityOf(value, limit, check.major + leeway);
    const cutOff =
      severity > 0 && Math.min(reading.atSec, set.lastSec - reading.atSec) < CLIP_EDGE_SEC;
    return { ...reading, number: index + 1, severity: cutOff ? NaN : severity };
  });
  const severities = reps.map(({ severity }) => severity);
  const seen = severities.some(isSeen);
  return { check, limit, reps, seen, penalty: seen ? check.weight * setSeverity(severities) : 0 };
}
