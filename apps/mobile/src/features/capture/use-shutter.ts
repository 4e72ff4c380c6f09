import { VIDEO_LIMITS } from '@midfoot/shared';
import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { haptic } from '@/platform/haptics';
import { removeLooseFile } from '@/platform/local-files';
import type { LocalMedia, MediaKind } from '@/platform/media-picker';

// Inside the limits, because a recording starts late and ends on a whole frame.
export const RECORDING = {
  leastSec: VIDEO_LIMITS.minSec + 1,
  mostSec: VIDEO_LIMITS.maxSec - 1,
  mostBytes: VIDEO_LIMITS.maxBytes - 10 * 1024 ** 2,
};

export interface ShutterOptions {
  kind: MediaKind;
  /** With nothing, when the camera was closed. */
  onDone: (media?: LocalMedia) => void;
  onFail: (message: string) => void;
}

async function shoot(camera: CameraView, kind: MediaKind): Promise<LocalMedia | undefined> {
  if (kind === 'photo') return { uri: (await camera.takePictureAsync({ quality: 0.9 })).uri };
  const startedAt = Date.now();
  const { mostSec, mostBytes } = RECORDING;
  const clip = await camera.recordAsync({ maxDuration: mostSec, maxFileSize: mostBytes });
  return clip && { uri: clip.uri, durationSec: Math.min(mostSec, (Date.now() - startedAt) / 1000) };
}

type Phase = 'idle' | 'counting' | 'shooting';

/** Runs the start delay and then the shot. `seconds` is how long the current phase has lasted. */
export function useShutter(
  camera: RefObject<CameraView | null>,
  { kind, onDone, onFail }: ShutterOptions,
) {
  const [{ phase, seconds }, setClock] = useState({ phase: 'idle' as Phase, seconds: 0 });
  const ticker = useRef<ReturnType<typeof setInterval>>(undefined);
  useEffect(() => () => clearInterval(ticker.current), []);

  function enter(next: Phase, onTick?: (elapsed: number) => void) {
    clearInterval(ticker.current);
    setClock({ phase: next, seconds: 0 });
    if (next === 'idle') return;
    const since = Date.now();
    ticker.current = setInterval(() => {
      const elapsed = Math.round((Date.now() - since) / 1000);
      setClock({ phase: next, seconds: elapsed });
      onTick?.(elapsed);
    }, 1000);
  }

  function fire() {
    if (!camera.current) return;
    enter('shooting');
    haptic('tick');
    // Closing the camera also ends a recording, which nobody is waiting for by then.
    shoot(camera.current, kind).then(
      (media) => (camera.current ? onDone(media) : media && removeLooseFile(media.uri)),
      () => camera.current && onFail('The camera stopped. Check your free storage and try again.'),
    );
  }

  function start(delaySec: number) {
    if (delaySec === 0) fire();
    else enter('counting', (elapsed) => elapsed >= delaySec && fire());
  }

  const stop = () => (phase === 'counting' ? enter('idle') : camera.current?.stopRecording());

  return { phase, seconds, start, stop };
}
