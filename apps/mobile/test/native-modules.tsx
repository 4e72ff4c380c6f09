// Stand-ins for the native modules that jest-expo does not cover.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-video', () => {
  function createPlayer(setUp) {
    const player = {
      currentTime: 0,
      play: jest.fn(),
      pause: jest.fn(),
      addListener: () => ({ remove() {} }),
    };
    setUp(player);
    return player;
  }
  return {
    VideoView: 'VideoView',
    useVideoPlayer: (_, setUp) => require('react').useState(() => createPlayer(setUp))[0],
  };
});
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: () => ({ play: jest.fn(), pause: jest.fn() }),
  useAudioPlayerStatus: () => ({ playing: false }),
}));

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:1';
