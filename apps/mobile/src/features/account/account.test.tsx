import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { press } from '../../../test/phone';
import { renderApp, SESSION } from '../../../test/render-app';

const storedSession = async () => JSON.parse(await SecureStore.getItemAsync('midfoot.session'));

it('keeps the session in the secure store, and sends it as a bearer header', async () => {
  await renderApp('/', { signedIn: false, routes: { 'POST /auth/signin': () => SESSION } });
  fireEvent.changeText(screen.getByLabelText('Email'), ' Ada@Example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await screen.findByText('What should we call you?');
  expect(await storedSession()).toEqual(SESSION);
  expect(fetch.mock.lastCall[1].headers.Authorization).toBe(`Bearer ${SESSION.token}`);
});

it('leaves nothing on the phone after signing out', async () => {
  await renderApp('/settings');
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(await storedSession()).toBeNull();
});

if (Platform.OS === 'android') {
  it('goes a question back, and not out of the app, on the Back button in onboarding', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/onboarding', { records: { profile: [] } });
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Ada');
    await press('Continue');

    act(() => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(screen.getByDisplayValue('Ada')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'ios') {
  it('has VoiceOver say why signing in failed', async () => {
    await renderApp('/', { signedIn: false });
    fireEvent.changeText(screen.getByLabelText('Email'), SESSION.email);
    fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
    await press('Sign in');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Needs connection');
  });
}
