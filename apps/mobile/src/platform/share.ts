import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './file-types';

/** Opens the system's share sheet, from which the file can also be saved. */
export async function shareFile({ uri, name, mimeType }: SharedFile): Promise<void> {
  const source = new File(uri);
  const named = new File(source.parentDirectory, name);
  if (source.name !== name) await source.copy(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType });
}
