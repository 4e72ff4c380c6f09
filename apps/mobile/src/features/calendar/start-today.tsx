import { isRestDay, workoutForGroups, type DaySuggestion } from '@midfoot/shared';
import { Button } from '@/components';
import { showOpenWorkout, startWorkout, useHasOpenWorkout } from '@/features/workout/open-workout';
import { useProfile, useRecords } from '@/sync';

/** The scheduled plan day, or else a workout for the groups that are due. */
export function useSuggestedWorkout({ scheduled, groups }: DaySuggestion) {
  const level = useProfile()?.level ?? 'beginner';
  const workouts = useRecords('workout');
  const custom = useRecords('customExercise');
  if (scheduled?.day) return scheduled.day;
  return groups.length ? workoutForGroups(groups, { level, workouts, custom }) : undefined;
}

export function StartTodayButton({
  suggestion,
  grow,
  secondary,
}: {
  suggestion: DaySuggestion;
  grow?: boolean;
  /** Something else is the day's main action. */
  secondary?: boolean;
}) {
  const planDay = useSuggestedWorkout(suggestion);
  if (useHasOpenWorkout()) {
    return <Button grow={grow} icon="play" label="Resume workout" onPress={showOpenWorkout} />;
  }
  if (suggestion.trained) {
    return (
      <Button grow={grow} kind="secondary" label="Train again" onPress={() => startWorkout()} />
    );
  }
  const start = () => startWorkout({ planDay });
  if (isRestDay(suggestion)) {
    return <Button grow={grow} kind="secondary" label="Train anyway" onPress={start} />;
  }
  return secondary ? (
    <Button grow={grow} kind="secondary" label="Start workout" onPress={start} />
  ) : (
    <Button grow={grow} icon="play" label="Start workout" onPress={start} />
  );
}
