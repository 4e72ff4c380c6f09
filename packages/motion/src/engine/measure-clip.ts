import type { LiftType, Measurement, Replay } from '@midfoot/shared';
import { chooseLifter, tracksOf, watchReps } from '../follow/lifter';
import { Reel } from '../follow/reel';
import { trackPlate } from '../plate/track-plate';
import type { FindPeople } from '../pose/estimator';
import { replayOf } from '../scoring/replay';
import { findView, scoreTracks } from '../scoring/score-tracks';
import type { Tracks } from '../tracks';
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

export async function trackLifter(reel: Reel): Promise<Tracks> {
  const { frames, liftType } = reel;
  const lifter = await chooseLifter(reel);
  const view = findView(tracksOf(reel, lifter.trail), liftType);
  const [trail, plate] = await Promise.all([
    watchReps(reel, lifter),
    view === 'side' && liftType !== 'other' ? trackPlate(frames, lifter, liftType) : null,
  ]);
  return { ...tracksOf(reel, trail), plate };
}

export async function measureClip(
  file: string,
  liftType: LiftType,
  findPeople: FindPeople,
  signal: AbortSignal,
): Promise<MeasuredClip> {
  const video = await probeVideo(file, signal);
  const frames = await decodeFrames(file, video, signal);
  const tracks = await trackLifter(
    new Reel(frames, video.durationSec, liftType, findPeople, signal),
  );
  const measurement = scoreTracks(tracks, liftType);
  return {
    measurement,
    replay: replayOf(tracks, playbackFps(video)),
    ...(await makeStills(frames, measurement, video.durationSec)),
  };
}
