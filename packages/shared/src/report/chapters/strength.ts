import { exerciseForLift } from '../../catalogue';
import { LIFT_TYPES, type WorkoutExercise } from '../../contracts';
import { formatDay } from '../../dates';
import { describeSet } from '../../logging';
import { datedWithin, gainSince, liftHistories, liftOf, workoutTotals } from '../../training';
import { dotted, formatNumber, oneRepMax, weight } from '../../units';
import { smallCharts } from '../charts/line-chart';
import { markup } from '../markup';
import { hero } from '../parts/figures';
import { table } from '../parts/table';
import { latest, section, shownOf } from '../parts/text';
import type { Sources } from '../sources';
import type { Chapter } from './chapter';

const MOST = { charts: 8, lifts: 24, records: 24, exercises: 15 };

/** The lifts trained in the range, strongest first, as their histories stood on its last day. */
function trainedLifts({ ever, custom, from, to }: Sources) {
  const untilThen = ever.workouts.filter(({ date }) => date <= to);
  return liftHistories(untilThen, custom)
    .map((lift) => ({
      ...lift,
      gainKg: gainSince(lift, from),
      sessions: datedWithin(lift.sessions, from, to),
    }))
    .filter(({ sessions }) => sessions.length);
}
type Lifts = ReturnType<typeof trainedLifts>;

function biggestGain(lifts: Lifts, { units }: Sources) {
  const [lift] = [...lifts].sort((a, b) => b.gainKg - a.gainKg);
  if (!lift?.gainKg) return [];
  const remark = `${lift.name}, to ${oneRepMax.format(lift.best.est1RM, units)}`;
  const gain = oneRepMax.change(lift.gainKg, units);
  return [hero({ label: 'Biggest gain in estimated 1RM', ...gain, remark, tone: 'gold' })];
}

function trends(lifts: Lifts, sources: Sources) {
  const { units } = sources;
  const mainNames = LIFT_TYPES.map((type) => exerciseForLift(type)?.name);
  const isMain = ({ name }: Lifts[number]) => Number(mainNames.includes(name));
  const charted = [...lifts]
    .sort((a, b) => isMain(b) - isMain(a) || b.sessions.length - a.sessions.length)
    .slice(0, MOST.charts);
  const charts = charted.map(({ name, best, sessions }) => ({
    title: name,
    figure: `PR ${oneRepMax.format(best.est1RM, units)}`,
    points: sessions.map((one) => ({ ...one, value: weight.fromStored(one.est1RM, units) })),
  }));
  const aside = dotted(shownOf('main', charted, lifts), 'A gold dot is a PR');
  return section('Estimated 1RM', aside, smallCharts(sources, charts));
}

function standingRecords(lifts: Lifts, { units, to }: Sources) {
  const shown = lifts.slice(0, MOST.lifts);
  return section(
    'Best lifts',
    dotted(shownOf('strongest', shown, lifts), `As they stood on ${formatDay(to)}`),
    table(shown, [
      { title: 'Lift', text: ({ name }) => name },
      { title: 'Best set', width: 104, cell: ({ best }) => describeSet(best, 'weighted', units) },
      {
        title: 'Est. 1RM',
        width: 80,
        cell: ({ best }) => markup`<b>${oneRepMax.format(best.est1RM, units)}</b>`,
      },
      {
        title: 'Gain in range',
        width: 92,
        cell: ({ gainKg }) => gainKg > 0 && oneRepMax.change(gainKg, units).value,
      },
      {
        title: 'Heaviest single',
        width: 106,
        cell: ({ heaviestSingle: single }) => single && weight.format(single.weightKg, units),
      },
    ]),
  );
}

function newRecords({ personalRecords, units }: Sources) {
  const shown = latest(personalRecords, MOST.records);
  return section(
    'PRs in this range',
    shownOf('latest', shown, personalRecords),
    table(shown, [
      { title: 'Date', width: 88, align: 'start', cell: ({ date }) => formatDay(date) },
      { title: 'Lift', text: ({ lift }) => lift },
      { title: 'Set', width: 110, cell: (record) => describeSet(record, 'weighted', units) },
      {
        title: 'Est. 1RM',
        width: 106,
        cell: ({ est1RM }) => markup`<b class="gold">${oneRepMax.format(est1RM, units)}</b>`,
      },
    ]),
  );
}

function mostTrained({ workouts, custom, units }: Sources) {
  const byLift = new Map<string, { name: string; exercises: WorkoutExercise[] }>();
  for (const exercise of workouts.flatMap(({ exercises }) => exercises)) {
    const { key, name } = liftOf(exercise.name, custom);
    if (!byLift.has(key)) byLift.set(key, { name, exercises: [] });
    byLift.get(key)?.exercises.push(exercise);
  }
  const all = Array.from(byLift.values(), (lift) => ({ ...lift, ...workoutTotals(lift, custom) }))
    .filter(({ sets }) => sets)
    .sort((a, b) => b.sets - a.sets);
  const shown = all.slice(0, MOST.exercises);
  return section(
    'Work by exercise',
    shownOf('top', shown, all),
    table(shown, [
      { title: 'Exercise', text: ({ name }) => name },
      { title: 'Sets', width: 80, cell: ({ sets }) => formatNumber(sets) },
      { title: 'Reps', width: 92, cell: ({ reps }) => reps && formatNumber(reps) },
      {
        title: 'Volume',
        width: 106,
        cell: ({ volumeKg }) => volumeKg && weight.format(volumeKg, units, 0),
      },
    ]),
  );
}

export const strength: Chapter = {
  title: 'Strength and PRs',
  about: 'Each lift’s trend, best set and records',
  write(sources) {
    if (!sources.workouts.length) return [];
    const lifts = trainedLifts(sources);
    return [
      ...biggestGain(lifts, sources),
      ...trends(lifts, sources),
      ...standingRecords(lifts, sources),
      ...newRecords(sources),
      ...mostTrained(sources),
    ];
  },
};
