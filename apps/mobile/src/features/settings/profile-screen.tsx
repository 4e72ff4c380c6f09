import { Button, goBack, Screen, useDiscardGuard } from '@/components';
import { useProfileForm } from '@/features/onboarding/profile-form';
import {
  LevelQuestion,
  NameQuestion,
  TrainingQuestions,
} from '@/features/onboarding/profile-questions';
import { saveRecord, useProfile } from '@/sync';

export function ProfileScreen() {
  const profile = useProfile();
  const { control, handleSubmit, formState } = useProfileForm(profile);
  const markSaved = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(({ displayName, level, disciplines, goals }) => {
    if (profile) saveRecord('profile', { ...profile, displayName, level, disciplines, goals });
    markSaved();
    goBack();
  });

  return (
    <Screen title="Profile" width="form" footer={<Button label="Save" onPress={save} />}>
      <NameQuestion control={control} />
      <LevelQuestion control={control} />
      <TrainingQuestions control={control} />
    </Screen>
  );
}
