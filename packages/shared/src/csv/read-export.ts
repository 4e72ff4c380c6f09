import type { Units } from '../contracts';
import { chronologically } from '../dates';
import { countOf } from '../units';
import { AppWorkoutReader } from './readers/app-workouts';
import { BodyReader } from './readers/body';
import { Conventions } from './readers/conventions';
import { OwnCardioReader } from './readers/own-cardio';
import { OwnWorkoutReader } from './readers/own-workouts';
import { Row, type RowContext, type RowReader, SkippedRow } from './readers/row';
import type { ExportReading, ImportAnswers, RowRemark } from './reading';
import { checkIsText } from './refusal';
import { alignCells } from './table/align-cells';
import { findLayout, type Layout } from './table/layout';
import { type RowBatch, splitRows } from './table/split-rows';
import { unwrapLines } from './table/unwrap-lines';

export interface ReadOptions {
  answers?: Partial<ImportAnswers>;
  leaveOutUnlikely?: boolean;
  /** For the figures in remarks. */
  units?: Units;
  /** Awaited every few hundred rows with the share done, so a screen can draw. Throw to stop. */
  onProgress?: (share: number) => void | Promise<void>;
}

/** Splitting the rows is about this share of the work, and reading them the rest. */
const SPLITTING_SHARE = 0.35;

function readerFor({ holds, source }: Layout): RowReader {
  if (holds === 'body') return new BodyReader();
  if (holds === 'cardio') return new OwnCardioReader();
  return source === 'Midfoot' ? new OwnWorkoutReader() : new AppWorkoutReader();
}

/** An empty row, or the header again where two exports were joined. */
const holdsNoData = (cells: string[], { header }: Layout) =>
  cells.every((cell) => !cell.trim()) ||
  header.every((heading, at) => cells[at]?.trim() === heading);

function readRow(cells: string[], number: number, context: RowContext): Row {
  const aligned = alignCells(cells, context.layout);
  if (aligned) return new Row(aligned, number, context);
  const expected = context.layout.header.length;
  throw new SkippedRow(
    `Its ${countOf(cells.length, 'cell')} cannot be lined up with the ${expected} headings.`,
  );
}

/**
 * Reads an export of Strong, Hevy, FitNotes or Midfoot. Each row ends up in the logs or in
 * `skipped`, apart from rest timers. Throws `ImportRefusal` for any other kind of file.
 */
export async function readExport(
  file: { name: string; text: string },
  { answers = {}, leaveOutUnlikely = false, units = 'kg', onProgress }: ReadOptions = {},
): Promise<ExportReading> {
  const saved = file.text.replace(/^\uFEFF/, '');
  checkIsText(file.name, saved);
  const text = unwrapLines(saved);
  const layout = findLayout(file.name, text);
  const conventions = new Conventions(layout, answers);

  const batches: RowBatch[] = [];
  for (const batch of splitRows(text, layout.delimiter)) {
    if (!batches.length) batch.rows.splice(0, layout.headerRow);
    for (const cells of batch.rows) conventions.observe(cells);
    batches.push(batch);
    await onProgress?.(batch.share * SPLITTING_SHARE);
  }

  const [skipped, unlikely, incomplete]: [RowRemark[], RowRemark[], RowRemark[]] = [[], [], []];
  const context: RowContext = {
    layout,
    conventions,
    units,
    keepsUnlikely(row, reason) {
      unlikely.push({ row, reason });
      return !leaveOutUnlikely;
    },
    noteIncomplete: (row, reason) => incomplete.push({ row, reason }),
  };
  const reader = readerFor(layout);
  let number = layout.headerRow;
  for (const { rows, share } of batches) {
    for (const cells of rows.splice(0)) {
      number += 1;
      try {
        if (!holdsNoData(cells, layout)) reader.read(readRow(cells, number, context));
      } catch (fault) {
        if (!(fault instanceof SkippedRow)) throw fault;
        skipped.push({ row: number, reason: fault.reason });
      }
    }
    await onProgress?.(SPLITTING_SHARE + share * (1 - SPLITTING_SHARE));
  }

  const { workouts, cardio, body } = reader.finish();
  return {
    source: layout.source,
    workouts: inTimeOrder(workouts),
    cardio: inTimeOrder(cardio),
    body: inTimeOrder(body),
    skipped,
    unlikely,
    incomplete,
    questions: conventions.questions,
  };
}

/** Until it is saved, an entry is stamped with the time at which it was logged. */
const inTimeOrder = <Entry extends { updatedAt: string }>(entries: readonly Entry[] = []) =>
  [...entries].sort((a, b) => chronologically(a.updatedAt, b.updatedAt));
