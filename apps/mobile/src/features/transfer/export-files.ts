import { countOf, type Units } from '@midfoot/shared';
import { bodyCsv, cardioCsv, workoutsCsv, type Logs } from '@midfoot/shared/csv';
import { confirm } from '@/components';
import { letScreenDraw } from '@/platform/pace';
import { shareFile } from '@/platform/share';
import { today } from '@/platform/today';
import { accountData, downloadToCache, syncNow } from '@/sync';

const WRITERS: Record<keyof Logs, (logs: Logs, units: Units) => string> = {
  workouts: (logs, units) => workoutsCsv(logs.workouts, units),
  cardio: (logs, units) => cardioCsv(logs.cardio, units),
  body: (logs, units) => bodyCsv(logs.body, units),
};

/** Written from this device's records, so it needs no connection. */
export async function shareSpreadsheet(kind: keyof Logs, logs: Logs, units: Units): Promise<void> {
  const name = `midfoot-${kind}-${today()}.csv`;
  await letScreenDraw();
  const uri = await accountData().files.cache.writeText(name, WRITERS[kind](logs, units));
  await shareFile({ uri, name, mimeType: 'text/csv' });
}

// Undated, so that each archive replaces the last in the cache: one can hold gigabytes.
const ARCHIVE_NAME = 'midfoot-data.zip';

/** The server makes the archive, so this device's changes go up first. */
export async function shareArchive(): Promise<void> {
  await syncNow();
  const unsent = accountData().replica.outstanding().length;
  const goesAhead =
    !unsent ||
    (await confirm({
      title: 'Some changes are not synced',
      message: `The archive will be missing ${countOf(unsent, 'change')} made on this device.`,
      action: 'Download anyway',
    }));
  if (!goesAhead) return;
  const uri = await downloadToCache('/account/export', ARCHIVE_NAME);
  await shareFile({ uri, name: ARCHIVE_NAME, mimeType: 'application/zip' });
}
