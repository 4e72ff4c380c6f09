import { zodResolver } from '@hookform/resolvers/zod';
import {
  EQUIPMENT,
  PLAN_DAYS,
  planRequestSchema,
  type PlanPreview,
  type PlanRequest,
} from '@midfoot/shared';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Button,
  Chips,
  Column,
  FormField,
  Labelled,
  MultiChips,
  OfflineBanner,
  Screen,
  Segmented,
  Text,
  wordOption,
} from '@/components';
import { RequestProblem } from '@/features/shell/request-problem';
import { useOnline } from '@/platform/network';
import { useToday } from '@/platform/today';
import { cachedValue, useDeviceValue, useProfile } from '@/sync';
import { askCoach } from '../ask-coach';
import { confirmAiUse } from '../confirm-ai-use';
import { TypingIndicator } from '../typing-indicator';

type Answers = Omit<PlanRequest, 'date'>;

const answersSchema = planRequestSchema.omit({ date: true });
const lastAnswers = cachedValue<Answers>('plan-request');
const mutationKey = ['generate-plan'];

const COMMON_GOALS = ['Get stronger', 'Build muscle', 'Lose fat'];

const DAY_OPTIONS = Array.from({ length: PLAN_DAYS.max - PLAN_DAYS.min + 1 }, (_, index) => ({
  value: PLAN_DAYS.min + index,
  label: `${PLAN_DAYS.min + index}`,
}));

const EQUIPMENT_OPTIONS = EQUIPMENT.filter((kind) => !['bodyweight', 'other'].includes(kind)).map(
  wordOption,
);

/** The answers are kept as they change: for a spell offline, and for the next plan. */
function useAnswers(firstGoal = '') {
  const form = useForm<Answers>({
    resolver: zodResolver(answersSchema),
    defaultValues: useDeviceValue(lastAnswers) ?? {
      goal: firstGoal,
      daysPerWeek: 3,
      equipment: ['barbell', 'dumbbell'],
    },
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => lastAnswers.set({ ...values }),
      }),
    [subscribe],
  );
  return form;
}

export function PlanRequestForm({ onGenerated }: { onGenerated: (preview: PlanPreview) => void }) {
  const ownGoals = useProfile()?.goals ?? [];
  const { control, handleSubmit } = useAnswers(ownGoals[0]);
  const goal = useController({ control, name: 'goal' }).field;
  const days = useController({ control, name: 'daysPerWeek' }).field;
  const equipment = useController({ control, name: 'equipment' }).field;
  const online = useOnline();
  const date = useToday();

  const request = useMutation({
    mutationKey,
    mutationFn: (answers: Answers) =>
      askCoach<PlanPreview>('/plans/generate', { ...answers, date }),
    onSuccess: (preview) => onGenerated(preview),
  });
  const writing = useIsMutating({ mutationKey }) > 0;
  const generate = handleSubmit(async (answers) => {
    if (await confirmAiUse()) request.mutate(answers);
  });

  return (
    <Screen
      title="Generate a plan"
      width="form"
      footer={
        <>
          <OfflineBanner message="Your answers are kept until you are back online." />
          {online && <RequestProblem error={request.error} />}
          {writing && <TypingIndicator label="The coach is writing your week" />}
          <Button
            icon="sparkles"
            label="Generate"
            busy={writing}
            disabled={!online}
            onPress={generate}
          />
        </>
      }
    >
      <Text tone="soft">
        A week built around your level, recent lifts, neglected muscles and form checks.
      </Text>
      <Column gap="xs">
        <FormField
          control={control}
          name="goal"
          label="Goal"
          placeholder="A bigger squat by summer"
          returnKeyType="done"
        />
        <Chips
          hideLabel
          label="Common goals"
          options={[...new Set([...ownGoals, ...COMMON_GOALS])].map((value) => ({
            value,
            label: value,
          }))}
          value={goal.value}
          onChange={goal.onChange}
        />
      </Column>
      <Labelled label="Days a week">
        <Segmented
          label="Days a week"
          options={DAY_OPTIONS}
          value={days.value}
          onChange={days.onChange}
        />
      </Labelled>
      <Labelled
        label="Equipment"
        hint="Bodyweight exercises are always allowed. Pick none to use only those."
      >
        <MultiChips
          hideLabel
          label="Equipment"
          options={EQUIPMENT_OPTIONS}
          value={equipment.value}
          onChange={equipment.onChange}
        />
      </Labelled>
    </Screen>
  );
}
