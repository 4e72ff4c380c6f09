import { type DayOrder, dayOrderIn, readMoment } from '../cells/moments';
import { type DecimalMark, decimalMarkIn } from '../cells/numbers';
import { oncePerText } from '../cells/text';
import { type UnitName, unitNamed } from '../cells/unit-names';
import type { ImportAnswers, ImportQuestion } from '../reading';
import type { Field } from '../table/headings';
import type { Layout } from '../table/layout';

const GUESSES: ImportAnswers = {
  weightUnit: 'kg',
  distanceUnit: 'km',
  lengthUnit: 'cm',
  dayOrder: 'day-first',
  decimalMark: '.',
};

const FIGURES: Field[] = ['weight', 'distance', 'seconds', 'rpe', 'value'];
const TELLING: Field[] = [...FIGURES, 'date', 'weightUnit', 'distanceUnit'];

/** No date or figure is longer, and the patterns that read them stay quick below it. */
export const LONGEST_VALUE = 60;

/** Settles what one cell leaves open: by the rest of the file, or else by asking the lifter. */
export class Conventions {
  readonly questions: ImportQuestion[] = [];
  private readonly seen = TELLING.map((field) => ({ field, cells: new Set<string>() }));
  private readonly settled = new Map<keyof ImportAnswers, unknown>();

  constructor(
    private readonly layout: Layout,
    private readonly answers: Partial<ImportAnswers>,
  ) {}

  /** Every row has to be observed before any is read. */
  observe(row: string[]): void {
    for (const { field, cells } of this.seen) {
      const column = this.layout.columns[field];
      const cell = column && row[column.at];
      if (cell && cell.length <= LONGEST_VALUE) cells.add(cell);
    }
  }

  readonly moment = oncePerText((cell) => readMoment(cell, this.dayOrder));

  private readonly dayOrder = (example: string): DayOrder =>
    this.settle('dayOrder', example, () => this.agreed(['date'], dayOrderIn));

  readonly decimalMark = (example: string): DecimalMark =>
    this.settle('decimalMark', example, () => {
      const isAsAppsWrite = this.layout.delimiter === ',' && example.includes('.');
      return this.agreed(FIGURES, decimalMarkIn) ?? (isAsAppsWrite ? '.' : undefined);
    });

  unit(dimension: 'weight' | 'distance' | 'length', example: string): UnitName {
    const id = `${dimension}Unit` as const;
    return this.settle(id, example, () =>
      id === 'lengthUnit' ? undefined : this.agreed([id], unitNamed),
    );
  }

  /** What the cells of these columns give away, unless they disagree. */
  private agreed<Value>(fields: Field[], clueIn: (cell: string) => Value | undefined) {
    const clues = new Set<Value | undefined>();
    for (const { field, cells } of this.seen) {
      if (fields.includes(field)) for (const cell of cells) clues.add(clueIn(cell.trim()));
    }
    clues.delete(undefined);
    return clues.size === 1 ? [...clues][0] : undefined;
  }

  private settle<Id extends keyof ImportAnswers, Found>(
    id: Id,
    example: string,
    fromFile: () => Found | undefined,
  ) {
    if (!this.settled.has(id)) {
      const found = fromFile();
      if (!found) this.questions.push({ id, example });
      this.settled.set(id, found ?? this.answers[id] ?? GUESSES[id]);
    }
    return this.settled.get(id) as Found | ImportAnswers[Id];
  }
}
