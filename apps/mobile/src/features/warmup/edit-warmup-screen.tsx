import {
  asWarmupLift,
  balanceSteps,
  LIFT_LABELS,
  MOST_WARMUP_STEPS,
  moving,
  nextKey,
  STANDARD_WARMUPS,
  STEP_SECONDS,
  totalSeconds,
  warmupFor,
  warmupRoutine,
  warmupStepSchema,
  type WarmupLift,
  type WarmupStep,
} from '@midfoot/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Column,
  goBack,
  Hero,
  Inline,
  ReorderButton,
  Screen,
  Stepper,
  Text,
  TextField,
  useDiscardGuard,
} from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { saveRecord, useRecords } from '@/sync';

const editable = (steps: readonly WarmupStep[]) =>
  steps.map((step, key) => ({ ...step, key, priority: 0 }));
type EditedStep = ReturnType<typeof editable>[number];

const nameProblem = ({ name }: EditedStep) =>
  warmupStepSchema.shape.name.safeParse(name).error?.issues[0]?.message;

function EditWarmup({ lift }: { lift: WarmupLift }) {
  const routines = useRecords('warmupRoutine');
  const [untouched] = useState(() => editable(warmupFor(lift, routines)));
  const [steps, setSteps] = useState(untouched);
  const [refused, setRefused] = useState(false);
  const allowLeaving = useDiscardGuard(steps !== untouched);
  const topPriority = Math.max(...steps.map((step) => step.priority)) + 1;
  const nameOf = (step: EditedStep) => step.name || `step ${steps.indexOf(step) + 1}`;

  const change = (changed: EditedStep[]) => setSteps(balanceSteps(changed));
  const changeStep = (step: EditedStep, changes: Partial<EditedStep>) =>
    change(steps.map((other) => (other === step ? { ...step, ...changes } : other)));

  function add() {
    const seconds = STEP_SECONDS.usual;
    change([...steps, { key: nextKey(steps), name: '', seconds, priority: topPriority }]);
  }

  function save() {
    if (steps.some(nameProblem)) return setRefused(true);
    saveRecord('warmupRoutine', warmupRoutine(lift, steps));
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title="Edit warm-up"
      width="form"
      actions={<Button compact label="Save" onPress={save} />}
    >
      <Hero label={LIFT_LABELS[lift]} value={totalSeconds(steps)} unit="seconds">
        <Text tone="soft">Change a step, and the others adjust to keep the five minutes.</Text>
      </Hero>
      <Column gap="sm">
        {steps.map((step, index) => (
          <Inline key={step.key} gap="none">
            <TextField
              grow
              label={`Step ${index + 1}`}
              hideLabel
              placeholder="Movement"
              value={step.name}
              problem={refused ? nameProblem(step) : undefined}
              onChangeText={(name) => changeStep(step, { name })}
            />
            <Stepper
              value={`${step.seconds} s`}
              down={{
                label: `Shorten ${nameOf(step)}`,
                disabled: step.seconds <= STEP_SECONDS.least,
              }}
              up={{ label: `Lengthen ${nameOf(step)}` }}
              onStep={(direction) =>
                changeStep(step, {
                  seconds: step.seconds + direction * STEP_SECONDS.nudge,
                  priority: topPriority,
                })
              }
            />
          </Inline>
        ))}
      </Column>
      <Column gap="sm">
        <Button
          kind="secondary"
          icon="add"
          label="Add step"
          disabled={steps.length >= MOST_WARMUP_STEPS}
          onPress={add}
        />
        <ReorderButton
          subject="steps"
          items={steps.map((step) => ({ key: step.key, name: nameOf(step) }))}
          onMove={(from, to) => change(moving(steps, from, to))}
          onRemove={(index) => change(steps.filter((_, at) => at !== index))}
        />

        <Button
          kind="plain"
          label="Use the standard routine"
          onPress={() => change(editable(STANDARD_WARMUPS[lift]))}
        />
      </Column>
    </Screen>
  );
}

export function EditWarmupScreen() {
  const lift = asWarmupLift(useLocalSearchParams<{ lift: string }>().lift);
  return lift ? <EditWarmup lift={lift} /> : <NotFoundScreen what="warm-up" />;
}
