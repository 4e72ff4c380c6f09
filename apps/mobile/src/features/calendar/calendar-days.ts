import {
  countOf,
  datedWithin,
  daysBetween,
  describeSuggestion,
  formatDay,
  shiftDay,
  trainingTotals,
  type CardioEntry,
  type DaySuggestion,
  type Workout,
} from '@midfoot/shared';
import { useRecords } from '@/sync';
import { useSuggestions } from './use-suggestions';

export interface CalendarDay {
  date: string;
  isToday: boolean;
  workouts: Workout[];
  cardio: CardioEntry[];
  sets: number;
  suggestion?: DaySuggestion;
}

/** Every day of a range, with its logs and its suggestion. */
export function useCalendarDays(from: string, to: string): CalendarDay[] {
  const workouts = datedWithin(useRecords('workout'), from, to);
  const cardio = datedWithin(useRecords('cardioEntry'), from, to);
  const suggestions = useSuggestions();
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => {
    const date = shiftDay(from, offset);
    const trained = datedWithin(workouts, date, date);
    return {
      date,
      isToday: date === suggestions[0].date,
      workouts: trained,
      cardio: datedWithin(cardio, date, date),
      sets: trainingTotals(trained).sets,
      suggestion: suggestions.find((suggestion) => suggestion.date === date),
    };
  });
}

/** What a screen reader says of a day. */
export function speakDay({ date, workouts, cardio, sets, suggestion }: CalendarDay): string {
  const facts = [
    workouts.length && `${countOf(workouts.length, 'workout')}, ${countOf(sets, 'set')}`,
    cardio.length && 'cardio',
    suggestion && `suggested: ${describeSuggestion(suggestion).title}`,
  ];
  return [formatDay(date, 'EEEE d MMMM'), ...facts.filter(Boolean)].join(', ');
}
