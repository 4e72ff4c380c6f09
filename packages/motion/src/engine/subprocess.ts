// Both ends of a call to a child process.
import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { lowerPriority } from '../priority';
import { VideoError, type VideoErrorCode } from '../video/video-error';
import { PROCESS_FILE, PROCESS_NODE_ARGS } from './files';

type Request<Input> = { id: number; input: Input } | { id: number; abort: true };
type Reply<Output> =
  { id: number; output: Output } | { id: number; error: Error; videoCode?: VideoErrorCode };

class ProcessDied extends Error {}

/** A warm child process. If it dies, the next call starts another. */
export class Subprocess<Input, Output> {
  #child: ChildProcess | undefined;
  #closed = false;
  #lastId = 0;
  readonly #waiting = new Map<number, (reply: Reply<Output>) => void>();

  constructor(private readonly args: string[]) {
    this.#start();
  }

  /** A call whose process dies is made once more. */
  async call(input: Input, signal?: AbortSignal): Promise<Output> {
    try {
      return await this.#send(input, signal);
    } catch (error) {
      if (error instanceof ProcessDied) return this.#send(input, signal);
      throw error;
    }
  }

  async close(): Promise<void> {
    this.#closed = true;
    if (this.#child?.kill()) await once(this.#child, 'exit');
  }

  #start(): ChildProcess {
    const child = fork(PROCESS_FILE, this.args, {
      execArgv: PROCESS_NODE_ARGS,
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    lowerPriority(child, 'score');
    const forget = (cause: unknown) => {
      if (this.#child !== child) return;
      this.#child = undefined;
      const error = new ProcessDied('A measuring process ended unexpectedly.', { cause });
      for (const [id, settle] of this.#waiting) settle({ id, error });
    };
    child.on('message', (reply: Reply<Output>) => this.#waiting.get(reply.id)?.(reply));
    child.on('error', forget);
    child.on('exit', (code, signal) => forget(signal ?? code));
    this.#child = child;
    return child;
  }

  #send(input: Input, signal?: AbortSignal): Promise<Output> {
    signal?.throwIfAborted();
    if (this.#closed) throw new Error('The motion engine is closed.');
    const child = this.#child ?? this.#start();
    const id = ++this.#lastId;
    return new Promise((resolve, reject) => {
      const abort = () => {
        child.send({ id, abort: true } satisfies Request<Input>);
        settle({ id, error: signal?.reason });
      };
      const settle = (reply: Reply<Output>) => {
        this.#waiting.delete(id);
        signal?.removeEventListener('abort', abort);
        if ('output' in reply) resolve(reply.output);
        else if (reply.videoCode) reject(new VideoError(reply.videoCode, reply.error.message));
        else reject(reply.error);
      };
      this.#waiting.set(id, settle);
      signal?.addEventListener('abort', abort);
      child.send({ id, input } satisfies Request<Input>);
    });
  }
}

/** The child's end. It stops its work and exits when closed, or when its parent is gone. */
export function answerCalls<Input, Output>(
  answer: (input: Input, signal: AbortSignal) => Promise<Output>,
): void {
  const running = new Map<number, AbortController>();
  const quit = () => {
    for (const call of running.values()) call.abort();
    process.exit();
  };
  const reply = (message: Reply<Output>) =>
    process.send?.(message, (error: Error | null) => error && quit());

  process.on('disconnect', quit).on('SIGTERM', quit);
  process.on('message', (request: Request<Input>) => {
    const { id } = request;
    if ('abort' in request) return running.get(id)?.abort();
    const call = new AbortController();
    running.set(id, call);
    answer(request.input, call.signal)
      .then((output) => reply({ id, output }))
      .catch((error: Error) =>
        reply({ id, error, videoCode: error instanceof VideoError ? error.code : undefined }),
      )
      .finally(() => running.delete(id));
  });
  if (!process.connected) quit();
}
