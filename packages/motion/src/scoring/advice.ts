import {
  capitalize,
  listOf,
  NONE_NEEDED,
  RISK_LEVELS,
  type Advice,
  type Level,
  type LiftType,
  type MeasuredCheck,
  type Measurement,
  type RiskLevel,
} from '@midfoot/shared';
import { sort } from 'd3-array';
import { RUBRICS } from './rubrics';
import type { Check } from './rubrics/rubric';

export interface Lifter {
  liftType: LiftType;
  level: Level;
  loadKg?: number;
}

type Fault = Check & Pick<MeasuredCheck, 'result' | 'finding' | 'pointsLost'>;

/** Nobody fixes more than a few things at once. */
const MOST_CORRECTIVES: Record<Level, number> = { beginner: 2, intermediate: 3, advanced: 4 };
/** A fault that costs less is worth a cue, but not a warning or a purchase. */
const NOTABLE_POINTS = 5;
/** A fault that leaves a set excellent does not raise its risk. */
const RISKY_POINTS = 11;

const firstOfEach = <T>(items: T[], keyOf: (item: T) => string) =>
  items.filter((item, index) => items.findIndex((other) => keyOf(other) === keyOf(item)) === index);

const orNone = <T>(items: T[], none: T) => (items.length > 0 ? items : [none]);

function riskOf(faults: Fault[], unloaded: boolean): RiskLevel {
  const ranks = faults
    .filter(({ pointsLost }) => pointsLost >= RISKY_POINTS)
    .map(
      ({ risk, result }) =>
        RISK_LEVELS.indexOf(risk?.level ?? 'low') - (result === 'major' && !unloaded ? 0 : 1),
    );
  return RISK_LEVELS[Math.max(0, ...ranks)] ?? 'low';
}

/** Each fault's first exercise comes before any fault's second. */
function correctivesFor(faults: Fault[], level: Level) {
  const inTurn = [0, 1].flatMap((choice) =>
    faults.flatMap(({ correctives }) => correctives[choice] ?? []),
  );
  return firstOfEach(inTurn, ({ name }) => name).slice(0, MOST_CORRECTIVES[level]);
}

function gearFor(faults: Fault[], loaded: boolean) {
  const useful = faults.flatMap(({ gear }) => (gear && (loaded || !gear.needsLoad) ? gear : []));
  return firstOfEach(useful, ({ item }) => item).map(({ item, reason }) => ({ item, reason }));
}

export function adviseLifter(
  measurement: Measurement,
  { liftType, level, loadKg }: Lifter,
): Advice {
  const rubric = RUBRICS[liftType];
  const faults = sort(measurement.checks, ({ pointsLost }) => -pointsLost).flatMap(
    ({ id, result, finding, pointsLost }): Fault[] => {
      const check = rubric.checks.find((candidate) => candidate.id === id);
      return check && (result === 'minor' || result === 'major')
        ? [{ ...check, result, finding, pointsLost }]
        : [];
    },
  );
  const notable = faults.filter(({ pointsLost }) => pointsLost >= NOTABLE_POINTS);
  const loaded = (loadKg ?? 0) > 0 || measurement.reps.some(({ rangeCm }) => rangeCm !== null);
  const measured = measurement.score !== null;
  const allClear = measured
    ? 'every check that could be seen passed'
    : 'too little of this lift could be measured to name a fault';
  const otherCues = rubric.checks
    .filter((check) => !faults.some(({ id }) => id === check.id))
    .map(({ cue }) => cue);

  return {
    improvements: orNone(
      faults.map(({ finding, why, fix }) => `${finding} ${why} ${fix[level]}`),
      `None seen: ${allClear}.`,
    ),
    correctives: orNone(correctivesFor(faults, level), {
      name: NONE_NEEDED,
      sets: 0,
      reps: '',
      reason:
        faults.length > 0
          ? 'Practising the lift itself will fix what was seen.'
          : `${capitalize(allClear)}.`,
    }),
    safetyConcerns: orNone(
      notable.flatMap(({ risk }) => risk?.concern ?? []),
      `None seen in what could be measured. That leaves out ${listOf(measurement.notAssessed)}.`,
    ),
    riskLevel: riskOf(faults, loadKg === 0 && !loaded),
    cues: [
      ...faults.map(({ id, cue }) => ({ text: cue, checked: false, checkId: id })),
      ...[...rubric.cues, ...otherCues]
        .slice(0, Math.max(2, 6 - faults.length))
        .map((text) => ({ text, checked: false })),
    ],
    gear: orNone(gearFor(notable, loaded), {
      item: NONE_NEEDED,
      reason: 'Nothing seen in this set would be fixed by equipment.',
    }),
  };
}
