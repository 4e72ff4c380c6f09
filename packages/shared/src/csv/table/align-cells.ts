import { looksNumeric } from '../cells/numbers';
import type { Field } from './headings';
import type { Layout } from './layout';

const MOST_COMMAS_IN_A_NAME = 5;
const FIGURES = ['weight', 'reps', 'distance', 'seconds'] as const;

/**
 * Lines a row up with the header, or gives nothing when that cannot be done safely. FitNotes leaves
 * commas in exercise names and comments unquoted, which splits them over several cells.
 */
export function alignCells(cells: string[], layout: Layout): string[] | undefined {
  const { columns, header, delimiter, width } = layout;
  const extra = cells.length - header.length;
  if (extra <= 0) return cells.length > (columns.reps?.at ?? 1) ? cells : undefined;

  const rejoin = (row: string[], at: number, count: number) => [
    ...row.slice(0, at),
    row.slice(at, at + count + 1).join(delimiter),
    ...row.slice(at + count + 1),
  ];
  const mostInName = columns.category ? Math.min(extra, MOST_COMMAS_IN_A_NAME) : 0;
  for (let inName = 0; inName <= mostInName; inName++) {
    const row = rejoin(cells, columns.exercise?.at ?? 0, inName);
    const cell = (field: Field) => row[columns[field]?.at ?? -1];
    if (!FIGURES.every((field) => looksNumeric(cell(field)))) continue;

    // An unquoted decimal comma pushes the reps into the distance column.
    if (Number(cell('weight')) > 0 && Number(cell('distance')) > 0 && !cell('distanceUnit')) break;
    const isUsualWidth = row.length <= width;
    while (row.length > header.length && !row.at(-1)?.trim()) row.pop();
    if (isUsualWidth && row.length === header.length) return row;
    const last = header.length - 1;
    const isSplitComment = columns.notes?.at === last && !looksNumeric(row[last]);
    return isSplitComment ? rejoin(row, last, extra) : undefined;
  }
  return undefined;
}
