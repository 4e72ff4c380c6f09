import { describeFilmedSet, LIFT_LABELS, type FormAnalysis } from '@midfoot/shared';
import { router } from 'expo-router';
import { NEEDS_CONNECTION } from '@/api';
import { Banner, Button, goBack, IconButton, OfflineBanner, Screen, Text } from '@/components';
import { clipUploads, type ClipDetails } from '@/features/form-check/clip-uploads';
import { DeleteButton } from '@/features/media/delete-button';
import { useUploadShare, type Draft } from '@/features/media/draft-queue';
import { confirmDiscardDraft } from '@/features/media/upload-row';
import { useOnline } from '@/platform/network';
import { useUnits } from '@/sync';
import { StatusCard } from './status-card';

/** A clip that is still on this device. */
export function UploadingAnalysis({ upload }: { upload: Draft<ClipDetails> }) {
  const { id, details, problem = NEEDS_CONNECTION, refused } = upload;
  const units = useUnits();
  const share = useUploadShare(id);
  const stalled = share === undefined;

  async function discard() {
    if (!(await confirmDiscardDraft())) return;
    goBack();
    clipUploads.discard(id);
  }

  function chooseAnother() {
    const { liftType: lift, loadKg, reps } = details;
    router.replace({ pathname: '/analysis/new', params: { lift, loadKg, reps } });
    clipUploads.discard(id);
  }

  return (
    <Screen
      title={LIFT_LABELS[details.liftType]}
      width="form"
      actions={
        <IconButton icon="trash-outline" tone="soft" label="Discard draft" onPress={discard} />
      }
      footer={
        stalled && (
          <>
            {refused && <Button label="Choose another video" onPress={chooseAnother} />}
            <Button
              kind={refused ? 'secondary' : 'primary'}
              label="Retry"
              onPress={() => clipUploads.send(id)}
            />
          </>
        )
      }
    >
      {stalled && refused && <Banner title={problem} />}
      {stalled && !refused && (
        <Banner
          tone="caution"
          icon="cloud-offline"
          title={problem}
          message="Your clip is kept on this device until it can be sent."
        />
      )}
      <StatusCard
        status="uploading"
        set={describeFilmedSet(details, units)}
        share={share}
        stalled={stalled}
      />
      {!stalled && (
        <Aside text="Keep Midfoot open while it uploads. You can use any other screen." />
      )}
    </Screen>
  );
}

/** A clip that the server has, and has not scored yet. */
export function PendingAnalysis({ analysis }: { analysis: FormAnalysis }) {
  const units = useUnits();
  const online = useOnline();
  return (
    <Screen
      title={LIFT_LABELS[analysis.liftType]}
      width="form"
      actions={<DeleteButton type="formAnalysis" id={analysis.id} />}
    >
      <OfflineBanner message="Your clip has arrived. Its score shows when you are back online." />
      <StatusCard
        status={analysis.status}
        set={describeFilmedSet(analysis, units)}
        stalled={!online}
      />
      <Aside text="No need to wait here. Midfoot tells you when the score is in." />
    </Screen>
  );
}

function Aside({ text }: { text: string }) {
  return (
    <Text kind="small" tone="faint" centered>
      {text}
    </Text>
  );
}
