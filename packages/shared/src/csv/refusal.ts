import { describeOversize } from '../units';

/** The whole file cannot be imported. The message names the file and the cause, for the lifter. */
export class ImportRefusal extends Error {
  constructor(fileName: string, cause: string) {
    super(`${fileName} ${cause}`);
  }
}

export const IMPORT_LIMIT_MB = 50;

/** Call this before reading the file. */
export function checkImportSize(fileName: string, bytes: number): void {
  const limit = IMPORT_LIMIT_MB * 1024 ** 2;
  if (bytes > limit) throw new ImportRefusal(fileName, `is ${describeOversize(bytes, limit)}.`);
}

const SAVE_AGAIN = 'Choose the original export, or save it again as “CSV UTF-8”.';

/** Refuses what is not UTF-8 text, since its names and notes would be imported garbled. */
export function checkIsText(fileName: string, text: string): void {
  if (!/\S/.test(text)) throw new ImportRefusal(fileName, 'is empty.');
  if (text.startsWith('PK\x03\x04')) {
    throw new ImportRefusal(fileName, `is a workbook or a zip, not a CSV file. ${SAVE_AGAIN}`);
  }
  if (text.startsWith('SQLite format')) {
    throw new ImportRefusal(
      fileName,
      'is a backup, not a CSV file. Use the app’s spreadsheet export.',
    );
  }
  const noAccentSurvived = text.includes('\uFFFD') && !/[\u0080-\uFFFC]/.test(text);
  if (noAccentSurvived || text.slice(0, 200).includes('\0')) {
    throw new ImportRefusal(fileName, `is not UTF-8 text. ${SAVE_AGAIN}`);
  }
}
