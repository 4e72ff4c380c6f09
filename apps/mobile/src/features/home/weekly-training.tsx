import {
  distance,
  weeklyDistance,
  weeklyTotals,
  weight,
  workoutTotals,
  type WorkoutTotals,
} from '@midfoot/shared';
import { useState } from 'react';
import { Card, Segmented } from '@/components';
import { firstChartedMonday, WeekChart } from '@/components/charts';
import { useToday } from '@/platform/today';
import { useRecords, useUnits } from '@/sync';

const MEASURES = ['Volume', 'Sets', 'Cardio'] as const;
const OPTIONS = MEASURES.map((label) => ({ label, value: label }));

export function WeeklyTraining() {
  const units = useUnits();
  const today = useToday();
  const workouts = useRecords('workout');
  const cardio = useRecords('cardioEntry');
  const custom = useRecords('customExercise');
  const [picked, setPicked] = useState<(typeof MEASURES)[number]>();
  if (!workouts.length && !cardio.length) return null;

  const from = firstChartedMonday(today);
  const lifted = (amountOf: (totals: WorkoutTotals) => number) =>
    weeklyTotals(workouts, from, today, (workout) => amountOf(workoutTotals(workout, custom)));
  const charts = {
    Volume: {
      weeks: lifted(({ volumeKg }) => weight.fromStored(volumeKg, units)),
      unit: weight.unit(units),
    },
    Sets: { weeks: lifted(({ sets }) => sets) },
    Cardio: {
      weeks: weeklyDistance(cardio, from, today, units),
      unit: distance.unit(units),
      decimals: 2,
    },
  };
  const measure = picked ?? (workouts.length ? 'Volume' : 'Cardio');

  return (
    <Card>
      <WeekChart label={measure} {...charts[measure]} />
      <Segmented label="Measure" options={OPTIONS} value={measure} onChange={setPicked} />
    </Card>
  );
}
