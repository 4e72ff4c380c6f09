// Prints a HEIC photo's pixel count and, if that is within the limit, writes it as an upright PNG.
// It is a process of its own because the decoder blocks its thread and never returns its memory.
import { readFileSync } from 'node:fs';
import decode from 'heic-decode';
import sharp from 'sharp';

const [input = '', output = '', longestSide, mostPixels] = process.argv.slice(2);

const [picture] = await decode.all({ buffer: readFileSync(input) });
if (!picture) throw new Error('The file holds no picture.');
const { width, height } = picture;
console.log(String(width * height));

if (width * height <= Number(mostPixels)) {
  const { data } = await picture.decode();
  await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(Number(longestSide), Number(longestSide), { fit: 'inside', withoutEnlargement: true })
    .png({ compressionLevel: 0 })
    .toFile(output);
}
