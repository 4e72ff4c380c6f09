import { CARDIO_TYPES, type CardioEntry, type Units } from '../../contracts';
import { formatClock, formatDay, formatMinutes } from '../../dates';
import { cardioTotals, formatPace, runningBests } from '../../training';
import { capitalize, distance, formatNumber } from '../../units';
import { barChart } from '../charts/bar-chart';
import { periodTotals } from '../charts/periods';
import { hero, stats, totalTime, type Figure } from '../parts/figures';
import { table } from '../parts/table';
import { latest, section, shownOf } from '../parts/text';
import type { Sources } from '../sources';
import type { Chapter } from './chapter';

const MOST_SESSIONS = 20;

type Effort = Pick<CardioEntry, 'durationMin' | 'distanceKm'>;

const effortColumns = (units: Units, time: (minutes: number) => string) => [
  { title: 'Time', width: 100, cell: ({ durationMin }: Effort) => time(durationMin) },
  {
    title: 'Distance',
    width: 100,
    cell: ({ distanceKm }: Effort) => distanceKm && distance.format(distanceKm, units),
  },
];

function overview({ cardio: entries, units }: Sources) {
  const { sessions, durationMin, distanceKm } = cardioTotals(entries);
  const { longest, fastest } = runningBests(entries);
  const time = { label: 'Time', value: totalTime(durationMin) };
  const figures: Figure[] = [{ label: 'Sessions', value: formatNumber(sessions) }];
  if (distanceKm) figures.push(time);
  if (longest?.distanceKm) {
    const length = distance.figure(longest.distanceKm, units);
    figures.push({ label: 'Longest run', ...length, remark: formatDay(longest.date) });
  }
  if (fastest) {
    const [value, unit] = formatPace(fastest, units)?.split(' ') ?? [];
    figures.push({ label: 'Best pace', value, unit, remark: formatDay(fastest.date) });
  }
  const main = distanceKm ? { label: 'Distance', ...distance.figure(distanceKm, units) } : time;
  return [hero(main), ...stats(figures)];
}

function overTime({ cardio: entries, units, ...range }: Sources) {
  const byDistance = entries.some(({ distanceKm }) => distanceKm);
  const totals = periodTotals(entries, range, ({ distanceKm = 0, durationMin }) =>
    byDistance ? distance.fromStored(distanceKm, units) : durationMin,
  );
  const title = `${byDistance ? 'Distance' : 'Time'} each ${totals.per}`;
  return section(title, byDistance ? distance.unit(units) : 'min', barChart(title, range, totals));
}

function byActivity({ cardio: entries, units }: Sources) {
  const activities = CARDIO_TYPES.map((type) => ({
    type,
    ...cardioTotals(entries.filter((entry) => entry.type === type)),
  })).filter(({ sessions }) => sessions);
  if (activities.length < 2) return [];
  return section(
    'By activity',
    false,
    table(activities, [
      { title: 'Activity', text: ({ type }) => capitalize(type) },
      { title: 'Sessions', width: 80, cell: ({ sessions }) => formatNumber(sessions) },
      ...effortColumns(units, formatMinutes),
    ]),
  );
}

function sessionList({ cardio: entries, units }: Sources) {
  const shown = latest(entries, MOST_SESSIONS);
  return section(
    'Sessions',
    shownOf('latest', shown, entries),
    table(shown, [
      { title: 'Date', width: 88, align: 'start', cell: ({ date }) => formatDay(date) },
      { title: 'Activity', text: ({ type }) => capitalize(type), details: ({ notes }) => [notes] },
      ...effortColumns(units, (minutes) => formatClock(minutes * 60)),
      { title: 'Pace', width: 100, cell: (entry) => formatPace(entry, units) },
    ]),
  );
}

export const cardio: Chapter = {
  title: 'Cardio',
  about: 'Distance, time and pace',
  write: (sources) =>
    sources.cardio.length
      ? [overview, overTime, byActivity, sessionList].flatMap((part) => part(sources))
      : [],
};
