import type { PicturePlace } from '@midfoot/shared';
import { VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useSilentPlayer } from '@/platform/silent-player';
import type { Playback, Track } from './playback';

interface ReplayVideoProps extends Omit<Track, 'player'> {
  uri: string;
  playback: Playback;
  place: PicturePlace;
}

/** A video with no controls of its own, which follows `playback`. */
export function ReplayVideo({
  uri,
  playback,
  place,
  offsetSec,
  durationSec,
  fps,
}: ReplayVideoProps) {
  const player = useSilentPlayer(uri);

  useEffect(() => {
    const track = { player, offsetSec, durationSec, fps };
    const detach = playback.attach(track);
    const listeners = [
      player.addListener('sourceLoad', () => playback.align(track)),
      player.addListener('playToEnd', () => playback.ended(track)),
    ];
    return () => {
      listeners.forEach((listener) => listener.remove());
      detach();
    };
  }, [playback, player, offsetSec, durationSec, fps]);

  return (
    <VideoView
      player={player}
      playsInline
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      // Android's default surface cannot be cropped or drawn over.
      surfaceType="textureView"
      style={{ position: 'absolute', ...place }}
    />
  );
}
