import type { StoredMedia } from '@midfoot/shared';
import { api, ApiError, uploadMedia } from '@/api';
import { DraftQueue, type Draft } from './draft-queue';

/** Makes the record for a file that has arrived. A 404 means that the server no longer has it. */
type Finish<Details> = (upload: Draft<Details>, stored: StoredMedia) => Promise<void>;

const isMissing = (error: unknown) => error instanceof ApiError && error.status === 404;

/** Drafts whose files are uploaded as they are. */
export class UploadQueue<Details> extends DraftQueue<Details> {
  constructor(
    name: string,
    private readonly finish: Finish<Details>,
  ) {
    super(name);
  }

  override discard(id: string): void {
    const stored = this.find(id)?.stored;
    super.discard(id);
    // If this fails, the server clears the unused file away within a day.
    if (stored) api('DELETE', `/media/${stored.path}`).catch(() => {});
  }

  protected async deliver(upload: Draft<Details>, signal: AbortSignal): Promise<void> {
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
    const onProgress = (share: number) => this.showShare(id, share);
    const stored = await uploadMedia(await this.fileOf(id), { signal, onProgress });
    this.update(id, { stored });
    return stored;
  }
}
