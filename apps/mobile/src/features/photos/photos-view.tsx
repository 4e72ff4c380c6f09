import type { PhotoPose } from '@midfoot/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Chips, Column, EmptyState, Scroll } from '@/components';
import { useDrafts } from '@/features/media/draft-queue';
import { UploadRow } from '@/features/media/upload-row';
import { PairButtons } from './pair-buttons';
import { PhotoGrid } from './photo-grid';
import { photoUploads } from './photo-uploads';
import { describePhoto, POSES } from './poses';
import { usePhotos } from './use-photos';

type Filter = PhotoPose | 'all';
const FILTERS = [{ value: 'all', label: 'All' } as const, ...POSES];

export function PhotosView() {
  const photos = usePhotos();
  const uploads = useDrafts(photoUploads);
  const [filter, setFilter] = useState<Filter>('all');
  const shown = filter === 'all' ? photos : photos.filter(({ pose }) => pose === filter);
  const add = { label: 'Add photo', onPress: () => router.push(`/photo/new?pose=${filter}`) };

  if (photos.length + uploads.length === 0) {
    return (
      <Scroll>
        <EmptyState
          icon="camera-outline"
          title="Take your first photo"
          message="Front, side and back every few weeks show what the scale cannot. Only you can see them."
          action={add}
        />
      </Scroll>
    );
  }
  return (
    <PhotoGrid
      photos={shown}
      onPress={({ id }) => router.push(`/photo/${id}?pose=${filter}`)}
      empty={
        filter === 'all' ? undefined : (
          <EmptyState
            icon="camera-outline"
            title={`No ${filter} photos yet`}
            message="Add one now, to have something to compare with later."
          />
        )
      }
      header={
        <Column gap="sm">
          <Button icon="add" {...add} />
          {photos.length > 1 && <PairButtons photoId={shown[0]?.id} />}
          {uploads.map((upload) => (
            <UploadRow
              key={upload.id}
              title={describePhoto(upload.details)}
              upload={upload}
              queue={photoUploads}
            />
          ))}
          <Chips<Filter>
            label="Pose"
            hideLabel
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
        </Column>
      }
    />
  );
}
