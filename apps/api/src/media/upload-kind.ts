import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const SIGNATURES = [
  ['photo', /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftypavif)/s],
  ['heic', /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s],
  ['pdf', /^%PDF-/],
  // QuickTime's older files have no `ftyp` box.
  ['mov', /^.{4}(ftypqt|moov|mdat|wide|free|skip)/s],
  ['mp4', /^.{4}ftyp/s],
] as const;

/** What a file's first bytes say that it is. Its name and declared type are never read. */
export async function uploadKindOf(file: string) {
  const start = (await buffer(createReadStream(file, { end: 15 }))).toString('latin1');
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
}
