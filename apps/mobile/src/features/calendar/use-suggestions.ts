import { suggestDays } from '@midfoot/shared';
import { useScheduledWeek } from '@/features/plans/plan-actions';
import { useMinute, useToday } from '@/platform/today';
import { useRecords } from '@/sync';

/** Today's suggestion, then those of the seven days ahead. */
export function useSuggestions() {
  const workouts = useRecords('workout');
  const custom = useRecords('customExercise');
  const schedule = useScheduledWeek();
  const today = useToday();
  const nowMs = useMinute();
  return suggestDays({ workouts, custom, schedule, today, nowMs });
}
