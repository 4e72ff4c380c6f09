import { describeDay, oneRepMax } from '@midfoot/shared';
import { router } from 'expo-router';
import { Hero, Row, Rows, Section, Text } from '@/components';
import { usePersonalRecords } from '@/features/rewards/use-rewards';
import { useToday } from '@/platform/today';
import { useUnits } from '@/sync';
import { useLiftHistories } from './lift-histories';
import { LiftRow, loadAndReps } from './lift-row';

const LIFTS_SHOWN = 6;

function LatestRecord() {
  const units = useUnits();
  const today = useToday();
  const records = usePersonalRecords();
  // A workout's main lift comes first.
  const latest = records.find((record) => record.workoutId === records.at(-1)?.workoutId);
  if (!latest) return null;
  const { value, unit } = oneRepMax.figure(latest.est1RM, units);
  return (
    <Hero label="Latest PR" value={value} unit={`${unit} est. 1RM`} tone="gold">
      <Text kind="small" tone="soft">
        {latest.lift} · {loadAndReps(latest, units)} · {describeDay(latest.date, today)}
      </Text>
    </Hero>
  );
}

export function StrengthSummary() {
  const lifts = useLiftHistories();
  return (
    <>
      <LatestRecord />
      <Section title="Estimated 1RM">
        <Rows>
          {lifts.slice(0, LIFTS_SHOWN).map((lift) => (
            <LiftRow key={lift.key} lift={lift} />
          ))}
          {lifts.length > LIFTS_SHOWN && (
            <Row title={`All ${lifts.length} lifts`} onPress={() => router.push('/lift/all')} />
          )}
          {!lifts.length && (
            <Row
              icon="trophy-outline"
              title="No PRs yet"
              detail="Log a weighted set of 1 to 12 reps to set your first."
              onPress={() => router.navigate('/train?view=log')}
            />
          )}
        </Rows>
      </Section>
    </>
  );
}
