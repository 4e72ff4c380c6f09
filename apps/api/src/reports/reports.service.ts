import type { NewReport, Report, ReportChoices } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { UserDatabase, type ReadScope } from '../database/user-database';
import { ApiError, notFound } from '../http/api-error';
import { MediaLibrary } from '../media/media-library';
import { RecordStore } from '../records/record-store';
import { PrintQueue } from './print-queue';
import { ReportPrinter } from './report-printer';

@Injectable()
export class ReportsService {
  private readonly queue = new PrintQueue();

  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(MediaLibrary) private readonly library: MediaLibrary,
    @Inject(ReportPrinter) private readonly printer: ReportPrinter,
  ) {}

  /** The same id again answers with the same report. */
  async create(userId: string, { id, printed, ...choices }: NewReport): Promise<Report> {
    const earlier = await this.database.read(userId, (scope) => this.madeBefore(scope, id));
    if (earlier) return earlier;

    if (printed) await this.checkPdf(userId, printed.pdfPath);
    const { pdfPath, html } = printed ?? (await this.print(userId, choices));
    // Not `partOf` the PDF, which would let it past the lifter's storage limit.
    const previewPath = await this.library.storeBytes(userId, 'txt', html);

    // If this write is refused, or a twin request came first, the unnamed files are swept.
    return this.database.write(userId, async (scope) => {
      const report = { id, ...choices, pdfPath, previewPath, createdAt: new Date().toISOString() };
      await this.library.get(scope, pdfPath);
      return (await this.madeBefore(scope, id)) ?? this.store.save(scope, 'report', report);
    });
  }

  private async madeBefore(scope: ReadScope, id: string): Promise<Report | undefined> {
    if (await this.store.wasDeleted(scope, 'report', id)) throw notFound('report');
    return this.store.find(scope, 'report', id);
  }

  private async checkPdf(userId: string, path: string): Promise<void> {
    const { format } = await this.library.fileOf(userId, path);
    if (format !== 'pdf') throw new ApiError(422, 'not-a-pdf', 'That file is not a PDF.');
  }

  private async print(userId: string, choices: ReportChoices) {
    const { html, pdf } = await this.queue.run(userId, () => this.printer.print(userId, choices));
    return { html, pdfPath: await this.library.storeBytes(userId, 'pdf', pdf) };
  }
}
