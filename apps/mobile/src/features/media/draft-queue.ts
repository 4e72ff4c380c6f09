import type { StoredMedia } from '@midfoot/shared';
import { create } from 'zustand';
import { ApiError, messageOf } from '@/api';
import { onChanceToSend } from '@/platform/foreground';
import { newId } from '@/platform/ids';
import { accountData, draftValue, savedOnDevice, useDeviceValue, type DeviceValue } from '@/sync';

/** A file that stays on this device until the server has both it and its record. */
export interface Draft<Details = unknown> {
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

const isRefusal = (error: unknown) =>
  error instanceof ApiError &&
  [400, 413, 415, 422].includes(error.status) &&
  error.code !== 'storage-full';

const useShares = create<Record<string, number | undefined>>(() => ({}));

/** The share of a file that has been sent, or nothing while it is not being sent. */
export const useUploadShare = (id: string) => useShares((shares) => shares[id]);

/** Keeps drafts on the device, and tries to deliver each until it succeeds or is discarded. */
export abstract class DraftQueue<Details> {
  readonly drafts: DeviceValue<Draft<Details>[]>;
  private readonly running = new Map<string, AbortController>();

  constructor(name: string) {
    this.drafts = draftValue(name);
  }

  /** Resolves once the server has the draft's record. */
  protected abstract deliver(draft: Draft<Details>, signal: AbortSignal): Promise<void>;

  /** Resolves with the draft's id once it is safe on the device, and sends it after. */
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
    const draft = this.find(id);
    if (!draft || this.running.has(id)) return;
    const attempt = new AbortController();
    this.running.set(id, attempt);
    this.showShare(id, draft.stored ? 1 : 0);
    try {
      await this.deliver(draft, attempt.signal);
      this.remove(id);
    } catch (error) {
      this.update(id, { problem: messageOf(error), refused: isRefusal(error) });
    } finally {
      this.running.delete(id);
      this.showShare(id, undefined);
    }
  }

  discard(id: string): void {
    this.running.get(id)?.abort();
    this.remove(id);
  }

  /** Returns the way to stop. */
  keepSending(): () => void {
    const sendAll = () => this.all().forEach(({ id, refused }) => refused || this.send(id));
    const stop = onChanceToSend(sendAll);
    return () => {
      stop();
      this.running.forEach((attempt) => attempt.abort());
    };
  }

  /** The URI of a draft's file. */
  async fileOf(id: string): Promise<string> {
    const uri = await accountData().files.drafts.find(id);
    if (!uri) throw new ApiError(422, 'file-gone', 'The file is no longer on this device.');
    return uri;
  }

  protected showShare(id: string, share: number | undefined) {
    useShares.setState({ [id]: share });
  }

  protected find(id: string) {
    return this.all().find((draft) => draft.id === id);
  }

  protected update(id: string, changes: Partial<Draft<Details>>) {
    if (!this.find(id)) return;
    this.drafts.set(this.all().map((held) => (held.id === id ? { ...held, ...changes } : held)));
  }

  private all() {
    return this.drafts.get() ?? [];
  }

  private remove(id: string) {
    if (!this.find(id)) return;
    const rest = this.all().filter((draft) => draft.id !== id);
    this.drafts.set(rest.length ? rest : undefined);
    void accountData().files.drafts.remove(id);
  }
}

const NONE: never[] = [];

/** A queue's drafts, newest first. */
export const useDrafts = <Details>(queue: DraftQueue<Details>) =>
  useDeviceValue(queue.drafts) ?? NONE;
