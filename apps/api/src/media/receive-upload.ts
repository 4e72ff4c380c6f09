import { createWriteStream } from 'node:fs';
import { finished, pipeline } from 'node:stream/promises';
import { describeOversize, VIDEO_LIMITS } from '@midfoot/shared';
import busboy from 'busboy';
import type { Request } from 'express';
import { ApiError, invalid } from '../http/api-error';

const { maxBytes } = VIDEO_LIMITS;
/** Room for a form's boundaries and headers, around a file of the largest size. */
const FORM_BYTES = 64 * 1024;

const noFile = () => invalid('Send the file as multipart form data, in a field named "file".');
const cutOff = () => invalid('The upload was cut off. Try again.');

export const tooLarge = (what: string, bytes: number, limitBytes: number) =>
  new ApiError(413, 'too-large', `This ${what} is ${describeOversize(bytes, limitBytes)}.`);

function openForm({ headers }: Request) {
  try {
    return busboy({ headers, limits: { fields: 0, fileSize: maxBytes + 1 } });
  } catch {
    throw noFile();
  }
}

/** Streams the form's `file` field to disk, and answers with its size. */
export async function receiveUpload(request: Request, file: string): Promise<number> {
  const declaredBytes = Number(request.headers['content-length'] ?? 0);
  if (declaredBytes > maxBytes + FORM_BYTES) throw tooLarge('file', declaredBytes, maxBytes);

  const form = openForm(request);
  const output = createWriteStream(file, { highWaterMark: 1024 ** 2 });
  try {
    await new Promise<void>((resolve, reject) => {
      let saving: Promise<void> | undefined;
      form.on('file', (field, bytes) => {
        bytes.on('error', () => reject(cutOff()));
        if (field !== 'file' || saving) return bytes.resume();
        bytes.on('limit', () => reject(tooLarge('file', maxBytes + 1, maxBytes)));
        saving = pipeline(bytes, output).catch(reject);
      });
      output.on('error', reject);
      form.on('error', () => reject(cutOff()));
      form.on('close', () => (saving ? saving.then(resolve) : reject(noFile())));
      // Not a pipeline, which would close the connection before the refusal could be sent.
      finished(request).catch(() => reject(cutOff()));
      request.pipe(form);
    });
    return output.bytesWritten;
  } finally {
    request.unpipe(form).resume();
    form.destroy();
    await finished(output.destroy()).catch(() => {});
  }
}
