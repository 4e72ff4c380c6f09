import { PHOTO_POSES } from '@midfoot/shared';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  goBack,
  OfflineBanner,
  Row,
  Rows,
  Screen,
  Section,
  useDiscardGuard,
} from '@/components';
import { CaptureControls } from '@/features/capture/capture-controls';
import { useCapture } from '@/features/capture/use-capture';
import { Picture } from '@/features/media/picture';
import { RequestProblem } from '@/features/shell/request-problem';
import { useToday } from '@/platform/today';
import { useRecords } from '@/sync';
import { corner } from '@/theme';
import { PhotoFields } from './photo-fields';
import { photoUploads } from './photo-uploads';
import type { PhotoDetails } from './poses';

export function NewPhotoScreen() {
  const params = useLocalSearchParams<{ pose?: string }>();
  const today = useToday();
  const [chosen, setChosen] = useState<Partial<PhotoDetails>>({});
  const capture = useCapture('photo');
  const photo = capture.media;
  const markSaved = useDiscardGuard(!!photo);
  const todays = useRecords('progressPhoto').filter(({ takenAt }) => takenAt === today);
  const [likelyPose] = useState(
    PHOTO_POSES.find((pose) => pose === params.pose) ??
      PHOTO_POSES.find((pose) => !todays.some((taken) => taken.pose === pose)),
  );
  const details: PhotoDetails = {
    pose: likelyPose ?? 'front',
    takenAt: photo?.takenOn && photo.takenOn < today ? photo.takenOn : today,
    ...chosen,
  };

  const keep = useMutation({
    mutationFn: (uri: string) => photoUploads.add(uri, details),
    onSuccess() {
      markSaved();
      goBack();
    },
  });

  return (
    <Screen
      title="New photo"
      width="form"
      footer={
        photo ? (
          <>
            <RequestProblem error={keep.error} />
            <Button
              label="Save photo"
              busy={keep.isPending || keep.isSuccess}
              onPress={() => keep.mutate(photo.uri)}
            />
          </>
        ) : (
          <CaptureControls capture={capture} />
        )
      }
    >
      <OfflineBanner message="Your photo is kept as a draft, and uploads when you are back online." />
      {photo ? (
        <Section
          title="Your photo"
          action={
            <Button
              compact
              kind="plain"
              label="Change"
              aria-label="Change photo"
              onPress={capture.clear}
            />
          }
        >
          <Picture uri={photo.uri} label="The chosen photo" fit="contain" style={styles.preview} />
        </Section>
      ) : (
        <Section title="For photos that compare well">
          <Rows>
            <Row
              icon="sunny-outline"
              title="Same spot, same light"
              detail="And the same time of day, if you can"
            />
            <Row
              icon="scan-outline"
              title="Phone at chest height"
              detail="About 2 m away, with you standing relaxed"
            />
            <Row
              icon="lock-closed-outline"
              title="Only you can see them"
              detail="Location tags are removed"
            />
          </Rows>
        </Section>
      )}
      <PhotoFields value={details} onChange={(changes) => setChosen({ ...chosen, ...changes })} />
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { height: 380, borderRadius: corner.card } });
