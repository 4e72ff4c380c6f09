import { Module } from '@nestjs/common';
import { LOG } from '../log';
import { SETTINGS, type Settings } from '../settings';
import { MediaLibrary } from './media-library';
import { MediaController } from './media.controller';
import { Scratch } from './scratch';
import { DiskStore } from './stores/disk-store';
import { MEDIA_STORE, type MediaStore } from './stores/media-store';
import { UploadsService } from './uploads.service';

async function openStore({ s3, mediaDir }: Settings, scratch: Scratch): Promise<MediaStore> {
  // The S3 client is slow to load, so only a server that uses it does.
  const store = s3
    ? new (await import('./stores/s3-store')).S3Store(s3, scratch)
    : new DiskStore(mediaDir);
  await store.check();
  return store;
}

@Module({
  controllers: [MediaController],
  providers: [
    { provide: Scratch, inject: [SETTINGS, LOG], useFactory: Scratch.open },
    { provide: MEDIA_STORE, inject: [SETTINGS, Scratch], useFactory: openStore },
    MediaLibrary,
    UploadsService,
  ],
  exports: [MediaLibrary, MEDIA_STORE, Scratch],
})
export class MediaModule {}
