import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDeviceStore } from './device-store';
import { openFileShelf } from './file-shelf';
import { shareFile } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it("keeps each account's files apart, and clears only one", async () => {
  const [mine, theirs] = ['me', 'them'].map((userId) => openFileShelf(userId, 'drafts'));
  await theirs.copyIn('clip.mov', await mine.writeText('clip.mov', 'frames'));
  await mine.clear();

  expect(await mine.find('clip.mov')).toBeUndefined();
  expect(await new File(await theirs.find('clip.mov')).text()).toBe('frames');
});

it('does not take a download that was cut off for the whole file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, part) => {
    part.write('half');
    throw new Error('The connection was lost.');
  });
  const cache = openFileShelf('me', 'cache');

  await expect(cache.download('clip.mp4', 'http://127.0.0.1:1/clip', {})).rejects.toThrow('lost');
  expect(new Directory(Paths.cache, 'me').list()).toEqual([]);
});

it('keeps two downloads of one file from mixing', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, part) => part.write('whole'));
  const download = () => openFileShelf('me', 'cache').download('a.jpg', 'http://127.0.0.1:1/a', {});

  const uris = await Promise.all([download(), download()]);
  expect(await Promise.all(uris.map((uri) => new File(uri).text()))).toEqual(['whole', 'whole']);
});

it('reads years of records back, a few hundred at a time', async () => {
  const entries = Array.from({ length: 1001 }, (_, index) => [`record/${index}`, `${index}`]);
  await openDeviceStore('me').write(entries);

  expect(await openDeviceStore('me').readAll()).toEqual(entries);
  expect(Math.max(...AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length))).toBe(250);
});

it('shares a file under the name that the lifter should see', async () => {
  const uri = await openFileShelf('me', 'cache').writeText('3f9a.pdf', 'pages');
  await shareFile({ uri, name: 'midfoot-report.pdf', mimeType: 'application/pdf' });

  const [shared, options] = shareAsync.mock.lastCall;
  expect([new File(shared).name, await new File(shared).text(), options]).toEqual([
    'midfoot-report.pdf',
    'pages',
    { mimeType: 'application/pdf' },
  ]);
});
