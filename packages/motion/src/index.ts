export type { Keypoint, PlateTrack, Point, PoseFrame, Tracks } from './tracks';
export { makePlaybackCopy } from './video/playback-copy';
export { probeVideo, type VideoInfo } from './video/probe';
export { VideoError, type VideoErrorCode } from './video/video-error';
export { adviseLifter } from './scoring/advice';
export { replayOf } from './scoring/replay';
export { findReps, findView, scoreTracks } from './scoring/score-tracks';
export { PROCESS_NODE_ARGS } from './engine/files';
