import { adviseLifter, scoreTracks } from '@midfoot/motion';
import { CATALOGUE, LEVELS, NONE_NEEDED } from '@midfoot/shared';
import { expect, it } from 'vitest';
import { RUBRICS } from '../../packages/motion/src/scoring/rubrics';
import { bareTracks, measure } from './tracks';

const beginner = { liftType: 'squat', level: 'beginner' } as const;
const faulty = measure({ lift: 'squat', faults: { hipsFirst: 1.4, dropped: 1 } });

it('fills every section for a clean bodyweight squat, and invents nothing', () => {
  const advice = adviseLifter(measure({ lift: 'squat', style: 'bodyweight' }), beginner);
  expect(advice).toMatchObject({
    improvements: [expect.stringMatching(/^None seen/)],
    safetyConcerns: [expect.stringMatching(/^None seen.*back rounding/)],
    correctives: [{ name: NONE_NEEDED }],
    gear: [{ item: NONE_NEEDED }],
    riskLevel: 'low',
  });
  expect(advice.cues.filter(({ checkId }) => !checkId)).toHaveLength(6);
});

it('puts the costliest fault first', () => {
  const advice = adviseLifter(faulty, { ...beginner, loadKg: 80 });
  expect(advice.cues.slice(0, 3).map(({ checkId }) => checkId)).toEqual([
    'hips-first',
    'control',
    undefined,
  ]);
  expect(advice.correctives.map(({ name }) => name)).toEqual(['Front Squat', 'Tempo Squat']);
  expect(advice).toMatchObject({ riskLevel: 'high', gear: [{ item: 'Lifting belt' }] });
});

it('names no belt, and a lower risk, without a load', () => {
  expect(adviseLifter(faulty, { ...beginner, loadKg: 0 })).toMatchObject({
    riskLevel: 'moderate',
    gear: [{ item: NONE_NEEDED }],
  });
});

it('words the fix for each level', () => {
  const wordings = LEVELS.map(
    (level) => adviseLifter(faulty, { ...beginner, level }).improvements[0],
  );
  expect(new Set(wordings).size).toBe(LEVELS.length);
});

it('does not call an unscored lift clean', () => {
  const curl = scoreTracks(bareTracks({ lift: 'curl' }), 'other');
  expect(adviseLifter(curl, { ...beginner, liftType: 'other' }).improvements[0]).toContain(
    'too little',
  );
});

it('prescribes only exercises from the catalogue', () => {
  const prescribed = Object.values(RUBRICS).flatMap(({ checks }) =>
    checks.flatMap((check) => check.correctives),
  );
  expect(
    prescribed.filter(({ name }) => !CATALOGUE.some((exercise) => exercise.name === name)),
  ).toEqual([]);
});
