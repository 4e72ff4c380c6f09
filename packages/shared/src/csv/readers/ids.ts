import type { Moment } from '../cells/moments';

/**
 * Gives each record an id made from when it was logged, as the file writes it, so that it is the
 * same on any device and in any later export. Seconds are left out because spreadsheets drop them.
 */
export function idMaker(): (kind: string, moment: Pick<Moment, 'day' | 'clock'>) => string {
  const uses = new Map<string, number>();
  return (kind, { day, clock }) => {
    const stem = `imported:${kind}:${day}${clock ? `T${clock}` : ''}`;
    const use = (uses.get(stem) ?? 0) + 1;
    uses.set(stem, use);
    return `${stem}:${use}`;
  };
}

const writtenMinutes = (id: string) =>
  Date.parse(`${/^imported:\w+:(.{10}T.{5})/.exec(id)?.[1]}Z`) / 60_000;

/**
 * Whether two such ids could be one moment in two time zones. Strong and Hevy write every time in
 * the zone that the phone is in on the day of the export.
 */
export function differByTimeZone(id: string, otherId: string): boolean {
  const minutes = Math.abs(writtenMinutes(id) - writtenMinutes(otherId));
  return minutes < 24 * 60 && minutes % 30 === 0;
}
