import type { FormAnalysis } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { lifterOf, type Lifter } from '../../ai';
import { UserDatabase, type ReadScope } from '../../database/user-database';
import { JobQueue } from '../../jobs/job-queue';
import { MediaLibrary } from '../../media/media-library';
import { mediaPathsOf } from '../../records/record-change';
import { RecordStore } from '../../records/record-store';
import { FINISH_MEDIA, type Run } from '../jobs';

type Condition = (analysis: FormAnalysis) => unknown;

/**
 * A job's only way to its analysis. One that has been deleted, queued again or settled by another
 * worker is out of reach, which is what makes every job safe to repeat.
 */
@Injectable()
export class Runs {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly records: RecordStore,
    @Inject(MediaLibrary) private readonly media: MediaLibrary,
    @Inject(JobQueue) private readonly jobs: JobQueue,
  ) {}

  read(run: Run, onlyIf: Condition): Promise<FormAnalysis | undefined> {
    return this.database.read(run.userId, (scope) => this.find(scope, run, onlyIf));
  }

  async lifter({ userId }: Run): Promise<Lifter> {
    return lifterOf(await this.database.read(userId, (scope) => this.records.profile(scope)));
  }

  /** If the change comes too late, the files that it names are discarded. */
  update(run: Run, onlyIf: Condition, change: Partial<FormAnalysis>) {
    return this.database.write(run.userId, async (scope) => {
      const analysis = await this.find(scope, run, onlyIf);
      if (!analysis) {
        await this.media.discard(scope, mediaPathsOf(change));
        return undefined;
      }
      if (change.mediaPending) await this.jobs.send(scope, FINISH_MEDIA, run);
      return this.records.save(scope, 'formAnalysis', { ...analysis, ...change });
    });
  }

  private async find(scope: ReadScope, { analysisId, retries }: Run, onlyIf: Condition) {
    const analysis = await this.records.find(scope, 'formAnalysis', analysisId);
    return analysis && analysis.retries === retries && onlyIf(analysis) ? analysis : undefined;
  }
}
