import { scaleLinear } from 'd3-scale';
import { formatDay } from '../../dates';
import {
  BALANCED_SETS,
  hasCountedSet,
  muscleStatus,
  muscleVolume,
  muscleWeek,
} from '../../training';
import { capitalize, countOf, dotted, formatNumber, roundTo } from '../../units';
import { daysIn } from '../charts/periods';
import { markup } from '../markup';
import { table } from '../parts/table';
import { note, section } from '../parts/text';
import type { Sources } from '../sources';
import type { Chapter } from './chapter';

const TONES = { neglected: 'caution', balanced: 'accent', overworked: 'bad' };
const BAR_WIDTH = 280;
const MOST_EXERCISES = 4;

function weeklySets({ workouts, ever, custom, to }: Sources, since: string) {
  const weeks = Math.max(1, daysIn({ from: since, to }) / 7);
  const lastWeek = muscleWeek(ever.workouts, to, custom);
  return muscleVolume(workouts, custom).map((volume, index) => {
    const perWeek = roundTo(volume.sets / weeks, 1);
    return {
      ...volume,
      perWeek,
      status: muscleStatus(perWeek),
      lately: lastWeek[index]?.sets ?? 0,
    };
  });
}
type Groups = ReturnType<typeof weeklySets>;

function balance(groups: Groups) {
  const { least, most } = BALANCED_SETS;
  const widest = Math.max(most + least, ...groups.map(({ perWeek }) => perWeek));
  const x = scaleLinear([0, widest], [0, BAR_WIDTH]);
  const bar = ({ perWeek, status }: Groups[number]) => markup`<svg width="${BAR_WIDTH}" height="28">
    <rect x="${x(least)}" width="${x(most - least)}" height="28" style="fill:var(--tint)"/>
    <rect y="9" width="${x(perWeek)}" height="10" rx="3" class="${TONES[status]}" fill="currentColor"/>
  </svg>`;
  return table(groups, [
    { title: 'Group', text: ({ group }) => capitalize(group) },
    { title: '', width: BAR_WIDTH, cell: bar },
    { title: 'Average', width: 60, cell: ({ perWeek }) => markup`<b>${perWeek}</b>` },
    {
      title: 'Balance',
      width: 92,
      cell: ({ status }) => markup`<span class="${TONES[status]}">${capitalize(status)}</span>`,
    },
    { title: 'Last 7 days', width: 88, cell: ({ lately }) => countOf(lately, 'set') },
  ]);
}

function describeExercises({ exercises }: Groups[number]) {
  const named = exercises.slice(0, MOST_EXERCISES);
  const others = exercises.length - named.length;
  const parts = named.map(({ name, sets }) => `${name} (${formatNumber(sets)})`);
  return dotted(...parts, others > 0 && `${others}\u00A0more`) || 'None';
}

export const muscles: Chapter = {
  title: 'Muscles',
  about: 'Where the sets went',
  write(sources) {
    const { workouts, ever, from, to } = sources;
    const first = workouts.find(hasCountedSet);
    if (!first) return [];
    // The weeks before a lifter's first workout were not neglect.
    const since = ever.workouts.some(({ date }) => date < from) ? from : first.date;
    const groups = weeklySets(sources, since);
    const band = `The shaded band is balanced: ${BALANCED_SETS.least} to ${BALANCED_SETS.most} sets`;
    return [
      ...section('Sets a week', band, balance(groups)),
      note(
        `Averaged from ${formatDay(since)} to ${formatDay(to)}. A set counts once for each group that it trains.`,
      ),
      ...section(
        'The exercises behind them',
        false,
        table(groups, [
          { title: 'Group', width: 96, align: 'start', cell: ({ group }) => capitalize(group) },
          { title: 'Exercises and their sets', text: describeExercises },
          { title: 'Sets', width: 60, cell: ({ sets }) => markup`<b>${formatNumber(sets)}</b>` },
        ]),
      ),
    ];
  },
};
