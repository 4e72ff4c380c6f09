import * as Haptics from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { renderApp } from '../../../test/render-app';

let mockWakeLocks = 0;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockWakeLocks += 1;
      return () => void (mockWakeLocks -= 1);
    }, []),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const buzzes = () => Haptics.notificationAsync.mock.calls.flat();

/** A locked phone runs no timers, and wakes to a later clock. */
async function lockPhoneFor(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(() => jest.advanceTimersByTimeAsync(200));
}

beforeEach(() => Haptics.notificationAsync.mockClear());

it('keeps the screen on for a warm-up, and buzzes at each step', async () => {
  await renderApp('/train?view=warmup');
  press('Start 5-minute warm-up');
  await lockPhoneFor(120);
  expect(screen.getByText('3:00 left')).toBeTruthy();
  expect(mockWakeLocks).toBe(1);

  await lockPhoneFor(180);
  expect(screen.getByText('Warm-up complete')).toBeTruthy();
  expect(buzzes()).toEqual(['warning', 'warning', 'success']);
  expect(mockWakeLocks).toBe(0);
});

it('puts the toolbar away with the keypad, and buzzes when rest is over', async () => {
  const exercises = [{ name: 'Squat', muscleGroups: [], sets: [{ weightKg: 100, reps: 5 }] }];
  const past = { id: 'past', date: '2020-01-01', startedAt: '2020-01-01T10:00:00.000Z', exercises };
  await renderApp('/workout/past', { records: { workout: [past] } });
  press('Repeat workout');

  fireEvent(await screen.findByLabelText('Weight of set 1'), 'focus');
  expect(screen.getByText('Plate calculator')).toBeTruthy();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.queryByText('Plate calculator')).toBeNull();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Log set 1' }));
  press('Go back');
  await act(() => jest.advanceTimersByTimeAsync(119_000));
  expect(buzzes()).toEqual([]);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(buzzes()).toEqual(['warning']);
});
