import { expect, test } from 'vitest';
import { outcomeOf } from './outcome';

const review = {
  liftSeen: true,
  score: 140,
  summary: 'Good.',
  suggestions: ['Go on.'],
  observations: [],
  voiceoverText: 'Good.',
};
const clean = { riskLevel: 'low', safetyConcerns: ['None seen in what could be measured.'] };
const measured = { score: 0, reps: [{}] };

test('a measured score stands, whatever the AI saw or scored', () => {
  expect(outcomeOf(measured, clean, { ...review, liftSeen: false })).toMatchObject({
    status: 'done',
    score: 0,
    scoreSource: 'measured',
  });
});

test('a lift that only the AI saw gets its estimate, within 0 to 100', () => {
  expect(outcomeOf({ score: null, reps: [] }, clean, review)).toMatchObject({
    status: 'done',
    score: 100,
    scoreSource: 'estimated',
  });
});

test('an observation can raise the risk, with its reason, and never lowers it', () => {
  const observed = { ...review, observations: [{ text: 'No collars.', risk: 'moderate' }] };
  expect(outcomeOf(measured, clean, observed)).toMatchObject({
    riskLevel: 'moderate',
    safetyConcerns: ['AI observation: No collars.'],
    observations: ['No collars.'],
  });
  const risky = { riskLevel: 'high', safetyConcerns: ['The knees caved.'] };
  expect(outcomeOf(measured, risky, observed)).toMatchObject(risky);
});
