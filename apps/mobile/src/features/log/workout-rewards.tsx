import {
  countOf,
  hasCountedSet,
  POINT_RULES,
  oneRepMax,
  weight,
  type PersonalRecord,
  type Workout,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { FadeIn, Hero, Row, Rows, Section, Text } from '@/components';
import { useUnits } from '@/sync';

export function PointsEarned({ workout, records }: { workout: Workout; records: number }) {
  if (!hasCountedSet(workout)) {
    return <Text tone="soft">Saved. Only a workout with a completed work set earns points.</Text>;
  }
  const forWorkout = POINT_RULES.workout.points;
  const forRecords = records * POINT_RULES.personalRecord.points;
  return (
    <FadeIn>
      <Hero label="Workout complete" value={`+${forWorkout + forRecords}`} unit="points">
        {records > 0 && (
          <Text tone="soft">
            {forWorkout} for the workout and {forRecords} for {countOf(records, 'new PR')}
          </Text>
        )}
      </Hero>
    </FadeIn>
  );
}

export function RecordsSet({ records }: { records: readonly PersonalRecord[] }) {
  const units = useUnits();
  return (
    <Section title={records.length === 1 ? 'Personal record' : 'Personal records'}>
      <Rows>
        {records.map(({ id, lift, weightKg, reps, est1RM }) => (
          <Row
            key={id}
            icon="trophy"
            tone="gold"
            title={lift}
            detail={`${weight.format(weightKg, units)} × ${reps} · est. 1RM ${oneRepMax.format(est1RM, units)}`}
            onPress={() => router.push({ pathname: '/lift', params: { name: lift } })}
          />
        ))}
      </Rows>
    </Section>
  );
}
