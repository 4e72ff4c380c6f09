import * as Haptics from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { press, wait } from '../../../test/phone';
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

const buzzes = () => Haptics.notificationAsync.mock.calls.flat();

/** A locked phone runs no timers, and wakes to a later clock. */
async function lockPhoneFor(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  await wait(0.2);
}

beforeEach(() => Haptics.notificationAsync.mockClear());

it('keeps the screen on for a warm-up, and buzzes at each step', async () => {
  await renderApp('/train?view=warmup');
  await press('Start 5-minute warm-up', 0);
  await lockPhoneFor(120);
  expect(screen.getByText('3:00 left')).toBeTruthy();
  expect(mockWakeLocks).toBe(1);

  await lockPhoneFor(180);
  expect(screen.getByText('Warm-up complete')).toBeTruthy();
  expect(buzzes()).toEqual(['warning', 'warning', 'success']);
  expect(mockWakeLocks).toBe(0);
});

async function openWorkout() {
  const exercises = [{ name: 'Squat', muscleGroups: [], sets: [{ weightKg: 100, reps: 5 }] }];
  const past = { id: 'past', date: '2020-01-01', startedAt: '2020-01-01T10:00:00.000Z', exercises };
  await renderApp('/workout/past', { records: { workout: [past] } });
  await press('Repeat workout');
}

it('puts the toolbar away with the keypad, and buzzes when rest is over', async () => {
  await openWorkout();

  fireEvent(await screen.findByLabelText('Weight of set 1'), 'focus');
  expect(screen.getByText('Plate calculator')).toBeTruthy();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.queryByText('Plate calculator')).toBeNull();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Log set 1' }));
  await press('Go back', 0);
  await wait(119);
  expect(buzzes()).toEqual([]);
  await wait(1);
  expect(buzzes()).toEqual(['warning']);
});

it('scrolls a set clear of the keypad, and lets a drag that starts on it scroll the page', async () => {
  await openWorkout();
  const field = screen.getByLabelText('Reps of set 1');
  expect(!!field.props.multiline).toBe(Platform.OS === 'android');

  const { getNativeScrollRef, scrollTo } = ScrollView.prototype;
  const endingAt = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });
  for (const pageBottom of [800, 450]) {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(endingAt(700));
    getNativeScrollRef.mockReturnValueOnce({
      ...endingAt(pageBottom),
      scrollTop: 100,
      contains: () => true,
    });
    fireEvent(field, 'layout');
  }
  expect(scrollTo.mock.calls).toMatchObject([[{ y: 382 }]]);
});

it('asks over a sheet without a second modal on iOS, where closing both would freeze the app', async () => {
  await renderApp('/');
  await press(/Add goal/);
  fireEvent.changeText(screen.getByLabelText('Goal'), 'Squat 140');
  await press('Close');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  await press('Discard');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
