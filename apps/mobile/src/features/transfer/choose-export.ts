import { checkImportSize } from '@midfoot/shared/csv';
import { pickCsvFile } from '@/platform/csv-picker';
import { newId } from '@/platform/ids';

export interface ChosenExport {
  /** Becomes the id of its import. */
  id: string;
  name: string;
  text: string;
}

/** Opens the system's picker. A file over the limit is refused before it is read. */
export async function chooseExport(): Promise<ChosenExport | undefined> {
  const file = await pickCsvFile();
  if (!file) return undefined;
  try {
    checkImportSize(file.name, file.bytes);
    return { id: newId(), name: file.name, text: await file.readText() };
  } finally {
    file.release();
  }
}
