import { fixedId, latestEdit, type Plan, type PlanDay, type ScheduleDay } from '../contracts';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type ScheduleEdit = Omit<ScheduleDay, 'updatedAt'>;

export type Scheduled =
  | { rest: true; day?: never; plan?: never }
  /** A day that was scheduled by its label alone may belong to no plan. */
  | { rest: false; day: PlanDay; plan?: Plan };

/** What a weekday holds: rest, a plan day, or nothing, as when its plan has been deleted. */
export function scheduledDay(
  weekday: number,
  schedule: readonly ScheduleDay[],
  plans: readonly Plan[],
): Scheduled | undefined {
  const entry = entryFor(weekday, schedule);
  if (entry?.rest) return { rest: true };
  const label = entry?.planDayLabel;
  if (!label) return undefined;
  for (const plan of plans) {
    if (entry.planId && entry.planId !== plan.id) continue;
    const day = plan.days.find((candidate) => candidate.label === label);
    if (day) return { rest: false, day, plan };
  }
  return entry.planId ? undefined : { rest: false, day: { label, exercises: [] } };
}

const entryFor = (weekday: number, schedule: readonly ScheduleDay[]) =>
  latestEdit(schedule.filter((entry) => entry.weekday === weekday));

export type Assignment = 'rest' | 'free' | { planId: string; planDayLabel: string };

export const assignWeekday = (weekday: number, assignment: Assignment): ScheduleEdit => ({
  id: fixedId('scheduleDay', weekday),
  weekday,
  rest: assignment === 'rest',
  ...(typeof assignment === 'object' && assignment),
});

/** The training weekdays for each number of days a week, spread to leave room for recovery. */
const SPREADS = [[], [1], [1, 4], [1, 3, 5], [1, 2, 4, 5], [1, 2, 3, 5, 6], [1, 2, 3, 4, 5, 6]];

/** The whole week for a plan: its days in order, and rest on the others. */
export function scheduleForPlan(plan: Pick<Plan, 'id' | 'days'>): ScheduleEdit[] {
  const spread: readonly number[] = SPREADS[plan.days.length] ?? WEEKDAYS;
  return WEEKDAYS.map((weekday) => {
    const day = plan.days[spread.indexOf(weekday)];
    return assignWeekday(weekday, day ? { planId: plan.id, planDayLabel: day.label } : 'rest');
  });
}

/**
 * The edits that keep the week right when a plan is edited. `newLabels` maps each surviving day's
 * label in `plan` to its new one; the weekdays of the other days are freed.
 */
export function followPlanEdit(
  schedule: readonly ScheduleDay[],
  plan: Plan,
  newLabels: ReadonlyMap<string, string>,
): ScheduleEdit[] {
  return WEEKDAYS.flatMap((weekday) => {
    const scheduled = scheduledDay(weekday, schedule, [plan]);
    if (!scheduled?.plan) return [];
    const planDayLabel = newLabels.get(scheduled.day.label);
    if (planDayLabel === scheduled.day.label) return [];
    return assignWeekday(weekday, planDayLabel ? { planId: plan.id, planDayLabel } : 'free');
  });
}
