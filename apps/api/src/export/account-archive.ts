import { Readable } from 'node:stream';
import { RECORD_TYPES, type RecordType } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { readAccount } from '../accounts/read-account';
import { UserDatabase } from '../database/user-database';
import { ApiError } from '../http/api-error';
import { MediaLibrary } from '../media/media-library';
import { records } from '../records/tables';
import type { ZipEntry } from './write-zip';

const PAGE_RECORDS = 200;

const jsonEntry = (name: string, text: Iterable<string> | AsyncIterable<string>): ZipEntry => ({
  name: `${name}.json`,
  body: Readable.from(text, { objectMode: false }),
  compress: true,
});

/** Everything that the server keeps for a lifter, apart from their password and sessions. */
@Injectable()
export class AccountArchive {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(MediaLibrary) private readonly library: MediaLibrary,
  ) {}

  async *entries(userId: string): AsyncGenerator<ZipEntry> {
    for (const type of RECORD_TYPES)
      yield jsonEntry(`records/${type}`, this.recordsAsJson(userId, type));

    for (const file of await this.database.read(userId, (scope) => this.library.list(scope))) {
      const body = await this.library.open(file).catch((error) => {
        const wasDeletedMeanwhile = error instanceof ApiError && error.status === 404;
        if (!wasDeletedMeanwhile) throw error;
      });
      // Video, photos and PDFs are compressed already.
      if (body)
        yield { name: `media/${file.path}`, body, compress: false, modifiedAt: file.createdAt };
    }

    // Last, so that an account deleted on the way fails the download instead of thinning it.
    const { email, createdAt } = await this.database.read(userId, readAccount);
    yield jsonEntry('account', [
      JSON.stringify({ email, createdAt, exportedAt: new Date() }, null, 2),
    ]);
  }

  /** An array with a record on each line. No connection is held while the client reads a page. */
  private async *recordsAsJson(userId: string, type: RecordType): AsyncGenerator<string> {
    yield '[';
    for (let afterId: string | undefined = ''; afterId !== undefined;) {
      const page = await this.readPage(userId, type, afterId);
      const lines = page.map(({ data }) => `\n${JSON.stringify(data)}`).join(',');
      if (lines) yield afterId ? `,${lines}` : lines;
      afterId = page[PAGE_RECORDS - 1]?.id;
    }
    yield '\n]\n';
  }

  private readPage(userId: string, type: RecordType, afterId: string) {
    const isNext = and(eq(records.userId, userId), eq(records.type, type), gt(records.id, afterId));
    return this.database.read(userId, ({ tx }) =>
      tx
        .select({ id: records.id, data: records.data })
        .from(records)
        .where(and(isNext, isNotNull(records.data)))
        .orderBy(records.id)
        .limit(PAGE_RECORDS),
    );
  }
}
