import { AppState } from 'react-native';
import { useOnline } from './network';

/** Calls back each time the app returns to the screen. Returns the way to stop. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Calls back now, on reconnecting and on returning to the app. Returns the way to stop. */
export function onChanceToSend(send: () => void): () => void {
  const stopNetwork = useOnline.subscribe((online) => online && send());
  const stopForeground = onForeground(send);
  send();
  return () => {
    stopNetwork();
    stopForeground();
  };
}
