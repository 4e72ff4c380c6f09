import { PassThrough, Readable, Writable } from 'node:stream';
import { expect, test } from 'vitest';
import { writeZip } from './write-zip';

const CHUNK = Buffer.alloc(64 * 1024);

/** Files of 4 MB each, which count how much has been taken from them. */
function largeFiles(count) {
  const seen = { bytesRead: 0, bodies: [] };
  function* chunks() {
    for (let chunk = 0; chunk < 64; chunk++) {
      seen.bytesRead += CHUNK.length;
      yield CHUNK;
    }
  }
  async function* entries() {
    while (seen.bodies.length < count) {
      const body = Readable.from(chunks(), { objectMode: false });
      yield { name: `${seen.bodies.push(body)}.mp4`, body, compress: false };
    }
  }
  return { seen, entries: entries() };
}

test('files are read no faster than a slow client takes the zip', async () => {
  const { seen, entries } = largeFiles(5);
  let [sent, mostHeld] = [0, 0];
  const client = new Writable({
    write(chunk, _encoding, done) {
      sent += chunk.length;
      mostHeld = Math.max(mostHeld, seen.bytesRead - sent);
      setImmediate(done);
    },
  });
  await writeZip(entries, client);
  expect(sent).toBeGreaterThan(20 * 1024 ** 2);
  expect(mostHeld).toBeLessThan(2 * 1024 ** 2);
});

test('a client that hangs up closes the open file, and no other is opened', async () => {
  const { seen, entries } = largeFiles(5);
  const client = new Writable({ write: () => client.destroy() });
  await expect(writeZip(entries, client)).rejects.toMatchObject({
    code: 'ERR_STREAM_PREMATURE_CLOSE',
  });
  expect(seen.bodies.map((body) => body.destroyed)).toEqual([true]);
});

test('a file that fails breaks the download, so that it cannot pass for whole', async () => {
  async function* entries() {
    const body = new Readable({ read: () => body.destroy(new Error('The disk failed.')) });
    yield { name: 'a.mp4', body, compress: false };
  }
  const client = new PassThrough().resume();
  await expect(writeZip(entries(), client)).rejects.toThrow('The disk failed.');
  expect(client).toMatchObject({ destroyed: true, writableFinished: false });
});
