import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

let fliteFound: Promise<boolean> | undefined;

const hasFlite = () =>
  (fliteFound ??= run('ffmpeg', ['-v', 'error', '-filters']).then(({ stdout }) =>
    /\sflite\s/.test(stdout),
  ));

/** An MP3 from ffmpeg's own speech filter, or `null` where ffmpeg was built without it. */
export async function speak(text: string, signal: AbortSignal): Promise<Uint8Array | null> {
  if (!(await hasFlite())) return null;
  const cwd = await mkdtemp(join(tmpdir(), 'midfoot-voice-'));
  try {
    // From a file, so that nothing in the text is read as filter syntax.
    await writeFile(join(cwd, 'script'), text.replaceAll('°', ' degrees').replace(/[“”]/g, ''));
    const command = '-v error -f lavfi -i flite=textfile=script:voice=rms -b:a 48k -f mp3 -';
    return (await run('ffmpeg', command.split(' '), { cwd, signal, encoding: 'buffer' })).stdout;
  } finally {
    await rm(cwd, { recursive: true });
  }
}
