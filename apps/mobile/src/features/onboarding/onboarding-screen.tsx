import { isUnlikelyBodyValue, SINGLETON_ID, weight } from '@midfoot/shared';
import { useState } from 'react';
import {
  Button,
  Column,
  confirmUnlikely,
  FadeIn,
  Inline,
  ProgressBar,
  Screen,
  Text,
  Wordmark,
} from '@/components';
import { signOut } from '@/features/account/account-actions';
import { useHardwareBack } from '@/platform/hardware-back';
import { today } from '@/platform/today';
import { saveRecord } from '@/sync';
import { space } from '@/theme';
import { useProfileForm } from './profile-form';
import { BodyQuestions, LevelQuestion, NameQuestion, TrainingQuestions } from './profile-questions';

const PAGES = [
  {
    title: 'What should we call you?',
    reason: 'Others see this name only on the leaderboard of a challenge that you join.',
    Questions: NameQuestion,
  },
  {
    title: 'How long have you been lifting?',
    reason:
      'Your coaching is worded for your level. Your score is measured the same way for everyone.',
    Questions: LevelQuestion,
  },
  {
    title: 'What do you train for?',
    reason: 'Pick any that fit. They shape the plans that the coach writes for you.',
    Questions: TrainingQuestions,
  },
  {
    title: 'Kilos or pounds?',
    reason: 'You can switch at any time. Your weight is the first point on your body chart.',
    Questions: BodyQuestions,
  },
] as const;

export function OnboardingScreen() {
  const [step, setStep] = useState(0);
  const { control, trigger, handleSubmit } = useProfileForm();
  const { title, reason, Questions } = PAGES[step] ?? PAGES[0];
  const isLast = step === PAGES.length - 1;
  const back = step > 0 ? () => setStep(step - 1) : undefined;
  useHardwareBack(back);

  const finish = handleSubmit(async (answers) => {
    const { bodyWeight, units } = answers;
    if (bodyWeight && isUnlikelyBodyValue('weight', bodyWeight)) {
      if (
        !(await confirmUnlikely(`${weight.format(bodyWeight, units)} is an unusual body weight.`))
      )
        return;
    }
    saveRecord('profile', {
      ...answers,
      id: SINGLETON_ID,
      bodyWeightOn: today(),
      createdAt: new Date().toISOString(),
    });
  });

  async function advance() {
    if (isLast) await finish();
    else if (await trigger('displayName')) setStep(step + 1);
  }

  return (
    <Screen
      width="form"
      footer={
        <Inline wrap>
          {back && <Button grow kind="secondary" label="Back" onPress={back} />}
          <Button grow label={isLast ? 'Start training' : 'Continue'} onPress={advance} />
        </Inline>
      }
    >
      <Column>
        <Inline justify="space-between">
          <Wordmark />
          <Button compact kind="secondary" label="Sign out" onPress={signOut} />
        </Inline>
        <ProgressBar
          label={`Step ${step + 1} of ${PAGES.length}`}
          share={(step + 1) / PAGES.length}
          height={3}
        />
      </Column>
      <FadeIn key={step} style={{ gap: space.xl }}>
        <Column gap="sm">
          <Text role="heading" kind="display">
            {title}
          </Text>
          <Text tone="soft">{reason}</Text>
        </Column>
        <Questions control={control} onSubmit={advance} />
      </FadeIn>
    </Screen>
  );
}
