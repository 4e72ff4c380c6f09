import { openSettings } from 'expo-linking';
import { Banner, Button, Inline } from '@/components';
import { CameraModal } from './camera-modal';
import type { Capture } from './use-capture';

const DENIALS = {
  camera: {
    title: 'Camera access is off',
    message:
      'Midfoot needs the camera to film lifts and take progress photos. Allow it in Settings, or use your library.',
  },
  library: {
    title: 'Photo access is off',
    message:
      'Midfoot opens only the videos and photos that you choose. If one will not open, allow access in Settings.',
  },
};

/** Why the last try at getting a file came to nothing. */
function CaptureNotice({ capture: { problem } }: { capture: Capture }) {
  if (!problem) return null;
  if ('refusal' in problem) return <Banner title={problem.refusal} />;
  return (
    <Banner
      tone="caution"
      icon="lock-closed"
      {...DENIALS[problem.denied]}
      action={{ label: 'Settings', onPress: openSettings }}
    />
  );
}

/** The choice of camera or library, for a screen's footer. */
export function CaptureControls({ capture }: { capture: Capture }) {
  const { kind, open, fromLibrary, fromCamera, accept, fail } = capture;
  return (
    <>
      <CaptureNotice capture={capture} />
      <Inline wrap>
        <Button
          grow
          kind="secondary"
          icon="images-outline"
          label="Library"
          aria-label="Choose from library"
          busy={open === 'picker'}
          onPress={fromLibrary}
        />
        <Button
          grow
          icon={kind === 'video' ? 'videocam' : 'camera'}
          label="Camera"
          aria-label="Open camera"
          onPress={fromCamera}
        />
      </Inline>
      {open === 'camera' && <CameraModal kind={kind} onDone={accept} onFail={fail} />}
    </>
  );
}
