import { formatClock } from '@midfoot/shared';
import { CameraView, type CameraType } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Inline, Segmented, Tag, Text } from '@/components';
import { useTurningScreen } from '@/platform/orientation';
import { cachedValue, useDeviceValue } from '@/sync';
import { corner, darkPalette, space, themedStyles } from '@/theme';
import { FramingGuide } from './framing-guide';
import { ShutterButton } from './shutter-button';
import { RECORDING, useShutter, type ShutterOptions } from './use-shutter';

const DELAYS = [0, 5, 10, 20].map((value) => ({ value, label: value ? `${value} s` : 'No delay' }));
const chosenDelay = cachedValue<number>('camera-delay');

const WORDS = {
  video: { title: 'Film your set', start: 'Start recording', frame: 'Head, feet and bar in frame' },
  photo: { title: 'Progress photo', start: 'Take photo', frame: 'Same spot and light each time' },
};

/** The full-screen camera, with a start delay in which to walk into the picture. */
export function CameraModal(options: ShutterOptions) {
  useKeepAwake();
  useTurningScreen();
  const { kind, onDone, onFail } = options;
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const camera = useRef<CameraView>(null);
  const [started, setStarted] = useState({ wide, ready: false });
  const [facing, setFacing] = useState<CameraType>('back');
  const delaySec = useDeviceValue(chosenDelay) ?? 10;
  const { phase, seconds, start, stop } = useShutter(camera, options);
  const recording = phase === 'shooting' && kind === 'video';
  const words = WORDS[kind];
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  // A turned screen starts the camera again, unless that would cut a shot short.
  if (started.wide !== wide && phase !== 'shooting') setStarted({ wide, ready: false });

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => onDone()}>
      <View style={[styles.page, safeArea]}>
        <Inline justify="space-between" style={styles.header}>
          <IconButton icon="close" size={26} label="Close camera" onPress={() => onDone()} />
          {recording ? (
            <Tag
              tone="bad"
              icon="ellipse"
              label={`${formatClock(seconds)} of ${formatClock(RECORDING.mostSec)}`}
            />
          ) : (
            <Text kind="heading">{words.title}</Text>
          )}
          <IconButton
            icon="camera-reverse-outline"
            size={26}
            label="Switch camera"
            disabled={phase !== 'idle'}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Inline>
        <View style={[styles.body, wide && styles.bodyWide]}>
          <View style={styles.finder}>
            <CameraView
              key={String(started.wide)}
              ref={camera}
              mute
              mode={kind === 'video' ? 'video' : 'picture'}
              facing={facing}
              // All that the replay shows, and half the upload of 1080p.
              videoQuality="720p"
              responsiveOrientationWhenOrientationLocked
              onCameraReady={() => setStarted({ ...started, ready: true })}
              onMountError={() =>
                onFail('The camera could not start. Another app may be using it.')
              }
              style={StyleSheet.absoluteFill}
            />
            <FramingGuide
              hint={words.frame}
              recording={recording}
              countdown={phase === 'counting' ? delaySec - seconds : undefined}
            />
          </View>
          <Column style={wide ? styles.controlsBeside : styles.controls}>
            {phase === 'idle' ? (
              <>
                <Segmented
                  label="Start delay"
                  options={DELAYS}
                  value={delaySec}
                  onChange={chosenDelay.set}
                />
                <ShutterButton
                  label={words.start}
                  disabled={!started.ready}
                  onPress={() => start(delaySec)}
                />
              </>
            ) : (
              <ShutterButton
                stops
                label={recording ? 'Stop recording' : 'Cancel countdown'}
                disabled={phase === 'shooting' && !(recording && seconds >= RECORDING.leastSec)}
                onPress={stop}
              />
            )}
          </Column>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { minHeight: 56, paddingHorizontal: space.sm },
  body: { flex: 1 },
  bodyWide: { flexDirection: 'row' },
  finder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: corner.sheet,
    backgroundColor: darkPalette.page,
  },
  // One height in every phase, so that the picture stays as it was framed.
  controls: { height: 156, justifyContent: 'flex-end', padding: space.md },
  controlsBeside: { width: 260, justifyContent: 'center', padding: space.md },
}));
