import {
  assignWeekday,
  scheduledDay,
  scheduleForPlan,
  WEEKDAYS,
  type Assignment,
  type Plan,
  type Scheduled,
} from '@midfoot/shared';
import { toastUndo } from '@/components';
import { getRecords, saveRecords, useRecords } from '@/sync';

export function useScheduledDay(weekday: number) {
  return scheduledDay(weekday, useRecords('scheduleDay'), useRecords('plan'));
}

/** Monday to Sunday. */
export function useScheduledWeek() {
  const schedule = useRecords('scheduleDay');
  const plans = useRecords('plan');
  return WEEKDAYS.map((weekday) => scheduledDay(weekday, schedule, plans));
}

function assignmentOf(scheduled: Scheduled | undefined): Assignment {
  if (scheduled?.plan) return { planId: scheduled.plan.id, planDayLabel: scheduled.day.label };
  return scheduled?.rest ? 'rest' : 'free';
}

/** Lays a saved plan over the whole week, with Undo. */
export function putOnSchedule(plan: Pick<Plan, 'id' | 'days'>): void {
  const former = WEEKDAYS.map((weekday) => {
    const scheduled = scheduledDay(weekday, getRecords('scheduleDay'), getRecords('plan'));
    return assignWeekday(weekday, assignmentOf(scheduled));
  });
  saveRecords('scheduleDay', scheduleForPlan(plan));
  toastUndo('The plan is on your schedule', () => saveRecords('scheduleDay', former));
}
