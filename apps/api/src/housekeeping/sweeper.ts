import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull, lt, notExists, or, sql } from 'drizzle-orm';
import { attempts, sessions } from '../accounts/tables';
import { SYSTEM_DATABASE, type SystemDatabase } from '../database/database';
import { UserDatabase } from '../database/user-database';
import { isSessionRefused } from '../http/api-error';
import { MediaLibrary } from '../media/media-library';
import { MEDIA_STORE, type MediaStore } from '../media/stores/media-store';
import { media } from '../media/tables';
import { records } from '../records/tables';

const olderThan = (age: string) => lt(media.createdAt, sql`now() - ${age}::interval`);

/** Removes the files and rows that nobody can reach any more. */
@Injectable()
export class Sweeper {
  constructor(
    @Inject(SYSTEM_DATABASE) private readonly db: SystemDatabase,
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(MediaLibrary) private readonly library: MediaLibrary,
    @Inject(MEDIA_STORE) private readonly store: MediaStore,
  ) {}

  async sweep(): Promise<void> {
    await this.db.delete(sessions).where(lt(sessions.expiresAt, new Date()));
    await this.db.delete(attempts).where(lt(attempts.expire, Date.now()));
    await this.discardAbandonedMedia();
    await this.purgeMedia();
  }

  /** Removes the bytes of one lifter's discarded files, or of everyone's. */
  async purgeMedia(userId?: string): Promise<void> {
    const discarded = await this.db
      .select({ userId: media.userId, path: media.path })
      .from(media)
      .where(and(eq(media.state, 'discarded'), userId ? eq(media.userId, userId) : undefined));
    for (const file of discarded) {
      await this.store.remove(file);
      await this.db.delete(media).where(eq(media.path, file.path));
    }
  }

  private async discardAbandonedMedia(): Promise<void> {
    const namingRecords = this.db
      .select({ id: records.id })
      .from(records)
      .where(
        and(
          eq(records.userId, media.userId),
          isNotNull(records.mediaPaths),
          sql`${media.path} = any(${records.mediaPaths})`,
        ),
      );
    const abandoned = or(
      and(eq(media.state, 'pending'), olderThan('1 hour')),
      and(isNull(media.partOf), olderThan('1 day'), notExists(namingRecords)),
    );

    const owners = await this.db
      .selectDistinct({ userId: media.userId })
      .from(media)
      .where(abandoned);
    for (const { userId } of owners) {
      // Asked again under the lifter's lock, in case a record has named the file since.
      await this.database
        .write(userId, async (scope) => {
          const files = await scope.tx.select({ path: media.path }).from(media).where(abandoned);
          await this.library.discard(
            scope,
            files.map(({ path }) => path),
          );
        })
        .catch((error: unknown) => {
          if (!isSessionRefused(error)) throw error;
        });
    }
  }
}
