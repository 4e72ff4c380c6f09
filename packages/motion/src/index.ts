export type { Keypoint, PlateTrack, Point, PoseFrame, Tracks } from './tracks';
