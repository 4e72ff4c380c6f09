import { idSchema, type Units } from '../../contracts';
import { formatNumber } from '../../units';
import { readDuration } from '../cells/durations';
import type { Moment } from '../cells/moments';
import { isBlank, readNumber } from '../cells/numbers';
import { unguardText } from '../cells/text';
import { sizeOf, unitNamed } from '../cells/unit-names';
import type { Logs } from '../reading';
import type { Field } from '../table/headings';
import type { Layout } from '../table/layout';
import { type Conventions, LONGEST_VALUE } from './conventions';

/** Thrown to skip a row. It is no Error, whose stack would slow a file that is bad throughout. */
export class SkippedRow {
  constructor(readonly reason: string) {}
}

export const quote = (cell: string) => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;

/** Turns one kind of file's rows into records. */
export interface RowReader {
  read(row: Row): void;
  finish(): Partial<Logs>;
}

export interface RowContext {
  layout: Layout;
  conventions: Conventions;
  units: Units;
  /** Notes a row that looks like a slip, and says whether to keep it. */
  keepsUnlikely(row: number, reason: string): boolean;
  noteIncomplete(row: number, reason: string): void;
}

/** The most that a record can hold, in kg, km, cm and seconds. */
const MOST = { weight: 1_000_000, distance: 100_000, length: 10_000, time: 1_000_000 };

/** Digits and letters as East Asian keyboards type them. */
const FULL_WIDTH = /[！-～]/;

/** One row's cells as typed values, in stored units. A cell that cannot be read skips the row. */
export class Row {
  constructor(
    private readonly cells: string[],
    private readonly number: number,
    private readonly context: RowContext,
  ) {}

  private raw(field: Field): string {
    const column = this.context.layout.columns[field];
    return (column && this.cells[column.at]) ?? '';
  }

  cell(field: Field): string {
    return this.raw(field).trim();
  }

  /** What the lifter typed. Our own export keeps it exactly, spaces and all. */
  text(field: Field): string {
    const { source } = this.context.layout;
    if (source === 'Midfoot') return unguardText(this.raw(field));
    return source === 'Hevy' ? this.cell(field).replaceAll('\\n', '\n') : this.cell(field);
  }

  /** The record's own id, in our own export. */
  id(): string | undefined {
    return this.cell('id') ? idSchema.safeParse(unguardText(this.cell('id'))).data : undefined;
  }

  private describe(field: Field, fault: string): string {
    const { header, columns } = this.context.layout;
    const cell = this.cell(field);
    const heading = header[columns[field]?.at ?? -1];
    return cell ? `${heading} ${quote(cell)} ${fault}.` : `${heading} is empty.`;
  }

  refuse(field: Field, fault: string): never {
    throw new SkippedRow(this.describe(field, fault));
  }

  /** Says so if the cell has a word for nothing, such as "n/a", where a figure belongs. */
  expectFigure(field: Field): void {
    if (this.cell(field) && !this.value(field)) {
      this.noteIncomplete(this.describe(field, 'is not a number, so the set has 0'));
    }
  }

  /** Whether the row stays. `doubt` says why it looks like a slip, if it does. */
  stays(doubt: (units: Units) => string | undefined): boolean {
    const [reason, exercise] = [doubt(this.context.units), this.cell('exercise')];
    return (
      !reason ||
      this.context.keepsUnlikely(this.number, exercise ? `${exercise}: ${reason}` : reason)
    );
  }

  noteIncomplete(reason: string): void {
    this.context.noteIncomplete(this.number, reason);
  }

  /** Cuts text to what a record can hold, and says so. */
  fit(text: string, most: number): string {
    if (text.length <= most) return text;
    this.noteIncomplete(`${quote(text)} is cut to ${formatNumber(most)} characters.`);
    return text.slice(0, most);
  }

  private value(field: Field): string | undefined {
    const cell = this.cell(field);
    if (cell.length > LONGEST_VALUE) this.refuse(field, 'is too long');
    if (!cell || isBlank(cell)) return undefined;
    return FULL_WIDTH.test(cell) ? cell.normalize('NFKC') : cell;
  }

  moment(field: 'startedAt' | 'endedAt'): Moment | undefined {
    const cell = this.value(field);
    return cell ? this.context.conventions.moment(cell) : undefined;
  }

  date(): Moment {
    const [day = '', clock] = [this.value('date'), this.value('clock')];
    const moment = this.context.conventions.moment(clock ? `${day} ${clock}` : day);
    return moment ?? this.refuse('date', 'is not a date');
  }

  figure(field: Field, cell = this.value(field)): number | undefined {
    if (!cell) return undefined;
    const value = readNumber(cell, this.context.conventions.decimalMark);
    return Number.isFinite(value) ? value : this.refuse(field, 'is not a number');
  }

  count(field: Field, most: number): number | undefined {
    const value = this.figure(field);
    if (value === undefined) return undefined;
    if (!Number.isInteger(value)) this.refuse(field, 'is not a whole number');
    return this.within(field, value, 0, most);
  }

  /** In the unit named by the cell, its row, its heading, the file or the lifter, in that order. */
  measure(field: Field, dimension: 'weight' | 'distance' | 'length'): number | undefined {
    const cell = this.value(field);
    if (!cell) return undefined;
    const suffix = /\d\s*([a-z]+\.?)$/i.exec(cell)?.[1];
    const value = this.figure(field, suffix ? cell.slice(0, -suffix.length).trim() : cell);
    if (!value) return 0;

    const { layout, conventions } = this.context;
    const named = suffix ?? this.value(dimension === 'distance' ? 'distanceUnit' : 'weightUnit');
    const unit = named
      ? unitNamed(named)
      : (layout.columns[field]?.unit ??
        conventions.unit(dimension, `${this.cell('exercise')} ${cell}`.trim()));
    const size =
      sizeOf(unit, dimension) ??
      this.refuse(field, `is in an unknown unit, ${quote(named ?? unit ?? '')}`);
    // Some lifters write the help on an assisted lift as a negative weight.
    return this.within(
      field,
      value * size,
      dimension === 'weight' ? -MOST.weight : 0,
      MOST[dimension],
    );
  }

  /** A plain number is in its heading's unit, or else in seconds. */
  time(field: Field, wanted: 's' | 'min' = 's'): number | undefined {
    const cell = this.value(field);
    if (!cell) return undefined;
    const per = wanted === 's' ? 1 : 60;
    const size = sizeOf(this.context.layout.columns[field]?.unit, 'time') ?? 1;
    const isPlain = !/:|\D$/.test(cell);
    const value = isPlain
      ? readNumber(cell, this.context.conventions.decimalMark) * (size / per)
      : readDuration(cell) / per;
    if (Number.isNaN(value)) this.refuse(field, 'is not a length of time');
    return this.within(field, value, 0, wanted === 's' ? MOST.time : MOST.time / 10);
  }

  private within(field: Field, value: number, least: number, most: number): number {
    if (value < least) this.refuse(field, 'is negative');
    return value > most ? this.refuse(field, 'is too large') : value;
  }
}
