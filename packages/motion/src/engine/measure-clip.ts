import type { LiftType, Measurement, Replay } from '@midfoot/shared';
import { Reel } from '../follow/reel';
import type { FindPeople } from '../pose/estimator';
import { replayOf } from '../scoring/replay';
import { scoreTracks } from '../scoring/score-tracks';
import { trackLift } from '../track-lift';
import { decodeFrames } from '../video/decode';
import { playbackFps } from '../video/playback-copy';
import { probeVideo } from '../video/probe';
import { makeStills } from '../video/stills';

export interface MeasuredClip {
  measurement: Measurement;
  replay: Replay;
  /** Up to six JPEGs, in time order. */
  keyFrames: Buffer[];
  thumbnail: Buffer;
}

export async function measureClip(
  file: string,
  liftType: LiftType,
  findPeople: FindPeople,
  signal: AbortSignal,
): Promise<MeasuredClip> {
  const video = await probeVideo(file, signal);
  const frames = await decodeFrames(file, video, signal);
  const tracks = await trackLift(new Reel(frames, video.durationSec, liftType, findPeople, signal));
  const measurement = scoreTracks(tracks, liftType);
  return {
    measurement,
    replay: replayOf(tracks, playbackFps(video)),
    ...(await makeStills(frames, measurement, video.durationSec)),
  };
}
