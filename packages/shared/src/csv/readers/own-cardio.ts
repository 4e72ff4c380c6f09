import { CARDIO_TYPES, type CardioEntry } from '../../contracts';
import { unlikelyCardio } from '../../logging';
import type { Logs } from '../reading';
import { idMaker } from './ids';
import type { Row, RowReader } from './row';
import { addNote } from './workout-draft';

/** Reads our own cardio export: a row for each entry. */
export class OwnCardioReader implements RowReader {
  private readonly entries = new Map<string, CardioEntry>();
  private readonly makeId = idMaker();

  read(row: Row): void {
    const moment = row.date();
    const type =
      CARDIO_TYPES.find((known) => known === row.cell('cardioType').toLowerCase()) ??
      row.refuse('cardioType', `is none of ${CARDIO_TYPES.join(', ')}`);
    const [distanceKm, avgHr] = [row.measure('distance', 'distance'), row.count('avgHr', 1000)];
    const entry: CardioEntry = {
      id: row.id() ?? this.makeId(type, moment),
      updatedAt: moment.instant,
      date: moment.day,
      type,
      durationMin: row.time('seconds', 'min') ?? 0,
      ...(distanceKm !== undefined && { distanceKm }),
      ...(avgHr && { avgHr }),
    };
    if (this.entries.has(entry.id)) row.refuse('id', 'is on an earlier row too');
    addNote(entry, row.text('notes'), row);
    if (row.stays((units) => unlikelyCardio(entry, units))) this.entries.set(entry.id, entry);
  }

  finish(): Partial<Logs> {
    return { cardio: [...this.entries.values()] };
  }
}
