import { useVideoPlayer } from 'expo-video';

/** A video player that leaves the lifter's music on, which iOS would stop even for a muted one. */
export const useSilentPlayer = (uri: string) =>
  useVideoPlayer(uri, (player) => {
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
  });
