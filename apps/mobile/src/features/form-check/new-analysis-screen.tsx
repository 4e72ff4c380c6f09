import { LIFT_TYPES, unlikelySet, weight } from '@midfoot/shared';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';
import {
  Button,
  Chips,
  confirmUnlikely,
  FormField,
  goBack,
  Inline,
  liftOption,
  OfflineBanner,
  Screen,
  toast,
  useDiscardGuard,
} from '@/components';
import { CaptureControls } from '@/features/capture/capture-controls';
import { useCapture } from '@/features/capture/use-capture';
import { confirmAiUse } from '@/features/coach';
import { RequestProblem } from '@/features/shell/request-problem';
import { today } from '@/platform/today';
import { useUnits } from '@/sync';
import { useClipForm, type ClipParams } from './clip-form';
import { ClipPreview } from './clip-preview';
import { clipUploads, type ClipDetails } from './clip-uploads';
import { FilmingGuide } from './filming-guide';

const LIFTS = LIFT_TYPES.map(liftOption);

export function NewAnalysisScreen() {
  const params = useLocalSearchParams<ClipParams>();
  const units = useUnits();
  const { control, handleSubmit } = useClipForm(params, units);
  const { value: lift, onChange: setLift } = useController({ control, name: 'liftType' }).field;
  const capture = useCapture('video');
  const clip = capture.media;
  const markSaved = useDiscardGuard(!!clip);

  const keep = useMutation({
    mutationFn: ({ uri, ...details }: ClipDetails & { uri: string }) =>
      clipUploads.add(uri, { ...details, date: today() }),
    onSuccess(id) {
      markSaved();
      if (params.from !== 'workout') return router.replace(`/analysis/${id}`);
      toast('Clip saved. You will see its score when it is ready.', { icon: 'videocam' });
      goBack();
    },
  });

  const submit = handleSubmit(async (details) => {
    const doubt = unlikelySet({ weightKg: details.loadKg, reps: details.reps }, units);
    if (doubt && !(await confirmUnlikely(doubt))) return;
    if (clip && (await confirmAiUse())) keep.mutate({ ...details, uri: clip.uri });
  });

  return (
    <Screen
      title="New form check"
      width="form"
      footer={
        clip ? (
          <>
            <RequestProblem error={keep.error} />
            <Button label="Analyze lift" busy={keep.isPending || keep.isSuccess} onPress={submit} />
          </>
        ) : (
          <CaptureControls capture={capture} />
        )
      }
    >
      <OfflineBanner message="Your clip is kept as a draft, and uploads when you are back online." />
      {clip && <ClipPreview clip={clip} onChange={capture.clear} />}
      <Chips label="Lift" options={LIFTS} value={lift} onChange={setLift} />
      {clip ? (
        <Inline gap="md" align="flex-start">
          <FormField
            grow
            control={control}
            name="loadKg"
            label="Weight"
            placeholder="Optional"
            suffix={weight.unit(units)}
            inputMode="decimal"
          />
          <FormField
            grow
            control={control}
            name="reps"
            label="Reps"
            placeholder="Optional"
            inputMode="numeric"
          />
        </Inline>
      ) : (
        <FilmingGuide lift={lift} />
      )}
    </Screen>
  );
}
