import { JOINTS, SINGLETON_ID } from '@midfoot/shared';
import Slider from '@react-native-community/slider';
import { setAudioModeAsync } from 'expo-audio';
import { Camera, CameraView } from 'expo-camera';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as Speech from 'expo-speech';
import { Dimensions, Linking, Platform } from 'react-native';
import { watchdog } from '@/api/watchdog';
import { hasDrafts } from '@/sync';
import { button, looseFile, press, wait } from '../../../test/phone';
import { renderApp, SESSION } from '../../../test/render-app';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
}));

const records = {
  preferences: [{ id: SINGLETON_ID, aiNoticeAcceptedAt: '2020-01-01T00:00:00.000Z' }],
};
const queued = (sent) => ({ ...sent, status: 'queued', updatedAt: '2020-01-01T00:00:00.000Z' });

async function pickFromLibrary(asset) {
  const assets = [{ uri: looseFile('picked').uri, fileSize: 1000, ...asset }];
  Picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press('Choose from library');
}

const upload = jest.spyOn(File.prototype, 'upload');
const askForCamera = jest.spyOn(Camera, 'requestCameraPermissionsAsync');
let uploaded;

beforeEach(() => {
  jest.clearAllMocks();
  uploaded = [];
  upload.mockImplementation(async function () {
    uploaded.push(await this.text());
    return {
      status: 201,
      body: JSON.stringify({ path: `file-${uploaded.length}`, thumbPath: 'small' }),
    };
  });
});

it('films without sound after the start delay, and uploads the clip from disk', async () => {
  let finish;
  const record = jest
    .spyOn(CameraView.prototype, 'recordAsync')
    .mockReturnValue(new Promise((resolve) => (finish = resolve)));
  jest
    .spyOn(CameraView.prototype, 'stopRecording')
    .mockImplementation(() => finish({ uri: looseFile('take.mov').uri }));
  askForCamera.mockResolvedValue({ granted: true });
  const create = jest.fn(queued);
  await renderApp('/analysis/new?lift=deadlift&loadKg=102.0582833&reps=3', {
    records,
    routes: { 'POST /analyses': create },
  });

  await press('Open camera');
  const camera = screen.UNSAFE_getByType(CameraView);
  expect(camera.props).toMatchObject({ mode: 'video', mute: true });
  expect(useKeepAwake).toHaveBeenCalled();
  expect(button('Start recording')).toBeDisabled();
  act(() => camera.props.onCameraReady());

  await press('Start recording');
  await wait(9);
  expect(record).not.toHaveBeenCalled();
  await wait(1);
  expect(record.mock.calls).toEqual([[{ maxDuration: 59, maxFileSize: 190 * 1024 ** 2 }]]);
  expect(button('Stop recording')).toBeDisabled();
  await wait(5);
  await press('Stop recording');

  await press('Analyze lift');
  expect(screen.getByRole('heading', { name: 'Queued' })).toBeOnTheScreen();
  expect(uploaded).toEqual(['the bytes of take.mov']);
  expect(upload.mock.lastCall[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    headers: { Authorization: `Bearer ${SESSION.token}` },
  });
  expect(create.mock.lastCall[0]).toMatchObject({
    videoPath: 'file-1',
    liftType: 'deadlift',
    loadKg: 102.0582833,
    reps: 3,
  });
  expect(hasDrafts()).toBe(false);
  expect(new File(Paths.cache, 'take.mov').exists).toBe(false);
});

it('starts the camera again when the screen turns with the phone, but not in mid-shot', async () => {
  const turn = () => {
    const { width, height, ...rest } = Dimensions.get('window');
    act(() => Dimensions.set({ window: { ...rest, width: height, height: width } }));
  };
  const camera = () => screen.UNSAFE_getByType(CameraView).instance;
  const mayTurn = () => screen.UNSAFE_queryAllByProps({ screenOrientation: 'all' }).length > 0;
  jest.spyOn(CameraView.prototype, 'recordAsync').mockReturnValue(new Promise(() => {}));
  askForCamera.mockResolvedValue({ granted: true });
  await renderApp('/analysis/new?lift=bench');
  await press('Open camera');
  expect(mayTurn()).toBe(Platform.OS === 'android');

  const upright = camera();
  act(() => upright.props.onCameraReady());
  turn();
  const onItsSide = camera();
  expect(onItsSide === upright).toBe(false);
  expect(button('Start recording')).toBeDisabled();

  act(() => onItsSide.props.onCameraReady());
  await press('Start recording', 11);
  turn();
  expect(camera() === onItsSide).toBe(true);

  await press('Close camera');
  expect(mayTurn()).toBe(false);
});

it('explains denied access, links to Settings, and keeps the library usable', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  askForCamera.mockResolvedValue({ granted: false });
  await renderApp('/analysis/new');

  await press('Open camera');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await press('Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  Picker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  await press('Choose from library');
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();

  await pickFromLibrary({ duration: 20_000 });
  expect(button('Analyze lift')).toBeEnabled();
});

it("judges a picked clip by the phone's own units", async () => {
  await renderApp('/analysis/new');
  for (const [asset, message] of [
    [{ duration: 90_000 }, 'This video is 90 s long; the limit is 60 s.'],
    [{ duration: 2940 }, 'This video is 2.9 s long; it must be at least 3 s.'],
    [
      { duration: 9000, fileSize: 200 * 1024 ** 2 + 1 },
      'This video is 200.1 MB; the limit is 200 MB.',
    ],
  ]) {
    await pickFromLibrary(asset);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(new File(Paths.cache, 'picked').exists).toBe(false);
  }
  await pickFromLibrary({ duration: 60_040, mimeType: 'video/quicktime' });
  expect(button('Analyze lift')).toBeEnabled();
  expect(uploaded).toEqual([]);
});

it('shows progress, and sends a clip again only if the server has lost it', async () => {
  let cut;
  upload.mockImplementationOnce((_, { onProgress }) => {
    onProgress({ bytesSent: 40, totalBytes: 100 });
    return new Promise((_, reject) => (cut = reject));
  });
  const create = jest.fn(queued).mockRejectedValueOnce(new TypeError('Network request failed'));
  await renderApp('/analysis/new', { records, routes: { 'POST /analyses': create } });
  await pickFromLibrary({ duration: 20_000 });
  await press('Analyze lift');
  expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();

  await act(async () => cut(new Error('The connection was lost.')));
  await press('Retry');
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(uploaded).toHaveLength(1);

  fetch.mockResolvedValueOnce({ status: 404, text: async () => '{}' });
  await press('Retry');
  expect(create.mock.lastCall[0].videoPath).toBe('file-2');
  expect(screen.getByRole('heading', { name: 'Queued' })).toBeOnTheScreen();
});

it('gives an upload a moment to be heard when the phone wakes, and ends a stalled one', () => {
  jest.useFakeTimers().clearAllTimers();
  const { signal, extend } = watchdog(60_000);

  // What waking does: the overdue timer fires before any news of the upload arrives.
  jest.advanceTimersToNextTimer();
  extend();
  jest.advanceTimersByTime(59_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

it('dates a photo by its own tag', async () => {
  const save = jest.fn(() => ({ accepted: [], rejected: [] }));
  await renderApp('/photo/new?pose=back', { routes: { 'PUT /records/progressPhoto': save } });
  await pickFromLibrary({
    mimeType: 'image/jpeg',
    exif: { DateTimeOriginal: '2023:06:12 23:40:00' },
  });
  await press('Save photo');
  expect(save.mock.lastCall[0].records).toMatchObject([
    { path: 'file-1', pose: 'back', takenAt: '2023-06-12' },
  ]);
});

const empty = 'suggestions observations improvements safetyConcerns correctives cues gear'.split(
  ' ',
);
const analysis = {
  ...Object.fromEntries(empty.map((section) => [section, []])),
  id: 'curl',
  date: '2023-06-12',
  liftType: 'other',
  status: 'done',
  score: 68,
  scoreSource: 'estimated',
  riskLevel: 'low',
  summary: 'Steady.',
  voiceoverText: 'Each rep took 1.5 seconds. Keep your elbows still.',
};

it('reads the coaching aloud when there is no recording, and resumes where it paused', async () => {
  await renderApp('/analysis/curl', { records: { formAnalysis: [analysis] } });
  expect(screen.getByText('AI estimate')).toBeOnTheScreen();

  await press('Play coaching');
  expect(screen.getByText(analysis.voiceoverText)).toBeOnTheScreen();
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ playsInSilentMode: true });
  expect(Speech.speak.mock.lastCall[1]).toMatchObject({ useApplicationAudioSession: false });
  const endSentence = () => act(() => Speech.speak.mock.lastCall[1].onDone());
  endSentence();
  await press('Pause coaching');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
  await press('Play coaching');
  endSentence();
  expect(Speech.speak.mock.calls.map(([sentence]) => sentence)).toEqual([
    'Each rep took 1.5 seconds.',
    'Keep your elbows still.',
    'Keep your elbows still.',
  ]);
  expect(button('Play coaching')).toBeOnTheScreen();
});

it('replays a cached video, and sets no rate on a paused one, which iOS would start', async () => {
  const cache = new Directory(Paths.cache, SESSION.userId);
  cache.create({ idempotent: true });
  const poses = [{ atSec: 2, joints: JOINTS.map((_, index) => [0.5, index / 20]) }];
  new File(cache, 'replay.json').write(
    JSON.stringify({ width: 720, height: 1280, fps: 25, poses, barPath: null }),
  );
  new File(cache, 'copy.mp4').write('video');
  const media = { durationSec: 5, replayPath: 'replay.json', playbackPath: 'copy.mp4' };
  await renderApp('/analysis/curl?at=2', {
    records: { formAnalysis: [{ ...analysis, ...media }] },
  });
  fireEvent(screen.getByLabelText('Preparing the replay'), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });
  await wait(0.5);

  const { player } = screen.UNSAFE_getByType('VideoView').props;
  expect(player).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });
  expect(player.currentTime).toBeCloseTo(2.02);
  expect(screen.getByTestId('skeleton').props.d).toMatch(/^M179/);
  const timeline = () => screen.UNSAFE_getByType(Slider).props;
  act(() => timeline().onSlidingStart());
  act(() => timeline().onValueChange(3));
  expect(player.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: true });
  act(() => timeline().onSlidingComplete());
  expect(player.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: false });
  expect(player.currentTime).toBeCloseTo(3.02);

  await press('Speed: 1×');
  expect(player.playbackRate).toBeUndefined();
  await press('Play video');
  expect(player.playbackRate).toBe(0.5);
  expect(player.play).toHaveBeenCalledTimes(1);
});
