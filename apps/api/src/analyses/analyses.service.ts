import { localDay, type FormAnalysis, type LiftType, type NewAnalysis } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { AiAllowance } from '../ai-usage/ai-allowance';
import { UserDatabase, type ReadScope, type WriteScope } from '../database/user-database';
import { ApiError, notFound } from '../http/api-error';
import { JobQueue } from '../jobs/job-queue';
import { MediaLibrary } from '../media/media-library';
import { RecordStore } from '../records/record-store';
import { ANALYZE } from './jobs';
import { NO_OUTCOME } from './outcome';

const MOST_PENDING = 20;

@Injectable()
export class AnalysesService {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly records: RecordStore,
    @Inject(MediaLibrary) private readonly media: MediaLibrary,
    @Inject(JobQueue) private readonly jobs: JobQueue,
    @Inject(AiAllowance) private readonly allowance: AiAllowance,
  ) {}

  create(userId: string, request: NewAnalysis): Promise<FormAnalysis> {
    return this.database.write(userId, async (scope) => {
      const existing = await this.records.find(scope, 'formAnalysis', request.id);
      if (existing) return existing;
      if (await this.records.wasDeleted(scope, 'formAnalysis', request.id)) {
        throw notFound('analysis');
      }
      const { durationSec } = await this.media.get(scope, request.videoPath);
      if (durationSec === null) throw new ApiError(422, 'not-a-video', 'That file is not a video.');

      const now = new Date();
      return this.enqueue(scope, {
        ...request,
        ...NO_OUTCOME,
        uid: userId,
        createdAt: now.toISOString(),
        date: request.date ?? localDay(now),
        durationSec,
      });
    });
  }

  read(userId: string, id: string): Promise<FormAnalysis> {
    return this.database.read(userId, (scope) => this.get(scope, id));
  }

  /** Queues a failed analysis again, or any analysis as another lift. A repeat changes nothing. */
  retry(userId: string, id: string, asLift?: LiftType): Promise<FormAnalysis> {
    return this.database.write(userId, async (scope) => {
      const analysis = await this.get(scope, id);
      const liftType = asLift ?? analysis.liftType;
      if (analysis.status !== 'failed' && liftType === analysis.liftType) return analysis;
      const retries = (analysis.retries ?? 0) + 1;
      return this.enqueue(scope, { ...analysis, ...NO_OUTCOME, liftType, retries });
    });
  }

  remove(userId: string, id: string): Promise<void> {
    return this.database.write(userId, async (scope) => {
      await this.get(scope, id);
      await this.records.remove(scope, 'formAnalysis', [id]);
    });
  }

  private async get(scope: ReadScope, id: string): Promise<FormAnalysis> {
    const analysis = await this.records.find(scope, 'formAnalysis', id);
    if (!analysis) throw notFound('analysis');
    return analysis;
  }

  private async enqueue(scope: WriteScope, analysis: Omit<FormAnalysis, 'updatedAt' | 'status'>) {
    const pending = await this.countPending(scope);
    if (pending >= MOST_PENDING) {
      const message = `You have ${MOST_PENDING} form checks waiting. Try again when one is done.`;
      throw new ApiError(429, 'too-many-pending', message);
    }
    await this.allowance.spend(scope);
    // Everyone's first clip goes before anyone's second.
    const run = { analysisId: analysis.id, retries: analysis.retries };
    await this.jobs.send(scope, ANALYZE, run, { priority: -pending });
    return this.records.save(scope, 'formAnalysis', { ...analysis, status: 'queued' });
  }

  private async countPending(scope: ReadScope): Promise<number> {
    let pending = 0;
    for (const status of ['queued', 'analyzing'] as const) {
      pending += (await this.records.list(scope, 'formAnalysis', { where: { status } })).length;
    }
    return pending;
  }
}
