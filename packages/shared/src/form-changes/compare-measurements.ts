import type { CheckResult, MeasuredCheck, Measurement } from '../contracts';

export type CheckTrend = 'improved' | 'slipped' | 'same';

export interface CheckChange {
  id: string;
  title: string;
  trend: CheckTrend;
  /** Negative when more points were lost than before. */
  pointsGained: number;
  before: MeasuredCheck;
  after: MeasuredCheck;
}

export interface MeasurementChange {
  /** The checks that both clips showed, with the largest change first. */
  checks: CheckChange[];
  /** The checks that only one clip showed. */
  notCompared: { id: string; title: string }[];
  /** `null` unless both scores were measured from the same checks. */
  scoreChange: number | null;
}

const SEVERITY: readonly CheckResult[] = ['pass', 'minor', 'major'];

/** Two recordings of one set can differ by this many points. */
const NOISE_POINTS = 3;

function changeOf(before: MeasuredCheck, after: MeasuredCheck): CheckChange {
  const pointsGained = before.pointsLost - after.pointsLost;
  const gain =
    SEVERITY.indexOf(before.result) - SEVERITY.indexOf(after.result) ||
    (Math.abs(pointsGained) > NOISE_POINTS ? pointsGained : 0);
  const trend = gain > 0 ? 'improved' : gain < 0 ? 'slipped' : 'same';
  return { id: after.id, title: after.title, trend, pointsGained, before, after };
}

const seenChecks = ({ checks }: Measurement) =>
  new Map(checks.filter(({ result }) => result !== 'not-seen').map((check) => [check.id, check]));

const sizeOf = ({ trend, pointsGained }: CheckChange) =>
  trend === 'same' ? -1 : Math.abs(pointsGained);

/** What changed between two clips of the same lift, judged only on what both could see. */
export function compareMeasurements(before: Measurement, after: Measurement): MeasurementChange {
  const seenBefore = seenChecks(before);
  const seenAfter = seenChecks(after);
  const checks: CheckChange[] = [];
  const notCompared: MeasurementChange['notCompared'] = [];
  for (const [id, { title }] of new Map([...seenAfter, ...seenBefore])) {
    const earlier = seenBefore.get(id);
    const later = seenAfter.get(id);
    if (earlier && later) checks.push(changeOf(earlier, later));
    else notCompared.push({ id, title });
  }
  return {
    checks: checks.sort((a, b) => sizeOf(b) - sizeOf(a)),
    notCompared,
    scoreChange:
      before.score === null || after.score === null || notCompared.length
        ? null
        : after.score - before.score,
  };
}
