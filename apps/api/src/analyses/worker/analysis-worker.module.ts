import { startMotionEngine, type MotionEngine } from '@midfoot/motion';
import {
  Inject,
  Module,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { JobQueue } from '../../jobs/job-queue';
import { MediaModule } from '../../media/media.module';
import { RecordsModule } from '../../records/records.module';
import { SETTINGS, type Settings } from '../../settings';
import { ANALYZE, FINISH_MEDIA, FINISHING_AT_ONCE } from '../jobs';
import { Analyzer, MOTION_ENGINE } from './analyzer';
import { MediaFinisher } from './media-finisher';
import { Runs } from './runs';

const openEngine = ({ motion }: Settings) => startMotionEngine(motion);

@Module({
  imports: [MediaModule, RecordsModule],
  providers: [
    { provide: MOTION_ENGINE, inject: [SETTINGS], useFactory: openEngine },
    Runs,
    Analyzer,
    MediaFinisher,
  ],
})
export class AnalysisWorkerModule implements OnApplicationBootstrap, OnApplicationShutdown {
  constructor(
    @Inject(JobQueue) private readonly jobs: JobQueue,
    @Inject(Analyzer) private readonly analyzer: Analyzer,
    @Inject(MediaFinisher) private readonly finisher: MediaFinisher,
    @Inject(MOTION_ENGINE) private readonly engine: MotionEngine,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    // One clip takes every core to measure.
    await this.jobs.work(ANALYZE, 1, (run, job) => this.analyzer.analyze(run, job));
    await this.jobs.work(FINISH_MEDIA, FINISHING_AT_ONCE, (run, job) =>
      this.finisher.finish(run, job),
    );
  }

  async onApplicationShutdown(): Promise<void> {
    await this.engine.close();
  }
}
