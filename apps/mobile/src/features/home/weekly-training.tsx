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

export function WeeklyTraining() {
  const units = useUnits();
  const today = useToday();
  const workouts = useRecords('workout');
  const cardio = useRecords('cardioEntry');
  const custom = useRecords('customExercise');
  const [picked, setPicked] = useState<(typeof MEASURES)[number]>();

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
  // Only what has a bar to show is offered.
  const measures = MEASURES.filter((name) => charts[name].weeks.some(({ value }) => value > 0));
  const measure = measures.find((name) => name === picked) ?? measures[0];
  if (!measure) return null;
  const options = measures.map((label) => ({ label, value: label }));

  return (
    <Card>
      <WeekChart label={measure} {...charts[measure]} />
      {measures.length > 1 && (
        <Segmented label="Measure" options={options} value={measure} onChange={setPicked} />
      )}
    </Card>
  );
}
