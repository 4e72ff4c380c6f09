import { adviseLifter, type MotionEngine } from '@midfoot/motion';
import { isPending, type FormAnalysis, type Measurement } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { AI_CLIENT, type AiClient, type Picture } from '../../ai';
import type { JobContext } from '../../jobs/job-kind';
import { LOG, type Log } from '../../log';
import { MediaLibrary } from '../../media/media-library';
import { ANALYSIS_LIMIT_SEC, MOST_TRIES, type Run } from '../jobs';
import { failedWith, outcomeOf } from '../outcome';
import { lastingFailure } from './lasting-failure';
import { Runs } from './runs';
import { withinLimit } from './time-limit';

export const MOTION_ENGINE = Symbol('MotionEngine');

const GIVEN_UP = 'The server could not finish this analysis. Try again.';

interface Measured {
  analysis: FormAnalysis;
  measurement: Measurement;
  keyFrames: Picture[];
}

/** Takes an analysis from `queued` to `done` or `failed`. */
@Injectable()
export class Analyzer {
  constructor(
    @Inject(Runs) private readonly runs: Runs,
    @Inject(MediaLibrary) private readonly media: MediaLibrary,
    @Inject(MOTION_ENGINE) private readonly engine: MotionEngine,
    @Inject(AI_CLIENT) private readonly ai: AiClient,
    @Inject(LOG) private readonly log: Log,
  ) {}

  async analyze(run: Run, { signal: shutdown, tries, makeWay }: JobContext): Promise<void> {
    if (tries > MOST_TRIES) return this.fail(run, GIVEN_UP);

    try {
      await withinLimit(ANALYSIS_LIMIT_SEC, shutdown, async (signal) => {
        const measured = await this.measure(run, signal);
        await makeWay();
        if (measured) await this.review(run, measured, signal);
      });
    } catch (err) {
      const reason = lastingFailure(err);
      if (!reason) throw err;
      this.log.warn({ err }, 'An analysis failed');
      await this.fail(run, reason);
    }
  }

  private async measure(run: Run, signal: AbortSignal): Promise<Measured | undefined> {
    const claimed = await this.runs.update(run, isPending, { status: 'analyzing' });
    if (!claimed) return undefined;

    const { measurement, keyFrames, thumbnail, replay } = await this.media.lend(
      run.userId,
      claimed.videoPath,
      (file) => this.engine.measure(file, claimed.liftType, signal),
    );
    const [thumbPath, replayPath] = await Promise.all([
      this.media.storeBytes(run.userId, 'jpg', thumbnail),
      this.media.storeBytes(run.userId, 'json', JSON.stringify(replay)),
    ]);
    // Stored before the AI is asked, so that a clip deleted meanwhile is never sent out.
    const analysis = await this.runs.update(run, isPending, { thumbPath, replayPath });
    return analysis && { analysis, measurement, keyFrames };
  }

  private async review(run: Run, measured: Measured, signal: AbortSignal): Promise<void> {
    const { measurement, keyFrames } = measured;
    const { liftType, loadKg, reps } = measured.analysis;
    const lifter = await this.runs.lifter(run);
    const advice = adviseLifter(measurement, { liftType, level: lifter.level, loadKg });
    const lift = { liftType, loadKg, reps, measurement, ...advice };
    const review = await this.ai.analyzeLift({ lifter, lift, keyFrames }, signal);
    await this.runs.update(run, isPending, outcomeOf(measurement, advice, review));
  }

  private async fail(run: Run, reason: string): Promise<void> {
    await this.runs.update(run, isPending, failedWith(reason));
  }
}
