import { createServer } from 'node:http';
import { once } from 'node:events';
import { writeReport } from '@midfoot/shared/report';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { ERASE_ACCOUNT, DeletionService } from '../../apps/api/src/deletion/deletion.service';
import { JobQueue } from '../../apps/api/src/jobs/job-queue';
import { findChromium, printPdf } from '../../apps/api/src/reports/chromium';
import { ReportPrinter } from '../../apps/api/src/reports/report-printer';
import { generateHistory, historyRecords } from '../../dev/demo';
import { startTestServer } from '../support';
import { pdfPages } from '../support/pdf';
import { rowsMentioning } from '../support/rows-mentioning';
import { PDF, photoRecord, plainPicture, tombstone } from './samples';

const MARCH = { id: 'march', fromDate: '2026-03-01', toDate: '2026-03-31' };

let server;
beforeAll(async () => {
  server = await startTestServer({ worker: false });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const download = (lifter, path) => lifter.fetch('GET', `/media/${path}`);
const watchPrinter = () => vi.spyOn(server.api.app.get(ReportPrinter), 'print');

test('ten years make a short book, whose contents and page numbers are true', async () => {
  const lifter = await server.signUp();
  const history = generateHistory({ years: 10, seed: 4, today: '2026-04-01' });
  await lifter.pushAll(historyRecords(history));
  const { path } = await lifter.upload(await plainPicture().jpeg().toBuffer());
  const photo = photoRecord('front', path);
  await lifter.push('progressPhoto', photo);

  const request = { ...MARCH, fromDate: '2016-04-01', withPhotos: true };
  const report = await lifter.ok('POST', '/reports', request);
  expect(await lifter.list('report')).toEqual([report]);
  const pages = await pdfPages(await (await download(lifter, report.pdfPath)).arrayBuffer());

  expect(pages.length).toBeLessThan(25);
  expect(pages.join()).toMatch(/Workouts The latest 31 of 2,\d{3}/);
  pages.slice(1).forEach((page, index) => expect(page).toMatch(new RegExp(`2026 ${index + 2}$`)));
  const entries = [...pages[1].split('READING')[0].matchAll(/(\d) \D+ (\d+)/g)];
  expect(entries).toHaveLength(9);
  for (const [, chapter, page] of entries) expect(pages[page - 1]).toContain(`CHAPTER ${chapter}`);

  // A device holds the same records in another order, and writes the same pages.
  const html = await (await download(lifter, report.previewPath)).text();
  expect(html.match(/<section/g)).toHaveLength(pages.length);
  const jpeg = Buffer.from(await (await download(lifter, path)).arrayBuffer());
  const onDevice = await writeReport({
    ...request,
    profile: history.profile[0],
    records: { ...history, workout: history.workout.toReversed(), progressPhoto: [photo] },
    readPicture: async () => jpeg.toString('base64'),
  });
  expect(onDevice === html).toBe(true);
});

test("a phone's own PDF is stored once, unprinted and private, and goes with its record", async () => {
  const print = watchPrinter();
  const [lifter, stranger] = [await server.signUp(), await server.signUp()];
  const printed = { pdfPath: (await lifter.upload(PDF)).path, html: '<p>From a phone</p>' };
  const report = await lifter.ok('POST', '/reports', { ...MARCH, printed });
  expect(await lifter.ok('POST', '/reports', MARCH)).toEqual(report);
  expect((await stranger.call('POST', '/reports', { ...MARCH, printed })).status).toBe(404);

  const preview = await download(lifter, report.previewPath);
  expect(preview.headers.get('content-type')).toBe('text/plain; charset=utf-8');
  expect(await preview.text()).toBe(printed.html);
  expect((await download(stranger, report.previewPath)).status).toBe(404);

  await lifter.push('report', tombstone(report.id));
  for (const path of [report.pdfPath, report.previewPath])
    expect((await download(lifter, path)).status).toBe(404);
  expect((await lifter.call('POST', '/reports', MARCH)).status).toBe(404);
  expect(print).not.toHaveBeenCalled();
});

test('a bad range or file is refused by name', async () => {
  const lifter = await server.signUp();
  const { path: pdfPath } = await lifter.upload(await plainPicture().jpeg().toBuffer());
  const refusal = async (fields) =>
    (await lifter.call('POST', '/reports', { ...MARCH, ...fields })).body.message;
  expect(await refusal({ fromDate: '2026-04-01' })).toBe(
    'fromDate: The first day cannot be after the last.',
  );
  expect(await refusal({ toDate: '2026-04-31' })).toMatch('toDate: Use a real date');
  expect(await refusal({ toDate: '9999-01-01' })).toBe('toDate: Use a date from 1970 to 2100.');
  expect(await refusal({ printed: { pdfPath, html: 'x' } })).toBe('That file is not a PDF.');
});

test('a report that is being printed does not survive the deletion of its account', async () => {
  const { app } = server.api;
  await app
    .get(JobQueue)
    .work(ERASE_ACCOUNT, 1, ({ userId }) => app.get(DeletionService).erase(userId));
  const lifter = await server.signUp();
  watchPrinter().mockImplementation(async () => {
    expect(await lifter.ok('DELETE', '/account')).toEqual({ erased: true });
    return { html: '<p>Too late</p>', pdf: PDF };
  });
  expect((await lifter.call('POST', '/reports', MARCH)).status).toBe(401);
  expect(await rowsMentioning(server, lifter)).toEqual([]);
  expect((await server.filesOnDisk()).join()).not.toContain(lifter.userId);
});

test('Chromium runs no script and fetches nothing', async () => {
  const onRequest = vi.fn((_request, response) => response.end());
  const listener = createServer(onRequest).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const html = `<p>Quiet</p><script>document.write('Loud')</script>
    <img alt="" src="http://127.0.0.1:${listener.address().port}/">`;
  const pdf = await printPdf(await findChromium(server.parts.settings), html, 60_000);
  listener.close();
  expect(await pdfPages(pdf)).toEqual(['Quiet']);
  expect(onRequest).not.toHaveBeenCalled();
});

test('a missing Chromium is named in one line', async () => {
  const chromiumPath = `${server.mediaDir}/chromium`;
  await expect(findChromium({ chromiumPath })).rejects.toThrow(
    `CHROMIUM_PATH is not a program: ${chromiumPath}`,
  );
  vi.stubEnv('PATH', server.mediaDir);
  await expect(findChromium({}).finally(vi.unstubAllEnvs)).rejects.toThrow(
    'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
  );
});
