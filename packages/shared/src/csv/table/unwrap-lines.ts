import { openingOf, splitRows } from './split-rows';

const FEWEST_COLUMNS = 6;
const QUOTED_FIRST_CELL = /^"((?:[^"]|"")*)"([,;]|$)/;

/** Whether a whole row of `own`-separated cells stands in the first cell of this line. */
function isWrapped(line: string, own: string, spreadsheets: string): boolean {
  const [, cell = '', next] = QUOTED_FIRST_CELL.exec(line) ?? [];
  const holdsRow = cell.includes('""') && cell.split(own).length >= FEWEST_COLUMNS;
  return holdsRow && (!next || next === spreadsheets);
}

function unwrapped(text: string, delimiter: string): string {
  return [...splitRows(text, delimiter)]
    .flatMap(({ rows }) => rows)
    .map((cells) => {
      while (cells.at(-1)?.trim() === '') cells.pop();
      return cells.join(delimiter);
    })
    .join('\n');
}

/**
 * A spreadsheet that expects semicolons opens a file of commas as one column, and the reverse.
 * Saving then quotes and pads each line as a cell. This gives the lines back as they were.
 */
export function unwrapLines(text: string): string {
  const lines = openingOf(text).split(/[\r\n]+/);
  const [header = ''] = lines;
  for (const [own, spreadsheets] of [
    [',', ';'],
    [';', ','],
  ] as const) {
    const isPadded = header.split(own).length >= FEWEST_COLUMNS && header.endsWith(spreadsheets);
    if (isPadded || lines.some((line) => isWrapped(line, own, spreadsheets))) {
      return unwrapped(text, spreadsheets);
    }
  }
  return text;
}
