import {
  BALANCED_SETS,
  capitalize,
  countOf,
  listOf,
  muscleWeek,
  type MuscleGroup,
  type MuscleStatus,
  type MuscleWeek,
} from '@midfoot/shared';
import { useState } from 'react';
import { Column, Hero, Inline, Row, Rows, Scroll, Section, Sheet, Tag, Text } from '@/components';
import { useToday } from '@/platform/today';
import { useRecords } from '@/sync';
import { MuscleDiagram } from './muscle-diagram';

const STATUS_TONES = { neglected: 'caution', balanced: 'accent', overworked: 'bad' } as const;
const { least, most } = BALANCED_SETS;

function StatusTag({ status }: { status: MuscleStatus }) {
  return <Tag label={capitalize(status)} tone={STATUS_TONES[status]} />;
}

function adviceFor({ status, sets }: MuscleWeek): string {
  if (status === 'neglected') return `${countOf(least - sets, 'more set')} would balance it.`;
  return status === 'overworked'
    ? `That is ${sets - most} over ${most}. Give it a few lighter days.`
    : `That is within the ${least} to ${most} sets of a balanced week.`;
}

function MuscleSheet({ muscle, onClose }: { muscle: MuscleWeek; onClose: () => void }) {
  return (
    <Sheet title={capitalize(muscle.group)} onClose={onClose}>
      <Column gap="xs">
        <Inline wrap justify="space-between">
          <Text kind="title">{countOf(muscle.sets, 'set')} in 7 days</Text>
          <StatusTag status={muscle.status} />
        </Inline>
        <Text tone="soft">{adviceFor(muscle)}</Text>
      </Column>
      {muscle.exercises.map(({ name, sets }) => (
        <Inline key={name}>
          <Column grow>
            <Text kind="strong">{name}</Text>
          </Column>
          <Text tone="soft">{countOf(sets, 'set')}</Text>
        </Inline>
      ))}
    </Sheet>
  );
}

function summarise(week: readonly MuscleWeek[]): string {
  if (week.every(({ sets }) => !sets)) return 'Log a workout to see which muscles it covered.';
  const sentences = (['neglected', 'overworked'] as const).flatMap((status) => {
    const groups = week.filter((muscle) => muscle.status === status).map(({ group }) => group);
    return groups.length ? `${capitalize(status)}: ${listOf(groups)}.` : [];
  });
  return sentences.join('\n') || 'Nothing is neglected or overworked.';
}

export function MusclesView() {
  const week = muscleWeek(useRecords('workout'), useToday(), useRecords('customExercise'));
  const [openGroup, setOpenGroup] = useState<MuscleGroup>();
  const open = week.find(({ group }) => group === openGroup);
  const balanced = week.filter(({ status }) => status === 'balanced').length;

  return (
    <Scroll>
      <Hero label="Last 7 days" value={`${balanced} of ${week.length}`} unit="groups balanced">
        <Text kind="small" tone="soft">
          {summarise(week)}
        </Text>
      </Hero>
      <MuscleDiagram week={week} onPress={setOpenGroup} />
      <Section title="Sets by muscle group">
        <Rows>
          {week.map(({ group, sets, status }) => (
            <Row
              key={group}
              title={capitalize(group)}
              detail={countOf(sets, 'set')}
              value={<StatusTag status={status} />}
              onPress={() => setOpenGroup(group)}
            />
          ))}
        </Rows>
        <Text kind="small" tone="faint">
          Under {least} sets in 7 days is neglected, and over {most} is overworked. Warm-ups and
          misses do not count.
        </Text>
      </Section>
      {open && <MuscleSheet muscle={open} onClose={() => setOpenGroup(undefined)} />}
    </Scroll>
  );
}
