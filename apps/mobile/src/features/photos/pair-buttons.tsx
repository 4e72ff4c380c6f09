import { router } from 'expo-router';
import { Button, Inline } from '@/components';
import { openCompare } from '@/features/compare/pair';

/** The two things to do with a pair of photos, starting from this one. */
export function PairButtons({ photoId }: { photoId?: string }) {
  return (
    <Inline wrap>
      <Button
        grow
        kind="secondary"
        icon="git-compare-outline"
        label="Compare"
        onPress={() => openCompare('photo', undefined, photoId)}
      />
      <Button
        grow
        kind="secondary"
        icon="sparkles-outline"
        label="AI feedback"
        onPress={() => router.push({ pathname: '/photo/feedback', params: { right: photoId } })}
      />
    </Inline>
  );
}
