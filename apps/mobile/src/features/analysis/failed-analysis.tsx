import { LIFT_LABELS, NO_LIFT_DETECTED, type FormAnalysis } from '@midfoot/shared';
import { router } from 'expo-router';
import { Banner, Button, Inline, Screen } from '@/components';
import { FilmingGuide } from '@/features/form-check/filming-guide';
import { DeleteButton } from '@/features/media/delete-button';
import { RequestProblem } from '@/features/shell/request-problem';
import { ChangeLift, LooksLike } from './other-lift';
import { useRerun } from './use-rerun';

export function FailedAnalysis({ analysis }: { analysis: FormAnalysis }) {
  const { id, liftType: lift, loadKg, reps, error } = analysis;
  const retry = useRerun(id);
  const noLift = error === NO_LIFT_DETECTED;
  const wrongLift = !!analysis.measurement?.looksLike;
  const needsNewClip = noLift && !wrongLift;
  return (
    <Screen
      title={LIFT_LABELS[lift]}
      width="form"
      actions={<DeleteButton type="formAnalysis" id={id} />}
      footer={
        <>
          <RequestProblem error={retry.error} />
          <Inline wrap>
            <Button
              grow
              kind={needsNewClip ? 'primary' : 'secondary'}
              label="Film again"
              onPress={() =>
                router.replace({ pathname: '/analysis/new', params: { lift, loadKg, reps } })
              }
            />
            <Button
              grow
              kind={noLift ? 'secondary' : 'primary'}
              label="Retry"
              busy={retry.isPending}
              onPress={() => retry.mutate(lift)}
            />
          </Inline>
        </>
      }
    >
      {noLift ? (
        <Banner
          icon="eye-off"
          title={NO_LIFT_DETECTED}
          message={
            wrongLift
              ? undefined
              : 'Midfoot needs at least one full rep, with your whole body in the picture and in good light.'
          }
        />
      ) : (
        <Banner title="This clip could not be scored" message={error} />
      )}
      <LooksLike analysis={analysis} />
      {needsNewClip && <FilmingGuide lift={lift} />}
      <ChangeLift analysis={analysis} />
    </Screen>
  );
}
