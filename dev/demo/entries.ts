import { BODY_SITES, roundTo, type BodyEntry, type CardioEntry } from '@midfoot/shared';
import { atHour, type DiaryDay } from './diary';

/** A short run on Wednesdays, and a long run or a ride on Sundays. */
export function cardioOn({ date, weekday, yearsIn, chance }: DiaryDay): CardioEntry[] {
  const isLong = weekday === 7;
  if ((weekday !== 3 && !isLong) || chance.happens('missed cardio', 0.12)) return [];

  const fitness = 1 - Math.exp(-yearsIn);
  const isRide = isLong && chance.happens('a ride', 0.2);
  const runKm = isLong ? 7 + fitness * 6 : 5;
  const distanceKm = roundTo((isRide ? 32 : runKm) * chance.between('distance', 0.85, 1.2), 1);
  const runPace = 6.1 - fitness * 1.3 + (isLong ? 0.5 : 0);
  const pace = (isRide ? 2.4 : runPace) * chance.between('pace', 0.96, 1.04);
  return [
    {
      id: chance.uuid('cardio'),
      updatedAt: atHour(date, 9),
      date,
      type: isRide ? 'bike' : 'run',
      durationMin: Math.round(distanceKm * pace * 60) / 60,
      distanceKm,
      avgHr: Math.round(chance.between('heart rate', 138, 152) + (isLong ? 0 : 10)),
    },
  ];
}

/** Centimetres at 78 kg, and those that each further kilogram adds. */
const BUILD = {
  chest: [99, 0.8],
  waist: [81, 0.45],
  hips: [96, 0.4],
  arm: [35, 0.4],
  thigh: [56, 0.6],
  neck: [38, 0.2],
} as const;

/** A weigh-in on about half the days, with the tape out every fourth Monday. */
export function bodyEntriesOn({ date, weekday, weeksAgo, yearsIn, chance }: DiaryDay): BodyEntry[] {
  const usesTape = weekday === 1 && weeksAgo % 4 === 1;
  if (!usesTape && chance.happens('no weigh-in', 0.5)) return [];

  // A slow gain, under a bulk and a cut every eight months.
  const gainedKg = 4 * Math.log1p(yearsIn) - 1.2 * Math.sin(yearsIn * 3 * Math.PI);
  const measurements = (usesTape ? BODY_SITES : []).map((site) => {
    const [cm, cmPerKg] = BUILD[site];
    return { site, cm: roundTo(cm + gainedKg * cmPerKg + chance.between(site, -0.3, 0.3), 1) };
  });
  const weightKg = roundTo(78 + gainedKg + chance.between('water', -0.5, 0.5), 1);
  return [{ id: chance.uuid('body'), updatedAt: atHour(date, 7), date, weightKg, measurements }];
}
