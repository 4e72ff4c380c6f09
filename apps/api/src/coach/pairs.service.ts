import type { Comparison, NewComparison, ProgressPhoto, RecordPair } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { withoutBodyFatGuess } from '../ai';
import { UserDatabase, type ReadScope } from '../database/user-database';
import { notFound } from '../http/api-error';
import { RecordStore } from '../records/record-store';
import { CoachLine } from './coach-line';
import { PairBriefs } from './pair-briefs';

/** The coach's words on two videos or two photos. Either may be deleted while the AI writes. */
@Injectable()
export class PairsService {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly records: RecordStore,
    @Inject(PairBriefs) private readonly pairs: PairBriefs,
    @Inject(CoachLine) private readonly coach: CoachLine,
  ) {}

  async compare(userId: string, request: NewComparison): Promise<Comparison> {
    const existing = await this.database.read(userId, (scope) => this.stored(scope, request.id));
    if (existing) return existing;

    const ofVideos = request.kind === 'video';
    const pair = await (ofVideos
      ? this.pairs.ofVideos(userId, request)
      : this.pairs.ofPhotos(userId, request));
    const feedback = await this.coach.ask(userId, async (ai, signal) => {
      const words = await ai.comparePair(pair, signal);
      return ofVideos ? words : withoutBodyFatGuess(words);
    });
    return this.database.write(userId, async (scope) => {
      await (ofVideos ? this.pairs.analyses(scope, request) : this.pairs.photos(scope, request));
      const comparison = { ...request, feedback, createdAt: new Date().toISOString() };
      return (
        (await this.stored(scope, request.id)) ?? this.records.save(scope, 'comparison', comparison)
      );
    });
  }

  /** The feedback is kept on the later photo. */
  async photoFeedback(userId: string, request: RecordPair): Promise<ProgressPhoto> {
    const pair = await this.pairs.ofPhotos(userId, request);
    const aiFeedback = await this.coach.ask(userId, (ai, signal) =>
      ai.photoFeedback(pair, signal).then(withoutBodyFatGuess),
    );
    return this.database.write(userId, async (scope) => {
      const { after } = await this.pairs.photos(scope, request);
      return this.records.save(scope, 'progressPhoto', { ...after, aiFeedback });
    });
  }

  private async stored(scope: ReadScope, id: string): Promise<Comparison | undefined> {
    if (await this.records.wasDeleted(scope, 'comparison', id)) throw notFound('comparison');
    return this.records.find(scope, 'comparison', id);
  }
}
