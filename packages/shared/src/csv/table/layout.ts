import { BODY_SITES } from '../../contracts';
import { listOf } from '../../units';
import type { UnitName } from '../cells/unit-names';
import { ImportRefusal } from '../refusal';
import { type Field, type Heading, readHeading } from './headings';
import { openingOf, splitRows } from './split-rows';
import { nameStrongColumns } from './strong-columns';

export type ImportSource = 'Strong' | 'Hevy' | 'FitNotes' | 'Midfoot' | 'Spreadsheet';

type Columns = Partial<Record<Field, { at: number; unit: UnitName | undefined }>>;

export interface Layout {
  source: ImportSource;
  holds: 'workouts' | 'cardio' | 'body';
  delimiter: string;
  /** Counted from 1. The rows above it are a title. */
  headerRow: number;
  /** Without the empty cells that a spreadsheet pads it with. */
  header: string[];
  /** How many cells an ordinary row has, padding included. */
  width: number;
  columns: Columns;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 30;

function columnsOf(headings: Heading[]): Columns {
  const columns: Columns = {};
  headings.forEach(({ field, unit }, at) => {
    const named =
      field === 'seconds' && headings[at - 1]?.field === 'date' && at === 1 ? 'clock' : field;
    if (named) columns[named] ??= { at, unit };
  });
  // Strong's duration is the workout's, and Hevy's is the set's.
  const { duration, ...others } = columns;
  return columns.seconds ? columns : { ...others, seconds: duration };
}

function contentsOf(columns: Columns, headingCount: number): Layout['holds'] | undefined {
  if (!columns.date) return undefined;
  if (columns.exercise || columns.reps) {
    return columns.exercise && columns.reps && columns.weight ? 'workouts' : undefined;
  }
  if (columns.cardioType && columns.seconds) return 'cardio';
  const isBody =
    (columns.measurement && columns.value) ||
    BODY_SITES.some((site) => columns[site]) ||
    (columns.weight && headingCount === 2);
  return isBody ? 'body' : undefined;
}

function sourceOf(columns: Columns): ImportSource {
  if (columns.id) return 'Midfoot';
  if (columns.endedAt && columns.setType) return 'Hevy';
  if (columns.title && columns.setOrder) return 'Strong';
  return columns.category || (columns.measurement && columns.notes) ? 'FitNotes' : 'Spreadsheet';
}

/** Finds the header and what its columns mean, from the opening of the file alone. */
export function findLayout(fileName: string, text: string): Layout {
  const required: Field[] = ['date', 'exercise', 'weight', 'reps'];
  let missing = required;
  for (const delimiter of DELIMITERS) {
    const rows = [...splitRows(openingOf(text), delimiter)].flatMap((batch) => batch.rows);
    for (const [at, cells] of rows.slice(0, MOST_TITLE_ROWS).entries()) {
      const header = cells.map((cell) => cell.trim());
      while (header.at(-1) === '') header.pop();

      const below = rows.slice(at + 1, at + 40).filter((row) => row.length >= header.length);
      const headings = header.map(readHeading);
      const isData = header.some((cell) => /^\d/.test(cell));
      const columns = columnsOf((!isData && nameStrongColumns(headings, below)) || headings);
      const holds = contentsOf(columns, header.length);
      if (holds) {
        const narrowest = below.length ? Math.min(...below.map((row) => row.length)) : 0;
        const width = Math.max(cells.length, narrowest);
        return {
          source: sourceOf(columns),
          holds,
          delimiter,
          headerRow: at + 1,
          header,
          width,
          columns,
        };
      }
      const absent = required.filter((field) => !columns[field]);
      if (absent.length < missing.length) missing = absent;
    }
  }
  throw new ImportRefusal(
    fileName,
    `is not a training export from Strong, Hevy, FitNotes or Midfoot: it has no column for ${listOf(missing)}.`,
  );
}
