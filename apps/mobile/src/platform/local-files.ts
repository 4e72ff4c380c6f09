import { File } from 'expo-file-system';

export const readText = (uri: string) => new File(uri).text();

export const readBase64 = (uri: string) => new File(uri).base64();

/** Cameras, pickers and printers leave their files where signing out would miss them. */
export function removeLooseFile(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith('file:') && file.exists) file.delete();
}
