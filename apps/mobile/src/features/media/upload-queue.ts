import type { StoredMedia } from '@midfoot/shared';
import { create } from 'zustand';
import { api, ApiError, messageOf, uploadMedia } from '@/api';
import { onForeground } from '@/platform/foreground';
import { newId } from '@/platform/ids';
import { useOnline } from '@/platform/network';
import { accountData, draftValue, savedOnDevice, useDeviceValue, type DeviceValue } from '@/sync';

/** A file that stays on this device until the server has both it and its record. */
export interface Upload<Details = unknown> {
  /** Becomes the record's id, so that sending twice never makes two. */
  id: string;
  details: Details;
  /** Set once the file has arrived, after which it is not sent again. */
  stored?: StoredMedia;
  /** Why the last try failed. */
  problem?: string;
  /** The file itself is at fault, so only the lifter tries it again. */
  refused?: boolean;
}

/** Makes the record for a file that has arrived. A 404 means that the server no longer has it. */
type Finish<Details> = (upload: Upload<Details>, stored: StoredMedia) => Promise<void>;

const isRefusal = (error: unknown) =>
  error instanceof ApiError &&
  [400, 413, 415, 422].includes(error.status) &&
  error.code !== 'storage-full';

const isMissing = (error: unknown) => error instanceof ApiError && error.status === 404;

const useShares = create<Record<string, number | undefined>>(() => ({}));

/** The share of a file that has been sent, or nothing while it is not being sent. */
export const useUploadShare = (id: string) => useShares((shares) => shares[id]);

export class UploadQueue<Details> {
  readonly drafts: DeviceValue<Upload<Details>[]>;
  private readonly running = new Map<string, AbortController>();

  constructor(
    name: string,
    private readonly finish: Finish<Details>,
  ) {
    this.drafts = draftValue(name);
  }

  /** Resolves with the upload's id once the draft is safe on the device, and sends it after. */
  async add(uri: string, details: Details): Promise<string> {
    const id = newId();
    await accountData()
      .files.drafts.copyIn(id, uri)
      .catch((cause: unknown) => {
        throw new Error('This file could not be kept. Free some space and try again.', { cause });
      });
    this.drafts.set([{ id, details }, ...this.all()]);
    // A failed write has its own alert, and is no reason to hold the upload back.
    await savedOnDevice().catch(() => {});
    void this.send(id);
    return id;
  }

  /** Never throws: a failure is noted on the draft. */
  async send(id: string): Promise<void> {
    const upload = this.find(id);
    if (!upload || this.running.has(id)) return;
    const attempt = new AbortController();
    this.running.set(id, attempt);
    useShares.setState({ [id]: upload.stored ? 1 : 0 });
    try {
      await this.deliver(upload, attempt.signal);
      this.remove(id);
    } catch (error) {
      this.update(id, { problem: messageOf(error), refused: isRefusal(error) });
    } finally {
      this.running.delete(id);
      useShares.setState({ [id]: undefined });
    }
  }

  discard(id: string): void {
    this.running.get(id)?.abort();
    const stored = this.find(id)?.stored;
    // If this fails, the server clears the unused file away within a day.
    if (stored) api('DELETE', `/media/${stored.path}`).catch(() => {});
    this.remove(id);
  }

  /** Sends the drafts now, on reconnecting and on returning to the app. Returns the way to stop. */
  keepSending(): () => void {
    const sendAll = () => this.all().forEach(({ id, refused }) => refused || this.send(id));
    const stopNetwork = useOnline.subscribe((online) => online && sendAll());
    const stopForeground = onForeground(sendAll);
    sendAll();
    return () => {
      stopNetwork();
      stopForeground();
      this.running.forEach((attempt) => attempt.abort());
    };
  }

  private async deliver(upload: Upload<Details>, signal: AbortSignal): Promise<void> {
    const stored = upload.stored ?? (await this.sendFile(upload.id, signal));
    if (signal.aborted) throw new Error('The upload was stopped.');
    try {
      await this.finish(upload, stored);
    } catch (error) {
      if (!upload.stored || !isMissing(error)) throw error;
      await this.deliver({ ...upload, stored: undefined }, signal);
    }
  }

  private async sendFile(id: string, signal: AbortSignal): Promise<StoredMedia> {
    const uri = await accountData().files.drafts.find(id);
    if (!uri) throw new ApiError(422, 'file-gone', 'The file is no longer on this device.');
    const onProgress = (share: number) => useShares.setState({ [id]: share });
    const stored = await uploadMedia(uri, { signal, onProgress });
    this.update(id, { stored });
    return stored;
  }

  private all() {
    return this.drafts.get() ?? [];
  }

  private find(id: string) {
    return this.all().find((upload) => upload.id === id);
  }

  private update(id: string, changes: Partial<Upload<Details>>) {
    if (!this.find(id)) return;
    this.drafts.set(this.all().map((held) => (held.id === id ? { ...held, ...changes } : held)));
  }

  private remove(id: string) {
    if (!this.find(id)) return;
    const rest = this.all().filter((upload) => upload.id !== id);
    this.drafts.set(rest.length ? rest : undefined);
    void accountData().files.drafts.remove(id);
  }
}

const NONE: never[] = [];

/** A queue's drafts, newest first. */
export const useUploads = <Details>(queue: UploadQueue<Details>) =>
  useDeviceValue(queue.drafts) ?? NONE;
