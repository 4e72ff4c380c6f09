import { File, Paths } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';

export const button = (name) => screen.getByRole('button', { name });

export const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

export async function press(name, thenSeconds = 0.5) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await wait(thenSeconds);
}

/** A file as a camera, picker or printer leaves it. */
export function looseFile(name, text = `the bytes of ${name}`) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}
