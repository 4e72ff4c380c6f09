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
