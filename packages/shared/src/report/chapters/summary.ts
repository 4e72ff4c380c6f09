import { shiftDay } from '../../dates';
import {
  cardioTotals,
  datedWithin,
  hasCountedSet,
  totalPoints,
  trainingTotals,
} from '../../training';
import { countOf, formatChange, formatNumber, weight } from '../../units';
import { barChart } from '../charts/bar-chart';
import {
  calendar,
  calendarKey,
  MOST_CALENDAR_YEARS,
  yearsOf,
  type DayKind,
} from '../charts/calendar';
import { daysIn } from '../charts/periods';
import { volumeByPeriod } from '../charts/volume';
import { markup } from '../markup';
import { hero, stats, totalTime } from '../parts/figures';
import { highlights } from '../parts/highlights';
import { section } from '../parts/text';
import type { Sources } from '../sources';
import type { Chapter } from './chapter';

/** Only for a lifter who was already logging when the stretch before this one began. */
function versusBefore(volumeKg: number, { ever, custom, ...range }: Sources) {
  const days = daysIn(range);
  const start = shiftDay(range.from, -days);
  const earlier = datedWithin(ever.workouts, start, shiftDay(range.from, -1));
  const before = trainingTotals(earlier, custom).volumeKg;
  if (!before || !ever.workouts.some(({ date }) => date <= start)) return undefined;
  return `${formatChange((volumeKg / before - 1) * 100, 0)}% on the ${countOf(days, 'day')} before`;
}

const trainingDays = ({ workouts, cardio }: Sources) =>
  new Map<string, DayKind>([
    ...cardio.map(({ date }) => [date, 'cardio'] as const),
    ...workouts.filter(hasCountedSet).map(({ date }) => [date, 'lifting'] as const),
  ]);

function consistency(sources: Sources, days: Map<string, DayKind>) {
  const isCut = yearsOf(sources).length > MOST_CALENDAR_YEARS;
  return section(
    'Training days',
    [
      isCut && markup`<span>The latest ${MOST_CALENDAR_YEARS} calendar years</span>`,
      calendarKey('lifting', 'Lifting'),
      calendarKey('cardio', 'Cardio only'),
    ],
    days.size ? calendar(sources, (day) => days.get(day) ?? 'rest') : [],
  );
}

export const summary: Chapter = {
  title: 'Summary',
  about: 'The range at a glance',
  write(sources) {
    const { workouts, cardio, analyses, personalRecords, pointEvents, custom, units } = sources;
    const days = trainingDays(sources);
    if (!days.size && !pointEvents.length) return [];
    const totals = trainingTotals(workouts, custom);
    const volume = volumeByPeriod(sources);
    const volumeTitle = `Volume each ${volume.per}`;

    return [
      hero(
        totals.volumeKg
          ? {
              label: 'Volume lifted',
              ...weight.figure(totals.volumeKg, units, 0),
              remark: versusBefore(totals.volumeKg, sources),
            }
          : { label: 'Sessions', value: formatNumber(totals.workouts + cardio.length) },
      ),
      ...stats([
        {
          label: 'Active days',
          value: formatNumber(days.size),
          unit: `of ${formatNumber(daysIn(sources))}`,
        },
        { label: 'Workouts', value: formatNumber(totals.workouts) },
        { label: 'Sets', value: formatNumber(totals.sets) },
        { label: 'Reps', value: formatNumber(totals.reps) },
        { label: 'Personal records', value: formatNumber(personalRecords.length), tone: 'gold' },
        { label: 'Form checks', value: formatNumber(analyses.length) },
        { label: 'Cardio', value: totalTime(cardioTotals(cardio).durationMin) },
        { label: 'Points earned', value: formatNumber(totalPoints(pointEvents)) },
      ]),
      ...section('Best of the range', false, highlights(sources)),
      ...section(volumeTitle, weight.unit(units), barChart(volumeTitle, sources, volume)),
      ...consistency(sources, days),
    ];
  },
};
