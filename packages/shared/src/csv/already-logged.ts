import { liftKey } from '../catalogue';
import type { BodyEntry, CardioEntry, Workout } from '../contracts';
import { shiftDay } from '../dates';
import { unlikelySet } from '../logging';
import { BODY_METRICS, bodyValue } from '../training';
import { differByTimeZone } from './readers/ids';
import type { Logs } from './reading';

interface Dated {
  id: string;
  date: string;
}

const sameTime = (a: Dated, b: Dated) => a.date === b.date || differByTimeZone(a.id, b.id);

const near = (a = 0, b = 0) => Math.abs(a - b) < 0.05;

const pairwise = <Item>(a: Item[], b: Item[], same: (a: Item, b: Item) => boolean) =>
  a.length === b.length && a.every((item, at) => b[at] && same(item, b[at]));

const sameWorkout = (a: Workout, b: Workout) =>
  sameTime(a, b) &&
  pairwise(
    a.exercises,
    b.exercises,
    (one, other) =>
      liftKey(one.name) === liftKey(other.name) &&
      pairwise(one.sets, other.sets, (x, y) => x.reps === y.reps && near(x.weightKg, y.weightKg)),
  );

const sameCardio = (a: CardioEntry, b: CardioEntry) =>
  sameTime(a, b) &&
  a.type === b.type &&
  near(a.durationMin, b.durationMin) &&
  near(a.distanceKm, b.distanceKm);

const sameBody = (a: BodyEntry, b: BodyEntry) =>
  a.date === b.date &&
  BODY_METRICS.every((metric) => near(bodyValue(a, metric), bodyValue(b, metric)));

/** Each logged entry stands for at most one of the file's, so two equal intervals stay two. */
function notLogged<Entry extends Dated>(
  inFile: readonly Entry[],
  logged: readonly Entry[],
  isSame: (a: Entry, b: Entry) => boolean,
): Entry[] {
  const idsOf = (entries: readonly Entry[]) => new Set(entries.map(({ id }) => id));
  const [fileIds, loggedIds] = [idsOf(inFile), idsOf(logged)];
  const unclaimed = new Map<string, Set<Entry>>();
  for (const entry of logged.filter(({ id }) => !fileIds.has(id))) {
    unclaimed.set(entry.date, (unclaimed.get(entry.date) ?? new Set<Entry>()).add(entry));
  }
  const claimsTwin = (entry: Entry) =>
    [0, -1, 1].some((days) => {
      const candidates = unclaimed.get(shiftDay(entry.date, days));
      const twin = [...(candidates ?? [])].find((candidate) => isSame(entry, candidate));
      return twin && candidates?.delete(twin);
    });
  return inFile.filter(
    (entry) => !loggedIds.has(entry.id) && !(unclaimed.size && claimsTwin(entry)),
  );
}

// An unlikely set that the log lacks was left out on purpose.
const likelySetCount = ({ exercises }: Workout) =>
  exercises.flatMap(({ sets }) => sets).filter((set) => !unlikelySet(set, 'kg')).length;

// By reps, since the unit of the weights may be still to be asked.
const setsOfLift = ({ exercises }: Workout, name: string) =>
  exercises
    .filter((exercise) => liftKey(exercise.name) === liftKey(name))
    .flatMap(({ sets }) => sets.map(({ reps }) => `${reps},`))
    .join('');

/** The workouts that went on after the export from which they were first imported. */
function grownSince(inFile: readonly Workout[], logged: readonly Workout[]): Workout[] {
  const unedited = new Map(logged.filter((one) => one.asImported).map((one) => [one.id, one]));
  return inFile.flatMap((whole) => {
    const part = unedited.get(whole.id);
    const hasGrown =
      part &&
      likelySetCount(whole) > likelySetCount(part) &&
      part.exercises.every(({ name }) =>
        setsOfLift(whole, name).startsWith(setsOfLift(part, name)),
      );
    return hasGrown ? { ...whole, importId: part.importId } : [];
  });
}

/** Leaves out what the log has: under the same id, or with the same figures at the same time. */
export const withoutAlreadyLogged = (file: Logs, logged: Logs): Logs => ({
  workouts: [
    ...grownSince(file.workouts, logged.workouts),
    ...notLogged(file.workouts, logged.workouts, sameWorkout),
  ],
  cardio: notLogged(file.cardio, logged.cardio, sameCardio),
  body: notLogged(file.body, logged.body, sameBody),
});
