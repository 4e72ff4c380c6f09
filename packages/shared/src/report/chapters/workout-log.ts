import type { Workout } from '../../contracts';
import { formatDay } from '../../dates';
import { describeSet, workoutTitle } from '../../logging';
import { hasCountedSet, isCountedSet, liftOf, workoutTotals } from '../../training';
import { dotted, formatNumber, weight } from '../../units';
import { table } from '../parts/table';
import { latest, section, shownOf } from '../parts/text';
import type { Sources } from '../sources';
import type { Chapter } from './chapter';

const MOST_WORKOUTS = 31;

/** Each exercise with its hardest set: the most load, or the least help, and then the most reps. */
function topSets({ exercises }: Workout, { custom, units }: Sources) {
  const parts = exercises.map(({ name, sets }) => {
    const lift = liftOf(name, custom);
    const sign = lift.loadKind === 'assisted' ? -1 : 1;
    const [top] = sets
      .filter(isCountedSet)
      .sort(
        (a, b) =>
          sign * (b.weightKg - a.weightKg) ||
          b.reps - a.reps ||
          (b.seconds ?? 0) - (a.seconds ?? 0),
      );
    return (
      top && `${lift.name} ${describeSet(top, lift.loadKind, units).replaceAll(' ', '\u00A0')}`
    );
  });
  return dotted(...parts);
}

export const workoutLog: Chapter = {
  title: 'Workout log',
  about: 'Top sets and notes, newest first',
  write(sources) {
    const { custom, units } = sources;
    const workouts = sources.workouts.filter(hasCountedSet);
    if (!workouts.length) return [];
    const shown = latest(workouts, MOST_WORKOUTS).map((workout) => ({
      ...workout,
      ...workoutTotals(workout, custom),
    }));
    return section(
      'Workouts',
      shownOf('latest', shown, workouts),
      table(shown, [
        { title: 'Date', width: 88, align: 'start', cell: ({ date }) => formatDay(date) },
        {
          title: 'Workout',
          text: (workout) => workoutTitle(workout, custom),
          details: (workout) => [topSets(workout, sources), workout.notes && `“${workout.notes}”`],
        },
        { title: 'Sets', width: 36, cell: ({ sets }) => formatNumber(sets) },
        {
          title: 'Volume',
          width: 76,
          cell: ({ volumeKg }) => volumeKg && weight.format(volumeKg, units, 0),
        },
      ]),
    );
  },
};
