import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './file-types';

export async function pickCsvFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ type: ['.csv', '.tsv', '.txt'], base64: false }))
    .assets?.[0];
  const file = asset?.file;
  return (
    file && {
      name: file.name,
      bytes: file.size,
      readText: () => file.text(),
      release: () => URL.revokeObjectURL(asset.uri),
    }
  );
}
