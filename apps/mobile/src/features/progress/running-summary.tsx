import {
  describeDay,
  distance,
  dotted,
  formatPace,
  isRunner,
  runningBests,
  weeklyDistance,
  type CardioEntry,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { Card, Row, Rows, Section, Text } from '@/components';
import { firstChartedMonday, WeekChart } from '@/components/charts';
import { useToday } from '@/platform/today';
import { useProfile, useRecords, useUnits } from '@/sync';

function RunningFigures({ runs }: { runs: readonly CardioEntry[] }) {
  const units = useUnits();
  const today = useToday();
  const weeks = weeklyDistance(runs, firstChartedMonday(today), today, units);
  const { longest, fastest } = runningBests(runs);
  const describe = (km = 0) => distance.format(km, units);

  const best = (title: string, run: CardioEntry, figure: string | null, other: string | null) => (
    <Row
      title={title}
      detail={dotted(other ?? '', describeDay(run.date, today))}
      value={<Text kind="strong">{figure}</Text>}
      onPress={() => router.push(`/cardio/${run.id}`)}
    />
  );

  return (
    <>
      <Card>
        <WeekChart label="Distance" weeks={weeks} unit={distance.unit(units)} decimals={2} />
      </Card>
      <Rows>
        {longest &&
          best('Longest run', longest, describe(longest.distanceKm), formatPace(longest, units))}
        {fastest &&
          best('Best pace', fastest, formatPace(fastest, units), describe(fastest.distanceKm))}
      </Rows>
    </>
  );
}

/** Shown to those who have logged a run, or who said that they run. */
export function RunningSummary() {
  const runs = useRecords('cardioEntry').filter(
    (entry) => entry.type === 'run' && entry.distanceKm,
  );
  const profile = useProfile();
  if (!runs.length && !isRunner(profile)) return null;
  return (
    <Section title="Running">
      {runs.length ? (
        <RunningFigures runs={runs} />
      ) : (
        <Rows>
          <Row
            icon="walk-outline"
            title="No runs yet"
            detail="Log one to see your weekly distance and best pace."
            onPress={() => router.push('/cardio/new?type=run')}
          />
        </Rows>
      )}
    </Section>
  );
}
