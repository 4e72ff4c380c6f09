import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SetupError } from '../settings';

export async function requireFfmpeg(): Promise<void> {
  for (const tool of ['ffmpeg', 'ffprobe']) {
    await promisify(execFile)(tool, ['-version']).catch(() => {
      throw new SetupError(`${tool} is not on PATH. Install ffmpeg, which provides it.`);
    });
  }
}
