import { LIFT_LABELS, weight } from '@midfoot/shared';
import { z } from 'zod';
import type { PlanBrief, PlanDraft } from '../briefs';
import { tidyText } from '../tidy-text';
import { lifterFacts } from './facts';
import { instruct, type Prompt } from './prompt';

const instructions = instruct(`Write one repeatable week of training for the lifter's "goal".
- days: exactly "daysPerWeek" of them, in the order they are trained. Give each a different label of up to three words, such as "Lower A", and no weekday.
- Each day has 3 to 8 different exercises, the most demanding first. Copy every name exactly from the keys of "allowedExercises": the lifter has equipment for nothing else.
- sets: a whole number from 1 to 8. reps: such as "5" or "8-12", or "30 s" for a timed exercise. Give no weights.
- Suit the volume to their level. Keep their "recentLifts" where these serve the goal, train their "neglectedGroups", and answer each of their "recurringFaults" with an allowed corrective exercise.
- rationale: two to four sentences on why the week is built this way, and how to progress on it.
- If there is a "rejected" plan, it was your last answer. Answer again with every one of its problems put right.`);

export const planPrompt = ({ lifter, ...brief }: PlanBrief): Prompt => ({
  instructions,
  facts: {
    lifter: lifterFacts(lifter),
    goal: brief.goal,
    daysPerWeek: brief.daysPerWeek,
    recentLifts: brief.recentLifts.map(({ name, weightKg, reps }) => ({
      name,
      bestSet: `${weight.format(weightKg, lifter.units)} × ${reps}`,
    })),
    neglectedGroups: brief.neglectedGroups,
    recurringFaults: brief.recurringFaults.map(({ liftType, title, correctives }) => ({
      lift: LIFT_LABELS[liftType],
      check: title,
      correctives,
    })),
    allowedExercises: Object.fromEntries(
      brief.exercises.map(({ name, muscleGroups, loadKind }) => [
        name,
        muscleGroups.join(', ') + (loadKind === 'timed' ? '; timed' : ''),
      ]),
    ),
    rejected: brief.rejected,
  },
});

export const planDraftSchema = z.object({
  days: z.array(
    z.object({
      label: z.string(),
      exercises: z.array(z.object({ name: z.string(), sets: z.number(), reps: z.string() })),
    }),
  ),
  rationale: z.string(),
});

export const boundedDraft = ({ days, rationale }: PlanDraft): PlanDraft => ({
  days,
  rationale: tidyText(rationale, 1000),
});
