import Papa from 'papaparse';

const BATCH_CHARACTERS = 64 * 1024;

/** Enough of a file to tell how it is laid out. */
export const openingOf = (text: string) => text.slice(0, 16 * 1024);

export interface RowBatch {
  rows: string[][];
  /** How much of the text has been split, from 0 to 1. */
  share: number;
}

/** Splits CSV text a batch at a time, so that a long file never holds up the screen. */
export function* splitRows(text: string, delimiter: string): Generator<RowBatch, void> {
  // A carriage return before a line feed is left to be trimmed, so the two line ends may be mixed.
  const newline = /^[^\r\n]{0,2000}\r+[^\r\n]/.test(text) ? '\r' : '\n';
  for (let start = 0; start < text.length;) {
    const lineEnd = text.indexOf(newline, start + BATCH_CHARACTERS);
    const batch = lineEnd < 0 ? text.slice(start) + newline : text.slice(start, lineEnd + 1);
    const rows: string[][] = [];
    let used = 0;
    Papa.parse<string[]>(batch, {
      delimiter,
      newline,
      step({ data, errors, meta }) {
        const runsIntoNextBatch = used > 0 && errors.some(({ code }) => code === 'MissingQuotes');
        if (runsIntoNextBatch || meta.cursor === used) return;
        if (errors.length) {
          const lines = batch.slice(used, meta.cursor - 1).split(newline);
          for (const line of lines) rows.push(splitCarelessLine(line, delimiter));
        } else {
          rows.push(data);
        }
        used = meta.cursor;
      },
    });
    start += used;
    yield { rows, share: Math.min(1, start / text.length) };
  }
}

/**
 * Strong leaves a quote in a name or note unescaped, as in `Box Jump 24"`. Read as proper CSV, it
 * would swallow the rows below, so each such line is split alone.
 */
function splitCarelessLine(line: string, delimiter: string): string[] {
  const cells: string[] = [];
  let inQuotes = false;
  for (const piece of line.trimEnd().split(delimiter)) {
    const opens: boolean = !inQuotes && piece.startsWith('"');
    const rest: string = opens ? piece.slice(1) : piece;
    const closes: boolean = (opens || inQuotes) && rest.endsWith('"');
    const before = inQuotes ? cells.pop() + delimiter : '';
    cells.push(before + (closes ? rest.slice(0, -1) : rest));
    inQuotes = (opens || inQuotes) && !closes;
  }
  return cells;
}
