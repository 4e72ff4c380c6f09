import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './file-types';

// Android's mail and cloud apps label a CSV file as any of these.
const TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'];

export async function pickCsvFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ type: TYPES })).assets?.[0];
  if (!asset) return undefined;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    bytes: copy.size,
    // iOS throws on a file that is not text.
    readText: () =>
      copy.text().catch((cause: unknown) => {
        throw new Error(`${asset.name} could not be read as UTF-8 text.`, { cause });
      }),
    release: () => copy.delete(),
  };
}
