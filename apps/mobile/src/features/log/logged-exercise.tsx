import { describeSet, liftOf, type WorkoutExercise } from '@midfoot/shared';
import { StyleSheet } from 'react-native';
import { Card, Column, Inline, Tag, Text } from '@/components';
import { useRecords, useUnits } from '@/sync';
import { space } from '@/theme';

export function LoggedExercise({ exercise: { name, notes, sets } }: { exercise: WorkoutExercise }) {
  const units = useUnits();
  const { loadKind } = liftOf(name, useRecords('customExercise'));
  const workSetsUpTo = (index: number) =>
    sets.filter((set, at) => at <= index && !set.warmup).length;
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" aria-level={3} kind="strong">
          {name}
        </Text>
        {notes ? (
          <Text kind="small" tone="soft">
            {notes}
          </Text>
        ) : null}
      </Column>
      <Column gap="xs">
        {sets.map((set, index) => (
          <Inline key={index}>
            <Text kind="label" tone={set.warmup ? 'caution' : 'faint'} style={styles.number}>
              {set.warmup ? 'W' : workSetsUpTo(index)}
            </Text>
            <Text tone={set.done === false ? 'faint' : 'ink'} style={styles.set}>
              {describeSet(set, loadKind, units)}
            </Text>
            {set.rpe !== undefined && <Tag label={`RPE ${set.rpe}`} />}
            {set.done === false && <Tag label="Not done" />}
          </Inline>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ number: { minWidth: space.xl }, set: { flex: 1 } });
