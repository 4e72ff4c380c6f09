import { daysBetween, type ProgressPhoto } from '@midfoot/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components';
import { PhotoGrid } from '@/features/photos/photo-grid';
import { useRecords } from '@/sync';
import { usePair, type Pair } from './pair';

/** The same pose, as far apart in time as there is. */
function farthestOfPose(photo: ProgressPhoto, others: readonly ProgressPhoto[]) {
  const gap = ({ takenAt }: ProgressPhoto) => Math.abs(daysBetween(takenAt, photo.takenAt));
  return others.filter(({ pose }) => pose === photo.pose).sort((a, b) => gap(b) - gap(a))[0];
}

interface WithPhotoPairProps {
  title: string;
  children: (pair: Pair<ProgressPhoto>) => ReactNode;
}

/** Gives a screen its two photos, and stands in for it while there is one to add or choose. */
export function WithPhotoPair({ title, children }: WithPhotoPairProps) {
  const pair = usePair(useRecords('progressPhoto'), farthestOfPose);
  if (!pair) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="images-outline"
          title="This takes two photos"
          message="Add another in the same pose, and see them side by side."
          action={{ label: 'Add photo', onPress: () => router.push('/photo/new') }}
        />
      </Screen>
    );
  }
  if (!pair.changing) return children(pair);
  return (
    <Screen title="Choose a photo" scroll={false} onBack={() => pair.change(undefined)}>
      <PhotoGrid photos={pair.choices} onPress={pair.choose} />
    </Screen>
  );
}
