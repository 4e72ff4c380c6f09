import { liftKey } from '../catalogue';
import { PLAN_LIMITS, type Plan, type PlanExercise } from '../contracts';

/** Those of `candidates` that `present` does not have under any name. */
export function missingFrom<Item extends { name: string }>(
  present: readonly { name: string }[],
  candidates: readonly Item[],
): Item[] {
  const lifts = new Set(present.map(({ name }) => liftKey(name)));
  return candidates.filter(({ name }) => !lifts.has(liftKey(name)));
}

/** The plan with exercises added to the end of one day. Those that it already has are skipped. */
export function addToPlanDay(plan: Plan, label: string, added: readonly PlanExercise[]): Plan {
  const prescriptions = added.map(({ name, sets, reps }) => ({ name, sets, reps }));
  return {
    ...plan,
    days: plan.days.map((day) => {
      if (day.label !== label) return day;
      const exercises = [...day.exercises, ...missingFrom(day.exercises, prescriptions)];
      return { ...day, exercises: exercises.slice(0, PLAN_LIMITS.exercisesPerDay) };
    }),
  };
}

/** The least that a prescription asks for: "8-12" is 8 reps, "30-45 s" is 30 seconds. */
export function readPrescription(reps: string): { reps?: number; seconds?: number } {
  const [, minutes, seconds] = /^\s*(\d+):(\d\d)/.exec(reps) ?? [];
  if (minutes) return { seconds: Number(minutes) * 60 + Number(seconds) };

  const [, least, unit = ''] =
    /^\s*(\d{1,4}(?:\.\d+)?)(?:\s*(?:[-–]|to)\s*[\d.]+)?\s*([a-z%]*)/i.exec(reps) ?? [];
  if (!least || /^(%|k?m|met(er|re)s?|yds?|yards?|ft|cals?)$/i.test(unit)) return {};
  if (/^(s|secs?|seconds?)$/i.test(unit)) return { seconds: Number(least) };
  if (/^min/i.test(unit)) return { seconds: Number(least) * 60 };
  return { reps: Math.round(Number(least)) };
}
