import { makePlaybackCopy } from '@midfoot/motion';
import type { FormAnalysis } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { AI_CLIENT, type AiClient } from '../../ai';
import type { JobContext } from '../../jobs/job-kind';
import { LOG, type Log } from '../../log';
import { MediaLibrary } from '../../media/media-library';
import { MOST_TRIES, PLAYBACK_LIMIT_SEC, type Run } from '../jobs';
import { lastingFailure } from './lasting-failure';
import { Runs } from './runs';
import { withinLimit } from './time-limit';

const VOICEOVER_LIMIT_SEC = 60;

const awaitsMedia = (analysis: FormAnalysis) => analysis.mediaPending;

/** Adds the playback copy and the voiceover to a done analysis, which stands without either. */
@Injectable()
export class MediaFinisher {
  private readonly inTurn = pLimit(1);

  constructor(
    @Inject(Runs) private readonly runs: Runs,
    @Inject(MediaLibrary) private readonly media: MediaLibrary,
    @Inject(AI_CLIENT) private readonly ai: AiClient,
    @Inject(LOG) private readonly log: Log,
  ) {}

  async finish(run: Run, { signal: shutdown, tries, makeWay }: JobContext): Promise<void> {
    const analysis = await this.runs.read(run, awaitsMedia);
    if (analysis && tries <= MOST_TRIES) {
      const steps = await Promise.allSettled([
        analysis.playbackPath ?? this.addPlaybackCopy(run, analysis, shutdown).finally(makeWay),
        analysis.voiceoverPath ?? this.addVoiceover(run, analysis, shutdown),
      ]);
      for (const { reason: err } of steps.filter((step) => step.status === 'rejected')) {
        if (!lastingFailure(err)) throw err;
        this.log.warn({ err }, 'An analysis goes without its playback copy or voiceover');
      }
    }
    await this.runs.update(run, awaitsMedia, { mediaPending: false });
  }

  private async addPlaybackCopy(run: Run, { videoPath }: FormAnalysis, shutdown: AbortSignal) {
    const copy = (signal: AbortSignal) =>
      this.media.lend(run.userId, videoPath, (video) =>
        this.media.storeOutput(run.userId, 'mp4', (out) => makePlaybackCopy(video, out, signal)),
      );
    const playbackPath = await this.inTurn(() => withinLimit(PLAYBACK_LIMIT_SEC, shutdown, copy));
    await this.runs.update(run, awaitsMedia, { playbackPath });
  }

  private async addVoiceover(run: Run, { voiceoverText }: FormAnalysis, shutdown: AbortSignal) {
    const audio = await withinLimit(VOICEOVER_LIMIT_SEC, shutdown, (signal) =>
      this.ai.voiceover(voiceoverText, signal),
    );
    if (!audio) return;
    const voiceoverPath = await this.media.storeBytes(run.userId, 'mp3', audio);
    await this.runs.update(run, awaitsMedia, { voiceoverPath });
  }
}
