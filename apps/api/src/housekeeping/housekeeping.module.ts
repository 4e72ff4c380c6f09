import { Inject, Module, type OnApplicationBootstrap } from '@nestjs/common';
import { DeletionModule } from '../deletion/deletion.module';
import { DeletionService, ERASE_ACCOUNT } from '../deletion/deletion.service';
import { defineJob } from '../jobs/job-kind';
import { JobQueue } from '../jobs/job-queue';
import { PURGE_MEDIA } from '../media/media-library';
import { MediaModule } from '../media/media.module';
import { Sweeper } from './sweeper';

const SWEEP = defineJob({ name: 'sweep', expireInSeconds: 3000, retryLimit: 0 });

/** The worker's share of deleting things. */
@Module({ imports: [DeletionModule, MediaModule], providers: [Sweeper] })
export class HousekeepingModule implements OnApplicationBootstrap {
  constructor(
    @Inject(JobQueue) private readonly jobs: JobQueue,
    @Inject(DeletionService) private readonly deletion: DeletionService,
    @Inject(Sweeper) private readonly sweeper: Sweeper,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.work(ERASE_ACCOUNT, 1, ({ userId }) => this.deletion.erase(userId));
    await this.jobs.work(PURGE_MEDIA, 1, ({ userId }) => this.sweeper.purgeMedia(userId));
    await this.jobs.repeat(SWEEP, '17 * * * *', () => this.sweeper.sweep());
  }
}
