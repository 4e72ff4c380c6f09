import { describe, expect, it } from 'vitest';
import { findExercise } from '../catalogue';
import { MUSCLE_GROUPS } from '../contracts';
import { shiftDay } from '../dates';
import { describeSuggestion, muscleWeek, suggestDays, workoutForGroups } from '.';
import { set, times, workout } from './test-logs';

const THURSDAY = '2024-03-14';
const ago = (days, sets, more?) => workout(shiftDay(THURSDAY, -days), sets, more);

describe('muscle volume', () => {
  const setsByGroup = (workouts, custom?) =>
    Object.fromEntries(
      muscleWeek(workouts, THURSDAY, custom)
        .filter(({ sets }) => sets)
        .map(({ group, sets }) => [group, sets]),
    );

  it.each([
    [3, 'neglected'],
    [4, 'balanced'],
    [20, 'balanced'],
    [21, 'overworked'],
  ])('of %d sets is %s', (count, status) => {
    const [chest] = muscleWeek([ago(0, { 'Bench Press': times(count) })], THURSDAY);
    expect(chest).toMatchObject({ group: 'chest', sets: count, status });
  });

  it('counts a set once for each primary group', () => {
    expect(setsByGroup([ago(0, { Deadlift: times(1) })])).toEqual({ legs: 1, back: 1 });
  });

  it('counts work sets, loaded or not, and nothing else', () => {
    const skipped = [set(60, 5, { warmup: true }), set(140, 0), set(100, 5, { done: false })];
    const sets = { Squat: [...skipped, ...times(3)], 'Push-up': times(2, set(0, 20)) };
    expect(setsByGroup([ago(0, sets)])).toMatchObject({ legs: 3, chest: 2 });
  });

  it('covers today and the six days before', () => {
    const workouts = [-1, 0, 6, 7].map((days) => ago(days, { Squat: times(1) }));
    expect(setsByGroup(workouts)).toEqual({ legs: 2 });
  });

  it("uses a workout's own groups only for an unknown exercise", () => {
    const given = (name) => ({ name, muscleGroups: ['Core', 'core', 'toes'], sets: times(1) });
    const workouts = [ago(0, {}, { exercises: [given('Squat'), given('Keg Toss X')] })];
    const own = { id: 'c', name: 'keg toss x', muscleGroups: ['back'], loadKind: 'weighted' };
    expect(setsByGroup(workouts)).toEqual({ legs: 1, core: 1 });
    expect(setsByGroup(workouts, [own])).toEqual({ legs: 1, back: 1 });
  });

  it('lists the exercises behind a count, aliases together', () => {
    const workouts = [
      ago(0, { Deadlift: times(2), squat: times(2) }),
      ago(2, { 'Squat (Barbell)': times(3) }),
    ];
    const legs = muscleWeek(workouts, THURSDAY).at(-1);
    expect(legs.exercises.map(({ sets }) => sets)).toEqual([5, 2]);
  });
});

describe('suggestions', () => {
  const suggest = (workouts, more?) =>
    suggestDays({ workouts, today: THURSDAY, nowMs: Date.parse(`${THURSDAY}T10:00Z`), ...more });
  const legDay = {
    rest: false,
    day: { label: 'Lower', exercises: [{ name: 'Squat', sets: 5, reps: '5' }] },
  };
  const benchDays = (...days) => days.map((day) => ago(day, { 'Bench Press': times(2) }));

  it('list every group for a new lifter', () => {
    expect(suggest([])[0]).toMatchObject({ rest: false, groups: MUSCLE_GROUPS, trained: false });
  });

  it("have legs after a week without leg sets, even after today's workout", () => {
    const [today] = suggest([ago(7, { Squat: times(10) }), ...benchDays(0, 4)]);
    expect(today.groups).toContain('legs');
    expect(today.groups).not.toContain('chest');
    expect(today.trained).toBe(true);
  });

  it('leave out a neglected group until 48 hours have passed', () => {
    const squats = (endedAt) => [ago(2, { Squat: times(2) }, { endedAt })];
    expect(suggest(squats('2024-03-12T10:01:00.000Z'))[0].groups).not.toContain('legs');
    expect(suggest(squats('2024-03-12T10:00:00.000Z'))[0].groups.at(-1)).toBe('legs');
  });

  it('are rest after three training days, whatever is neglected or scheduled', () => {
    const [today, tomorrow] = suggest(benchDays(1, 2, 3), { schedule: Array(7).fill(legDay) });
    expect(today).toMatchObject({ rest: true, groups: [], scheduled: legDay });
    expect(describeSuggestion(today).title).toBe('Rest day');
    expect(tomorrow.rest).toBe(false);
  });

  it('list the due groups beside the scheduled day', () => {
    const upper = { 'Bench Press': times(4), 'Chin-Up': times(4), Dip: times(4), Crunch: times(4) };
    const [today] = suggest([ago(3, upper)], { schedule: Array(7).fill(legDay) });
    expect(describeSuggestion(today)).toMatchObject({
      title: 'Lower',
      also: { title: 'Due: shoulders and legs' },
    });
  });

  it('take no workout without a counted set as a training day', () => {
    const warmupOnly = ago(2, { Squat: [set(60, 5, { warmup: true })] });
    expect(suggest([...benchDays(1, 3), warmupOnly])[0].rest).toBe(false);
  });

  it('give a new lifter two full-body days a week, 48 hours apart', () => {
    expect(suggest([]).map((day) => day.groups.length)).toEqual([7, 0, 7, 0, 0, 0, 0, 7]);
  });

  it('foresee the rest days of a schedule that has none', () => {
    const week = suggest(benchDays(1), { schedule: Array(7).fill(legDay) });
    expect(week.filter((day) => day.rest).map((day) => day.date)).toEqual([
      '2024-03-16',
      '2024-03-20',
    ]);
  });

  it('expect the schedule to be followed in the week ahead', () => {
    const week = suggest([], { schedule: Array(7).fill({ rest: true }).with(4, legDay) });
    const legsDue = week.filter((day) => day.groups.includes('legs')).map((day) => day.date);
    expect(legsDue).toEqual([THURSDAY, '2024-03-15']);
  });
});

describe('a workout for the due groups', () => {
  it.each(['beginner', 'advanced'])(
    'has a catalogue staple for each group of a new %s',
    (level) => {
      const { label, exercises } = workoutForGroups(MUSCLE_GROUPS, { level, workouts: [] });
      expect(label).toBe('Full body');
      expect(exercises.flatMap(({ name }) => findExercise(name).muscleGroups).sort()).toEqual(
        MUSCLE_GROUPS.toSorted(),
      );
    },
  );

  it('prefers what the lifter last led with, unless that works another group too', () => {
    const workouts = [
      ago(20, { Squat: times(3) }),
      ago(9, { Deadlift: times(3), 'hack squat': times(3, set(80, 8)), 'Leg Curl': times(3) }),
    ];
    expect(workoutForGroups(['legs'], { level: 'beginner', workouts })).toEqual({
      label: 'Legs',
      exercises: [{ name: 'Hack Squat', sets: 4, reps: '8' }],
    });
  });
});
