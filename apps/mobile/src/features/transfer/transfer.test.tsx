import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { getRecords } from '@/sync';
import { looseFile, press } from '../../../test/phone';
import { renderApp, SESSION } from '../../../test/render-app';
import { chooseExport } from './choose-export';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The picker hands over a copy in the app's cache. */
function pick(name, text) {
  const copy = looseFile('picked', text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}

it("imports a file from the system's picker, and removes the picker's copy", async () => {
  await renderApp('/settings/import');
  const copy = pick(
    'FitNotes.csv',
    'Date,Exercise,Category,Weight (kgs),Reps\n2025-05-01,Barbell Squat,Legs,100.0,5\n2025-05-01,Yoke,Legs,200.0,1',
  );
  await press('Choose a file');
  await press('Import');

  await screen.findByText('Imported 1 workout');
  expect(getRecords('workout')).toMatchObject([
    { exercises: [{ name: 'Squat' }, { name: 'Yoke' }] },
  ]);
  expect(copy.exists).toBe(false);
});

it('does nothing when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseExport()).toBeUndefined();
});

it('names a file that the phone cannot read as text', async () => {
  pick('photo.csv', '');
  jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('Unknown encoding'));
  await expect(chooseExport()).rejects.toThrow('photo.csv could not be read as UTF-8 text.');
});

it('hands a spreadsheet and the archive to the share sheet', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file.write('zip'));
  const cardioEntry = [{ id: 'run-1', date: '2025-05-01', type: 'run', durationMin: 25 }];
  await renderApp('/settings/export', { records: { cardioEntry } });

  await press('Export cardio');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/midfoot-cardio-.*\.csv$/), {
      mimeType: 'text/csv',
    }),
  );
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain('2025-05-01,run,25');

  await press('Download all my data');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/midfoot-data\.zip$/), {
      mimeType: 'application/zip',
    }),
  );
  const [url, , { headers }] = download.mock.lastCall;
  expect([url, headers]).toEqual([
    'http://127.0.0.1:1/account/export',
    { Authorization: `Bearer ${SESSION.token}` },
  ]);
});
