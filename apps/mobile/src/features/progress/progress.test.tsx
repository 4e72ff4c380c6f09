import { shiftDay } from '@midfoot/shared';
import { fireEvent } from 'expo-router/testing-library';
import { timeAxis } from '@/components/charts/geometry';
import { today } from '@/platform/today';
import { renderApp } from '../../../test/render-app';

it("opens a muscle group from the phone's body figure", async () => {
  const squats = { name: 'Squat', muscleGroups: [], sets: [{ weightKg: 100, reps: 5 }] };
  const workout = {
    id: 'w',
    date: today(),
    startedAt: new Date().toISOString(),
    exercises: [squats],
  };
  const screen = await renderApp('/progress?view=muscles', { records: { workout: [workout] } });

  fireEvent.press(screen.getByLabelText(/^Body diagram/).findAllByProps({ id: 'calves' })[0]);
  expect(screen.getByText('3 more sets would balance it.')).toBeOnTheScreen();
});

it.each([256, 326, 656])('has date labels that never overlap on a chart %d wide', (width) => {
  for (let days = 29; days < 4000; days = Math.ceil(days * 1.05)) {
    const { ticks } = timeAxis(shiftDay('2024-03-14', -days), '2024-03-14', width);
    const gaps = ticks.slice(1).map(({ x }, index) => x - ticks[index].x);
    expect({ days, labels: ticks.length > 1, clear: Math.min(...gaps) >= 36 }).toEqual({
      days,
      labels: true,
      clear: true,
    });
  }
});
