import { describeInvalid, liftKey, planSchema, type PlanDay } from '@midfoot/shared';
import type { AiClient } from './ai-client';
import { AiError } from './ai-error';
import type { PlanBrief, PlanDraft } from './briefs';

const MAX_EXERCISES = 12;
const MAX_SETS = 10;

const daysSchema = planSchema.pick({ days: true });

function dayProblems({ label, exercises }: PlanDay, allowed: Map<string, string>): string[] {
  if (!exercises.length || exercises.length > MAX_EXERCISES) {
    return [`"${label}" has ${exercises.length} exercises.`];
  }
  return exercises.flatMap(({ name, sets }) => {
    if (!allowed.has(liftKey(name))) return `"${name}" is not an allowed exercise.`;
    return sets > MAX_SETS ? `"${name}" has too many sets.` : [];
  });
}

/** The draft with every exercise under its catalogue name, and whatever keeps it from being used. */
function review(draft: PlanDraft, brief: PlanBrief): { draft: PlanDraft; problems: string[] } {
  const { data, error } = daysSchema.safeParse({ days: draft.days });
  if (error) return { draft, problems: [describeInvalid(error)] };

  const allowed = new Map(brief.exercises.map(({ name }) => [liftKey(name), name]));
  const days = data.days.map(({ label, exercises }) => ({
    label,
    exercises: exercises.map((one) => ({
      ...one,
      name: allowed.get(liftKey(one.name)) ?? one.name,
    })),
  }));
  const problems = days.flatMap((day) => dayProblems(day, allowed));
  if (days.length !== brief.daysPerWeek) {
    problems.push(`The plan needs ${brief.daysPerWeek} days, not ${days.length}.`);
  }
  // The Schedule finds a plan's day by its label.
  if (new Set(days.map(({ label }) => label.toLowerCase())).size < days.length) {
    problems.push('Two days share a label.');
  }
  return { draft: { ...draft, days }, problems };
}

/** A plan of that many days, from the allowed exercises only. A faulty one gets one more ask. */
export async function checkedPlan(
  ai: AiClient,
  brief: PlanBrief,
  signal: AbortSignal,
): Promise<PlanDraft> {
  const result = review(await ai.generatePlan(brief, signal), brief);
  if (!result.problems.length) return result.draft;
  if (brief.rejected) throw new AiError('invalid', 'two plans failed their checks');
  return checkedPlan(ai, { ...brief, rejected: result }, signal);
}
