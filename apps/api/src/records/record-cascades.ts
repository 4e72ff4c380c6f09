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

/** Removes what existed only for the sake of a record that has gone. */
@Injectable()
export class RecordCascades implements OnModuleInit {
  constructor(
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(MediaLibrary) private readonly media: MediaLibrary,
  ) {}

  onModuleInit(): void {
    this.store.onChange((scope, changes) => this.removeDependents(scope, changes));
    this.store.onChange((scope, changes) => this.releaseMedia(scope, changes));
  }

  private async removeDependents(scope: WriteScope, changes: readonly RecordChange[]) {
    const gone = {
      video: deletedIds(changes, 'formAnalysis'),
      photo: deletedIds(changes, 'progressPhoto'),
    };
    if (!gone.video.size && !gone.photo.size) return;

    const comparisons = await this.store.list(scope, 'comparison');
    const messages = gone.video.size ? await this.store.list(scope, 'chatMessage') : [];
    await this.store.apply(scope, [
      ...comparisons
        .filter(({ kind, leftId, rightId }) => gone[kind].has(leftId) || gone[kind].has(rightId))
        .map((comparison) => deletionOf('comparison', comparison)),
      ...messages
        .filter(({ analysisId }) => gone.video.has(analysisId))
        .map((message) => deletionOf('chatMessage', message)),
    ]);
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
