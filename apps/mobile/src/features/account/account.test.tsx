import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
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
