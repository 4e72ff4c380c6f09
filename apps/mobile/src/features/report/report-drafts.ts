import type { NewReport, Report, ReportChoices } from '@midfoot/shared';
import { PAPER_POINTS } from '@midfoot/shared/report/paper';
import { api, unreachable, uploadMedia } from '@/api';
import { DraftQueue, type Draft } from '@/features/media/draft-queue';
import { useOnline } from '@/platform/network';
import { printer } from '@/platform/printer';
import { readText } from '@/platform/local-files';
import { accountData, deleteRecord, mediaUri, receiveRecord, syncNow } from '@/sync';
import { withAppFonts } from './report-fonts';

const PATIENCE_MS = 120_000;

/** A phone prints the PDF itself, and uploads it. */
async function printAndUpload(html: string, signal: AbortSignal): Promise<NewReport['printed']> {
  return printer.withPdf?.(await withAppFonts(html), PAPER_POINTS, async (uri) => {
    const { path: pdfPath } = await uploadMedia(uri, { signal });
    return { pdfPath, html };
  });
}

/** For a browser the server prints it, from the records that it has. */
async function sendRecords(): Promise<void> {
  await syncNow();
  const waiting = accountData().replica.outstanding();
  if (waiting.some(({ state }) => state === 'unsent')) throw unreachable();
}

class ReportQueue extends DraftQueue<ReportChoices> {
  protected async deliver({ id, details }: Draft<ReportChoices>, signal: AbortSignal) {
    if (!useOnline.getState()) throw unreachable();
    const account = accountData();
    const htmlUri = await this.fileOf(id);
    const printed = await printAndUpload(await readText(htmlUri), signal);
    if (!printed) await sendRecords();
    if (signal.aborted) throw new Error('Saving was stopped.');

    const body: NewReport = { id, ...details, printed };
    const report = await api<Report>('POST', '/reports', { body, timeoutMs: PATIENCE_MS });
    // Fetched now, so that the report opens offline from here on.
    await Promise.allSettled(
      [report.pdfPath, report.previewPath].map((path) => path && mediaUri(path)),
    );
    const isStillSignedIn = accountData() === account;
    if (!isStillSignedIn) return;
    receiveRecord('report', report);
    const wasDiscardedMeanwhile = !this.find(id);
    if (wasDiscardedMeanwhile) deleteRecord('report', id);
  }
}

/** Reports that the server does not have yet. A draft's file is the report's HTML. */
export const reportDrafts = new ReportQueue('reports');
