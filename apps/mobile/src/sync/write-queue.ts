import type { KeyValueStore } from '../platform/key-value-store';

/**
 * Saves values behind the screen's back, in order. What a failed write held stays queued and goes
 * out with the next one, so a cursor is never stored ahead of its records.
 */
export class WriteQueue {
  /** Why the last write failed, until one succeeds. */
  failure: Error | undefined;
  private pending = new Map<string, unknown>();
  private draining: Promise<void> | undefined;
  private closed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly onFailureChange: () => void,
  ) {}

  /** `undefined` removes the key. */
  put(key: string, value: unknown): void {
    if (this.closed) return;
    this.pending.set(key, value);
    void this.flush();
  }

  /** Resolves once everything queued is on the device, or `failure` says why not. */
  flush(): Promise<void> {
    // Started a tick later, so that all the puts of one change share one write.
    return (this.draining ??= Promise.resolve().then(() => this.drain()));
  }

  close(): Promise<void> {
    this.closed = true;
    return this.flush();
  }

  private async drain() {
    let failure: Error | undefined;
    while (this.pending.size > 0 && !failure) {
      const batch = [...this.pending];
      this.pending = new Map();
      try {
        await this.write(batch);
      } catch (error) {
        failure = error instanceof Error ? error : new Error(String(error));
        this.pending = new Map([...batch, ...this.pending]);
      }
    }
    this.draining = undefined;
    if (failure === this.failure) return;
    this.failure = failure;
    this.onFailureChange();
  }

  // Removals come last: a draft may go only once the record made from it is safe.
  private async write(batch: [string, unknown][]) {
    const written = batch.filter(([, value]) => value !== undefined);
    const removed = batch.filter(([, value]) => value === undefined);
    if (written.length)
      await this.store.write(written.map(([key, value]) => [key, JSON.stringify(value)]));
    if (removed.length) await this.store.remove(removed.map(([key]) => key));
  }
}
