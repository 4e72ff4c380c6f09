import { describeDay, goalDoneOn, POINT_RULES, type Goal } from '@midfoot/shared';
import { useState } from 'react';
import {
  Button,
  CheckRow,
  Column,
  IconButton,
  Inline,
  ProgressBar,
  Row,
  Rows,
  Section,
  Text,
  toastUndo,
} from '@/components';
import { today, useToday } from '@/platform/today';
import { deleteRecord, saveRecord, useRecords } from '@/sync';
import { NewGoalSheet } from './new-goal-sheet';

function tickGoal({ doneAt, doneOn, ...goal }: Goal, done: boolean) {
  const when = done && { doneAt: new Date().toISOString(), doneOn: today() };
  saveRecord('goal', { ...goal, done, ...when });
}

function deleteGoal(goal: Goal) {
  deleteRecord('goal', goal.id);
  toastUndo('Goal deleted', () => saveRecord('goal', goal));
}

/** Add, tick and delete. Goals past the first `most` wait behind a button. */
export function GoalChecklist({ most }: { most: number }) {
  const goals = useRecords('goal');
  const day = useToday();
  const [adding, setAdding] = useState(false);
  const [showsAll, setShowsAll] = useState(false);

  // A goal ticked today keeps its place, so that no row moves under the finger.
  const isPast = (goal: Goal) => Number(goal.done && goalDoneOn(goal) < day);
  const ordered = [...goals].sort((a, b) => isPast(a) - isPast(b));
  const shown = showsAll || goals.length <= most + 1 ? ordered : ordered.slice(0, most);
  const done = goals.filter((goal) => goal.done).length;
  const add = () => setAdding(true);

  return (
    <Section
      title="Goals"
      action={goals[0] && <Button compact kind="plain" icon="add" label="Add goal" onPress={add} />}
    >
      {goals[0] && (
        <Inline gap="md">
          <Column grow>
            <ProgressBar label="Goals done" share={done / goals.length} />
          </Column>
          <Text kind="label" tone="soft" tabular>
            {done} of {goals.length} done
          </Text>
        </Inline>
      )}
      <Rows>
        {shown.map((goal) => (
          <CheckRow
            key={goal.id}
            title={goal.text}
            detail={
              goal.done
                ? `${describeDay(goalDoneOn(goal), day)} · +${POINT_RULES.goal.points} points`
                : undefined
            }
            checked={goal.done}
            onChange={(checked) => tickGoal(goal, checked)}
            control={
              <IconButton
                icon="trash-outline"
                size={18}
                tone="faint"
                label={`Delete goal: ${goal.text}`}
                onPress={() => deleteGoal(goal)}
              />
            }
          />
        ))}
        {shown.length < goals.length && (
          <Button
            compact
            kind="plain"
            label={`Show all ${goals.length} goals`}
            onPress={() => setShowsAll(true)}
          />
        )}
        {!goals[0] && (
          <Row
            icon="flag-outline"
            title="Add goal"
            detail="Name what you are training for."
            onPress={add}
          />
        )}
      </Rows>
      {adding && <NewGoalSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}
