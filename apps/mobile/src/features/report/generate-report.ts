import type { ReportChoices } from '@midfoot/shared';
import { REPORT_RECORD_TYPES, writeReport } from '@midfoot/shared/report';
import { readBase64 } from '@/platform/local-files';
import { letScreenDraw } from '@/platform/pace';
import { accountData, getProfile, getRecords, mediaUri } from '@/sync';
import { reportDrafts } from './report-drafts';

const SCRATCH_NAME = 'new-report';
const PICTURE_PATIENCE_MS = 15_000;

/** A picture that is not on this device, and does not arrive, is left out. */
const readPicture = (path: string) =>
  new Promise<string | undefined>((resolve) => {
    const giveUp = () => resolve(undefined);
    setTimeout(giveUp, PICTURE_PATIENCE_MS);
    mediaUri(path).then(readBase64).then(resolve, giveUp);
  });

/** Writes a report from this device's records, and gives its id. Saving it goes on afterwards. */
export async function generateReport(choices: ReportChoices): Promise<string> {
  await letScreenDraw();
  const records = Object.fromEntries(REPORT_RECORD_TYPES.map((type) => [type, getRecords(type)]));
  const html = await writeReport({ ...choices, profile: getProfile(), records, readPicture });
  const { cache } = accountData().files;
  const uri = await cache.writeText(SCRATCH_NAME, html);
  return reportDrafts.add(uri, choices).finally(() => cache.remove(SCRATCH_NAME));
}
