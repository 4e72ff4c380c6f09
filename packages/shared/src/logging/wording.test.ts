import { expect, it } from 'vitest';
import { set, workout } from '../training/test-logs';
import {
  describeSet,
  fieldText,
  mergeLog,
  readField,
  searchLog,
  topCue,
  unlikelyCardio,
  unlikelySet,
  workoutTitle,
} from '.';

it.each([
  ['weightKg', '225', 'lb', '225'],
  ['weightKg', ' 102,5 ', 'kg', '102.5'],
  ['weightKg', '.5', 'kg', '0.5'],
  ['weightKg', '1,000', 'kg', '1,000'],
  ['reps', '0', 'kg', '0'],
  ['seconds', '90', 'kg', '1:30'],
  ['seconds', '2:05', 'kg', '2:05'],
])('reads %s "%s" in %s back as %s', (field, typed, units, shown) => {
  expect(fieldText(field, readField(field, typed, units), units)).toBe(shown);
});

it.each([
  [set(100, 5), 'weighted', '100 kg × 5'],
  [set(210, 0), 'weighted', '210 kg × 0'],
  [set(0, 20), 'bodyweight', '20 reps'],
  [set(10, 8), 'bodyweight', '+10 kg × 8'],
  [set(40, 8), 'assisted', '−40 kg × 8'],
  [set(0, 0, { seconds: 60 }), 'timed', '1:00'],
  [set(32, 0, { distanceKm: 0.04 }), 'weighted', '32 kg × 0.04 km'],
])('describes %j', (logged, kind, text) => {
  expect(describeSet(logged, kind, 'kg')).toBe(text);
});

it('queries a slipped digit, but not what the lifter usually does', () => {
  expect(unlikelySet(set(2000, 5), 'kg')).toContain('2,000 kg');
  expect(unlikelySet(set(225, 10), 'kg', 22.5)).toContain('22.5 kg');
  expect(unlikelySet(set(60, 510), 'kg', 60)).toContain('510 reps');
  expect(unlikelySet(set(540, 8), 'kg', 520)).toBeUndefined();
  expect(unlikelySet(set(70, 5), 'kg', 20)).toBeUndefined();
});

it('queries cardio that nobody could do', () => {
  const run = { type: 'run', durationMin: 24.5, distanceKm: 5, avgHr: 160 };
  expect(unlikelyCardio(run, 'kg')).toBeUndefined();
  expect(unlikelyCardio({ ...run, distanceKm: 5000 }, 'kg')).toContain('5,000 km in 24:30');
  expect(unlikelyCardio({ ...run, durationMin: 2430 }, 'kg')).toContain('40 h 30 min');
  expect(unlikelyCardio({ ...run, avgHr: 16 }, 'kg')).toContain('16 bpm');
});

it('names an unnamed workout for what it trained', () => {
  expect(workoutTitle(workout('2027-01-01', { Squat: [], Deadlift: [] }))).toBe('Legs and back');
  expect(workoutTitle(workout('2027-01-01', { Mystery: [] }))).toBe('Workout');
});

it('lists and searches workouts and cardio together', () => {
  const workouts = [workout('2027-01-03', { 'Front Squat': [] }), workout('2027-01-01', {})];
  const run = { id: 'run', date: '2027-01-02', type: 'run' };
  const log = mergeLog(workouts, [run]);
  expect(log).toEqual([workouts[0], run, workouts[1]]);
  expect(searchLog(log, ' squat FRONT')).toEqual([workouts[0]]);
  expect(searchLog(log, 'run')).toEqual([run]);
});

it("takes the cue from the lift's latest finished form check", () => {
  const cues = [
    { text: 'Brace', checked: true },
    { text: 'Sit deeper', checked: false },
  ];
  const analyses = [
    { id: 'failed', liftType: 'squat', status: 'failed', cues: [] },
    { id: 'latest', liftType: 'squat', status: 'done', cues },
  ];
  expect(topCue(analyses, 'squat')).toEqual({ text: 'Sit deeper', analysisId: 'latest' });
  expect(topCue(analyses, 'bench')).toBeUndefined();
});
