import type { RecordType } from '@midfoot/shared';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { and, arrayOverlaps, eq, isNotNull } from 'drizzle-orm';
import type { WriteScope } from '../database/user-database';
import { MediaLibrary } from '../media/media-library';
import { changesOf, deletionOf, mediaPathsOf, type RecordChange } from './record-change';
import { RecordStore } from './record-store';
import { records } from './tables';

const deletedIds = (changes: readonly RecordChange[], type: RecordType) =>
  new Set(changesOf(changes, type).flatMap(({ id, after }) => (after ? [] : id)));

/** The analyses whose result has gone: deleted, or being run again as another lift. */
const undoneIds = (changes: readonly RecordChange[]) =>
  new Set(
    changesOf(changes, 'formAnalysis').flatMap(({ id, before, after }) =>
      before?.status === 'done' && after?.status !== 'done' ? id : [],
    ),
  );

/** Removes what existed only for the sake of a record that has gone. */
@Injectable()
export class RecordCascades implements OnModuleInit {
  constructor(
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(MediaLibrary) private readonly media: MediaLibrary,
  ) {}

  onModuleInit(): void {
    this.store.onChange((scope, changes) => this.removeComparisons(scope, changes));
    this.store.onChange((scope, changes) => this.removeChats(scope, changes));
    this.store.onChange((scope, changes) => this.releaseMedia(scope, changes));
  }

  private async removeComparisons(scope: WriteScope, changes: readonly RecordChange[]) {
    const gone = { video: undoneIds(changes), photo: deletedIds(changes, 'progressPhoto') };
    if (!gone.video.size && !gone.photo.size) return;

    const stale = (await this.store.list(scope, 'comparison'))
      .filter(({ kind, leftId, rightId }) => gone[kind].has(leftId) || gone[kind].has(rightId))
      .map((comparison) => deletionOf('comparison', comparison));
    await this.store.apply(scope, stale);
  }

  private async removeChats(scope: WriteScope, changes: readonly RecordChange[]) {
    const gone = deletedIds(changes, 'formAnalysis');
    if (!gone.size) return;

    const orphans = (await this.store.list(scope, 'chatMessage'))
      .filter(({ analysisId }) => gone.has(analysisId))
      .map((message) => deletionOf('chatMessage', message));
    await this.store.apply(scope, orphans);
  }

  private async releaseMedia(scope: WriteScope, changes: readonly RecordChange[]) {
    const dropped = changes.flatMap(({ before, after }) =>
      mediaPathsOf(before).filter((path) => !mediaPathsOf(after).includes(path)),
    );
    if (!dropped.length) return;

    const others = await scope.tx
      .select({ paths: records.mediaPaths })
      .from(records)
      .where(
        and(
          eq(records.userId, scope.userId),
          isNotNull(records.mediaPaths),
          arrayOverlaps(records.mediaPaths, dropped),
        ),
      );
    const stillNamed = new Set(others.flatMap(({ paths }) => paths));
    await this.media.release(
      scope,
      dropped.filter((path) => !stillNamed.has(path)),
    );
  }
}
