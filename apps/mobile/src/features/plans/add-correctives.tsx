import {
  addDrills,
  addToPlanDay,
  asWarmupLift,
  findExercise,
  LIFT_LABELS,
  missingFrom,
  NONE_NEEDED,
  warmupFor,
  warmupRoutine,
  type FormAnalysis,
  type LiftType,
  type Plan,
  type PlanDay,
  type PlanExercise,
  type WarmupLift,
} from '@midfoot/shared';
import { useState } from 'react';
import { Button, Column, IconButton, Inline, Sheet, toastUndo } from '@/components';
import { newId } from '@/platform/ids';
import { deleteRecord, saveRecord, useRecords } from '@/sync';
import { useScheduledWeek } from './plan-actions';
import { PlanDayChoices } from './plan-day-choices';

function AddButton(props: { place: string; added: boolean; onPress: () => void }) {
  const { place, added, onPress } = props;
  return (
    <Button
      kind="secondary"
      icon={added ? 'checkmark' : 'add'}
      label={added ? `In ${place}` : `Add to ${place}`}
      disabled={added}
      onPress={onPress}
    />
  );
}

function AddToWarmup({ lift, drills }: { lift: WarmupLift; drills: PlanExercise[] }) {
  const steps = warmupFor(lift, useRecords('warmupRoutine'));
  function add() {
    saveRecord('warmupRoutine', warmupRoutine(lift, addDrills(steps, drills)));
    toastUndo('Added. The warm-up still takes 5 minutes', () =>
      saveRecord('warmupRoutine', warmupRoutine(lift, steps)),
    );
  }
  return (
    <AddButton
      place={`${LIFT_LABELS[lift].toLowerCase()} warm-up`}
      added={missingFrom(steps, drills).length === 0}
      onPress={add}
    />
  );
}

function addToDay(plan: Plan, day: PlanDay, drills: PlanExercise[]) {
  saveRecord('plan', addToPlanDay(plan, day.label, drills));
  toastUndo(`Added to ${day.label}`, () => saveRecord('plan', plan));
}

function addToNewPlan(exercises: PlanExercise[]) {
  const id = newId();
  const days = [{ label: 'Correctives', exercises }];
  const createdAt = new Date().toISOString();
  saveRecord('plan', { id, goal: 'Better form', daysPerWeek: 1, days, createdAt });
  toastUndo('Added to a new plan, Better form', () => deleteRecord('plan', id));
}

function AddToPlan({ lift, drills }: { lift: LiftType; drills: PlanExercise[] }) {
  const [choosing, setChoosing] = useState(false);
  const scheduled = useScheduledWeek().flatMap((one) => (one?.plan ? [one.plan] : []));
  const plans = [...new Set([...scheduled, ...useRecords('plan')])];
  const days = plans.flatMap((plan) => plan.days.map((day) => ({ plan, day })));
  const trainsLift = ({ name }: PlanExercise) => findExercise(name)?.liftType === lift;
  const holder = days.find(({ day }) => missingFrom(day.exercises, drills).length === 0);
  const target =
    holder ?? days.find(({ day }) => days.length === 1 || day.exercises.some(trainsLift));

  function add() {
    if (target) addToDay(target.plan, target.day, drills);
    else if (days.length) setChoosing(true);
    else addToNewPlan(drills);
  }

  return (
    <Inline gap="xs">
      <Column grow>
        <AddButton
          place={target ? `plan day ${target.day.label}` : 'a plan day'}
          added={!!holder}
          onPress={add}
        />
      </Column>
      {target && days.length > 1 && (
        <IconButton
          icon="ellipsis-horizontal"
          label="Add to another plan day"
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <Sheet title="Add to which day?" onClose={() => setChoosing(false)}>
          <PlanDayChoices
            onChoose={(plan, day) => {
              setChoosing(false);
              addToDay(plan, day, drills);
            }}
          />
        </Sheet>
      )}
    </Inline>
  );
}

type Reviewed = Pick<FormAnalysis, 'liftType' | 'correctives'>;

/** Puts a form check's corrective exercises into that lift's warm-up or a plan day. */
export function AddCorrectives({ analysis }: { analysis: Reviewed }) {
  const warmupLift = asWarmupLift(analysis.liftType);
  const drills = analysis.correctives
    .filter(({ name }) => name !== NONE_NEEDED)
    .map(({ name, sets, reps }) => ({ name, sets, reps }));
  if (!drills.length) return null;
  return (
    <Column gap="sm">
      {warmupLift && <AddToWarmup lift={warmupLift} drills={drills} />}
      <AddToPlan lift={analysis.liftType} drills={drills} />
    </Column>
  );
}
