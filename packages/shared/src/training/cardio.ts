import type { CardioEntry, Profile, Units } from '../contracts';
import { chronologically, formatClock } from '../dates';
import { distance, formatNumber } from '../units';
import { byDate, weeklyTotals } from './series';

type Effort = Pick<CardioEntry, 'durationMin' | 'distanceKm'>;

/** `null` without both a distance and a time. */
const paceMinPerKm = ({ durationMin, distanceKm }: Effort) =>
  durationMin && distanceKm ? durationMin / distanceKm : null;

/** As each sport says it: "4:54 /km" on foot, "2:05 /500 m" for rowing, "28.4 km/h" on a bike. */
export function formatPace(entry: Effort & Pick<CardioEntry, 'type'>, units: Units): string | null {
  const pace = paceMinPerKm(entry);
  if (pace === null) return null;
  if (entry.type === 'row') return `${formatClock(pace * 30)} /500 m`;
  if (entry.type === 'bike') {
    const speed = formatNumber(distance.fromStored(60 / pace, units));
    return `${speed} ${units === 'lb' ? 'mph' : 'km/h'}`;
  }
  return `${formatClock(pace * 60 * distance.toStored(1, units))} /${distance.unit(units)}`;
}

export function cardioTotals(entries: readonly Effort[]) {
  return {
    sessions: entries.length,
    durationMin: entries.reduce((total, entry) => total + entry.durationMin, 0),
    distanceKm: entries.reduce((total, entry) => total + (entry.distanceKm ?? 0), 0),
  };
}

/** The distance in each week of the range, in the lifter's unit. */
export const weeklyDistance = (
  entries: readonly CardioEntry[],
  from: string,
  to: string,
  units: Units,
) => weeklyTotals(entries, from, to, (entry) => distance.fromStored(entry.distanceKm ?? 0, units));

const isRunning = (discipline: string) => /^run/i.test(discipline);

export const isRunner = (profile: Profile | undefined) =>
  profile?.disciplines.some(isRunning) ?? false;

export const isOnlyRunner = (profile: Profile | undefined) =>
  !!profile?.disciplines.length && profile.disciplines.every(isRunning);

/** A sprint would otherwise hold the best pace for good. */
const SHORTEST_PACED_RUN_KM = 1;

/** The longest run and the one with the best pace. A tie stays with the earlier. */
export function runningBests(entries: readonly CardioEntry[]) {
  const runs = entries
    .filter((entry) => entry.type === 'run')
    .sort((a, b) => byDate(a, b) || chronologically(a.id, b.id));
  let longest: CardioEntry | undefined;
  let fastest: CardioEntry | undefined;
  let bestPace = Infinity;
  for (const run of runs) {
    const km = run.distanceKm ?? 0;
    if (km > (longest?.distanceKm ?? 0)) longest = run;
    const pace = paceMinPerKm(run) ?? Infinity;
    if (km >= SHORTEST_PACED_RUN_KM && pace < bestPace) {
      fastest = run;
      bestPace = pace;
    }
  }
  return { longest, fastest };
}
