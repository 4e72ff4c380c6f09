import { join } from 'node:path';
import { probeVideo, VideoError } from '@midfoot/motion';
import type { StoredMedia } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import pLimit from 'p-limit';
import { readAccount } from '../accounts/read-account';
import { UserDatabase } from '../database/user-database';
import { ApiError } from '../http/api-error';
import { MediaLibrary } from './media-library';
import { preparePhoto } from './prepare-photo';
import { receiveUpload, tooLarge } from './receive-upload';
import { Scratch } from './scratch';
import { uploadKindOf } from './upload-kind';

const MOST_PHOTO_OR_PDF_BYTES = 50 * 1024 ** 2;

const unsupported = () =>
  new ApiError(
    415,
    'unsupported-file',
    'This file is not an mp4 or mov video, a JPEG, PNG, WebP or HEIC photo, or a PDF.',
  );

@Injectable()
export class UploadsService {
  // A burst of uploads waits its turn here, and leaves threads and cores for other requests.
  private readonly probing = pLimit(4);
  private readonly converting = pLimit(1);

  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(MediaLibrary) private readonly library: MediaLibrary,
    @Inject(Scratch) private readonly scratch: Scratch,
  ) {}

  receive(userId: string, request: Request): Promise<StoredMedia> {
    return this.scratch.use(userId, async (folder) => {
      const file = join(folder, 'upload');
      const bytes = await receiveUpload(request, file);
      // An account deleted during a slow upload has taken the file with it.
      await this.database.read(userId, readAccount);
      if (bytes === 0) throw new ApiError(422, 'empty-file', 'This file is empty.');

      const kind = await uploadKindOf(file);
      if (!kind) throw unsupported();
      if (kind === 'mp4' || kind === 'mov') return this.storeVideo(userId, kind, file);
      if (bytes > MOST_PHOTO_OR_PDF_BYTES) {
        throw tooLarge(kind === 'pdf' ? 'PDF' : 'photo', bytes, MOST_PHOTO_OR_PDF_BYTES);
      }
      if (kind === 'pdf') return { path: await this.library.storeScratchFile(userId, kind, file) };
      return this.storePhoto(userId, kind, file);
    });
  }

  private async storeVideo(userId: string, format: 'mp4' | 'mov', file: string) {
    const { durationSec } = await this.probing(() => probeVideo(file)).catch((error: unknown) => {
      if (!(error instanceof VideoError)) throw error;
      throw new ApiError(422, error.code.replaceAll('_', '-'), error.message);
    });
    return { path: await this.library.storeScratchFile(userId, format, file, { durationSec }) };
  }

  private async storePhoto(userId: string, kind: 'photo' | 'heic', file: string) {
    const { full, thumbnail } = await this.converting(() => preparePhoto(file, kind));
    const path = await this.library.storeBytes(userId, 'jpg', full);
    const thumbPath = await this.library.storeBytes(userId, 'jpg', thumbnail, { partOf: path });
    return { path, thumbPath };
  }
}
