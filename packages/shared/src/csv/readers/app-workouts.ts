import { findExercise } from '../../catalogue';
import type { CardioEntry, Workout, WorkoutExercise, WorkoutSet } from '../../contracts';
import { unlikelyCardio, unlikelySet } from '../../logging';
import type { Moment } from '../cells/moments';
import { oncePerText } from '../cells/text';
import { readCardioName } from '../names/cardio-names';
import { matchName } from '../names/match-name';
import { suggestMuscleGroups } from '../names/suggest-traits';
import type { Logs } from '../reading';
import { idMaker } from './ids';
import { quote, type Row, type RowReader, SkippedRow } from './row';
import { noteMissingFigures, readMark, readSet } from './sets';
import { addNote, MOST, readExerciseName, WorkoutDraft } from './workout-draft';

/** A shorter distance under a name that we don't know is taken for a carry or a sled push. */
const SHORTEST_CARDIO_KM = 0.5;

/** Reads another app's export: a row for each set, with cardio, notes and rest timers among them. */
export class AppWorkoutReader implements RowReader {
  private readonly drafts = new Map<string, WorkoutDraft>();
  private readonly cardio: { entry: CardioEntry; during: Workout }[] = [];
  /** Exercises whose every set so far has a letter for its number. */
  private readonly lettered = new Set<WorkoutExercise>();
  private readonly makeId = idMaker();
  private readonly matchName = oncePerText(matchName);
  private readonly readCardioName = oncePerText(readCardioName);
  private readonly readMark = oncePerText(readMark);

  read(row: Row): void {
    const moment = row.date();
    const mark = this.readMark(row.cell('setType') || row.cell('setOrder'));
    const { seconds, distanceKm, rpe, ...figures } = readSet(row);
    // These apps write 0 for a figure that was not logged.
    const set: WorkoutSet = {
      ...figures,
      ...(rpe && { rpe }),
      ...(seconds && { seconds }),
      ...(distanceKm && { distanceKm }),
    };

    const isRestOrNote =
      mark === 'word' && !row.cell('setType') && !set.weightKg && !set.reps && !distanceKm;
    if (isRestOrNote) {
      const draft = this.draftOf(row, moment);
      if (row.cell('notes')) this.exerciseOf(row, draft, readExerciseName(row));
      return;
    }
    const name = readExerciseName(row);
    if (this.isCardio(row, name, set)) this.addCardio(row, moment, name, set);
    else this.addSet(row, moment, set.weightKg < 0 ? this.assisted(row, name) : name, set, mark);
  }

  finish(): Partial<Logs> {
    const sessions = [...this.drafts.values()].map(({ workout }) => workout);
    for (const workout of sessions) {
      // A note row about a run leaves an exercise with a note and no sets.
      const strays = workout.exercises.filter(({ sets }) => !sets.length);
      workout.exercises = workout.exercises.filter(({ sets }) => sets.length);
      appendNotes(
        workout,
        strays.map(({ name, notes }) => notes && `${name}: ${notes}`),
      );
    }
    for (const { entry, during } of this.cardio) {
      if (!during.exercises.length) appendNotes(entry, [during.notes]);
    }
    return {
      workouts: sessions.filter(({ exercises }) => exercises.length),
      cardio: this.cardio.map(({ entry }) => entry),
    };
  }

  private draftOf(row: Row, moment: Moment): WorkoutDraft {
    const title = row.text('title');
    const key = `${moment.instant} ${row.cell('workoutNumber')} ${title}`;
    let draft = this.drafts.get(key);
    if (!draft) {
      const endedAt = readEnd(row, moment);
      draft = new WorkoutDraft({
        id: this.makeId('workout', moment),
        updatedAt: moment.instant,
        date: moment.day,
        startedAt: moment.instant,
        ...(endedAt && { endedAt }),
        ...(title && { title: row.fit(title, MOST.title) }),
        exercises: [],
      });
      this.drafts.set(key, draft);
    }
    addNote(draft.workout, row.text('workoutNotes'), row);
    return draft;
  }

  private exerciseOf(row: Row, draft: WorkoutDraft, name: string): WorkoutExercise {
    const exercise = draft.exercise(name, () => {
      const { exercise: known, note } = this.matchName(name);
      return {
        name: known?.name ?? name,
        muscleGroups: known?.muscleGroups ?? suggestMuscleGroups(name, row.cell('category')),
        ...(note && { notes: note }),
      };
    });
    addNote(exercise, row.text('notes'), row);
    return exercise;
  }

  private addSet(
    row: Row,
    moment: Moment,
    name: string,
    set: WorkoutSet,
    mark: ReturnType<typeof readMark>,
  ): void {
    set.weightKg = Math.abs(set.weightKg);
    if (mark === 'warm-up') set.warmup = true;
    if (!row.stays((units) => unlikelySet(set, units))) return;
    const draft = this.draftOf(row, moment);
    const exercise = this.exerciseOf(row, draft, name);

    // In any language, the lettered sets before set 1 are warm-ups.
    if (mark === 'letter' && !exercise.sets.length) this.lettered.add(exercise);
    if (mark !== 'letter' && this.lettered.delete(exercise) && mark === 'numbered') {
      for (const earlier of exercise.sets) earlier.warmup = true;
    }
    draft.addSet(exercise, set);
    noteMissingFigures(row, set, this.matchName(name).exercise);
  }

  /** A negative weight is help, so a pull-up at −20 kg is an assisted pull-up. */
  private assisted(row: Row, name: string): string {
    const { exercise } = this.matchName(name);
    if (exercise?.loadKind === 'weighted') row.refuse('weight', 'is negative');
    if (exercise?.loadKind === 'assisted' || /assist/i.test(name)) return name;
    const assisted = `Assisted ${exercise?.name ?? name}`.slice(0, MOST.name);
    return findExercise(assisted)?.name ?? assisted;
  }

  private isCardio(
    row: Row,
    name: string,
    { weightKg, reps, seconds, distanceKm = 0 }: WorkoutSet,
  ) {
    if (weightKg || reps) return false;
    const isLift = Boolean(this.matchName(name).exercise);
    if (this.readCardioName(name).isCertain) return !isLift || Boolean(seconds || distanceKm);
    return !isLift && (distanceKm >= SHORTEST_CARDIO_KM || /^cardio$/i.test(row.cell('category')));
  }

  private addCardio(
    row: Row,
    moment: Moment,
    name: string,
    { seconds = 0, distanceKm }: WorkoutSet,
  ): void {
    if (!seconds && !distanceKm) throw new SkippedRow(`${quote(name)} has no time or distance.`);
    const { type } = this.readCardioName(name);
    const entry: CardioEntry = {
      id: this.makeId(type, moment),
      updatedAt: moment.instant,
      date: moment.day,
      type,
      durationMin: seconds / 60,
      ...(distanceKm && { distanceKm }),
    };
    if (seconds && !row.stays((units) => unlikelyCardio(entry, units))) return;
    if (!/^(running|cycling|rowing|walking)$/i.test(name)) addNote(entry, name, row);
    addNote(entry, row.text('notes'), row);
    this.cardio.push({ entry, during: this.draftOf(row, moment).workout });
  }
}

function appendNotes(owner: { notes?: string }, more: (string | undefined)[]): void {
  const notes = [owner.notes, ...more].filter(Boolean).join('\n');
  if (notes) owner.notes = notes.slice(0, MOST.notes);
}

/** A length that cannot be read costs the workout its end time, not its sets. */
function readEnd(row: Row, { instant }: Moment): string | undefined {
  try {
    const lengthMs = (row.time('duration') ?? 0) * 1000;
    const end =
      row.moment('endedAt')?.instant ?? new Date(Date.parse(instant) + lengthMs).toISOString();
    return end > instant ? end : undefined;
  } catch (fault) {
    if (!(fault instanceof SkippedRow)) throw fault;
    row.noteIncomplete(`${fault.reason} The workout comes without its length.`);
    return undefined;
  }
}
