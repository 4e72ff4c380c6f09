import {
  followPlanEdit,
  parseWholeNumber,
  planDayLabelSchema,
  planExerciseSchema,
  planSchema,
  type Plan,
} from '@midfoot/shared';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { typedNumber } from '@/components';
import { getRecord, getRecords, saveRecord, saveRecords } from '@/sync';

const dayFormSchema = z.object({
  label: planDayLabelSchema,
  /** The day's label in the saved plan, by which the schedule knows it. */
  savedLabel: z.string().optional(),
  exercises: z.array(
    planExerciseSchema.extend({
      sets: typedNumber(parseWholeNumber).pipe(planExerciseSchema.shape.sets),
    }),
  ),
});

export const planFormSchema = z.object({
  goal: planSchema.shape.goal,
  days: z.array(dayFormSchema).superRefine((days, context) => {
    const labels = days.map(({ label }) => label.toLowerCase());
    labels.forEach((label, index) => {
      if (labels.indexOf(label) === index) return;
      const message = 'Another day has this name.';
      context.addIssue({ code: 'custom', path: [index, 'label'], message });
    });
  }),
});

type PlanTyped = z.input<typeof planFormSchema>;
type PlanFields = z.output<typeof planFormSchema>;
export type PlanControl = Control<PlanTyped, unknown, PlanFields>;

/** A day named "Day 3", or by the next number that is free. */
export function blankDay(others: readonly { label?: string }[]): PlanTyped['days'][number] {
  let number = others.length + 1;
  while (others.some(({ label }) => label === `Day ${number}`)) number += 1;
  return { label: `Day ${number}`, exercises: [] };
}

export const planAsTyped = (plan: Plan | undefined): PlanTyped => ({
  goal: plan?.goal ?? '',
  days: plan?.days.map(({ label, exercises }) => ({
    label,
    savedLabel: label,
    exercises: exercises.map((exercise) => ({ ...exercise, sets: String(exercise.sets) })),
  })) ?? [blankDay([])],
});

/** Saves a plan, and carries its renamed and removed days through to the schedule. */
export function savePlan(id: string, { goal, days }: PlanFields): void {
  const former = getRecord('plan', id);
  saveRecord('plan', {
    id,
    goal,
    daysPerWeek: days.length === former?.days.length ? former.daysPerWeek : days.length,
    days: days.map(({ label, exercises }) => ({ label, exercises })),
    createdAt: former?.createdAt ?? new Date().toISOString(),
  });
  if (!former) return;
  const newLabels = new Map(days.map(({ savedLabel = '', label }) => [savedLabel, label]));
  saveRecords('scheduleDay', followPlanEdit(getRecords('scheduleDay'), former, newLabels));
}
