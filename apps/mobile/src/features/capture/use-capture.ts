import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { removeLooseFile } from '@/platform/local-files';
import {
  isLibraryDenied,
  pickMedia,
  type LocalMedia,
  type MediaKind,
} from '@/platform/media-picker';
import { HAS_IN_APP_CAMERA } from '@/platform/picker-traits';
import { mediaProblem, WRONG_FORMAT } from './media-problem';

type CaptureProblem = { denied: 'camera' | 'library' } | { refusal: string };

/** Gets a video or photo from the camera or the library, and holds only one within the limits. */
export function useCapture(kind: MediaKind) {
  const [media, setMedia] = useState<LocalMedia>();
  const [problem, setProblem] = useState<CaptureProblem>();
  const [open, setOpen] = useState<'camera' | 'picker'>();

  useEffect(() => media && (() => removeLooseFile(media.uri)), [media]);

  function accept(offered: LocalMedia | undefined) {
    setOpen(undefined);
    if (!offered) return;
    const refusal = mediaProblem(kind, offered);
    setProblem(refusal ? { refusal } : undefined);
    if (refusal) removeLooseFile(offered.uri);
    else setMedia(offered);
  }

  function fail(refusal: string) {
    setOpen(undefined);
    setProblem({ refusal });
  }

  function pick(source: 'library' | 'camera') {
    return pickMedia(kind, source).then(accept, () =>
      fail(`This file could not be opened. ${WRONG_FORMAT[kind]}`),
    );
  }

  async function fromLibrary() {
    setOpen('picker');
    if (await isLibraryDenied()) setProblem({ denied: 'library' });
    await pick('library');
  }

  async function fromCamera() {
    if (!HAS_IN_APP_CAMERA) return pick('camera');
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setProblem(granted ? undefined : { denied: 'camera' });
    if (granted) setOpen('camera');
  }

  const clear = () => setMedia(undefined);

  return { kind, media, clear, problem, open, fromLibrary, fromCamera, accept, fail };
}

export type Capture = ReturnType<typeof useCapture>;
