import { formatDay } from '@midfoot/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { Card, Column, IconButton, Inline, Screen, Section, Text } from '@/components';
import { CoachProse } from '@/features/coach';
import { DeleteButton } from '@/features/media/delete-button';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { saveRecord } from '@/sync';
import { FullPhoto } from './full-photo';
import { PairButtons } from './pair-buttons';
import { PhotoFields } from './photo-fields';
import { usePhotos } from './use-photos';

/** One photo at full size. With `pose`, the arrows step through that pose alone. */
export function PhotoScreen() {
  const { id, pose = 'all' } = useLocalSearchParams<{ id: string; pose?: string }>();
  const { height } = useWindowDimensions();
  const photos = usePhotos().filter(
    (other) => pose === 'all' || other.pose === pose || other.id === id,
  );
  const at = photos.findIndex((other) => other.id === id);
  const [newer, photo, older] = [photos[at - 1], photos[at], photos[at + 1]];
  if (!photo) return <NotFoundScreen what="photo" />;

  return (
    <Screen
      title={formatDay(photo.takenAt)}
      width="form"
      actions={<DeleteButton type="progressPhoto" id={id} />}
      footer={<PairButtons photoId={id} />}
    >
      <Column gap="xs">
        <FullPhoto photo={photo} size={{ height: Math.round(height * 0.56) }} />
        <Inline justify="space-between">
          <IconButton
            repeatable
            icon="chevron-back"
            label="Newer photo"
            disabled={!newer}
            onPress={() => router.setParams({ id: newer?.id })}
          />
          <Text kind="small" tone="faint" tabular>
            {at + 1} of {photos.length}
          </Text>
          <IconButton
            repeatable
            icon="chevron-forward"
            label="Older photo"
            disabled={!older}
            onPress={() => router.setParams({ id: older?.id })}
          />
        </Inline>
      </Column>
      {photo.aiFeedback ? (
        <Section title="Coach’s feedback">
          <Card>
            <CoachProse text={photo.aiFeedback} />
          </Card>
        </Section>
      ) : null}
      <PhotoFields
        key={id}
        value={photo}
        onChange={(changes) => saveRecord('progressPhoto', { ...photo, ...changes })}
      />
    </Screen>
  );
}
