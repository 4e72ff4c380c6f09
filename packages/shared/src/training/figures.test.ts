import { describe, expect, it } from 'vitest';
import { shiftDay } from '../dates';
import {
  bodySeries,
  cardioTotals,
  changeOver,
  changePerWeek,
  formatPace,
  formScoresByLift,
  isUnlikelyBodyValue,
  runningBests,
  trendOf,
  weeklyDistance,
} from '.';

describe('body figures', () => {
  const series = (...pairs) =>
    pairs.map(([offset, value]) => ({ date: shiftDay('2023-06-12', offset), value }));

  it('keep one value a day, on the day that it was logged for', () => {
    const entry = (date, updatedAt, weightKg, measurements = []) => ({
      id: updatedAt,
      date,
      updatedAt,
      weightKg,
      measurements,
    });
    const entries = [
      entry('2023-06-12', '2023-06-13T06:00:00.000Z', 81),
      entry('2023-06-12', '2023-06-13T06:30:00.000Z', undefined, [{ site: 'waist', cm: 84 }]),
      entry('2023-06-12', '2023-06-12T15:00:00.000Z', 80),
      entry('2023-06-01', '2023-06-20T15:00:00.000Z', 82),
    ];
    expect(bodySeries(entries, 'weight')).toEqual(series([-11, 82], [0, 81]));
    expect(bodySeries(entries, 'waist')).toEqual(series([0, 84]));
  });

  it("have a trend that shrugs off one day's swing and believes a reading after a gap", () => {
    const [first, swing, afterGap] = trendOf(series([0, 80], [1, 82], [120, 75]));
    expect(first.value).toBe(80);
    expect(swing.value).toBeCloseTo(80.19, 2);
    expect(afterGap.value).toBeCloseTo(75, 2);
  });

  it('measure change by time, not by the number of readings', () => {
    const cut = series([0, 80], [1, 79.9], [2, 79.8], [30, 77]);
    expect(changePerWeek(cut)).toBeCloseTo(-0.7);
    expect(changeOver(cut)).toBe(-3);
    expect(changePerWeek(cut.slice(0, 3))).toBeNull();
    expect(changeOver(cut.slice(0, 1))).toBeNull();
  });

  it.each([
    [82, undefined, false],
    [820, undefined, true],
    [180, 82, true],
    [262, 260, false],
  ])('query %d kg after %s: %s', (value, previous, expected) => {
    expect(isUnlikelyBodyValue('weight', value, previous)).toBe(expected);
  });
});

describe('cardio figures', () => {
  const cardio = (date, distanceKm, durationMin, type = 'run') => ({
    id: date,
    date,
    type,
    distanceKm,
    durationMin,
  });

  it.each([
    ['run', 5, 24.5, 'kg', '4:54 /km'],
    ['run', 5, 24.5, 'lb', '7:53 /mi'],
    ['run', 1, 4.999, 'kg', '5:00 /km'],
    ['row', 2, 8, 'lb', '2:00 /500 m'],
    ['bike', 30, 60, 'lb', '18.6 mph'],
    ['run', undefined, 30, 'kg', null],
    ['run', 5, 0, 'kg', null],
  ])('give the pace of a %s of %s km in %d min (%s)', (type, km, minutes, units, expected) => {
    expect(formatPace(cardio('', km, minutes, type), units)).toBe(expected);
  });

  const log = [
    cardio('2024-03-04', 5, 25),
    cardio('2024-03-10', 12, 70),
    cardio('2024-03-18', 0.2, 0.5),
    cardio('2024-03-19', undefined, 20),
  ];

  it('total by weeks from Monday, with the empty ones', () => {
    expect(weeklyDistance(log, '2024-03-04', '2024-03-20', 'kg')).toEqual([
      { date: '2024-03-04', value: 17 },
      { date: '2024-03-11', value: 0 },
      { date: '2024-03-18', value: 0.2 },
    ]);
    expect(cardioTotals(log)).toEqual({ sessions: 4, durationMin: 115.5, distanceKm: 17.2 });
  });

  it('give no running best to a ride or a sprint', () => {
    const bests = runningBests([...log, cardio('2024-03-20', 40, 80, 'bike')]);
    expect(bests).toEqual({ longest: log[1], fastest: log[0] });
  });
});

it('lists form scores by lift, with estimates marked', () => {
  const check = (date, liftType, status, score?, scoreSource?) => ({
    id: date,
    createdAt: date,
    date,
    liftType,
    status,
    score,
    scoreSource,
  });
  const byLift = formScoresByLift([
    check('2024-03-03', 'squat', 'done', 68, 'estimated'),
    check('2024-03-02', 'bench', 'failed'),
    check('2024-03-01', 'squat', 'done', 0, 'measured'),
  ]);
  expect(byLift).toMatchObject([
    {
      liftType: 'squat',
      scores: [
        { value: 0, estimated: false },
        { value: 68, estimated: true },
      ],
    },
  ]);
});
