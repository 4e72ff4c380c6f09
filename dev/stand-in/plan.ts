import type { PlanBrief, PlanDraft } from '@midfoot/api/ai';
import { listOf, type PlanExercise } from '@midfoot/shared';
import { paragraph, signed } from './wording';

/** Each ends with an exercise that needs no equipment. */
const MOVEMENTS = {
  squat: ['Squat', 'Goblet Squat', 'Leg Press', 'Bodyweight Squat'],
  hinge: ['Deadlift', 'Dumbbell Romanian Deadlift', 'Kettlebell Swing', 'Glute Bridge'],
  lunge: ['Bulgarian Split Squat', 'Barbell Lunge', 'Lunge'],
  push: ['Bench Press', 'Dumbbell Bench Press', 'Machine Chest Press', 'Push-Up'],
  press: ['Overhead Press', 'Dumbbell Shoulder Press', 'Kettlebell Press', 'Pike Push-Up'],
  row: ['Barbell Row', 'Dumbbell Row', 'Seated Cable Row', 'Band Row', 'Inverted Row'],
  pull: ['Lat Pulldown', 'Pull-Up', 'Dumbbell Pullover', 'Superman'],
  curl: ['Dumbbell Curl', 'Barbell Curl', 'Cable Curl', 'Band Curl', 'Side Plank'],
  extension: ['Triceps Pushdown', 'Dumbbell Triceps Extension', 'Close-Grip Push-Up'],
  core: ['Plank'],
};
type Movement = keyof typeof MOVEMENTS;

const DAYS = {
  'Full body A': ['squat', 'push', 'row', 'curl', 'core'],
  'Full body B': ['hinge', 'press', 'pull', 'lunge', 'extension'],
  'Full body C': ['squat', 'press', 'row', 'push', 'core'],
  'Lower A': ['squat', 'hinge', 'lunge', 'core'],
  'Upper A': ['push', 'row', 'press', 'curl'],
  'Lower B': ['hinge', 'squat', 'lunge', 'core'],
  'Upper B': ['press', 'pull', 'push', 'extension'],
  Push: ['push', 'press', 'extension', 'core'],
  Pull: ['row', 'pull', 'curl', 'core'],
} satisfies Record<string, Movement[]>;

const FULL_BODY = ['Full body A', 'Full body B', 'Full body C'] as const;
const SPLIT = ['Upper A', 'Lower A', 'Upper B', 'Lower B', 'Push', 'Pull'] as const;

function prescribe(brief: PlanBrief, choices: string[], isMain: boolean): PlanExercise[] {
  const [exercise] = choices.flatMap((name) => brief.exercises.filter((e) => e.name === name));
  if (!exercise) return [];
  const heavy = isMain && /strength|strong|power/i.test(brief.goal);
  const reps = { timed: '30 s', weighted: heavy ? '5' : '8-12', bodyweight: '8-15', assisted: '8' };
  const sets = isMain && brief.lifter.level !== 'beginner' ? 4 : 3;
  return [{ name: exercise.name, sets, reps: reps[exercise.loadKind] }];
}

export function draftPlan(brief: PlanBrief): PlanDraft {
  const { daysPerWeek, neglectedGroups, recurringFaults } = brief;
  const week = daysPerWeek <= FULL_BODY.length ? FULL_BODY : SPLIT;
  const days = week.slice(0, daysPerWeek).map((label) => ({
    label,
    exercises: DAYS[label].flatMap((movement, at) => prescribe(brief, MOVEMENTS[movement], at < 2)),
  }));
  const firstDay = days[0]?.exercises ?? [];
  const unplanned = recurringFaults
    .flatMap((fault) => fault.correctives)
    .filter((name) => !firstDay.some((exercise) => exercise.name === name));
  const [corrective] = prescribe(brief, unplanned, false);
  if (corrective) firstDay.push(corrective);
  return {
    days,
    rationale: signed(
      paragraph(
        `A ${daysPerWeek}-day ${week === SPLIT ? 'split' : 'full-body week'} built from your equipment.`,
        neglectedGroups.length > 0 && `Your ${listOf(neglectedGroups)} had little work last week.`,
        corrective && `${corrective.name} answers a fault that keeps showing in your form checks.`,
        'Add weight or a rep once every set is complete.',
      ),
    ),
  };
}
