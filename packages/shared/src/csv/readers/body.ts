import type { BodyEntry, Units } from '../../contracts';
import {
  BODY_METRICS,
  type BodyMetric,
  bodyQuantity,
  bodyValue,
  isUnlikelyBodyValue,
} from '../../training';
import type { Logs } from '../reading';
import { type Field, readHeading } from '../table/headings';
import { idMaker } from './ids';
import { type Row, type RowReader, SkippedRow } from './row';

type Readings = (readonly [BodyMetric, number])[];

/** Our export and Hevy's have a column for each measurement; Strong and FitNotes have a row. */
function readReadings(row: Row): Readings {
  const read = (metric: BodyMetric, field: Field): Readings => {
    const value = row.measure(field, metric === 'weight' ? 'weight' : 'length');
    if (value && (value < 0 || value > 10_000)) row.refuse(field, 'is no body weight');
    return value ? [[metric, value]] : [];
  };
  if (!row.cell('measurement')) return BODY_METRICS.flatMap((metric) => read(metric, metric));
  const { field } = readHeading(row.cell('measurement'));
  const metric = BODY_METRICS.find((known) => known === field);
  return metric
    ? read(metric, 'value')
    : row.refuse('measurement', 'is not one that Midfoot tracks');
}

function unlikelyReading(readings: Readings, units: Units): string | undefined {
  const [metric, value = 0] = readings.find((reading) => isUnlikelyBodyValue(...reading)) ?? [];
  return metric && `${bodyQuantity(metric).format(value, units)} is an unusual ${metric}.`;
}

/** Reads body weights and measurements. */
export class BodyReader implements RowReader {
  private readonly entries: BodyEntry[] = [];
  private readonly latest = new Map<string, BodyEntry>();
  private readonly makeId = idMaker();

  read(row: Row): void {
    const { day, instant } = row.date();
    const id = row.id();
    if (id && this.latest.has(id)) row.refuse('id', 'is on an earlier row too');
    const readings = readReadings(row);
    if (!readings.length && !id) throw new SkippedRow('It has no measurement that Midfoot tracks.');
    if (!row.stays((units) => unlikelyReading(readings, units))) return;

    // One day's rows make one entry, until a measurement is taken a second time.
    const open = this.latest.get(id ?? day);
    const hasRoom = open && readings.every(([metric]) => bodyValue(open, metric) === undefined);
    const entry: BodyEntry = hasRoom
      ? open
      : { id: id ?? this.makeId('body', { day }), updatedAt: instant, date: day, measurements: [] };
    if (!hasRoom) this.entries.push(entry);
    this.latest.set(id ?? day, entry);
    for (const [metric, value] of readings) {
      if (metric === 'weight') entry.weightKg = value;
      else entry.measurements.push({ site: metric, cm: value });
    }
  }

  finish(): Partial<Logs> {
    return { body: this.entries };
  }
}
