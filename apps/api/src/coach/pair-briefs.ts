import {
  bodyWeightNear,
  compareMeasurements,
  daysBetween,
  daysNear,
  inFilmingOrder,
  isSameLift,
  type ProgressPhoto,
  type RecordPair,
} from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import sharp from 'sharp';
import { lifterOf, type BodyPhoto, type PhotoPair, type VideoPair } from '../ai';
import { UserDatabase, type ReadScope } from '../database/user-database';
import { ApiError, notFound } from '../http/api-error';
import { MediaLibrary } from '../media/media-library';
import { RecordStore } from '../records/record-store';
import { requireDone } from './done-analyses';

const PICTURE_SIDE = 768;

/** Reads two of a lifter's analyses or photos, the earlier first, whichever side each was put on. */
@Injectable()
export class PairBriefs {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly records: RecordStore,
    @Inject(MediaLibrary) private readonly media: MediaLibrary,
  ) {}

  async analyses(scope: ReadScope, { leftId, rightId }: RecordPair) {
    const found = await this.records.findAll(scope, 'formAnalysis', [leftId, rightId]);
    const [before, after] = found.sort(inFilmingOrder);
    return { after: requireDone(after), before: requireDone(before) };
  }

  async photos(scope: ReadScope, { leftId, rightId }: RecordPair) {
    const left = await this.records.find(scope, 'progressPhoto', leftId);
    const right = await this.records.find(scope, 'progressPhoto', rightId);
    if (!left || !right) throw notFound('photo');
    return left.takenAt <= right.takenAt
      ? { before: left, after: right }
      : { before: right, after: left };
  }

  ofVideos(userId: string, pair: RecordPair): Promise<VideoPair> {
    return this.database.read(userId, async (scope) => {
      const { before, after } = await this.analyses(scope, pair);
      return {
        kind: 'video',
        lifter: lifterOf(await this.records.profile(scope)),
        before,
        after,
        daysApart: daysBetween(before.date, after.date),
        change: isSameLift(before, after)
          ? compareMeasurements(before.measurement, after.measurement)
          : null,
      };
    });
  }

  async ofPhotos(userId: string, pair: RecordPair): Promise<PhotoPair> {
    const { before, after, profile } = await this.database.read(userId, async (scope) => ({
      ...(await this.photos(scope, pair)),
      profile: await this.records.profile(scope),
    }));
    return {
      kind: 'photo',
      lifter: lifterOf(profile),
      before: await this.describe(userId, before),
      after: await this.describe(userId, after),
      daysApart: daysBetween(before.takenAt, after.takenAt),
    };
  }

  private async describe(
    userId: string,
    { path, pose, takenAt }: ProgressPhoto,
  ): Promise<BodyPhoto> {
    if (!path.endsWith('.jpg')) throw new ApiError(422, 'not-a-photo', 'That file is not a photo.');
    const picture = await sharp(await this.media.readBytes(userId, path))
      .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
    const entries = await this.database.read(userId, (scope) =>
      this.records.list(scope, 'bodyEntry', daysNear(takenAt)),
    );
    return { picture, pose, bodyWeightKg: bodyWeightNear(entries, takenAt) };
  }
}
