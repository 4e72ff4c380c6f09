import { findExercise } from '../../catalogue';
import { unlikelySet } from '../../logging';
import type { Logs } from '../reading';
import { idMaker } from './ids';
import type { Row, RowReader } from './row';
import { noteMissingFigures, readMark, readSet } from './sets';
import { addNote, MOST, readExerciseName, WorkoutDraft } from './workout-draft';

const DONE: Record<string, boolean> = { yes: true, true: true, no: false, false: false };

/** Reads our own workouts export back as it was: no name is matched and nothing becomes cardio. */
export class OwnWorkoutReader implements RowReader {
  private readonly drafts = new Map<string, WorkoutDraft>();
  private readonly makeId = idMaker();

  read(row: Row): void {
    // A workout without exercises, or an exercise without sets, has one row with those cells empty.
    const hasSet = Boolean(
      row.cell('reps') || row.cell('weight') || row.cell('seconds') || row.cell('distance'),
    );
    const name = hasSet || row.cell('exercise') ? readExerciseName(row) : undefined;
    const set = hasSet ? readOwnSet(row) : undefined;
    if (set && !row.stays((units) => unlikelySet(set, units))) return;

    const draft = this.draftOf(row);
    addNote(draft.workout, row.text('workoutNotes'), row);
    if (!name) return;
    const exercise = draft.exercise(`${row.cell('exerciseNumber')} ${name}`, () => ({
      name,
      muscleGroups:
        row
          .text('muscleGroups')
          .match(/[^\s|]([^|]{0,38}[^\s|])?/g)
          ?.slice(0, 12) ?? [],
    }));
    addNote(exercise, row.text('notes'), row);
    if (!set) return;
    draft.addSet(exercise, set);
    noteMissingFigures(row, set, findExercise(name));
  }

  finish(): Partial<Logs> {
    return { workouts: [...this.drafts.values()].map(({ workout }) => workout) };
  }

  private draftOf(row: Row): WorkoutDraft {
    const [moment, title] = [row.date(), row.text('title')];
    const key = row.cell('id') || `${moment.instant} ${title}`;
    let draft = this.drafts.get(key);
    if (!draft) {
      const startedAt = (row.moment('startedAt') ?? moment).instant;
      const endedAt = row.moment('endedAt')?.instant;
      draft = new WorkoutDraft({
        id: row.id() ?? this.makeId('workout', moment),
        updatedAt: startedAt,
        date: moment.day,
        startedAt,
        ...(endedAt && { endedAt }),
        ...(title && { title: row.fit(title, MOST.title) }),
        exercises: [],
      });
      this.drafts.set(key, draft);
    }
    return draft;
  }
}

function readOwnSet(row: Row) {
  const set = readSet(row);
  if (set.weightKg < 0) row.refuse('weight', 'is negative');
  if (row.cell('setType') && readMark(row.cell('setType')) === 'warm-up') set.warmup = true;
  const done = DONE[row.cell('done').toLowerCase()];
  if (typeof done === 'boolean') set.done = done;
  return set;
}
