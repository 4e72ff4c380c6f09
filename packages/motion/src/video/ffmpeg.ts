import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { lowerPriority, type Urgency } from '../priority';
import { damagedVideo, VideoError } from './video-error';

/** Opens that one file as mp4 or mov, whatever its name or its bytes ask for. */
export const inputArgs = (file: string) => [
  ...['-protocol_whitelist', 'file', '-f', 'mov'],
  ...['-i', `file:${resolve(file)}`],
];

/** The tool ran and gave up, as opposed to being missing or killed. */
class ToolFailure extends Error {}

/** For a run that only reads: if the tool gave up, the file is why. */
export function blameVideo(error: unknown): never {
  throw error instanceof ToolFailure ? damagedVideo(error) : error;
}

interface RunOptions<Output> {
  urgency: Urgency;
  capSec: number;
  signal: AbortSignal | undefined;
  read: (stdout: Readable) => Promise<Output>;
}

export async function runTool<Output>(
  tool: 'ffmpeg' | 'ffprobe',
  args: string[],
  { urgency, capSec, signal, read }: RunOptions<Output>,
): Promise<{ output: Output; log: string }> {
  signal?.throwIfAborted();
  const child = spawn(tool, ['-loglevel', 'error', ...args], { stdio: ['ignore', 'pipe', 'pipe'] });
  lowerPriority(child, urgency);
  const stop = () => child.kill('SIGKILL');
  const cap = setTimeout(stop, capSec * 1000);
  signal?.addEventListener('abort', stop);
  try {
    const [output, log] = await Promise.all([
      read(child.stdout),
      text(child.stderr),
      once(child, 'close').catch((cause: unknown) => {
        throw new Error(`${tool} could not be started. Is ffmpeg installed and on PATH?`, {
          cause,
        });
      }),
    ]);
    signal?.throwIfAborted();
    if (child.killed) {
      throw new VideoError('video_too_slow', `This video took over ${capSec} s to read.`);
    }
    // 255 is how ffmpeg reports a signal that it caught.
    if (child.signalCode || child.exitCode === 255) throw new Error(`${tool} was stopped.`);
    if (child.exitCode !== 0) throw new ToolFailure(`${tool} failed: ${log.slice(-500).trim()}`);
    return { output, log };
  } finally {
    clearTimeout(cap);
    signal?.removeEventListener('abort', stop);
    if (child.pid !== undefined) stop();
  }
}
