import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { useOnline } from '@/platform/network';
import { today } from '@/platform/today';
import { getRecords, hasDrafts } from '@/sync';
import { looseFile, press } from '../../../test/phone';
import { renderApp } from '../../../test/render-app';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('previews, shares and prints a report offline, and uploads it on reconnecting', async () => {
  printToFileAsync.mockImplementation(async () => looseFile('printed.pdf', '%PDF'));
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 201, body: '{"path":"stored.pdf"}' });
  const store = jest.fn(({ printed, ...report }) => {
    const createdAt = new Date().toISOString();
    return { ...report, pdfPath: printed.pdfPath, createdAt, updatedAt: createdAt };
  });
  const cardioEntry = [{ id: 'run', date: today(), type: 'run', durationMin: 25, distanceKm: 5 }];
  await renderApp('/report', { records: { cardioEntry }, routes: { 'POST /reports': store } });
  const font = { localUri: looseFile('inter.ttf', 'Inter').uri };
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => font });
  act(() => useOnline.setState(false, true));

  await press('Generate');
  const { source, javaScriptEnabled } = (await screen.findByLabelText('Report preview')).props;
  expect(source.html).toContain('5:00 /km');
  expect(source.html).toContain(`font/ttf;base64,${btoa('Inter')}`);
  expect(javaScriptEnabled).toBe(false);
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();

  await press('Share/Save');
  expect(printToFileAsync).toHaveBeenCalledWith({
    ...source,
    width: 595,
    height: 842,
    textZoom: 100,
  });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(`-to-${today()}.pdf`);
  expect([await new File(uri).text(), options]).toEqual(['%PDF', { mimeType: 'application/pdf' }]);

  // Closing the dialog is an error on iOS, and no news to the lifter.
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await press('Print');
  expect(printAsync).toHaveBeenCalledWith({ uri });
  expect(screen.queryByText('Closed')).toBeNull();
  printAsync.mockRejectedValueOnce(new Error('The printer is out of paper.'));
  await press('Print');
  await screen.findByText('The printer is out of paper.');

  expect(upload).not.toHaveBeenCalled();
  act(() => useOnline.setState(true, true));
  await waitFor(() => expect(hasDrafts()).toBe(false));
  const withoutFonts = source.html.replace(/<style>@font-face.*<\/style>/, '');
  expect(store.mock.lastCall[0].printed).toEqual({ html: withoutFonts, pdfPath: 'stored.pdf' });
  expect(getRecords('report')).toMatchObject([{ toDate: today(), pdfPath: 'stored.pdf' }]);
  expect(new File(Paths.cache, 'printed.pdf').exists).toBe(false);
});
