import { addAbortSignal, type Readable, type Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  body: Readable;
  compress: boolean;
  modifiedAt?: Date;
}

/**
 * Takes each entry only once the last has been read, so memory stays flat however large the zip
 * or slow its reader. When either end fails, the open entry is closed and the zip left unfinished.
 */
export async function writeZip(entries: AsyncIterable<ZipEntry>, destination: Writable) {
  const zip = new ZipFile();
  const stop = new AbortController();
  const { signal } = stop;

  async function addEntries() {
    for await (const { name, body, compress, modifiedAt } of entries) {
      zip.addReadStream(body, name, { compress, mtime: modifiedAt });
      await finished(addAbortSignal(signal, body));
    }
    zip.end();
  }

  try {
    await Promise.all([addEntries(), pipeline(zip.outputStream, destination, { signal })]);
  } finally {
    stop.abort();
  }
}
