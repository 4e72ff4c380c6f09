import { LIFT_LABELS } from '../../contracts';
import { formatDay } from '../../dates';
import { workoutTitle } from '../../logging';
import { formatPace, formScores, runningBests, workoutTotals } from '../../training';
import { distance, oneRepMax, weight } from '../../units';
import { markup } from '../markup';
import type { Sources } from '../sources';
import { table } from './table';

/** The item with the highest amount above zero. A tie stays with the earlier. */
const highest = <Item>(items: readonly Item[], amountOf: (item: Item) => number) =>
  items.filter(amountOf).sort((a, b) => amountOf(b) - amountOf(a))[0];

/** A table of the range's best days. */
export function highlights({
  workouts,
  personalRecords,
  analyses,
  cardio,
  custom,
  units,
}: Sources) {
  const record = highest(personalRecords, ({ est1RM }) => est1RM);
  const workout = highest(
    workouts.map((one) => ({ ...one, ...workoutTotals(one, custom) })),
    ({ volumeKg }) => volumeKg,
  );
  const score = highest(formScores(analyses), ({ estimated, value }) => (estimated ? 0 : value));
  const run = runningBests(cardio).longest;

  const rows = [
    record && {
      what: 'Heaviest PR',
      name: record.lift,
      figure: `${oneRepMax.format(record.est1RM, units)} est. 1RM`,
      date: record.date,
    },
    workout && {
      what: 'Most volume',
      name: workoutTitle(workout, custom),
      figure: weight.format(workout.volumeKg, units, 0),
      date: workout.date,
    },
    score && {
      what: 'Best measured form',
      name: LIFT_LABELS[score.liftType],
      figure: `${score.value} of 100`,
      date: score.date,
    },
    run && {
      what: 'Longest run',
      name: formatPace(run, units) ?? '',
      figure: distance.format(run.distanceKm ?? 0, units),
      date: run.date,
    },
  ].flatMap((row) => row ?? []);

  return table(rows, [
    { title: 'Highlight', width: 161, align: 'start', cell: ({ what }) => what },
    { title: '', text: ({ name }) => name },
    { title: 'Result', width: 140, cell: ({ figure }) => markup`<b>${figure}</b>` },
    { title: 'Date', width: 100, cell: ({ date }) => formatDay(date) },
  ]);
}
