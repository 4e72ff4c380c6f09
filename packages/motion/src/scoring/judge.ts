import { roundTo } from '@midfoot/shared';
import { confidenceOf } from './body/figures';
import { setSeverity, severityOf } from './penalties';
import { UNSEEN, type Reading } from './readings/reading';
import { posesBetween } from './reps/rep';
import type { Check } from './rubrics/rubric';
import type { SeenRep, SeenSet } from './seen-set';
import { clamp, isSeen, least, orElse, quantile } from './series';

/** This near either end of the clip, a rep may have been cut off rather than cut short. */
const CLIP_EDGE_SEC = 0.2;
/** The model's confidence in a joint that it sees. A third less, and it has guessed. */
const SURE = 0.45;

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

/** How far to believe a fault: 1 for joints that the model is sure of, NaN for not at all. */
function certainty(
  { joints, sureFrom = SURE }: Check,
  { wayUp }: SeenRep,
  { atSec, fromPlate }: Reading,
  { poses }: SeenSet,
): number {
  const movingSec = clamp(atSec, wayUp[0]?.atSec ?? NaN, wayUp.at(-1)?.atSec ?? NaN);
  if (!(Math.min(movingSec, (poses.at(-1)?.atSec ?? 0) - movingSec) >= CLIP_EDGE_SEC)) return NaN;
  if (fromPlate) return 1;
  const moment = posesBetween(poses, atSec - 0.2, atSec + 0.2);
  // A hidden joint had no part in the reading.
  const scores = joints.flatMap((part) =>
    [moment, wayUp].map((phase) =>
      quantile(
        phase.map((pose) => confidenceOf(pose, part) || NaN),
        0.3,
      ),
    ),
  );
  const share = 3 * (orElse(least(scores), 1) / sureFrom) - 2;
  return share > 0.1 ? Math.min(1, share) : NaN;
}

export function judge(check: Check, set: SeenSet): Verdict {
  const leeway = Math.sign(check.major - check.limit) * (check.leeway?.[set.view] ?? 0);
  const limit = check.limit + leeway;
  const reps = set.reps.map((rep, index) => {
    const reading = check.views.includes(set.view) ? check.read(rep, set) : UNSEEN;
    // A figure that rounds to the limit is shown as the limit, so it has to pass.
    const value = asShown(reading.value, check) === limit ? limit : reading.value;
    const severity = severityOf(value, limit, check.major + leeway);
    return {
      ...reading,
      number: index + 1,
      severity: severity && severity * certainty(check, rep, reading, set),
    };
  });
  const severities = reps.map(({ severity }) => severity);
  const seen = severities.some(isSeen);
  return { check, limit, reps, seen, penalty: seen ? check.weight * setSeverity(severities) : 0 };
}
