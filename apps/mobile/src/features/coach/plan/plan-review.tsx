import { listOf, scheduleForPlan, WEEKDAY_NAMES, type PlanPreview } from '@midfoot/shared';
import { router } from 'expo-router';
import { Button, Column, Inline, Screen, Text } from '@/components';
import { putOnSchedule } from '@/features/plans/plan-actions';
import { PlanDays } from '@/features/plans/plan-days';
import { newId } from '@/platform/ids';
import { saveRecord } from '@/sync';
import { CoachProse } from '../coach-prose';

function savePlan({ goal, daysPerWeek, days }: PlanPreview) {
  const plan = { id: newId(), goal, daysPerWeek, days, createdAt: new Date().toISOString() };
  saveRecord('plan', plan);
  return plan;
}

const weekdaysOf = ({ days }: PlanPreview) =>
  scheduleForPlan({ id: '', days }).flatMap(({ weekday, rest }) =>
    rest ? [] : (WEEKDAY_NAMES[weekday - 1]?.slice(0, 3) ?? []),
  );

interface PlanReviewProps {
  preview: PlanPreview;
  onSaved: () => void;
  onStartAgain: () => void;
}

export function PlanReview({ preview, onSaved, onStartAgain }: PlanReviewProps) {
  function save({ schedule }: { schedule: boolean }) {
    const plan = savePlan(preview);
    if (schedule) putOnSchedule(plan);
    router.replace(`/plan/${plan.id}`);
    onSaved();
  }

  return (
    <Screen
      title="Plan preview"
      width="form"
      footer={
        <>
          <Button
            icon="calendar"
            label="Save and schedule"
            onPress={() => save({ schedule: true })}
          />
          <Inline wrap>
            <Button grow kind="secondary" label="Start again" onPress={onStartAgain} />
            <Button
              grow
              kind="secondary"
              label="Save only"
              onPress={() => save({ schedule: false })}
            />
          </Inline>
        </>
      }
    >
      <Column gap="sm">
        <Text kind="caps" tone="faint">
          {preview.daysPerWeek} days · {listOf(weekdaysOf(preview))}
        </Text>
        <Text role="heading" aria-level={2} kind="title">
          {preview.goal}
        </Text>
        <CoachProse text={preview.rationale} tone="soft" />
      </Column>
      <PlanDays days={preview.days} />
    </Screen>
  );
}
