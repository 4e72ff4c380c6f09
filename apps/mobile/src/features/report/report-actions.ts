import { PAPER_POINTS } from '@midfoot/shared/report/paper';
import { confirm, toast } from '@/components';
import { printer } from '@/platform/printer';
import { readText } from '@/platform/local-files';
import { shareFile } from '@/platform/share';
import { accountData, deleteRecord, getRecord, mediaUri } from '@/sync';
import { reportDrafts } from './report-drafts';
import { withAppFonts } from './report-fonts';
import type { HeldReport } from './use-reports';

const pdfNameOf = ({ fromDate, toDate }: HeldReport) =>
  `midfoot-report-${fromDate}-to-${toDate}.pdf`;

export async function reportHtml({ id, previewPath }: Pick<HeldReport, 'id' | 'previewPath'>) {
  const uri = await (previewPath ? mediaUri(previewPath) : reportDrafts.fileOf(id));
  return withAppFonts(await readText(uri));
}

async function reportPdfUri(report: HeldReport): Promise<string> {
  if (report.pdfPath) return mediaUri(report.pdfPath);
  if (!printer.withPdf) throw new Error('The PDF is ready once the report is saved.');
  return printer.withPdf(await reportHtml(report), PAPER_POINTS, (uri) =>
    accountData().files.cache.copyIn(pdfNameOf(report), uri),
  );
}

export const shareReport = async (report: HeldReport) =>
  shareFile({
    uri: await reportPdfUri(report),
    name: pdfNameOf(report),
    mimeType: 'application/pdf',
  });

export const printReport = (report: HeldReport) =>
  printer.print({ html: () => reportHtml(report), pdfUri: () => reportPdfUri(report) });

/** Asks first, since there is no Undo. `leave` runs just before the report goes. */
export async function deleteReport(report: HeldReport, leave?: () => void): Promise<void> {
  const question = {
    title: 'Delete this report?',
    message: 'The PDF goes for good. Your logs stay.',
  };
  if (!(await confirm({ ...question, action: 'Delete', destructive: true }))) return;
  leave?.();
  reportDrafts.discard(report.id);
  if (getRecord('report', report.id)) deleteRecord('report', report.id);
  void accountData().files.cache.remove(pdfNameOf(report));
  toast('Report deleted');
}
